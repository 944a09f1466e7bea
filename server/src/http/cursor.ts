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

/** Builds a page from up to `limit + 1` rows. The extra row only shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getPosition: (row: Row) => object) {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: lastItem ? encodeCursor(getPosition(lastItem)) : null};
}
