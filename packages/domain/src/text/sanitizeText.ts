const REPLACEMENT_CHARACTER = '\uFFFD';

/** A pair is tried first, so a match of length 1 is a lone surrogate. */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes NUL, which PostgreSQL rejects, and replaces lone surrogates, which RFC 8785 rejects. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\u0000', '')
    .replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : REPLACEMENT_CHARACTER));
}
