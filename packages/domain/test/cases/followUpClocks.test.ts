import {computeMilestones} from '../../src';
import {
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildSummary,
  buildVoid,
  buildWaiver,
  buildWorkUpdate,
  getDueDates,
  getMilestone,
  listMilestones,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

const investigation = buildInvestigation('2027-01-11', {workItems: [SAFETY_ITEM]});
const investigationWithoutWork = buildInvestigation('2027-01-11');
const preventativeInvestigation = buildInvestigation('2027-01-11', {
  workItems: [PREVENTATIVE_ITEM],
});
const safetyWork = buildNoteEvent('safetyWorkCompleted', '2027-01-12');

test('a significant hazard on 11 January gives a summary on the 14th and safety work on the 18th', () => {
  expect(getDueDates(buildInput([investigation]))).toEqual({
    investigation: '2027-01-18',
    summary: '2027-01-14',
    safetyWork: '2027-01-18',
  });
});

test('a finding of no hazard starts a summary clock and no safety clock', () => {
  const input = buildInput([buildInvestigation('2027-01-11', {outcome: 'noHazard'})]);

  expect(getDueDates(input)).toEqual({investigation: '2027-01-18', summary: '2027-01-14'});
});

describe('the summary', () => {
  test('is completed by the earlier of two events', () => {
    const input = buildInput([
      investigation,
      buildSummary('2027-01-15'),
      buildSummary('2027-01-12'),
    ]);

    expect(getMilestone(input, 'summary').doneAt).toBe('2027-01-12T10:00:00.000Z');
  });

  test('is completed by an event that arrives before its investigation', () => {
    expect(
      getMilestone(buildInput([buildSummary('2027-01-12'), investigation]), 'summary').state,
    ).toBe('met');
  });

  test('stays open after an event dated before its investigation', () => {
    expect(
      getMilestone(buildInput([investigation, buildSummary('2027-01-08')]), 'summary').doneAt,
    ).toBeNull();
  });

  test('is completed by an event entered for the same minute as its investigation', () => {
    const input = buildInput([
      buildInvestigation('2027-01-11T10:00:40Z'),
      buildSummary('2027-01-11T10:00:00Z'),
    ]);

    expect(getMilestone(input, 'summary').state).toBe('met');
  });

  test.each([
    ['the only work is finished', [investigation, safetyWork]],
    [
      'both kinds of work are finished',
      [
        preventativeInvestigation,
        safetyWork,
        buildNoteEvent('preventativeWorkCompleted', '2027-01-14'),
      ],
    ],
    [
      'no work is listed, and both kinds are recorded as finished',
      [
        investigationWithoutWork,
        safetyWork,
        buildNoteEvent('preventativeWorkCompleted', '2027-01-14'),
      ],
    ],
    [
      'each item has a completion date',
      [
        preventativeInvestigation,
        safetyWork,
        buildWorkUpdate(PREVENTATIVE_ITEM, {completedDate: '2027-01-12'}),
      ],
    ],
    [
      'it is sent late although the work was finished',
      [investigation, safetyWork, buildSummary('2027-01-20')],
    ],
  ])('is not required when %s in time', (_, events) => {
    expect(getMilestone(buildInput(events), 'summary').state).toBe('notRequired');
  });

  test.each([
    [
      'the work is finished after it is due',
      [investigation, buildNoteEvent('safetyWorkCompleted', '2027-01-15')],
    ],
    ['preventative work is outstanding', [preventativeInvestigation, safetyWork]],
    ['the home is made safe and no work is listed', [investigationWithoutWork, safetyWork]],
    [
      'an emergency is made safe and no work is listed',
      [
        buildInvestigation('2027-01-11', {outcome: 'emergencyHazard'}),
        buildNoteEvent('emergencyActionCompleted', '2027-01-11'),
      ],
    ],
    [
      'a further investigation is needed',
      [buildInvestigation('2027-01-11', {needsFurtherInvestigation: true}), safetyWork],
    ],
  ])('is still required when %s', (_, events) => {
    const input = buildInput(events, {now: '2027-01-15T12:00:00.000Z'});

    expect(getMilestone(input, 'summary').state).toBe('overdue');
  });

  test('of a renewed investigation is required while earlier work is outstanding', () => {
    const input = buildInput([
      buildInvestigation('2027-01-05', {workItems: [PREVENTATIVE_ITEM]}),
      buildSummary('2027-01-06'),
      buildNoteEvent('inspectionRequested', '2027-01-07'),
      investigation,
      safetyWork,
    ]);

    expect(listMilestones(input, 'summary').map(({state}) => state)).toEqual(['met', 'dueSoon']);
  });
});

describe('with the summary trigger, safety work', () => {
  const options = {clockDefaults: {safetyWorkTrigger: 'summary'}} as const;

  test('has no clock before the summary', () => {
    expect(listMilestones(buildInput([investigation], options), 'safetyWork')).toEqual([]);
  });

  test('is due on 21 January after a summary on the 14th', () => {
    const input = buildInput([investigation, buildSummary('2027-01-14')], options);

    expect(getDueDates(input).safetyWork).toBe('2027-01-21');
  });

  test('counts from the waiver of a waived summary', () => {
    const input = buildInput([investigation, buildWaiver('2027-01-12', 'summary:case-1')], options);

    expect(getDueDates(input).safetyWork).toBe('2027-01-19');
  });

  test('is met if it is done before the summary', () => {
    expect(
      getMilestone(buildInput([preventativeInvestigation, safetyWork], options), 'safetyWork')
        .state,
    ).toBe('met');
  });
});

describe('preventative work', () => {
  const arrangement = buildNoteEvent('preventativeWorkArranged', '2027-01-12');

  test.each([
    'preventativeWorkArranged',
    'preventativeWorkStarted',
    'preventativeWorkCompleted',
  ] as const)('meets its first deadline through %s', type => {
    const input = buildInput([preventativeInvestigation, buildNoteEvent(type, '2027-01-12')]);

    expect(getMilestone(input, 'preventativeAction').state).toBe('met');
  });

  test('that starts at once has no 12-week clock', () => {
    const input = buildInput([
      preventativeInvestigation,
      buildNoteEvent('preventativeWorkStarted', '2027-01-12'),
    ]);

    expect(listMilestones(input, 'preventativeStart')).toEqual([]);
  });

  test.each([
    ['2027-04-05', 'met'],
    ['2027-04-06', 'missed'],
  ])('that is arranged and then starts on %s has %s its 12 weeks', (startDate, expectedState) => {
    const input = buildInput([
      preventativeInvestigation,
      arrangement,
      buildNoteEvent('preventativeWorkStarted', startDate),
    ]);

    expect(getMilestone(input, 'preventativeStart').state).toBe(expectedState);
  });
});

describe('a waiver', () => {
  const waiver = buildWaiver('2027-01-12', 'safetyWork:case-1');

  test('sets only its own milestone to notRequired', () => {
    const states = computeMilestones(buildInput([investigation, waiver])).map(({state}) => state);

    expect(states).toEqual(['met', 'dueSoon', 'notRequired']);
  });

  test('has no effect once voided', () => {
    expect(
      getMilestone(buildInput([investigation, waiver, buildVoid(waiver)]), 'safetyWork').state,
    ).toBe('pending');
  });

  test('does not erase a missed result', () => {
    const input = buildInput([
      investigation,
      buildSummary('2027-01-20'),
      buildWaiver('2027-01-21', 'summary:case-1'),
    ]);

    expect(getMilestone(input, 'summary').state).toBe('missed');
  });
});
