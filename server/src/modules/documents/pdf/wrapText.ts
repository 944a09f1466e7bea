import {convertToPrintableText, measureText} from './fonts';
import type {TextStyle} from './theme';

const WORD_START_PATTERN = /(?<= )(?! )/;

function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const fragments = paragraph
    .split(WORD_START_PATTERN)
    .flatMap(word => (measureText(word.trimEnd(), style) > maxWidth ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const fragment of fragments) {
    if (line !== '' && lineWidth + measureText(fragment.trimEnd(), style) > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += fragment;
    lineWidth += measureText(fragment, style);
  }
  return [...lines, line];
}

/** Returns printable lines. Breaks at spaces, and within a word only if it exceeds `maxWidth`. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const printableText = convertToPrintableText(text).trim();
  if (printableText === '') {
    return [];
  }
  return printableText
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, style, maxWidth))
    .map(line => line.trimEnd());
}
