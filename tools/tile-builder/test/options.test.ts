import {expect, test} from 'vitest';
import {parseOptions} from '../src/options';

test('defaults to the base set at zoom 5-10', () => {
  expect(parseOptions([], '/data')).toMatchObject({isBaseSet: true, minZoom: 5, maxZoom: 10});
});

test('defaults to a detail set at zoom 11-14 when given bounds', () => {
  expect(parseOptions(['--bounds', '-2.2,51.8,-2,52'], '/data')).toMatchObject({
    isBaseSet: false,
    bounds: {west: -2.2, south: 51.8, east: -2, north: 52},
    minZoom: 11,
    maxZoom: 14,
  });
});

test('resolves layer files against the working directory', () => {
  const options = parseOptions(['--layer', 'roads=a.geojson', '--attribution', 'OS'], '/data');

  expect(options.layerFiles).toEqual([{kind: 'roads', filePath: '/data/a.geojson'}]);
});

test.each([
  ['--bounds=-2,51,-1', '--bounds must be west,south,east,north'],
  ['--bounds=-2,51,,52', '--bounds must be west,south,east,north'],
  ['--bounds=-1,51,-2,52', 'west < east'],
  ['--bounds=51,-2,52,-1', '--bounds must be inside the UK'],
  ['--zoom=14-11', '--zoom must be min-max'],
  ['--zoom=deep', '--zoom must be min-max'],
  ['--zoom=5-16', 'the limit is 40000'],
  ['--layer=canals=a.geojson', '--layer must be kind=file'],
  ['--layer=roads=a.geojson', '--attribution is required'],
])('rejects %s', (argument, expectedMessage) => {
  expect(() => parseOptions([argument], '/data')).toThrow(expectedMessage);
});
