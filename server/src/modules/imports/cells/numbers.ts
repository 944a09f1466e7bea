import {parseDecimal} from '@dewmark/domain';

const GROUPED_INTEGER_PATTERN = /^\d{1,3}([.,\s])\d{3}(\1\d{3})*(?!\d)/;
/** Accounting formats show -1.5 as (1.5) or 1.5-. */
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;

/** Turns "395,265" or "395.265" into "395265". Use it only for values known to exceed 1,000. */
export function removeDigitGrouping(text: string): string {
  return text.replace(GROUPED_INTEGER_PATTERN, digits => digits.replace(/\D/g, ''));
}

/** Accepts a decimal point or comma, and an exponent. Returns null for anything else. */
export function parseNumber(text: string): number | null {
  const numeral = text.normalize('NFKC').replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2');
  return EXPONENT_PATTERN.test(numeral) ? Number(numeral.replace(',', '.')) : parseDecimal(numeral);
}
