import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import {THUMBNAIL_SIZE_PX} from '../../photos';
import {readExifTransform} from './exifOrientation';

const THUMBNAIL_QUALITY_PERCENT = 70;

function resizeToThumbnail(image: Image): Promise<Image> {
  const scale = THUMBNAIL_SIZE_PX / Math.max(image.width, image.height);
  const scaleLength = (lengthPx: number) => Math.max(1, Math.round(lengthPx * scale));
  return image.resizeAsync(scaleLength(image.width), scaleLength(image.height));
}

async function applyExifOrientation(image: Image, photoBytes: Uint8Array): Promise<Image> {
  const {rotationDegrees, isMirrored} = readExifTransform(photoBytes);
  const rotatedImage = await image.rotateAsync(rotationDegrees);
  return isMirrored ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}

/** Returns an upright JPEG thumbnail. `photoBytes` is the content of the file at `uri`. */
export async function createThumbnail(uri: string, photoBytes: Uint8Array): Promise<Uint8Array> {
  const image = await Images.loadFromFileAsync(uri);
  try {
    const resizedImage = await resizeToThumbnail(image);
    // UIImage applies the EXIF orientation; Android's BitmapFactory ignores it.
    const uprightImage =
      Platform.OS === 'android'
        ? await applyExifOrientation(resizedImage, photoBytes)
        : resizedImage;
    const {buffer} = await uprightImage.toEncodedImageDataAsync('jpg', THUMBNAIL_QUALITY_PERCENT);
    return new Uint8Array(buffer);
  } finally {
    // The decoded photo holds about 20 MB of native memory until it is disposed or collected.
    image.dispose();
  }
}
