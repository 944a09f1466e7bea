import sharp from 'sharp';

const TOP_LEFT = 'x="0" y="0"';
const TOP_RIGHT = 'x="50%" y="0"';
const BOTTOM_LEFT = 'x="0" y="50%"';
const BOTTOM_RIGHT = 'x="50%" y="50%"';

/** For each orientation, the stored quadrants that are the upright photo's top left and top right. */
const TOP_QUADRANTS = new Map([
  [1, [TOP_LEFT, TOP_RIGHT]],
  [2, [TOP_RIGHT, TOP_LEFT]],
  [3, [BOTTOM_RIGHT, BOTTOM_LEFT]],
  [4, [BOTTOM_LEFT, BOTTOM_RIGHT]],
  [5, [TOP_LEFT, BOTTOM_LEFT]],
  [6, [BOTTOM_LEFT, TOP_LEFT]],
  [7, [BOTTOM_RIGHT, TOP_RIGHT]],
  [8, [TOP_RIGHT, BOTTOM_RIGHT]],
]);

export const EXIF_ORIENTATIONS = [...TOP_QUADRANTS.keys()];

/** Returns a JPEG that, when upright, is red at the top left, blue at the top right and black below. */
export function createOrientedJpeg(orientation: number): Promise<Buffer> {
  const [redQuadrant, blueQuadrant] = TOP_QUADRANTS.get(orientation)!;
  const svg = `<svg width="400" height="300">
    <rect ${redQuadrant} width="50%" height="50%" fill="red"/>
    <rect ${blueQuadrant} width="50%" height="50%" fill="blue"/>
  </svg>`;
  return sharp(Buffer.from(svg)).withMetadata({orientation}).jpeg().toBuffer();
}
