const JFIF_SEGMENT = 'ffe0 0010 4a46494600 0101 00 0001 0001 0000';

/** Builds the start of a JPEG whose EXIF directory has an image width and then the orientation. */
export function buildJpegHeader(orientation: number, byteOrder: 'big' | 'little' = 'big') {
  const tiff = {
    big: `4d4d002a 00000008 0002 0100000300000001 00100000 0112000300000001 000${orientation}0000`,
    little: `49492a00 08000000 0200 0001030001000000 10000000 1201030001000000 0${orientation}000000`,
  }[byteOrder];
  const hex = `ffd8 ${JFIF_SEGMENT} ffe1 002a 457869660000 ${tiff} ffda`;
  return Buffer.from(hex.replaceAll(' ', ''), 'hex');
}
