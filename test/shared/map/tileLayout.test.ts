import {createTileLayout} from '../../../src/shared/components/map/tileLayout';
import {buildTileSet} from './buildTileSet';

const CHELTENHAM = {lat: 51.9, lng: -2.07};
const LONDON = {lat: 51.5, lng: -0.12};
const SIZE = {width: 2, height: 2};

const listVisibleTiles = createTileLayout([
  buildTileSet({tileKeys: ['10/506/338', '10/511/340']}),
  buildTileSet({minZoom: 11, maxZoom: 11, tileKeys: ['11/1012/677']}),
]);

test('magnifies the deepest base tile outside a detail set', () => {
  const topTile = listVisibleTiles({center: LONDON, zoom: 12}, SIZE).at(-1);

  expect(topTile).toMatchObject({key: '10/511/340', hasImage: true, frame: {width: 1024}});
});

test('draws a detail tile above the base tile', () => {
  const topTile = listVisibleTiles({center: CHELTENHAM, zoom: 12}, SIZE).at(-1);

  expect(topTile).toMatchObject({key: '11/1012/677', hasImage: true, frame: {width: 512}});
});

test('requests no image for open sea', () => {
  const topTile = listVisibleTiles({center: {lat: 56, lng: 1}, zoom: 10}, SIZE).at(-1);

  expect(topTile).toMatchObject({tile: {z: 10}, hasImage: false});
});
