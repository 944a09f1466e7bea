import type {ResultStatus} from '@dewmark/domain';
import {type Block, indentBlocks, joinColumns, keepTogether, type Shape} from './blocks';
import {measureText} from './fonts';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES, type TextStyle, TONE_COLORS} from './theme';
import {wrapText} from './wrapText';

/** Inter's capital letters, as a fraction of the font size. */
const CAP_HEIGHT = 0.73;
const RULE_THICKNESS = 0.6;
const BADGE_PADDING = 6;

/**
 * Inter's substitutions would print "->" as an arrow and "2x3" as "2×3". Mark positioning is slow,
 * and composed (NFC) letters do not need it. PDFKit passes this map to fontkit; its types declare
 * only the list form, which cannot turn a feature off.
 */
const FONT_FEATURES = {
  calt: false,
  ccmp: false,
  mark: false,
  mkmk: false,
} as unknown as PDFKit.Mixins.OpenTypeFeatures[];

export function createRectangle(width: number, height: number, color: string, radius = 0): Shape {
  return {x: 0, y: 0, draw: pdf => pdf.roundedRect(0, 0, width, height, radius).fill(color)};
}

export function createRule(
  width = CONTENT_WIDTH,
  color: string = COLORS.border,
  thickness = RULE_THICKNESS,
): Block {
  return {height: thickness, shapes: [createRectangle(width, thickness, color)]};
}

function createLine(line: string, {weight, size, lineHeight, color}: TextStyle): Block {
  const draw: Shape['draw'] = pdf =>
    pdf
      .font(weight, size)
      .fillColor(color)
      .text(line, 0, 0, {lineBreak: false, baseline: 'alphabetic', features: FONT_FEATURES});
  return {height: lineHeight, shapes: [{x: 0, y: (lineHeight + size * CAP_HEIGHT) / 2, draw}]};
}

/** Returns one block for each line, and none for empty `text`. */
export function createText(text: string, style: TextStyle, width = CONTENT_WIDTH): Block[] {
  return keepTogether(wrapText(text, style, width).map(line => createLine(line, style)));
}

export function measureBadge({label}: ResultStatus): number {
  return Math.ceil(measureText(label, TEXT_STYLES.badge)) + 2 * BADGE_PADDING;
}

export function createBadge(status: ResultStatus, maxWidth = CONTENT_WIDTH): Block[] {
  const {color, fill} = TONE_COLORS[status.tone];
  const style = {...TEXT_STYLES.badge, color};
  const width = Math.min(measureBadge(status), maxWidth);
  const lines = createText(status.label, style, width - 2 * BADGE_PADDING);
  const pill = createRectangle(width, lines.length * style.lineHeight, fill, style.lineHeight / 2);
  return joinColumns([[{height: 0, shapes: [pill]}], indentBlocks(lines, BADGE_PADDING)]);
}
