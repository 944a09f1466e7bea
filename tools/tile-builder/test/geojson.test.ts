import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {readFeatures} from '../src/geojson';
import {createTemporaryDirectory} from './temporaryDirectory';

function buildCollection(...geometries: (object | null)[]): string {
  const features = geometries.map(geometry => ({type: 'Feature', properties: {}, geometry}));
  return JSON.stringify({type: 'FeatureCollection', features});
}

function buildLine(...coordinates: number[][]) {
  return {type: 'LineString', coordinates};
}

async function writeLayerFile(content: string): Promise<string> {
  const filePath = path.join(await createTemporaryDirectory(), 'roads.geojson');
  await writeFile(filePath, content);
  return filePath;
}

test('omits features whose geometry is null', async () => {
  const filePath = await writeLayerFile(buildCollection(null, buildLine([-2, 52], [-1, 53])));

  expect(await readFeatures(filePath)).toMatchObject([{geometry: {type: 'LineString'}}]);
});

test.each([
  ['truncated JSON', '{"type":', 'roads.geojson as JSON'],
  ['TopoJSON', '{"type":"Topology"}', 'expected "FeatureCollection"'],
  ['an empty collection', buildCollection(), 'expected at least one feature'],
  [
    'a point',
    buildCollection({type: 'Point', coordinates: [-2, 52]}),
    'features.0.geometry.type: expected LineString',
  ],
  [
    'National Grid coordinates',
    buildCollection(buildLine([394700, 222300], [394800, 222400])),
    'received [394700,222300]; reproject to EPSG:4326',
  ],
])('rejects %s and names the cause', async (_description, content, expectedMessage) => {
  const filePath = await writeLayerFile(content);

  await expect(readFeatures(filePath)).rejects.toThrow(expectedMessage);
});
