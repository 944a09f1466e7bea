import {
  convertFromLondonTime,
  convertToLondonDate,
  convertToLondonTime,
  getEndOfLondonDay,
} from '../../src';

const LONDON_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

function listIntegers(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

/** Returns the minutes either side of 01:00 UTC, and 23:30 UTC, for every day of `year`. */
function listSampleInstants(year: number): Date[] {
  return listIntegers(1, 366).flatMap(day =>
    [59, 60, 1410].map(minute => new Date(Date.UTC(year, 0, day, 0, minute))),
  );
}

test('agrees with the IANA time zone data on every day from 2000 to 2040', () => {
  const instants = listIntegers(2000, 2040).flatMap(listSampleInstants);

  const mismatches = instants.filter(date => {
    const instant = date.toISOString();
    return (
      `${convertToLondonDate(instant)} ${convertToLondonTime(instant)}` !==
      LONDON_FORMAT.format(date)
    );
  });

  expect(mismatches).toEqual([]);
});

test.each([
  ['a winter time', '2027-01-13', '14:05', '2027-01-13T14:05:00.000Z'],
  ['a summer time', '2027-06-07', '00:30', '2027-06-06T23:30:00.000Z'],
  ['the skipped hour', '2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
  ['the first minute of BST', '2027-03-28', '02:00', '2027-03-28T01:00:00.000Z'],
  ['the repeated hour', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
  ['the hour after the repeated one', '2027-10-31', '02:00', '2027-10-31T02:00:00.000Z'],
])('converts %s in London to an instant', (_, date, time, expectedInstant) => {
  expect(convertFromLondonTime(date, time)).toBe(expectedInstant);
});

test.each([
  ['2027-03-27', '2027-03-27T23:59:59.999Z'],
  ['2027-03-28', '2027-03-28T22:59:59.999Z'],
  ['2027-10-30', '2027-10-30T22:59:59.999Z'],
  ['2027-10-31', '2027-10-31T23:59:59.999Z'],
])('%s ends at %s', (date, expectedInstant) => {
  expect(getEndOfLondonDay(date)).toBe(expectedInstant);
});
