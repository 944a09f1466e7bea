import {z} from 'zod';
import {addressSchema, latSchema, lngSchema, uprnSchema} from '../../http/schemas';

export const propertySchema = z
  .object({
    uprn: uprnSchema,
    address: addressSchema,
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
  })
  .meta({id: 'Property'});

export type Property = z.output<typeof propertySchema>;
