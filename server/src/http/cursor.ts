import {z} from 'zod';

export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the schema of a query parameter from `encodeCursor`. Absent or empty parses to null. */
export function createCursorSchema<Position>(positionSchema: z.ZodType<Position>) {
  return z
    .string()
    .optional()
    .transform((cursor, context) => {
      if (!cursor) {
        return null;
      }
      try {
        return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue({code: 'custom', message: 'Expected a cursor from an earlier response'});
        return z.NEVER;
      }
    })
    .meta({description: 'The opaque cursor from the previous page. Omit it for the first page.'});
}
