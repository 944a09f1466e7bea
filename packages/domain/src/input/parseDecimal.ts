const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** The minus sign, and the dashes that smart punctuation substitutes for a hyphen. */
const TYPOGRAPHIC_MINUS_PATTERN = /^[−–—]/;

/** Parses keypad input, where a comma is the decimal separator. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalisedText = text.trim().replace(TYPOGRAPHIC_MINUS_PATTERN, '-').replace(',', '.');
  const value = Number(normalisedText);
  if (!DECIMAL_PATTERN.test(normalisedText) || !Number.isFinite(value)) {
    return null;
  }
  // JSON has no negative zero.
  return value === 0 ? 0 : value;
}
