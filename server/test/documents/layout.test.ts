import {describe, expect, test} from 'vitest';
import {
  type Block,
  createSpacer,
  keepTogether,
  keepWithNext,
} from '../../src/modules/documents/pdf/blocks';
import {createRule} from '../../src/modules/documents/pdf/elements';
import {convertToPrintableText} from '../../src/modules/documents/pdf/fonts';
import {paginateBlocks} from '../../src/modules/documents/pdf/paginateBlocks';
import {TEXT_STYLES} from '../../src/modules/documents/pdf/theme';
import {wrapText} from '../../src/modules/documents/pdf/wrapText';

const PAGE_HEIGHT = 300;

function buildBlocks(...heights: number[]): Block[] {
  return heights.map(height => ({...createRule(), height}));
}

function getHeightsByPage(...blocks: Block[][]): number[][] {
  return paginateBlocks(blocks.flat(), PAGE_HEIGHT).map(page => page.map(block => block.height));
}

describe('convertToPrintableText', () => {
  test.each([
    ['keeps European letters and symbols', 'ŵŷ Łódź ệ λ ж ≥ CO₂', 'ŵŷ Łódź ệ λ ж ≥ CO₂'],
    ['substitutes an emoji once, whatever its skin tone', 'Done 👍🏽', 'Done □'],
    ['substitutes each letter of a missing script', '李明', '□□'],
    ['removes invisible characters', 'a\u200Bb\uFE0F', 'ab'],
    ['composes a combining accent', 'w\u0302', 'ŵ'],
    ['normalises tabs and line breaks', 'a\tb\r\nc', 'a b\nc'],
  ])('%s', (_description, text, expectedText) => {
    expect(convertToPrintableText(text)).toBe(expectedText);
  });
});

describe('wrapText', () => {
  test.each([
    ['breaks at spaces', 'Mould on the north wall', ['Mould on', 'the north', 'wall']],
    ['breaks a word that is too wide', 'WWWWWWWWWWWW', ['WWWWW', 'WWWWW', 'WW']],
    ['keeps blank lines', 'One\n\nTwo', ['One', '', 'Two']],
    ['returns no line for blank text', ' ', []],
  ])('%s', (_description, text, expectedLines) => {
    expect(wrapText(text, TEXT_STYLES.body, 55)).toEqual(expectedLines);
  });
});

describe('paginateBlocks', () => {
  test('moves a heading to the page of its first line', () => {
    const heading = keepWithNext(buildBlocks(20));

    expect(getHeightsByPage(buildBlocks(275), heading, buildBlocks(10))).toEqual([[275], [20, 10]]);
  });

  test('carries at least three lines of a long paragraph to the next page', () => {
    const paragraph = keepTogether(buildBlocks(20, 20, 20, 20, 20, 20, 20));

    expect(getHeightsByPage(buildBlocks(180), paragraph)).toEqual([
      [180, 20, 20, 20, 20],
      [20, 20, 20],
    ]);
  });

  test('divides kept blocks that no page could hold', () => {
    expect(getHeightsByPage(keepWithNext(buildBlocks(200, 200)))).toEqual([[200], [200]]);
  });

  test('repeats the header of a table that continues', () => {
    const [repeatedHeader] = buildBlocks(15);
    const rows = buildBlocks(100, 100).map(block => ({...block, repeatedHeader}));

    expect(getHeightsByPage(buildBlocks(150), rows)).toEqual([
      [150, 100],
      [15, 100],
    ]);
  });

  test('starts no page for a trailing spacer', () => {
    expect(getHeightsByPage(buildBlocks(295), [createSpacer(10)])).toEqual([[295]]);
  });
});
