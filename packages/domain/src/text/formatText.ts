/** Joins the non-empty parts of a label, as in "Bedroom 2 · North wall". */
export function joinLabelParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns, for example, "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns, for example, "9f2c 41ab … 07de". */
export function formatShortHash(hash: string): string {
  return `${hash.slice(0, 4)} ${hash.slice(4, 8)} … ${hash.slice(-4)}`;
}
