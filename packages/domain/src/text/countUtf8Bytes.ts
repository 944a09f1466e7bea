const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/g;

function getCodeUnitByteCount(codeUnit: number): number {
  // Each half of a surrogate pair accounts for two of the pair's four bytes.
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  return codeUnit < 0x800 || isSurrogate ? 2 : 3;
}

export function countUtf8Bytes(text: string): number {
  let byteCount = text.length;
  for (const character of text.match(NON_ASCII_PATTERN) ?? []) {
    byteCount += getCodeUnitByteCount(character.charCodeAt(0)) - 1;
  }
  return byteCount;
}
