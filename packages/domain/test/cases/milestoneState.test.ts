import {
  computeMilestones,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  findNextMilestone,
  getDueSoonThreshold,
  getMilestoneState,
  preserveCompletedMilestones,
} from '../../src';
import {
  buildCompletedEvents,
  buildEmergency,
  buildInput,
  buildInvestigation,
  getCaseState,
  getMilestone,
  PREVENTATIVE_ITEM,
} from './builders';

const OPEN_MILESTONE = getMilestone(buildInput([]), 'investigation');

test.each([
  ['2027-01-13T23:59:59.999Z', 'pending'],
  ['2027-01-14T00:00:00.000Z', 'dueSoon'],
  ['2027-01-18T23:59:59.999Z', 'dueSoon'],
  ['2027-01-19T00:00:00.000Z', 'overdue'],
])('at %s a milestone due on Monday 18 January is %s', (now, expectedState) => {
  expect(getMilestoneState(OPEN_MILESTONE, now, [])).toBe(expectedState);
});

test('an open emergency is dueSoon however long remains', () => {
  expect(
    getMilestoneState({...OPEN_MILESTONE, kind: 'emergency'}, '2027-01-11T12:00:00.000Z', []),
  ).toBe('dueSoon');
});

test.each([
  ['2027-01-11T12:00:00.000Z', '2027-01-13T23:59:59.999Z'],
  ['2027-01-13T12:00:00.000Z', '2027-01-17T23:59:59.999Z'],
  ['2027-03-24T12:00:00.000Z', '2027-03-30T22:59:59.999Z'],
])('at %s the dueSoon threshold is %s', (now, expectedThreshold) => {
  expect(getDueSoonThreshold(now, ENGLAND_AND_WALES_BANK_HOLIDAYS)).toBe(expectedThreshold);
});

test.each([
  ['summary', [buildInvestigation('2027-01-05')]],
  [
    'emergency',
    [buildInvestigation('2027-01-05'), buildEmergency('2027-01-12', {wasFoundLater: true})],
  ],
  [undefined, buildCompletedEvents()],
])('finds the next milestone: %s', (expectedKind, events) => {
  expect(findNextMilestone(getCaseState(events).milestones)?.kind).toBe(expectedKind);
});

test('a holiday change moves open milestones only', () => {
  const events = [buildInvestigation('2027-01-19', {outcome: 'noHazard'})];
  const stored = computeMilestones(buildInput(events));
  const computed = computeMilestones(
    buildInput(events, {bankHolidays: ['2027-01-06', '2027-01-20']}),
  );

  expect(preserveCompletedMilestones(stored, computed)).toMatchObject([
    {kind: 'investigation', dueAt: '2027-01-18T23:59:59.999Z', state: 'missed'},
    {kind: 'summary', dueAt: '2027-01-25T23:59:59.999Z'},
  ]);
});

test('a corrected report time recomputes a completed milestone', () => {
  const events = [buildInvestigation('2027-01-19')];
  const stored = computeMilestones(buildInput(events));
  const computed = computeMilestones(buildInput(events, {reportedAt: '2027-01-05T09:00:00.000Z'}));

  expect(preserveCompletedMilestones(stored, computed)[0]?.state).toBe('met');
});

test.each([
  ['investigation', 'mould', '2025-10-26', 'organisationTarget'],
  ['investigation', 'mould', '2025-10-27', 'statutory'],
  ['investigation', 'excessCold', '2026-11-29', 'organisationTarget'],
  ['investigation', 'excessCold', '2026-11-30', 'statutory'],
  ['investigation', 'asbestos', '2027-01-04', 'organisationTarget'],
  ['emergency', 'asbestos', '2025-10-26', 'organisationTarget'],
  ['emergency', 'asbestos', '2025-10-27', 'statutory'],
  ['emergency', 'crowding', '2027-01-04', 'organisationTarget'],
] as const)('the %s clock for %s reported on %s is %s', (kind, hazardType, date, expectedBasis) => {
  const input = buildInput([buildEmergency(date)], {
    reportedAt: `${date}T09:00:00.000Z`,
    hazardTypes: [hazardType],
  });

  expect(getMilestone(input, kind).basis).toBe(expectedBasis);
});

test('the basis of safety work follows the hazard that was found', () => {
  const input = buildInput([buildInvestigation('2027-01-11', {hazardTypes: ['mould']})], {
    hazardTypes: ['radon'],
  });

  expect(getMilestone(input, 'safetyWork').basis).toBe('statutory');
});

test('preventative work after a finding of no hazard is an organisation target', () => {
  const input = buildInput([
    buildInvestigation('2027-01-11', {outcome: 'noHazard', workItems: [PREVENTATIVE_ITEM]}),
  ]);

  expect(getMilestone(input, 'preventativeAction').basis).toBe('organisationTarget');
});
