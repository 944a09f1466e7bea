import {setImmediate} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {type Block, indentBlocks, joinColumns, mergeBlocks, moveShapes, type Shape} from './blocks';
import {createText} from './elements';
import {FONTS, measureText} from './fonts';
import {paginateBlocks} from './paginateBlocks';
import {BOTTOM_MARGIN, PAGE_HEIGHT, PAGE_WIDTH, type TextStyle, TOP_MARGIN} from './theme';

const CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN;
const FOOTER_TOP = PAGE_HEIGHT - 48;

export interface PdfLayout {
  title: string;
  author: string;
  sideMargin: number;
  /** One short line, printed opposite the page number. */
  footerText: string;
  footerStyle: TextStyle;
  blocks: Block[];
}

function createFooter({sideMargin, footerText, footerStyle}: PdfLayout, pageLabel: string): Block {
  const labelX = PAGE_WIDTH - 2 * sideMargin - measureText(pageLabel, footerStyle);
  return mergeBlocks(
    joinColumns([
      createText(footerText, footerStyle),
      indentBlocks(createText(pageLabel, footerStyle), labelX),
    ]),
  );
}

async function drawShapes(pdf: PDFKit.PDFDocument, shapes: Shape[]): Promise<void> {
  for (const {x, y, draw} of shapes) {
    pdf.save().translate(x, y);
    await draw(pdf);
    pdf.restore();
    // Text shaping is synchronous, so other requests get the event loop after every shape.
    await setImmediate();
  }
}

/** Draws each page only when the consumer has taken the one before, which bounds memory. */
export async function* renderPdf(layout: PdfLayout): AsyncGenerator<Buffer> {
  const {title, author, sideMargin, blocks} = layout;
  const pdf = new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: 'en-GB',
    displayTitle: true,
    info: {Title: title, Author: author, Creator: 'Dewmark'},
  });
  Object.entries(FONTS).forEach(([weight, {bytes}]) => pdf.registerFont(weight, bytes));

  const pages = paginateBlocks(blocks, CONTENT_HEIGHT);
  for (const [index, page] of pages.entries()) {
    const footer = createFooter(layout, `Page ${index + 1} of ${pages.length}`);
    await drawShapes(pdf.addPage(), [
      ...moveShapes(mergeBlocks(page).shapes, sideMargin, TOP_MARGIN),
      ...moveShapes(footer.shapes, sideMargin, FOOTER_TOP),
    ]);
    while (pdf.readableLength > 0) {
      yield pdf.read() as Buffer;
    }
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
