import {readExifTransform} from '../../../src/services/platform/native/photos/exifOrientation';
import {buildJpegHeader} from './exifFixture';

test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 90, true],
  [6, 90, false],
  [7, 270, true],
  [8, 270, false],
])(
  'orientation %i is a rotation of %i degrees with isMirrored %p',
  (orientation, rotationDegrees, isMirrored) => {
    expect(readExifTransform(buildJpegHeader(orientation))).toEqual({rotationDegrees, isMirrored});
  },
);

test('reads little-endian EXIF data', () => {
  expect(readExifTransform(buildJpegHeader(6, 'little')).rotationDegrees).toBe(90);
});

test.each([
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a JPEG without EXIF data', Buffer.from('ffd8ffda', 'hex')],
  ['truncated EXIF data', buildJpegHeader(6).subarray(0, 45)],
  ['an undefined orientation', buildJpegHeader(0)],
])('applies no transform to %s', (_description, bytes) => {
  expect(readExifTransform(bytes)).toEqual({rotationDegrees: 0, isMirrored: false});
});
