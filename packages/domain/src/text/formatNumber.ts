const MINUS_SIGN = '−';
const MAX_DECIMAL_COUNT = 6;

function insertThousandsSeparators(integerPart: string): string {
  return integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats with a fixed number of decimals, thousands separators and a typographic minus sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d{4,}/, insertThousandsSeparators);
}

/** Formats an entered value with all of its decimals, and at least `minDecimalCount`. */
export function formatDecimal(value: number, minDecimalCount = 0): string {
  const fraction = value.toFixed(MAX_DECIMAL_COUNT).slice(-MAX_DECIMAL_COUNT).replace(/0+$/, '');
  return formatNumber(value, Math.max(fraction.length, minDecimalCount));
}

/** Returns, for example, "2.4 m²" or "62%". `unit` may be empty. */
export function formatQuantity(value: number, unit: string, minDecimalCount = 0): string {
  const separator = unit === '' || unit.startsWith('%') ? '' : ' ';
  return formatDecimal(value, minDecimalCount) + separator + unit;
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

/** Five decimals resolve about a metre. The sign is ASCII, so the text can be pasted into a map. */
export function formatPosition({lat, lng}: {lat: number; lng: number}): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
