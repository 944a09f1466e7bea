import type {PhotoContentType} from '@dewmark/domain';
import {moveFile, readDir, TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import type {TemporaryPhoto} from '../../photos';
import {createTemporaryPath, deleteIfExists} from '../files';
import {createRandomHexId} from '../random';

const FILE_EXTENSIONS: Record<PhotoContentType, string> = {'image/jpeg': 'jpg', 'image/png': 'png'};

// The names that vision-camera and image-picker give their files.
const CAPTURE_FILE_PATTERN = /^rn_image_picker_lib_temp_|\.(jpe?g|png|gif)$/i;

export async function moveToTemporaryPhoto(
  sourcePath: string,
  contentType: PhotoContentType,
): Promise<TemporaryPhoto> {
  const path = await createTemporaryPath(`${createRandomHexId()}.${FILE_EXTENSIONS[contentType]}`);
  await moveFile(sourcePath, path);
  return {uri: `file://${path}`, contentType};
}

/** Deletes what the camera and the picker wrote and `moveToTemporaryPhoto` did not move. */
export async function deleteOrphanedCaptureFiles(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  const files = entries.filter(entry => entry.isFile() && CAPTURE_FILE_PATTERN.test(entry.name));
  await Promise.all(files.map(file => deleteIfExists(file.path)));
}
