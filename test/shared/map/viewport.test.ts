import {
  clampViewport,
  fitViewport,
  getMaxZoom,
  getViewportBounds,
} from '../../../src/shared/components/map';
import {applyGestureStep} from '../../../src/shared/components/map/viewport';
import {buildTileSet} from './buildTileSet';

const SIZE = {width: 512, height: 512};
const CENTER = {lat: 52, lng: -2};

test('a view two tiles wide spans two tiles of longitude', () => {
  expect(getViewportBounds({center: CENTER, zoom: 8}, SIZE)).toEqual({
    west: expect.closeTo(-3.40625, 5),
    south: expect.closeTo(51.126),
    east: expect.closeTo(-0.59375, 5),
    north: expect.closeTo(52.857),
  });
});

describe('fitViewport', () => {
  test('puts the outermost positions at the padding', () => {
    const positions = [
      {lat: 52, lng: -2.8125},
      {lat: 52, lng: 0},
    ];

    expect(fitViewport(positions, SIZE, {paddingDp: 128})).toEqual({
      center: {lat: expect.closeTo(52), lng: expect.closeTo(-1.40625)},
      zoom: expect.closeTo(7),
    });
  });

  test('stops at zoom 10 when all positions are the same', () => {
    expect(fitViewport([CENTER, CENTER], SIZE).zoom).toBe(10);
  });

  test('shows the whole UK when there are no positions', () => {
    expect(fitViewport([], SIZE)).toMatchObject({center: {lng: expect.closeTo(-3.45)}, zoom: 5});
  });
});

describe('limits', () => {
  test('keeps the centre on the UK', () => {
    expect(clampViewport({center: {lat: 0, lng: 30}, zoom: 8}).center).toEqual({
      lat: 49.8,
      lng: 1.8,
    });
  });

  test.each([
    ['inside', CENTER, 16],
    ['outside', {lat: 54, lng: -2}, 12],
  ])('allows two levels of over-zoom %s a detail set', (_relation, position, expectedZoom) => {
    const bounds = {west: -3, south: 51, east: -1, north: 53};
    const tileSets = [buildTileSet(), buildTileSet({bounds, minZoom: 11, maxZoom: 14})];

    expect(getMaxZoom(position, tileSets)).toBe(expectedZoom);
  });
});

describe('applyGestureStep', () => {
  const focalPoint = {x: 256, y: 0};

  test('keeps the position between the fingers fixed during a pinch', () => {
    const viewport = applyGestureStep(
      {center: CENTER, zoom: 8},
      {from: focalPoint, to: focalPoint, scale: 2},
    );

    expect(getViewportBounds(viewport, SIZE).east).toBeCloseTo(-0.59375, 5);
  });

  test('does not move the map when pinched past the zoom limit', () => {
    const viewport = applyGestureStep(
      {center: CENTER, zoom: 5},
      {from: focalPoint, to: focalPoint, scale: 0.5},
    );

    expect(viewport).toEqual({center: {lat: expect.closeTo(52), lng: expect.closeTo(-2)}, zoom: 5});
  });
});
