import {
  type ClockDefaults,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  findHolidayCoverageWarning,
  listStatutoryDepartures,
  STATUTORY_CLOCK_DEFAULTS,
  validateClockDefaults,
} from '../../src';

function listMessages(overrides: Partial<ClockDefaults>, extraHolidays: string[] = []): string[] {
  return listStatutoryDepartures({
    clockDefaults: {...STATUTORY_CLOCK_DEFAULTS, ...overrides},
    bankHolidays: [...ENGLAND_AND_WALES_BANK_HOLIDAYS, ...extraHolidays],
  }).map(({message}) => message);
}

test('accepts the statutory clock defaults', () => {
  expect(validateClockDefaults(STATUTORY_CLOCK_DEFAULTS)).toEqual({});
});

test.each([0, 61, 2.5, NaN])('refuses a summary period of %d days', summaryDays => {
  expect(validateClockDefaults({...STATUTORY_CLOCK_DEFAULTS, summaryDays})).toEqual({
    summaryDays: 'Enter a whole number from 1 to 60',
  });
});

test('a shorter period is no departure', () => {
  expect(listMessages({investigateDays: 5})).toEqual([]);
});

test.each<[Partial<ClockDefaults>, string]>([
  [
    {investigateDays: 11},
    'Investigation is set to 11 working days. The regulations allow 10 working days.',
  ],
  [
    {summaryDays: 4},
    'Written summary is set to 4 working days. The regulations allow 3 working days.',
  ],
  [
    {safetyWorkDays: 6},
    'Safety work is set to 6 working days. The regulations allow 5 working days.',
  ],
  [{emergencyHours: 25}, 'Emergency action is set to 25 hours. The regulations allow 24 hours.'],
  [
    {safetyWorkTrigger: 'summary'},
    'Safety work counts from the written summary. The regulations allow 5 working days from the completed investigation.',
  ],
])('names the statutory figure for %j', (overrides, expectedMessage) => {
  expect(listMessages(overrides)).toEqual([expectedMessage]);
});

test('an extra holiday on a weekday is a departure', () => {
  expect(listMessages({}, ['2027-12-29'])).toEqual([
    '29 Dec 2027 is not a known bank holiday in England and Wales. The regulations count it as a working day unless it has been declared one.',
  ]);
});

test('an extra holiday at a weekend is no departure', () => {
  expect(listMessages({}, ['2027-12-25'])).toEqual([]);
});

test.each([
  ['2029-12-26T12:00:00.000Z', null],
  [
    '2029-12-27T12:00:00.000Z',
    'Fewer than 12 months of bank holidays remain: the list ends on 26 Dec 2030. Add later dates so that due dates stay right.',
  ],
])('the holiday warning at %s is %j', (now, expectedWarning) => {
  expect(findHolidayCoverageWarning(['2030-12-26', '2030-01-01'], now)).toBe(expectedWarning);
});

test('warns about an empty holiday list', () => {
  expect(findHolidayCoverageWarning([], '2027-01-08T12:00:00.000Z')).toBe(
    'No bank holidays are listed. Add them so that due dates are right.',
  );
});
