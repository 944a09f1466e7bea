import {LIMITS} from '@dewmark/domain';
import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  addressSchema,
  createPageSchema,
  createTextSchema,
  latSchema,
  lngSchema,
  pageSizeSchema,
  uprnSchema,
} from '../../http/schemas';

export const propertySchema = z
  .object({
    uprn: uprnSchema,
    address: addressSchema,
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
  })
  .meta({id: 'Property'});

export const propertyListQuerySchema = z.object({
  search: createTextSchema(LIMITS.addressLength)
    .default('')
    .meta({description: 'Words of the address in any order, or the start of a UPRN.'}),
  filter: z.enum(['all', 'openCases', 'noPin']).default('all'),
  cursor: createCursorSchema(z.object({uprn: uprnSchema})),
  limit: pageSizeSchema,
});

export const propertyPageSchema = createPageSchema(
  z.object({...propertySchema.shape, openCaseCount: z.int()}).meta({id: 'PropertySummary'}),
).extend({totalCount: z.int().meta({description: 'The matches on every page.'})});

export type PropertyListQuery = z.output<typeof propertyListQuerySchema>;
export type PropertyPage = z.output<typeof propertyPageSchema>;
export type Property = z.output<typeof propertySchema>;
