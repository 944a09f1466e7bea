import {convertToRegion, convertToViewport} from '../../../src/services/platform/native/map/region';

const SIZE = {width: 512, height: 512};
const VIEWPORT = {center: {lat: 55, lng: -3}, zoom: 5};

test.each([
  ['ios', 55],
  ['android', 54.48],
] as const)(
  'the %s region of a view centred on 55°N has latitude %d',
  (platform, expectedLatitude) => {
    expect(convertToRegion(VIEWPORT, SIZE, platform).latitude).toBeCloseTo(expectedLatitude);
  },
);

test.each(['ios', 'android'] as const)('an %s region converts back to its viewport', platform => {
  const region = convertToRegion(VIEWPORT, SIZE, platform);

  expect(convertToViewport(region, SIZE, platform)).toEqual({
    center: {lat: expect.closeTo(55), lng: expect.closeTo(-3)},
    zoom: expect.closeTo(5),
  });
});
