import {
  buildClearance,
  buildEmergency,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildVoid,
  buildWaiver,
  getCaseState,
  getMilestone,
  listMilestones,
  PREVENTATIVE_ITEM,
} from './builders';

const emergency = buildEmergency('2027-01-11T08:00:00Z', {wasFoundLater: true});
const action = buildNoteEvent('emergencyActionCompleted', '2027-01-11');
const finding = buildInvestigation('2027-01-11', {
  outcome: 'emergencyHazard',
  workItems: [PREVENTATIVE_ITEM],
});

test.each([
  [false, '2027-01-05T09:00:00.000Z'],
  [true, '2027-01-12T10:00:00.000Z'],
])('an emergency with wasFoundLater %s is due at %s', (wasFoundLater, expectedDueAt) => {
  const input = buildInput([buildEmergency('2027-01-11', {wasFoundLater})]);

  expect(getMilestone(input, 'emergency').dueAt).toBe(expectedDueAt);
});

test('a finding of an emergency hazard starts a clock from the investigation', () => {
  const events = [buildInvestigation('2026-01-05T11:30:00Z', {outcome: 'emergencyHazard'})];
  const input = buildInput(events, {reportedAt: '2026-01-05T09:00:00.000Z'});

  expect(getMilestone(input, 'emergency').dueAt).toBe('2026-01-06T11:30:00.000Z');
});

test.each([
  ['a finding', [emergency, finding]],
  ['a later raise', [emergency, buildEmergency('2027-01-11', {wasFoundLater: true})]],
  ['an earlier raise that arrives second', [finding, emergency]],
])('an open emergency and %s share one clock, from the earlier time', (_, events) => {
  expect(getMilestone(buildInput(events), 'emergency').startsAt).toBe('2027-01-11T08:00:00.000Z');
});

test.each([
  ['before its investigation', [emergency, action, finding]],
  ['after its investigation', [emergency, finding, action]],
  ['before the emergency', [action, emergency]],
  [
    'after a later action',
    [emergency, buildNoteEvent('emergencyActionCompleted', '2027-01-12'), action],
  ],
])('the emergency action counts when it arrives %s', (_, events) => {
  expect(getMilestone(buildInput(events), 'emergency')).toMatchObject({
    doneAt: '2027-01-11T10:00:00.000Z',
    state: 'met',
  });
});

test('an emergency made safe on 11 January with preventative work left needs a summary by the 14th', () => {
  expect(getMilestone(buildInput([emergency, finding, action]), 'summary')).toMatchObject({
    dueAt: '2027-01-14T23:59:59.999Z',
    state: 'dueSoon',
  });
});

test('a cleared emergency is not required', () => {
  expect(
    getMilestone(buildInput([emergency, buildClearance('2027-01-11')]), 'emergency').state,
  ).toBe('notRequired');
});

test.each([
  ['a raise', [emergency], true],
  ['a finding', [finding], true],
  ['a voided raise', [emergency, buildVoid(emergency)], false],
  ['the home is made safe', [emergency, action], false],
  [
    'an action dated before the emergency',
    [emergency, buildNoteEvent('emergencyActionCompleted', '2027-01-08')],
    true,
  ],
  [
    'a clearance that arrives last with an earlier time',
    [emergency, buildClearance('2027-01-08')],
    false,
  ],
  [
    'a raise that arrives last with an earlier time',
    [emergency, buildClearance('2027-01-12'), buildEmergency('2027-01-08')],
    true,
  ],
  [
    'a raise that follows a waiver',
    [
      emergency,
      buildWaiver('2027-01-11', `emergency:${emergency.id}`),
      buildEmergency('2027-01-12'),
    ],
    true,
  ],
])('derives the emergency flag after %s', (_, events, expectedFlag) => {
  expect(getCaseState(events).emergency).toBe(expectedFlag);
});

test('an emergency raised after the home was made safe runs from its own time', () => {
  const input = buildInput([emergency, action, buildEmergency('2027-01-12')]);

  expect(listMilestones(input, 'emergency')).toMatchObject([
    {state: 'met'},
    {dueAt: '2027-01-13T10:00:00.000Z', state: 'dueSoon'},
  ]);
});

describe('an emergency found after the home was made safe', () => {
  const laterEmergency = buildEmergency('2027-01-11T14:00:00Z', {wasFoundLater: true});
  const laterFinding = buildInvestigation('2027-01-11T14:00:00Z', {outcome: 'emergencyHazard'});

  test.each([
    ['it arrives before the emergency action', [emergency, laterEmergency, action]],
    ['it arrives before the first emergency', [laterEmergency, emergency, action]],
    ['its finding arrives before the first emergency', [laterFinding, emergency, action]],
  ])('has its own clock when %s', (_, events) => {
    expect(listMilestones(buildInput(events), 'emergency')).toMatchObject([
      {startsAt: '2027-01-11T08:00:00.000Z', state: 'met'},
      {dueAt: '2027-01-12T14:00:00.000Z', doneAt: null},
    ]);
  });
});

test('a finding recorded during an emergency starts no clock when the action is dated earlier', () => {
  const laterFinding = buildInvestigation('2027-01-11T11:00:00Z', {outcome: 'emergencyHazard'});

  expect(getCaseState([emergency, laterFinding, action]).emergency).toBe(false);
});
