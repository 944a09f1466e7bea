/** Matches a part that cannot identify a home by itself, such as "Flat 6" or "14a". */
const UNIT_PATTERN = /^((flat|apartment|apt|unit|room|maisonette)\s+\w+|\d+[a-z]?)$/i;

/** Splits a comma-separated address into a heading and the remainder. */
export function splitAddress(address: string): {firstLine: string; locality: string} {
  const parts = address
    .split(',')
    .map(part => part.trim())
    .filter(part => part !== '');
  const firstLinePartCount = UNIT_PATTERN.test(parts[0] ?? '') ? 2 : 1;
  return {
    firstLine: parts.slice(0, firstLinePartCount).join(', '),
    locality: parts.slice(firstLinePartCount).join(', '),
  };
}
