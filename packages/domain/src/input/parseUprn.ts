export const MAX_UPRN_LENGTH = 12;

const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;

export type UprnParseResult = {isValid: true; uprn: string} | {isValid: false; message: string};

/** Removes spaces and leading zeros, so that one property has one UPRN and therefore one chain. */
export function parseUprn(text: string): UprnParseResult {
  const compactText = text.replace(/\s/g, '');
  const uprn = compactText.replace(/^0+/, '');
  if (compactText === '') {
    return {isValid: false, message: 'Enter a UPRN'};
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(compactText)) {
    return {
      isValid: false,
      message:
        'A spreadsheet has turned this UPRN into scientific notation and lost digits. ' +
        'Enter the full number',
    };
  }
  if (/\D/.test(uprn)) {
    return {isValid: false, message: 'A UPRN has digits only'};
  }
  if (uprn === '') {
    return {isValid: false, message: 'A UPRN cannot be zero'};
  }
  if (uprn.length > MAX_UPRN_LENGTH) {
    return {isValid: false, message: `A UPRN has at most ${MAX_UPRN_LENGTH} digits`};
  }
  return {isValid: true, uprn};
}
