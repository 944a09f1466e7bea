import {existsSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {buildTileSet} from '../src/buildTileSet';
import {readTileSets} from '../src/manifest';
import type {MapData} from '../src/mapData';
import {parseOptions} from '../src/options';
import {createTemporaryDirectory} from './temporaryDirectory';

const DETAIL_BOUNDS = '--bounds=-2.08,51.89,-2.07,51.9';
const ISLAND_RING = [
  [-3, 51],
  [-1, 51],
  [-2, 53],
  [-3, 51],
];
const MAP_DATA: MapData = {
  layers: {
    land: [
      {type: 'Feature', properties: null, geometry: {type: 'Polygon', coordinates: [ISLAND_RING]}},
    ],
  },
  places: [],
  attribution: 'Test data',
};

function runBuild(directory: string, ...args: string[]) {
  return buildTileSet(parseOptions([...args, '--output=.'], directory), MAP_DATA);
}

test('omits open sea from the base set', async () => {
  const directory = await createTemporaryDirectory();

  await runBuild(directory, '--zoom=5-5');

  expect(await readTileSets(directory)).toMatchObject([{tileKeys: ['5/15/10']}]);
});

test('writes 512 px images at z/x/y.png', async () => {
  const directory = await createTemporaryDirectory();

  await runBuild(directory, DETAIL_BOUNDS, '--zoom=11-11');

  const metadata = await sharp(path.join(directory, '11/1012/677.png')).metadata();
  expect(metadata).toMatchObject({format: 'png', width: 512, height: 512});
});

test('adds a detail set after the base set', async () => {
  const directory = await createTemporaryDirectory();
  await runBuild(directory, '--zoom=5-5');

  await runBuild(directory, DETAIL_BOUNDS, '--zoom=11-11');

  expect(await readTileSets(directory)).toMatchObject([{minZoom: 5}, {minZoom: 11}]);
});

test('deletes the images that a rebuilt set no longer has', async () => {
  const directory = await createTemporaryDirectory();
  await runBuild(directory, DETAIL_BOUNDS, '--zoom=11-12');

  await runBuild(directory, DETAIL_BOUNDS, '--zoom=12-12');

  expect(existsSync(path.join(directory, '11/1012/677.png'))).toBe(false);
});
