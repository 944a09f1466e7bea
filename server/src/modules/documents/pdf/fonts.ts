import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {create, type Font} from 'fontkit';
import {SERVER_DIRECTORY} from '../../../paths';
import type {FontWeight, TextStyle} from './theme';

const MISSING_GLYPH_SUBSTITUTE = '□';
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const NON_ASCII_PATTERN = /[^\n -~]/gu;

async function loadFont(fileName: string): Promise<{bytes: Buffer; metrics: Font}> {
  const bytes = await readFile(path.join(SERVER_DIRECTORY, 'assets/fonts', fileName));
  return {bytes, metrics: create(bytes) as Font};
}

/** The standard PDF fonts lack letters such as ŵ, ł and λ. */
export const FONTS = {
  regular: await loadFont('Inter-Regular.ttf'),
  semibold: await loadFont('Inter-SemiBold.ttf'),
} satisfies Record<FontWeight, unknown>;

/** Returns `text` with only `\n` and characters that Inter can draw. */
export function convertToPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replaceAll('\t', ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(NON_ASCII_PATTERN, character =>
      FONTS.regular.metrics.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
        ? character
        : MISSING_GLYPH_SUBSTITUTE,
    );
}

/** Ignores kerning, which changes a line's width by less than any gutter and is slow to compute. */
export function measureText(text: string, {weight, size}: TextStyle): number {
  const {metrics} = FONTS[weight];
  let unitCount = 0;
  for (const character of text) {
    unitCount += metrics.glyphForCodePoint(character.codePointAt(0) ?? 0).advanceWidth;
  }
  return (unitCount * size) / metrics.unitsPerEm;
}
