import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {create, type Font} from 'fontkit';
import {SERVER_DIRECTORY} from '../../../paths';
import type {FontWeight, TextStyle} from './theme';

const MISSING_GLYPH_SUBSTITUTE = '□';
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const NON_ASCII_PATTERN = /[^\n -~]/gu;

interface LoadedFont {
  bytes: Buffer;
  /** The width of each character that the font has, as a fraction of the font size. */
  characterWidths: Map<string, number>;
}

async function loadFont(fileName: string): Promise<LoadedFont> {
  const bytes = await readFile(path.join(SERVER_DIRECTORY, 'assets/fonts', fileName));
  const font = create(bytes) as Font;
  const characterWidths = new Map(
    font.characterSet
      .filter(codePoint => font.hasGlyphForCodePoint(codePoint))
      .map(codePoint => [
        String.fromCodePoint(codePoint),
        font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
      ]),
  );
  return {bytes, characterWidths};
}

/** The standard PDF fonts lack letters such as ŵ, ł and λ. */
export const FONTS: Record<FontWeight, LoadedFont> = {
  regular: await loadFont('Inter-Regular.ttf'),
  semibold: await loadFont('Inter-SemiBold.ttf'),
};

/** Returns `text` with only `\n` and characters that Inter can draw. */
export function convertToPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replaceAll('\t', ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(NON_ASCII_PATTERN, character =>
      FONTS.regular.characterWidths.has(character) ? character : MISSING_GLYPH_SUBSTITUTE,
    );
}

/** Ignores kerning, which changes a line's width by less than any gutter and is slow to compute. */
export function measureText(text: string, {weight, size}: TextStyle): number {
  const {characterWidths} = FONTS[weight];
  let width = 0;
  for (const character of text) {
    width += characterWidths.get(character) ?? 0;
  }
  return width * size;
}
