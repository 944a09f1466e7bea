import {beforeAll, expect, test} from 'vitest';
import type {LabelCandidate} from '../src/labelCandidates';
import {layOutLabels} from '../src/labels';
import {registerFonts} from '../src/style';

const EXTENT = {minX: 0, minY: 0, maxX: 512, maxY: 256};

function buildCandidate(text: string, x: number): LabelCandidate {
  const style = {fontFamily: 'Inter-Regular', fontSize: 10, color: 'black', minGap: 4};
  return {text, x, y: 100, angle: 0, style};
}

function listLabelTexts(candidates: LabelCandidate[], searchBox = EXTENT): string[] {
  return layOutLabels(candidates, EXTENT)
    .search(searchBox)
    .map(label => label.text);
}

beforeAll(registerFonts);

test('keeps the first of two colliding labels', () => {
  expect(
    listLabelTexts([buildCandidate('Manchester', 100), buildCandidate('Salford', 120)]),
  ).toEqual(['Manchester']);
});

test('does not repeat a name nearby', () => {
  expect(listLabelTexts([buildCandidate('M5', 100), buildCandidate('M5', 200)])).toEqual(['M5']);
});

test('omits a label that the edge of the tile set would clip', () => {
  expect(listLabelTexts([buildCandidate('Manchester', 505)])).toEqual([]);
});

test('gives a label to the adjacent tile that it extends into', () => {
  expect(listLabelTexts([buildCandidate('Manchester', 250)], {...EXTENT, minX: 256})).toEqual([
    'Manchester',
  ]);
});
