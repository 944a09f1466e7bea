import {createShapePath, type MarkupShape} from '@dewmark/domain';
import sharp from 'sharp';
import {resizePhoto} from '../../photos/resizePhoto';
import {COLORS, TEXT_STYLES} from '../pdf/theme';

export const FRAME_WIDTH = 216;
export const FRAME_HEIGHT = 162;
const FRAME_RADIUS = 5;
/** The first is 333 dpi in the frame. The others serve a photo that exceeds its share of bytes. */
const EDGE_LENGTHS_PX = [1000, 800, 640, 480, 320];
const MARKUP_STROKE_WIDTH = 1.6;
const MARKUP_OUTLINE_WIDTH = 2.8;
const PLACEHOLDER_TEXT = 'The stored photo cannot be read';

async function compressPhoto(original: Buffer, maxByteCount: number): Promise<Buffer | null> {
  let image: Buffer | null = original;
  for (const edgePx of EDGE_LENGTHS_PX) {
    image = await resizePhoto(image, edgePx);
    if (image === null || image.length <= maxByteCount) {
      break;
    }
  }
  return image;
}

function drawPlaceholder(pdf: PDFKit.PDFDocument): void {
  const {weight, size} = TEXT_STYLES.cellTitle;
  pdf.font(weight, size).fillColor(COLORS.secondaryText);
  pdf.text(PLACEHOLDER_TEXT, 0, (FRAME_HEIGHT - size) / 2, {width: FRAME_WIDTH, align: 'center'});
}

/** The dark outline keeps a line visible on any wall. */
function drawMarkup(pdf: PDFKit.PDFDocument, path: string): void {
  pdf.lineCap('round').lineJoin('round');
  pdf.lineWidth(MARKUP_OUTLINE_WIDTH).path(path).stroke(COLORS.text);
  pdf.lineWidth(MARKUP_STROKE_WIDTH).path(path).stroke(COLORS.markup);
}

/** Draws `original` upright and uncropped, or a placeholder if it is null or not an image. */
export async function drawPhoto(
  pdf: PDFKit.PDFDocument,
  original: Buffer | null,
  markup: MarkupShape[],
  maxByteCount: number,
): Promise<void> {
  const image = original && (await compressPhoto(original, maxByteCount));
  pdf.roundedRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT, FRAME_RADIUS).clip();
  pdf.rect(0, 0, FRAME_WIDTH, FRAME_HEIGHT).fill(COLORS.background);
  if (!image) {
    drawPlaceholder(pdf);
    return;
  }
  const pixels = await sharp(image).metadata();
  const scale = Math.min(FRAME_WIDTH / pixels.width, FRAME_HEIGHT / pixels.height);
  const size = {width: pixels.width * scale, height: pixels.height * scale};
  pdf.translate((FRAME_WIDTH - size.width) / 2, (FRAME_HEIGHT - size.height) / 2);
  pdf.image(image, 0, 0, size);
  markup.forEach(shape => drawMarkup(pdf, createShapePath(shape, size)));
}
