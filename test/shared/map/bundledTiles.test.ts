import {existsSync} from 'node:fs';
import path from 'node:path';
import {TILE_MANIFEST} from '../../../src/shared/components/map';

const TILE_DIRECTORY = path.join(__dirname, '../../../src/assets/tiles');
const TILE_KEYS = TILE_MANIFEST.tileSets.flatMap(tileSet => tileSet.tileKeys);

test('every tile in the manifest has an image', () => {
  const missingKeys = TILE_KEYS.filter(key => !existsSync(path.join(TILE_DIRECTORY, `${key}.png`)));

  expect(missingKeys).toEqual([]);
});

test('London has a tile at each zoom from 5 to 10', () => {
  expect(TILE_KEYS).toEqual(
    expect.arrayContaining([
      '5/15/10',
      '6/31/21',
      '7/63/42',
      '8/127/85',
      '9/255/170',
      '10/511/340',
    ]),
  );
});
