import {execFileSync} from 'node:child_process';
import sharp from 'sharp';

const FOOTER_PATTERN = /^.*Page \d+ of \d+$/gm;
const MAX_OUTPUT_BYTES = 50_000_000;
const COLOR_TOLERANCE = 12;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the text in drawing order, without footers, on one line. */
export function extractText(pdf: Buffer): string {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], {input: pdf, encoding: 'utf8'});
  return collapseWhitespace(text.replace(FOOTER_PATTERN, ''));
}

/** Returns the box of the first occurrence of `word`, in points from the top left of its page. */
export function locateWord(pdf: Buffer, word: string) {
  const html = execFileSync('pdftotext', ['-bbox', '-', '-'], {input: pdf, encoding: 'utf8'});
  const line = html.split('\n').find(candidate => candidate.includes(`>${word}</word>`))!;
  const [left, top, , bottom] = line.match(/[\d.]+(?=")/g)!.map(Number);
  return {left: left!, top: top!, bottom: bottom!};
}

/** Renders a page at one pixel a point, and returns the mean position of the pixels of `rgb`. */
export async function locateColor(pdf: Buffer, pageNumber: number, rgb: number[]) {
  const options = ['-png', '-r', '72', '-singlefile', '-f', String(pageNumber), '-'];
  const png = execFileSync('pdftoppm', options, {input: pdf, maxBuffer: MAX_OUTPUT_BYTES});
  const {data, info} = await sharp(png).raw().toBuffer({resolveWithObject: true});
  const pixelIndexes = [...Array(info.width * info.height).keys()].filter(index =>
    rgb.every(
      (value, channel) =>
        Math.abs(data[index * info.channels + channel]! - value) < COLOR_TOLERANCE,
    ),
  );
  const computeMean = (values: number[]) =>
    values.reduce((sum, value) => sum + value) / values.length;
  return {
    x: computeMean(pixelIndexes.map(index => index % info.width)),
    y: computeMean(pixelIndexes.map(index => Math.floor(index / info.width))),
  };
}
