const SPECIAL_TEXT = "Siân's tŷ + dŵr: Łódź, żółć? a < b & c = λ ≥ CO₂ 2x3 -> 10:30 ";
const NOTE_LENGTH = 4000;

export const SPACED_TEXTS = [
  ['punctuation, Welsh and Polish letters and symbols', SPECIAL_TEXT.trim()],
  ['4,000 characters', ''.padEnd(NOTE_LENGTH, SPECIAL_TEXT).trim()],
];

export const UNSPACED_TEXT = ''.padEnd(NOTE_LENGTH, SPECIAL_TEXT.replaceAll(' ', ''));
