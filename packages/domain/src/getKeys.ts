/** Returns the keys of a label table, in declaration order and with their literal types. */
export function getKeys<Key extends string>(table: Readonly<Record<Key, unknown>>): Key[] {
  return Object.keys(table) as Key[];
}
