import {
  describeCaseEvent,
  getMilestoneCaption,
  getMilestoneDetailBadge,
  getMilestoneListBadge,
  type MilestoneTiming,
} from '../../src';
import {
  buildAccessAttempt,
  buildClearance,
  buildClosure,
  buildEmergency,
  buildInvestigation,
  buildNoteEvent,
  buildSummary,
  buildVoid,
  buildWaiver,
  buildWorkUpdate,
  SAFETY_ITEM,
} from './builders';

const SUMMARY: MilestoneTiming = {
  kind: 'summary',
  dueAt: '2027-01-15T23:59:59.999Z',
  doneAt: null,
  state: 'pending',
};
const EMERGENCY: MilestoneTiming = {
  ...SUMMARY,
  kind: 'emergency',
  dueAt: '2027-01-15T14:05:00.000Z',
};

test.each([
  ['2027-01-06', '7 working days left', '7 working days left', 'success'],
  ['2027-01-13', '2 working days left', 'Summary due in 2 working days', 'warning'],
  ['2027-01-14', '1 working day left', 'Summary due tomorrow', 'warning'],
  ['2027-01-15', 'Due today', 'Summary due today', 'warning'],
  ['2027-01-16', 'Overdue', 'Overdue', 'danger'],
  ['2027-01-18', '1 working day overdue', '1 working day overdue', 'danger'],
])(
  'on %s a summary due on Friday 15 January reads %j, or %j in a list',
  (date, detailText, listText, tone) => {
    const now = `${date}T12:00:00.000Z`;

    expect(getMilestoneDetailBadge(SUMMARY, now, [])).toMatchObject({text: detailText, tone});
    expect(getMilestoneListBadge(SUMMARY, now, [])).toMatchObject({text: listText, tone});
  },
);

test.each([
  ['08:10:00', 'Emergency · 5 h left', 'warning'],
  ['13:25:00', 'Emergency · 40 min left', 'warning'],
  ['14:04:30', 'Emergency · Due now', 'warning'],
  ['14:05:30', 'Emergency · Overdue', 'danger'],
  ['17:10:00', 'Emergency · 3 h overdue', 'danger'],
])('at %s an emergency due at 14:05 reads %j', (time, text, tone) => {
  expect(getMilestoneListBadge(EMERGENCY, `2027-01-15T${time}Z`, [])).toMatchObject({text, tone});
});

test('on a Friday, a deadline on the Sunday shows its date', () => {
  const milestone = {...SUMMARY, dueAt: '2027-01-17T23:59:59.999Z'};

  expect(getMilestoneDetailBadge(milestone, '2027-01-15T12:00:00Z', []).text).toBe(
    'Due Sun 17 Jan',
  );
});

test.each<[Partial<MilestoneTiming>, string, string]>([
  [{doneAt: '2027-01-08T10:00:00.000Z'}, 'Met', 'success'],
  [{doneAt: '2027-01-18T10:00:00.000Z'}, 'Missed', 'danger'],
  [{state: 'notRequired'}, 'Not required', 'neutral'],
])('a milestone with %j reads %j', (overrides, text, tone) => {
  expect(
    getMilestoneDetailBadge({...SUMMARY, ...overrides}, '2027-02-01T12:00:00Z', []),
  ).toMatchObject({text, tone});
});

test.each<[string, Partial<MilestoneTiming>]>([
  ['Due Fri 15 Jan', {}],
  ['Done Fri 8 Jan', {doneAt: '2027-01-08T10:00:00.000Z'}],
  ['Start or arrange by Fri 15 Jan', {kind: 'preventativeAction'}],
  ['Was due Fri 15 Jan', {state: 'notRequired'}],
  ['Due Fri 15 Jan, 14:05', EMERGENCY],
])('gives the caption %j', (expectedCaption, overrides) => {
  expect(getMilestoneCaption({...SUMMARY, ...overrides})).toBe(expectedCaption);
});

describe('describeCaseEvent', () => {
  const investigation = buildInvestigation('2027-01-11', {
    workItems: [SAFETY_ITEM],
    findings: 'Cold wall',
  });

  test.each([
    ['Investigation completed', 'Significant hazard · 1 work item · Cold wall', investigation],
    ['Emergency raised', '', buildEmergency('2027-01-11')],
    ['Emergency cleared', 'Raised by mistake', buildClearance('2027-01-11')],
    ['Written summary sent', 'Handed over', buildSummary('2027-01-11')],
    ['No access', 'Visit · Card left', buildAccessAttempt('2027-01-11')],
    [
      'Safety work completed',
      'Washed',
      buildNoteEvent('safetyWorkCompleted', '2027-01-11', 'Washed'),
    ],
    [
      'Milestone waived',
      'Safety work · Consent was refused.',
      buildWaiver('2027-01-11', 'safetyWork:case-1'),
    ],
    [
      'Work item updated',
      'Remove the mould · Order R-17 · Completed 12 Jan 2027',
      buildWorkUpdate(SAFETY_ITEM, {orderReference: 'R-17', completedDate: '2027-01-12'}),
    ],
    ['Entry voided', 'Investigation completed · Wrong case', buildVoid(investigation)],
    ['Case closed', 'Duplicate case · Checked', buildClosure('2027-01-11', 'duplicate')],
  ])('gives the title %j and the detail %j', (title, detail, event) => {
    expect(describeCaseEvent(event, [investigation])).toEqual({title, detail});
  });
});
