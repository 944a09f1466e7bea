import {Platform} from 'react-native';
import {createThumbnail} from '../../../src/services/platform/native/photos/thumbnail';
import {buildJpegHeader} from './exifFixture';

const mockLoadImage = jest.fn();

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-nitro-image', () => ({Images: {loadFromFileAsync: () => mockLoadImage()}}));

/** Encodes to the list of operations that produced it. */
function createFakeImage(operations: string[] = []): object {
  const addOperation = async (operation: string) => createFakeImage([...operations, operation]);
  return {
    resizeAsync: (width: number, height: number) => addOperation(`resize ${width}x${height}`),
    rotateAsync: (degrees: number) => addOperation(`rotate ${degrees}`),
    mirrorHorizontallyAsync: () => addOperation('mirror'),
    toEncodedImageDataAsync: async () => ({buffer: Buffer.from(operations.join(', '))}),
    dispose() {},
  };
}

async function listOperations({platform = 'ios', width = 2592, height = 1944, orientation = 1}) {
  Object.assign(Platform, {OS: platform});
  mockLoadImage.mockResolvedValue({...createFakeImage(), width, height});
  const bytes = await createThumbnail('file:///photo.jpg', buildJpegHeader(orientation));
  return Buffer.from(bytes).toString();
}

test.each([
  [2592, 1944, 'resize 360x270'],
  [1944, 2592, 'resize 270x360'],
  [2592, 2, 'resize 360x1'],
])('scales the longer side of %i × %i to 360 px', async (width, height, expectedOperations) => {
  expect(await listOperations({width, height})).toBe(expectedOperations);
});

test.each([
  [6, 'resize 360x270, rotate 90'],
  [7, 'resize 360x270, rotate 270, mirror'],
])('applies EXIF orientation %i on Android', async (orientation, expectedOperations) => {
  expect(await listOperations({platform: 'android', orientation})).toBe(expectedOperations);
});

test('does not apply the EXIF orientation a second time on iOS', async () => {
  expect(await listOperations({platform: 'ios', orientation: 6})).toBe('resize 360x270');
});
