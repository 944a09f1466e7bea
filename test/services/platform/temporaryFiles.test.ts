import {mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {photoFiles} from '../../../src/services/platform/native/photos/photoFiles';
import {photoLibrary} from '../../../src/services/platform/native/photos/photoLibrary';
import {sharing} from '../../../src/services/platform/native/sharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem').createFakeFileSystem());
jest.mock('react-native', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const JPEG_HEX = 'ffd8ffe0';
const PNG_HEX = '89504e47';
const GIF_HEX = '47494638';
const REPORT = {fileName: 'report.pdf', contentType: 'application/pdf', bytes: Buffer.from('%PDF')};

beforeEach(() => {
  mkdirSync(TemporaryDirectoryPath, {recursive: true});
});
afterEach(() => rmSync(TemporaryDirectoryPath, {recursive: true}));

function writeFixture(fileName: string, contentHex = JPEG_HEX): string {
  const filePath = path.join(TemporaryDirectoryPath, fileName);
  writeFileSync(filePath, contentHex, 'hex');
  return `file://${filePath}`;
}

function listFileNames(): string[] {
  const entries = readdirSync(TemporaryDirectoryPath, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

function pickFile(contentHex: string) {
  const uri = writeFixture('rn_image_picker_lib_temp_picked.heic', contentHex);
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{uri, type: 'image/heic'}]});
  return photoLibrary.pickPhoto();
}

describe('pickPhoto', () => {
  test.each([
    ['image/jpeg', JPEG_HEX],
    ['image/png', PNG_HEX],
  ])('identifies %s by its bytes, not by the reported type', async (contentType, contentHex) => {
    expect(await pickFile(contentHex)).toMatchObject({contentType});
  });

  test('rejects a file that is neither JPEG nor PNG', async () => {
    await expect(pickFile(GIF_HEX)).rejects.toThrow('must be JPEG or PNG');
  });

  test("deletes the picker's copy of the original", async () => {
    writeFixture('rn_image_picker_lib_temp_original.heic');

    await pickFile(JPEG_HEX);

    expect(listFileNames()).toEqual([expect.stringMatching(/^[0-9a-f]{32}\.jpg$/)]);
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await photoLibrary.pickPhoto()).toBeNull();
  });

  test('rejects when the picker resolves with an errorCode', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'permission'});

    await expect(photoLibrary.pickPhoto()).rejects.toThrow('errorCode permission');
  });
});

describe('photoFiles', () => {
  test('hashBytes returns the SHA-256 in lower-case hex', async () => {
    expect(await photoFiles.hashBytes(Buffer.from('abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('hashBytes leaves no unencrypted file', async () => {
    await photoFiles.hashBytes(Buffer.from('abc'));

    expect(listFileNames()).toEqual([]);
  });

  test('deletePhoto is idempotent', async () => {
    const photo = {uri: writeFixture('capture.jpg'), contentType: 'image/jpeg'} as const;

    await photoFiles.deletePhoto(photo);
    await photoFiles.deletePhoto(photo);

    expect(listFileNames()).toEqual([]);
  });

  test('deleteTemporaryPhotos deletes captures and shared files, and nothing else', async () => {
    await pickFile(JPEG_HEX);
    await sharing.shareFile(REPORT);
    writeFixture('VisionCamera_123.jpg');
    writeFixture('last-run-info');

    await photoFiles.deleteTemporaryPhotos();

    expect(listFileNames()).toEqual(['last-run-info']);
  });
});

test('shareFile shares the bytes under a name that is safe in a URL', async () => {
  const expectedPath = `${TemporaryDirectoryPath}/dewmark/Flat-2-1-Mill-Lane.pdf`;

  await sharing.shareFile({...REPORT, fileName: 'Flat #2/1, Mill Lane.pdf'});

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({url: `file://${expectedPath}`}),
  );
  expect(readFileSync(expectedPath, 'utf8')).toBe('%PDF');
});
