import {joinLabelParts, splitAddress} from '@dewmark/domain';
import {type Block, createSpacer, mergeBlocks, moveShapes, type Shape} from './blocks';
import {createRectangle, createText} from './elements';
import {measureText} from './fonts';
import type {PdfLayout} from './renderPdf';
import {COLORS, CONTENT_WIDTH, PAGE_WIDTH, SIDE_MARGIN, TEXT_STYLES, TOP_MARGIN} from './theme';

const PRODUCT_NAME = 'Dewmark';
const LOGO_DROP_PATH = 'M18 6c4.6 5.6 8.5 10 8.5 15a8.5 8.5 0 0 1-17 0c0-5 3.9-9.4 8.5-15z';
const LOGO_TICK_PATH = 'M14 21.2l3 3l5.2-6';
const LOGO_SCALE = 0.62;
const BRAND_WIDTH = 90;
const BRAND_STYLE = {...TEXT_STYLES.subheading, color: COLORS.onHeader};
const DETAIL_STYLE = {...TEXT_STYLES.body, size: 11, color: COLORS.brandFill};

interface DocumentIdentity {
  documentName: string;
  organisationName: string;
  address: string;
  uprn: string;
}

function drawLogo(pdf: PDFKit.PDFDocument): void {
  pdf.scale(LOGO_SCALE).path(LOGO_DROP_PATH).fill(COLORS.onHeader);
  pdf.lineWidth(2.4).lineCap('round').lineJoin('round').path(LOGO_TICK_PATH).stroke(COLORS.header);
}

function createBrandShapes(): Shape[] {
  const nameX = CONTENT_WIDTH - measureText(PRODUCT_NAME, BRAND_STYLE);
  const name = mergeBlocks(createText(PRODUCT_NAME, BRAND_STYLE));
  return moveShapes([{x: -21, y: -4, draw: drawLogo}, ...name.shapes], nameX, 0);
}

function createMasthead({documentName, organisationName, address}: DocumentIdentity): Block {
  const {firstLine, locality} = splitAddress(address.replace(/\s+/g, ' '));
  const {height, shapes} = mergeBlocks([
    ...createText(organisationName, BRAND_STYLE, CONTENT_WIDTH - BRAND_WIDTH),
    createSpacer(20),
    ...createText(documentName, DETAIL_STYLE),
    createSpacer(2),
    ...createText(firstLine, {...TEXT_STYLES.title, color: COLORS.onHeader}),
    createSpacer(2),
    ...createText(locality, DETAIL_STYLE),
    createSpacer(20),
  ]);
  const background = createRectangle(Math.ceil(PAGE_WIDTH), TOP_MARGIN + height, COLORS.header);
  return {
    height,
    shapes: [{...background, x: -SIDE_MARGIN, y: -TOP_MARGIN}, ...shapes, ...createBrandShapes()],
  };
}

/** Adds the masthead and footer that the report and the timeline share. */
export function createBrandedLayout(identity: DocumentIdentity, blocks: Block[]): PdfLayout {
  const {documentName, organisationName, address, uprn} = identity;
  return {
    title: joinLabelParts(documentName, address),
    author: organisationName,
    sideMargin: SIDE_MARGIN,
    footerText: joinLabelParts(PRODUCT_NAME, documentName, `UPRN ${uprn}`),
    footerStyle: TEXT_STYLES.caption,
    blocks: [createMasthead(identity), createSpacer(14), ...blocks],
  };
}
