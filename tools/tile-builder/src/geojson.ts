import type {Feature} from 'geojson';
import {z} from 'zod';
import {InputError} from './inputError';
import {readJsonFile} from './jsonFile';

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, {
    error: ({input}) =>
      `expected longitude and latitude, received ${JSON.stringify(input)}; reproject to EPSG:4326`,
  });
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4));

const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({type: z.literal('LineString'), coordinates: lineSchema}),
    z.object({type: z.literal('MultiLineString'), coordinates: z.array(lineSchema)}),
    z.object({type: z.literal('Polygon'), coordinates: polygonSchema}),
    z.object({type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema)}),
  ],
  {error: 'expected LineString, MultiLineString, Polygon or MultiPolygon'},
);

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: z.record(z.string(), z.unknown()).nullable().default(null),
      geometry: geometrySchema.nullable(),
    }),
  ),
});

/** Returns the features of a GeoJSON FeatureCollection, without those whose geometry is null. */
export async function readFeatures(filePath: string): Promise<Feature[]> {
  const collection = await readJsonFile(filePath, featureCollectionSchema);
  const features = collection.features.flatMap(({geometry, ...feature}) =>
    geometry ? [{...feature, geometry}] : [],
  );
  if (features.length === 0) {
    throw new InputError(`${filePath}: features: expected at least one feature with a geometry`);
  }
  return features;
}
