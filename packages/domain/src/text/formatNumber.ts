const MINUS_SIGN = '−';

/** Formats with a fixed number of decimals, thousands separators and a typographic minus sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns, for example, "1 photo" or "2 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  const megabytes = kilobytes / 1024;
  if (megabytes >= 1024) {
    return `${formatNumber(megabytes / 1024, 1)} GB`;
  }
  return megabytes >= 1 ? `${formatNumber(megabytes, 1)} MB` : `${formatNumber(kilobytes)} KB`;
}
