import {
  addCalendarDays,
  countWorkingDays,
  formatDate,
  formatDateTime,
  formatLongDate,
  formatShortDate,
  formatShortDateTime,
  isCalendarDate,
} from '../../src';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s plus %i calendar days is %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['13/01/2027', false],
  ['', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['the same date', '2027-01-11', '2027-01-11', [], 0],
  ['a weekend', '2027-01-08', '2027-01-11', [], 1],
  ['a holiday', '2027-01-11', '2027-01-15', ['2027-01-15'], 3],
  ['a holiday listed twice', '2027-01-11', '2027-01-15', ['2027-01-12', '2027-01-12'], 3],
  ['a holiday on a Saturday', '2027-01-08', '2027-01-11', ['2027-01-09'], 1],
  ['an end before the start', '2027-01-15', '2027-01-11', [], 0],
])('counts working days given %s', (_, startDate, endDate, bankHolidays, expectedCount) => {
  expect(countWorkingDays(startDate, endDate, bankHolidays)).toBe(expectedCount);
});

test.each([
  ['2027-01-13', 'Wed 13 Jan', formatShortDate],
  ['2027-09-01', '1 Sep 2027', formatDate],
  ['2027-01-13', 'Wednesday 13 January 2027', formatLongDate],
  ['2027-06-06T23:30:00.000Z', '7 Jun 2027, 00:30', formatDateTime],
  ['2027-01-05T10:20:00.000Z', 'Tue 5 Jan, 10:20', formatShortDateTime],
])('formats %s as %s', (value, expectedText, formatValue) => {
  expect(formatValue(value)).toBe(expectedText);
});

test('refuses to format an instant as a date', () => {
  expect(() => formatDate('2027-01-13T10:00:00Z')).toThrow(
    'date must be YYYY-MM-DD, received 2027-01-13T10:00:00Z',
  );
});
