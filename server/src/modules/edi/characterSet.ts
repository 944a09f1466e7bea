/** UNOC is the printable part of ISO 8859-1. */
const UNOC_TEXT_PATTERN = /^[\x20-\x7e\xa0-\xff]*$/;
/** Matches a whole emoji sequence, or one character, outside UNOC. */
const UNSUPPORTED_PATTERN = new RegExp(String.raw`\p{RGI_Emoji}|[^\x20-\x7e\xa0-\xff]`, 'gv');
const UNKNOWN_CHARACTER = '?';

/** Characters that Unicode does not decompose into UNOC. */
const SUBSTITUTES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '•': '·',
  '≤': '<=',
  '≥': '>=',
  '≠': '<>',
  '≈': '~',
  '€': 'EUR',
  λ: 'lambda',
  μ: 'µ',
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  Œ: 'OE',
  œ: 'oe',
  ı: 'i',
};

function findSubstitute(character: string): string {
  if (/\s/.test(character)) {
    return ' ';
  }
  const baseLetters = character.normalize('NFKD').replace(/\p{Mark}/gu, '');
  return (
    SUBSTITUTES[character] ??
    (UNOC_TEXT_PATTERN.test(baseLetters) ? baseLetters : UNKNOWN_CHARACTER)
  );
}

/** Replaces each character that UNOC lacks with its nearest equivalent, or with a question mark. */
export function convertToUnoc(text: string): string {
  return text.normalize('NFC').replace(UNSUPPORTED_PATTERN, findSubstitute);
}
