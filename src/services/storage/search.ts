import type {SqlValue} from '../platform';

export interface SqlCondition {
  text: string;
  parameters: SqlValue[];
}

export function joinConditions(conditions: readonly SqlCondition[]): SqlCondition {
  return {
    text: ['TRUE', ...conditions.map(condition => `(${condition.text})`)].join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

/** Ignores case and punctuation, so that "st johns" finds "St. John’s". */
function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s,]+/g, ' ')
    .trim();
}

export function buildSearchText({uprn, address}: {uprn: string; address: string}): string {
  const normalisedAddress = normaliseText(address);
  // An address ends with its postcode, which people often type without the space.
  const compactPostcode = normalisedAddress.split(' ').slice(-2).join('');
  return `${uprn} ${normalisedAddress} ${compactPostcode}`;
}

const SHORT_NUMBER_PATTERN = /^\d{1,3}$/;

/** Matches rows whose `search_text` contains every word of `searchText`. */
export function buildSearchCondition(searchText: string): SqlCondition {
  const terms = normaliseText(searchText)
    .split(' ')
    // Stored UPRNs have no leading zeros.
    .map(term => term.replace(/^0+(?=\d{4,}$)/, ''));
  const hasWords = terms.some(term => /\D/.test(term));
  return joinConditions(
    terms.map(term => ({
      text: 'instr(search_text, ?)',
      // Beside a word, a short number is a house number, and must not match inside the UPRN.
      parameters: [hasWords && SHORT_NUMBER_PATTERN.test(term) ? ` ${term}` : term],
    })),
  );
}
