/** A clockwise rotation, followed by a horizontal flip if `isMirrored`. */
export interface ImageTransform {
  rotationDegrees: number;
  isMirrored: boolean;
}

const IDENTITY_TRANSFORM: ImageTransform = {rotationDegrees: 0, isMirrored: false};

const TRANSFORMS_BY_ORIENTATION: Record<number, ImageTransform> = {
  2: {rotationDegrees: 0, isMirrored: true},
  3: {rotationDegrees: 180, isMirrored: false},
  4: {rotationDegrees: 180, isMirrored: true},
  5: {rotationDegrees: 90, isMirrored: true},
  6: {rotationDegrees: 90, isMirrored: false},
  7: {rotationDegrees: 270, isMirrored: true},
  8: {rotationDegrees: 270, isMirrored: false},
};

const START_OF_IMAGE_MARKER = 0xffd8;
const START_OF_SCAN_MARKER = 0xffda;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966; // "Exif"
const EXIF_HEADER_BYTE_COUNT = 10; // Marker, length, signature and padding
const LITTLE_ENDIAN_SIGNATURE = 0x4949; // "II"
const TIFF_ENTRY_BYTE_COUNT = 12;
const TIFF_ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

/** Returns the TIFF structure in a JPEG's EXIF segment. A segment is a marker, a length and data. */
function findTiffData(file: DataView): DataView | null {
  if (file.getUint16(0) !== START_OF_IMAGE_MARKER) {
    return null;
  }
  let offset = 2;
  while (file.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (file.getUint16(offset) === APP1_MARKER && file.getUint32(offset + 4) === EXIF_SIGNATURE) {
      const tiffOffset = offset + EXIF_HEADER_BYTE_COUNT;
      return new DataView(file.buffer, file.byteOffset + tiffOffset, file.byteLength - tiffOffset);
    }
    offset += 2 + file.getUint16(offset + 2);
  }
  return null;
}

function findTransform(tiff: DataView): ImageTransform | undefined {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_BYTE_COUNT;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = tiff.getUint16(entryOffset + TIFF_ENTRY_VALUE_OFFSET, isLittleEndian);
      return TRANSFORMS_BY_ORIENTATION[orientation];
    }
  }
  return undefined;
}

/** Returns the transform that makes the stored pixels upright, according to the EXIF orientation. */
export function readExifTransform(bytes: Uint8Array): ImageTransform {
  try {
    const tiff = findTiffData(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    return (tiff && findTransform(tiff)) ?? IDENTITY_TRANSFORM;
  } catch {
    // DataView throws for an offset past the end. Corrupt metadata must not prevent a save.
    return IDENTITY_TRANSFORM;
  }
}
