import {sql} from 'kysely';

/** Unlike IN, this takes one parameter however many values there are, and accepts none. */
export function isAnyOf(column: string, values: readonly string[]) {
  return sql<boolean>`${sql.ref(column)} = ANY(${values})`;
}

/** Selects a bytea column in a form that can be nested in JSON. */
export function encodeBase64(column: string) {
  return sql<string>`encode(${sql.ref(column)}, 'base64')`;
}

/** Every word must match, and the last is a prefix. A search with no words matches nothing. */
export function matchesEveryWord(search: string) {
  const words = sql`plainto_tsquery('simple', remove_punctuation(${search}))`;
  return sql<boolean>`search_vector @@ (nullif(${words}::text, '') || ':*')::tsquery`;
}
