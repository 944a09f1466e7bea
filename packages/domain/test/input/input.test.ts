import {
  RANGES,
  describeRange,
  findCorrectionReasonProblem,
  findDateRangeProblem,
  isInRange,
  parseDecimal,
  parseUprn,
} from '../../src';

describe('parseDecimal', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['-3.5', -3.5],
    ['−3.5', -3.5],
    ['–3,5', -3.5],
    [' 20 ', 20],
    ['.5', 0.5],
    ['12.', 12],
    ['-0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '-',
    '.',
    '1.2.3',
    '1,2,3',
    '1,000.5',
    '1e3',
    '0x10',
    'Infinity',
    '1 2',
    '3-',
  ])('returns null for %j', text => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('returns null for digits that overflow a double', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});

describe('parseUprn', () => {
  test.each([
    ['100012345678', '100012345678'],
    [' 1000 1234 5678 ', '100012345678'],
    ['00000000012345', '12345'],
  ])('normalises %j to %s', (text, uprn) => {
    expect(parseUprn(text)).toEqual({isValid: true, uprn});
  });

  test.each([
    ['', 'Enter a UPRN'],
    ['000', 'A UPRN cannot be zero'],
    ['12A', 'A UPRN has digits only'],
    ['-12', 'A UPRN has digits only'],
    ['1234567890123', 'A UPRN has at most 12 digits'],
    ['1.00011E+11', expect.stringContaining('scientific notation and lost digits')],
  ])('refuses %j', (text, message) => {
    expect(parseUprn(text)).toEqual({isValid: false, message});
  });
});

describe('ranges', () => {
  test.each([
    [-20, 'airTempC', true],
    [50.1, 'airTempC', false],
    [0, 'thicknessMm', false],
    [2.5, 'occupantCount', false],
    [NaN, 'rhPct', false],
  ] as const)('isInRange(%d, %s) is %s', (value, rangeName, expected) => {
    expect(isInRange(value, RANGES[rangeName])).toBe(expected);
  });

  test.each([
    ['airTempC', '°C', 'Enter a value from −20 to 50 °C'],
    ['rhPct', '%', 'Enter a value from 0 to 100%'],
    ['thicknessMm', 'mm', 'Enter a value above 0 mm, up to 3,000 mm'],
    ['occupantCount', '', 'Enter a whole number from 0 to 20'],
  ] as const)('describes the range of %s', (rangeName, unit, expected) => {
    expect(describeRange(RANGES[rangeName], unit)).toBe(expected);
  });
});

describe('findCorrectionReasonProblem', () => {
  test.each([
    [9, 'Give a reason of at least 10 characters'],
    [10, null],
    [500, null],
    [501, 'Shorten the reason to 500 characters or fewer'],
  ])('checks a reason of %d characters between spaces', (length, expected) => {
    expect(findCorrectionReasonProblem(` ${'a'.repeat(length)} `)).toBe(expected);
  });
});

describe('findDateRangeProblem', () => {
  test.each([
    ['2027-01-07', 'Choose a date on or after the start date'],
    ['2027-01-08', null],
    [null, null],
  ])('checks an endDate of %j against a startDate of 2027-01-08', (endDate, expected) => {
    expect(findDateRangeProblem('2027-01-08', endDate)).toBe(expected);
  });
});
