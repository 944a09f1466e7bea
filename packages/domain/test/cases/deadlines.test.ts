import {runInThisContext} from 'node:vm';
import {addWorkingDays, convertToLondonDate, ENGLAND_AND_WALES_BANK_HOLIDAYS} from '../../src';
import {
  buildEmergency,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildSummary,
  getDueDates,
  getMilestone,
  PREVENTATIVE_ITEM,
} from './builders';

// Each row: trigger, working days, due date, first overdue instant.
const INSTANT_DEADLINES = [
  ['2027-01-11T09:00:00Z', 3, '2027-01-14', '2027-01-15T00:00:00Z'],
  ['2027-01-11T09:00:00Z', 5, '2027-01-18', '2027-01-19T00:00:00Z'],
  ['2027-01-11T09:00:00Z', 10, '2027-01-25', '2027-01-26T00:00:00Z'],
  ['2027-01-08T23:59:00Z', 3, '2027-01-13', '2027-01-14T00:00:00Z'],
  ['2027-01-08T23:59:00Z', 5, '2027-01-15', '2027-01-16T00:00:00Z'],
  ['2027-01-08T23:59:00Z', 10, '2027-01-22', '2027-01-23T00:00:00Z'],
  ['2027-01-09T10:00:00Z', 3, '2027-01-13', '2027-01-14T00:00:00Z'],
  ['2027-01-09T10:00:00Z', 5, '2027-01-15', '2027-01-16T00:00:00Z'],
  ['2027-01-09T10:00:00Z', 10, '2027-01-22', '2027-01-23T00:00:00Z'],
  ['2027-01-10T10:00:00Z', 3, '2027-01-13', '2027-01-14T00:00:00Z'],
  ['2027-01-10T10:00:00Z', 5, '2027-01-15', '2027-01-16T00:00:00Z'],
  ['2027-01-10T10:00:00Z', 10, '2027-01-22', '2027-01-23T00:00:00Z'],
  ['2027-05-03T10:00:00Z', 3, '2027-05-06', '2027-05-06T23:00:00Z'],
  ['2027-05-03T10:00:00Z', 5, '2027-05-10', '2027-05-10T23:00:00Z'],
  ['2027-05-03T10:00:00Z', 10, '2027-05-17', '2027-05-17T23:00:00Z'],
  ['2027-06-06T23:30:00Z', 3, '2027-06-10', '2027-06-10T23:00:00Z'],
  ['2027-06-06T23:30:00Z', 5, '2027-06-14', '2027-06-14T23:00:00Z'],
  ['2027-06-06T23:30:00Z', 10, '2027-06-21', '2027-06-21T23:00:00Z'],
  ['2027-10-28T10:00:00Z', 3, '2027-11-02', '2027-11-03T00:00:00Z'],
  ['2027-10-28T10:00:00Z', 5, '2027-11-04', '2027-11-05T00:00:00Z'],
  ['2027-10-28T10:00:00Z', 10, '2027-11-11', '2027-11-12T00:00:00Z'],
] as const;

// Jest gives each test file a copy of `process.env`, and Date follows only the real one.
const processEnv: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterAll(() => {
  processEnv.TZ = initialTimeZone;
});

describe.each([
  {timeZone: 'UTC', expectedHour: 0},
  {timeZone: 'Europe/London', expectedHour: 1},
  {timeZone: 'Pacific/Auckland', expectedHour: 12},
])('with the process in $timeZone', ({timeZone, expectedHour}) => {
  beforeAll(() => {
    processEnv.TZ = timeZone;
  });

  test('Date uses that time zone', () => {
    expect(new Date('2027-06-07T00:00:00Z').getHours()).toBe(expectedHour);
  });

  test.each([
    ['2026-01-08', 10, '2026-01-22'],
    ['2026-12-22', 10, '2027-01-08'],
    ['2026-01-15', 10, '2026-01-29'],
    ['2026-01-16', 3, '2026-01-21'],
    ['2026-01-16', 5, '2026-01-23'],
  ])('%s plus %i working days is %s', (startDate, dayCount, expectedDate) => {
    expect(addWorkingDays(startDate, dayCount, ENGLAND_AND_WALES_BANK_HOLIDAYS)).toBe(expectedDate);
  });

  test.each(INSTANT_DEADLINES)(
    'a clock from %s of %i working days ends on %s, 1 ms before %s',
    (reportedAt, investigateDays, expectedDate, overdueFrom) => {
      const input = buildInput([], {reportedAt, clockDefaults: {investigateDays}});

      const {dueAt} = getMilestone(input, 'investigation');

      expect(convertToLondonDate(dueAt)).toBe(expectedDate);
      expect(Date.parse(overdueFrom) - Date.parse(dueAt)).toBe(1);
    },
  );

  test.each([
    ['2026-01-02T16:00:00Z', '2026-01-03T16:00:00.000Z'],
    ['2026-01-05T11:30:00Z', '2026-01-06T11:30:00.000Z'],
    ['2027-03-27T12:00:00Z', '2027-03-28T12:00:00.000Z'],
    ['2027-10-30T12:00:00+01:00', '2027-10-31T11:00:00.000Z'],
  ])('an emergency from %s is due 24 elapsed hours later, at %s', (reportedAt, expectedDueAt) => {
    const input = buildInput([buildEmergency(reportedAt)], {reportedAt});

    expect(getMilestone(input, 'emergency').dueAt).toBe(expectedDueAt);
  });

  test.each([
    ['2026-01-16', '2026-01-21', '2026-01-23', '2026-01-23', '2026-04-10'],
    ['2027-01-25', '2027-01-28', '2027-02-01', '2027-02-01', '2027-04-19'],
  ])(
    'an investigation on %s gives deadlines of %s, %s, %s and %s',
    (investigationDate, summary, safetyWork, preventativeAction, preventativeStart) => {
      const events = [
        buildInvestigation(investigationDate, {workItems: [PREVENTATIVE_ITEM]}),
        buildSummary(summary),
        buildNoteEvent('preventativeWorkArranged', summary),
      ];

      const dueDates = getDueDates(buildInput(events, {reportedAt: '2026-01-08T09:00:00.000Z'}));

      expect(dueDates).toMatchObject({summary, safetyWork, preventativeAction, preventativeStart});
    },
  );

  test('a case reported at 00:30 BST on Monday 7 June 2027 is due on 21 June', () => {
    const input = buildInput([], {reportedAt: '2027-06-07T00:30:00+01:00'});

    expect(getMilestone(input, 'investigation').dueAt).toBe('2027-06-21T22:59:59.999Z');
  });
});
