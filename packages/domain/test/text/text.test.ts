import {
  countUtf8Bytes,
  formatByteCount,
  formatCount,
  formatNumber,
  formatQuantity,
  formatShortHash,
  joinWithAnd,
  sanitizeText,
  splitAddress,
} from '../../src';

test.each([
  ['removes NUL', 'a\u0000b', 'ab'],
  ['replaces a lone high surrogate', 'a\uD83D', 'a\uFFFD'],
  ['replaces a lone low surrogate', '\uDE00a', '\uFFFDa'],
  ['keeps surrogate pairs, accents and line breaks', 'Tŷ 😀\n', 'Tŷ 😀\n'],
])('sanitizeText %s', (_title, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test.each([
  ['abc', 3],
  ['°', 2],
  ['−', 3],
  ['😀', 4],
])('countUtf8Bytes(%j) is %d', (text, expected) => {
  expect(countUtf8Bytes(text)).toBe(expected);
});

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [-3.5, 1, '−3.5'],
  [-0.01, 1, '0.0'],
])('formatNumber(%d, %d) is %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  [0.023, 'W/mK', 0, '0.023 W/mK'],
  [19, '°C', 1, '19.0 °C'],
  [62, '%', 0, '62%'],
  [0.1 + 0.2, '', 0, '0.3'],
])('formatQuantity(%d, %j, %d) is %s', (value, unit, minDecimalCount, expected) => {
  expect(formatQuantity(value, unit, minDecimalCount)).toBe(expected);
});

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [2048, '2 KB'],
  [1_572_864, '1.5 MB'],
  [3_221_225_472, '3.0 GB'],
])('formatByteCount(%d) is %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joinWithAnd(%j) is %j', (items, expected) => {
  expect(joinWithAnd(items)).toBe(expected);
});

test('formatShortHash keeps the first eight and last four digits', () => {
  expect(formatShortHash(`9f2c41ab${'0'.repeat(52)}07de`)).toBe('9f2c 41ab … 07de');
});

test.each([
  ['14 Alder Road, Sale, M33 1AA', '14 Alder Road', 'Sale, M33 1AA'],
  ['Flat 6, Birch Court, Sale', 'Flat 6, Birch Court', 'Sale'],
])(
  'splitAddress splits %j after the part that identifies the home',
  (address, firstLine, locality) => {
    expect(splitAddress(address)).toEqual({firstLine, locality});
  },
);
