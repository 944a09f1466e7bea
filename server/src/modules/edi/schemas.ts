import {z} from 'zod';

const partySchema = z.object({
  id: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9 ._/-]{1,35}$/, 'Use 1 to 35 letters, digits, spaces or . _ / -'),
  qualifier: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,4}$/, 'Use 1 to 4 letters or digits'),
});

export const ediPartiesSchema = z
  .object({sender: partySchema, recipient: partySchema})
  .meta({id: 'EdiParties'});

export type EdiParties = z.output<typeof ediPartiesSchema>;
