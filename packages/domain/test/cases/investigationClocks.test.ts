import {computeMilestones} from '../../src';
import {
  buildAccessAttempt,
  buildCompletedEvents,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildSummary,
  buildVoid,
  getDueDates,
  getMilestone,
  listMilestones,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

test('a new case has one investigation milestone, due on the Monday two weeks later', () => {
  expect(computeMilestones(buildInput([]))).toEqual([
    {
      id: 'investigation:case-1',
      caseId: 'case-1',
      kind: 'investigation',
      basis: 'statutory',
      startsAt: '2027-01-04T09:00:00.000Z',
      dueAt: '2027-01-18T23:59:59.999Z',
      doneAt: null,
      state: 'pending',
    },
  ]);
});

test.each([
  ['2027-01-18T23:59:59.999Z', 'met'],
  ['2027-01-19T00:00:00.000Z', 'missed'],
])('an investigation completed at %s is %s', (time, expectedState) => {
  expect(getMilestone(buildInput([buildInvestigation(time)]), 'investigation').state).toBe(
    expectedState,
  );
});

test('a failed visit never pauses a clock', () => {
  expect(getDueDates(buildInput([buildAccessAttempt('2027-01-11')]))).toEqual({
    investigation: '2027-01-18',
  });
});

test('an investigation dated before the report counts from the report', () => {
  const input = buildInput([buildInvestigation('2026-12-30')]);

  expect(getMilestone(input, 'investigation').doneAt).toBe('2027-01-04T09:00:00.000Z');
});

test('voiding an investigation reopens its milestone and removes the clocks that it started', () => {
  const investigation = buildInvestigation('2027-01-11');

  expect(computeMilestones(buildInput([investigation, buildVoid(investigation)]))).toMatchObject([
    {kind: 'investigation', doneAt: null},
  ]);
});

describe('an inspection request', () => {
  const request = buildNoteEvent('inspectionRequested', '2027-01-08');

  test('extends an open investigation to 10 working days from the request', () => {
    expect(getMilestone(buildInput([request]), 'investigation')).toMatchObject({
      id: 'investigation:case-1',
      dueAt: '2027-01-22T23:59:59.999Z',
    });
  });

  test('extends it only once', () => {
    const input = buildInput([request, buildNoteEvent('inspectionRequested', '2027-01-12')]);

    expect(getDueDates(input).investigation).toBe('2027-01-22');
  });

  test('starts a renewed investigation after a completed one', () => {
    const input = buildInput([...buildCompletedEvents(), request]);

    expect(listMilestones(input, 'investigation')).toMatchObject([
      {state: 'met'},
      {state: 'pending', dueAt: '2027-01-22T23:59:59.999Z'},
    ]);
  });

  test('leads to a second summary once the renewed investigation is complete', () => {
    const input = buildInput([
      ...buildCompletedEvents(),
      request,
      buildInvestigation('2027-01-11', {outcome: 'noHazard'}),
    ]);

    expect(listMilestones(input, 'summary')).toMatchObject([{state: 'met'}, {state: 'dueSoon'}]);
  });

  test('ends open safety work if the renewed investigation finds no hazard', () => {
    const input = buildInput([
      buildInvestigation('2027-01-07'),
      request,
      buildInvestigation('2027-01-11', {outcome: 'noHazard'}),
    ]);

    expect(getMilestone(input, 'safetyWork').state).toBe('notRequired');
  });
});

describe('a material change', () => {
  const change = buildNoteEvent('materialChangeReported', '2027-01-08');

  test('starts a new investigation and leaves earlier milestones unchanged', () => {
    const events = buildCompletedEvents();

    expect(computeMilestones(buildInput([...events, change]))).toMatchObject([
      ...computeMilestones(buildInput(events)),
      {kind: 'investigation', dueAt: '2027-01-22T23:59:59.999Z', doneAt: null},
    ]);
  });

  test('is investigated together with a report that is still open', () => {
    const input = buildInput([change, buildInvestigation('2027-01-20')]);

    expect(listMilestones(input, 'investigation')).toMatchObject([
      {state: 'missed'},
      {state: 'met'},
    ]);
  });

  test('that turns out to be no hazard leaves earlier safety work open', () => {
    const input = buildInput([
      buildInvestigation('2027-01-07'),
      change,
      buildInvestigation('2027-01-11', {outcome: 'noHazard'}),
    ]);

    expect(getMilestone(input, 'safetyWork').state).toBe('dueSoon');
  });

  test('needs its own summary even when every event has the same time', () => {
    const input = buildInput([
      buildInvestigation('2027-01-08'),
      buildSummary('2027-01-08'),
      change,
      buildInvestigation('2027-01-08'),
    ]);

    expect(listMilestones(input, 'summary')).toMatchObject([{state: 'met'}, {doneAt: null}]);
  });
});

describe('a second investigation in one cycle', () => {
  test('counts instead of the first if it occurred earlier, under the same milestone ids', () => {
    const input = buildInput([buildInvestigation('2027-01-11'), buildInvestigation('2027-01-08')]);

    expect(computeMilestones(input)).toMatchObject([
      {id: 'investigation:case-1', doneAt: '2027-01-08T10:00:00.000Z'},
      {id: 'summary:case-1', dueAt: '2027-01-13T23:59:59.999Z'},
      {id: 'safetyWork:case-1', dueAt: '2027-01-15T23:59:59.999Z'},
    ]);
  });

  test('starts clocks if it finds a hazard that the first did not', () => {
    const input = buildInput([...buildCompletedEvents(), buildInvestigation('2027-01-11')]);

    expect(getDueDates(input)).toMatchObject({summary: '2027-01-14', safetyWork: '2027-01-18'});
  });

  test('starts a clock for work that the first did not identify', () => {
    const input = buildInput([
      buildInvestigation('2027-01-08'),
      buildInvestigation('2027-01-11', {workItems: [PREVENTATIVE_ITEM]}),
    ]);

    expect(getDueDates(input).preventativeAction).toBe('2027-01-18');
  });

  test('cannot end safety work if nobody asked for it', () => {
    const input = buildInput([
      buildInvestigation('2027-01-08'),
      buildInvestigation('2027-01-11', {outcome: 'noHazard'}),
    ]);

    expect(getMilestone(input, 'safetyWork').state).toBe('pending');
  });
});

describe('a further investigation', () => {
  const first = buildInvestigation('2027-01-08', {needsFurtherInvestigation: true});

  test('needs its own summary and does not move the safety deadline', () => {
    const input = buildInput([first, buildInvestigation('2027-01-11')]);

    expect(getDueDates(input)).toMatchObject({summary: '2027-01-14', safetyWork: '2027-01-15'});
  });

  test('starts another safety clock for newly identified safety work', () => {
    const input = buildInput([first, buildInvestigation('2027-01-11', {workItems: [SAFETY_ITEM]})]);

    expect(listMilestones(input, 'safetyWork')).toMatchObject([
      {dueAt: '2027-01-15T23:59:59.999Z'},
      {dueAt: '2027-01-18T23:59:59.999Z'},
    ]);
  });

  test('leaves the 12 weeks counting from the investigation that found the hazard', () => {
    const input = buildInput([
      first,
      buildInvestigation('2027-01-11', {workItems: [PREVENTATIVE_ITEM]}),
      buildNoteEvent('preventativeWorkArranged', '2027-01-12'),
    ]);

    expect(getDueDates(input).preventativeStart).toBe('2027-04-02');
  });

  test('ends open safety work if it finds no hazard', () => {
    const input = buildInput([first, buildInvestigation('2027-01-11', {outcome: 'noHazard'})]);

    expect(getMilestone(input, 'safetyWork').state).toBe('notRequired');
  });
});
