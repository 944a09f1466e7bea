import {
  type Block,
  createSpacer,
  indentBlocks,
  joinColumns,
  keepTogether,
  keepWithNext,
  sumHeights,
} from '../pdf/blocks';
import {createRule, createText} from '../pdf/elements';
import {renderPdf} from '../pdf/renderPdf';
import {COLORS, PAGE_WIDTH, POINTS_PER_MM, type TextStyle, TOP_MARGIN} from '../pdf/theme';
import {type BodyLine, type LetterParts, parseLetterBody, parseLetterText} from './parseLetterText';

const SIDE_MARGIN = 24 * POINTS_PER_MM;
const TEXT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
/** The part of a folded A4 sheet that shows in the window of a DL or C5 envelope. */
const WINDOW = {top: 49 * POINTS_PER_MM, height: 39 * POINTS_PER_MM, width: 80 * POINTS_PER_MM};

const STANDARD_SIZES = {sender: 20, title: 15, heading: 12, body: 11, address: 11, footer: 9};
/** The address is for the postal service, and must still fit the window. */
const LARGE_SIZES = {sender: 24, title: 24, heading: 20, body: 18, address: 14, footer: 16};

type LetterStyles = Record<keyof typeof STANDARD_SIZES, TextStyle>;

function createStyles(isLargePrint: boolean): LetterStyles {
  const sizes = isLargePrint ? LARGE_SIZES : STANDARD_SIZES;
  const createStyle = (size: number, weight: TextStyle['weight'], leading: number): TextStyle => ({
    weight,
    size,
    lineHeight: size * leading,
    color: COLORS.text,
  });
  return {
    sender: {...createStyle(sizes.sender, 'semibold', 1.2), color: COLORS.brand},
    title: createStyle(sizes.title, 'semibold', 1.3),
    heading: {...createStyle(sizes.heading, 'semibold', 1.5), color: COLORS.brand},
    body: createStyle(sizes.body, 'regular', 1.42),
    address: createStyle(sizes.address, 'regular', 1.25),
    footer: createStyle(sizes.footer, 'regular', 1.3),
  };
}

function padToHeight(blocks: Block[], height: number, minGap: number): Block[] {
  return [...blocks, createSpacer(Math.max(height - sumHeights(blocks), minGap))];
}

function createOpening(parts: LetterParts, styles: LetterStyles): Block[] {
  const detailStyle = {...styles.body, lineHeight: styles.body.size * 1.25};
  const letterhead = [
    ...createText(parts.senderName, styles.sender, TEXT_WIDTH),
    createSpacer(5),
    createRule(TEXT_WIDTH, COLORS.brand, 1.2),
    createSpacer(6),
    ...createText(parts.details, detailStyle, TEXT_WIDTH),
  ];
  const address = createText(parts.recipient, styles.address, WINDOW.width);
  return [
    ...padToHeight(letterhead, WINDOW.top - TOP_MARGIN, 12),
    ...padToHeight(address, WINDOW.height, 12),
    ...keepWithNext([...createText(parts.title, styles.title, TEXT_WIDTH), createSpacer(2)]),
  ];
}

function createBodyLine({type, text}: BodyLine, {heading, body}: LetterStyles): Block[] {
  switch (type) {
    case 'heading':
      return keepWithNext([createSpacer(body.size), ...createText(text, heading, TEXT_WIDTH)]);
    case 'paragraph':
      return createText(text, body, TEXT_WIDTH);
    case 'item': {
      // The marker is the hyphen of the issued text, so that the PDF has the same characters.
      const marker = createText('-', {...body, weight: 'semibold'});
      const lines = createText(text, body, TEXT_WIDTH - body.size);
      return keepTogether(joinColumns([marker, indentBlocks(lines, body.size)]));
    }
  }
}

function createBody(lines: BodyLine[], styles: LetterStyles): Block[] {
  const gaps = {heading: 0, paragraph: styles.body.size * 0.6, item: styles.body.size * 0.3};
  return lines.flatMap((line, index) => {
    const gap = lines[index - 1]?.type === 'heading' ? 1 : gaps[line.type];
    return [...keepWithNext([createSpacer(gap)]), ...createBodyLine(line, styles)];
  });
}

function createLetterBlocks(parts: LetterParts, styles: LetterStyles): Block[] {
  const lines = parseLetterBody(parts.body);
  const lastSectionIndex = lines.findLastIndex(line => line.type === 'heading');
  return [
    ...createOpening(parts, styles),
    ...createBody(lines.slice(0, lastSectionIndex), styles),
    // The contact details stay on one page, with the closing.
    ...keepWithNext([
      ...createBody(lines.slice(lastSectionIndex), styles),
      createSpacer(styles.body.size * 1.2),
      ...createText(parts.valediction, styles.body, TEXT_WIDTH),
    ]),
    ...createText(parts.signatory, {...styles.body, weight: 'semibold'}, TEXT_WIDTH),
  ];
}

/** Prints all of `text`, in order, and adds only page numbers. */
export function renderLetter(
  text: string,
  {author, isLargePrint = false}: {author: string; isLargePrint?: boolean},
): AsyncGenerator<Buffer> {
  const styles = createStyles(isLargePrint);
  const parts = parseLetterText(text);
  return renderPdf({
    title: parts?.title ?? 'Written summary',
    author,
    sideMargin: SIDE_MARGIN,
    footerText: '',
    footerStyle: styles.footer,
    blocks: parts ? createLetterBlocks(parts, styles) : createText(text, styles.body, TEXT_WIDTH),
  });
}
