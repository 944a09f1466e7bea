import {computeCaseState, findClosureProblem, listClosureWarnings} from '../../src';
import {
  buildClosure,
  buildCompletedEvents,
  buildEmergency,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildReopening,
  buildSummary,
  buildVoid,
  getCaseState,
  PREVENTATIVE_ITEM,
} from './builders';

const investigation = buildInvestigation('2027-01-07', {workItems: [PREVENTATIVE_ITEM]});
const summary = buildSummary('2027-01-08');
const workInProgress = [
  investigation,
  summary,
  buildNoteEvent('safetyWorkCompleted', '2027-01-11'),
  buildNoteEvent('preventativeWorkStarted', '2027-01-11'),
];
const closedEvents = [...buildCompletedEvents(), buildClosure('2027-01-08')];

test.each([
  ['open', 'no event', []],
  ['investigating', 'an investigation', [investigation]],
  ['summarySent', 'a summary with no work', buildCompletedEvents()],
  ['worksDue', 'a summary with work due', [investigation, summary]],
  ['worksDue', 'work has started but not finished', workInProgress],
  ['closed', 'a closure', closedEvents],
  [
    'summarySent',
    'a reopening with an earlier time',
    [...closedEvents, buildReopening('2027-01-07')],
  ],
])('the status is %s after %s', (expectedStatus, _, events) => {
  expect(getCaseState(events).status).toBe(expectedStatus);
});

test('a started survey makes a case investigating', () => {
  expect(computeCaseState({...buildInput([]), hasSurvey: true}).status).toBe('investigating');
});

test.each([
  ['an emergency', buildEmergency('2027-01-07'), 'worksDue'],
  ['a material change', buildNoteEvent('materialChangeReported', '2027-01-07'), 'investigating'],
  ['an inspection request', buildNoteEvent('inspectionRequested', '2027-01-11'), 'investigating'],
  ['a finding of a hazard', investigation, 'investigating'],
])('%s that arrives after a closure reopens the case', (_, event, expectedStatus) => {
  expect(getCaseState([...closedEvents, event]).status).toBe(expectedStatus);
});

test('a pushed closure has no effect while a milestone is open', () => {
  expect(getCaseState([buildClosure('2027-01-08')]).status).toBe('open');
});

test('a premature closure does not take effect when the milestones are completed later', () => {
  expect(getCaseState([buildClosure('2027-01-05'), ...workInProgress]).status).toBe('worksDue');
});

test('voiding a completion reopens a closed case', () => {
  const events = [...workInProgress, buildClosure('2027-01-12'), buildVoid(summary)];

  expect(getCaseState(events).status).toBe('investigating');
});

test('closing a duplicate cancels its open milestones', () => {
  expect(getCaseState([buildClosure('2027-01-08', 'duplicate')])).toMatchObject({
    status: 'closed',
    milestones: [{state: 'notRequired'}],
  });
});

test('reopening a duplicate restores its original deadline', () => {
  const {milestones} = getCaseState([
    buildClosure('2027-01-08', 'duplicate'),
    buildReopening('2027-01-11'),
  ]);

  expect(milestones).toMatchObject([{state: 'pending', dueAt: '2027-01-18T23:59:59.999Z'}]);
});

test('a finding that arrives after a closure as a duplicate reopens the case', () => {
  expect(getCaseState([buildClosure('2027-01-08', 'duplicate'), investigation]).status).toBe(
    'investigating',
  );
});

test.each([
  [
    'completed',
    'The written summary, safety work and preventative work must be done or waived before this case can close',
  ],
  ['duplicate', null],
  ['wrongProperty', null],
] as const)(
  'closing as %s with open milestones has the problem %j',
  (closureType, expectedProblem) => {
    expect(findClosureProblem(getCaseState([investigation]).milestones, closureType)).toBe(
      expectedProblem,
    );
  },
);

test.each([
  [[], buildCompletedEvents()],
  [['1 work item is not finished'], workInProgress],
  [
    ['A further investigation is still needed'],
    [buildInvestigation('2027-01-11', {needsFurtherInvestigation: true})],
  ],
])('warns of %j before closing', (expectedWarnings, events) => {
  expect(listClosureWarnings(buildInput(events))).toEqual(expectedWarnings);
});
