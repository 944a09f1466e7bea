import {
  type CaseEventRecord,
  type CaseRecord,
  createCaseRecord,
  type FieldErrors,
  findEventTimingProblem,
  validateCaseEvent,
  validateCaseRecord,
} from '../../src';
import {
  buildClearance,
  buildClosure,
  buildCompletedEvents,
  buildEmergency,
  buildEvent,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildReopening,
  buildSummary,
  buildVoid,
  buildWaiver,
  buildWorkUpdate,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

const investigation = buildInvestigation('2027-01-11', {workItems: [PREVENTATIVE_ITEM]});

function validateEvent(event: CaseEventRecord, events = [investigation]): FieldErrors {
  return validateCaseEvent(event, {...buildInput(events), surveyIds: ['survey-1']});
}

describe('findEventTimingProblem', () => {
  test.each([
    ['2027-01-12T12:02:00Z', 'inFuture', 'This is in the future. Enter the time that it happened'],
    [
      '2027-01-04T08:59:00Z',
      'beforeReport',
      'This is before the report (4 Jan 2027, 09:00). Enter that time or a later one',
    ],
    [
      '2027-01-11T09:59:00Z',
      'outOfOrder',
      'This is before the investigation (11 Jan 2027, 10:00). Enter that time or a later one',
    ],
  ])('a summary at %s is %s', (time, code, message) => {
    expect(findEventTimingProblem(buildSummary(time), buildInput([investigation]))).toEqual({
      code,
      message,
    });
  });

  test.each(['2027-01-11T10:00:00Z', '2027-01-12T12:00:30Z'])('accepts a summary at %s', time => {
    expect(findEventTimingProblem(buildSummary(time), buildInput([investigation]))).toBeNull();
  });

  test.each([
    ['Record the investigation first', buildSummary('2027-01-11')],
    ['Record the emergency first', buildNoteEvent('emergencyActionCompleted', '2027-01-11')],
  ])('says %j on a new case', (message, event) => {
    expect(findEventTimingProblem(event, buildInput([]))).toEqual({code: 'outOfOrder', message});
  });

  test.each([
    [
      'work that finishes before it starts',
      buildNoteEvent('preventativeWorkCompleted', '2027-01-11'),
      [investigation, buildNoteEvent('preventativeWorkStarted', '2027-01-12')],
    ],
    [
      'an investigation before its material change',
      buildInvestigation('2027-01-07'),
      [...buildCompletedEvents(), buildNoteEvent('materialChangeReported', '2027-01-08')],
    ],
    ['a closure before the last completion', buildClosure('2027-01-05'), buildCompletedEvents()],
  ])('%s is out of order', (_, event, events) => {
    expect(findEventTimingProblem(event, buildInput(events))?.code).toBe('outOfOrder');
  });
});

describe('validateCaseEvent', () => {
  test.each([
    buildSummary('2027-01-12'),
    buildEmergency('2027-01-12'),
    buildWaiver('2027-01-12', 'summary:case-1'),
    buildWorkUpdate(PREVENTATIVE_ITEM, {completedDate: '2027-01-12'}),
    buildVoid(investigation),
    buildClosure('2027-01-12', 'duplicate'),
    buildNoteEvent('safetyWorkCompleted', '2027-01-12', 'x'.repeat(4000)),
  ])('accepts a valid $type', event => {
    expect(validateEvent(event)).toEqual({});
  });

  test.each([
    ['occurredAt', 'Enter a valid date and time', {...buildSummary('2027-01-12'), occurredAt: ''}],
    [
      'occurredAt',
      'This is in the future. Enter the time that it happened',
      buildSummary('2027-01-13'),
    ],
    [
      'note',
      'Shorten this to 4,000 characters or fewer',
      buildNoteEvent('safetyWorkCompleted', '2027-01-12', 'x'.repeat(4001)),
    ],
    ['reason', 'Give a reason', buildClearance('2027-01-12', ' ')],
    ['type', 'There is no emergency to clear', buildClearance('2027-01-12')],
    ['type', 'This case is already open', buildReopening('2027-01-12')],
    ['milestoneId', 'Choose a milestone on this case', buildWaiver('2027-01-12', 'unknown')],
    [
      'milestoneId',
      'This milestone is already done or not required',
      buildWaiver('2027-01-12', 'investigation:case-1'),
    ],
    ['eventId', 'Choose an entry on this case', buildVoid({id: 'unknown'})],
    ['workItemId', 'Choose a work item on this case', buildWorkUpdate({id: 'unknown'})],
    [
      'completedDate',
      'Enter a valid date',
      buildWorkUpdate(PREVENTATIVE_ITEM, {completedDate: '2027-02-30'}),
    ],
    [
      'completedDate',
      'This is in the future. Choose today or earlier',
      buildWorkUpdate(PREVENTATIVE_ITEM, {completedDate: '2027-01-13'}),
    ],
    [
      'surveyId',
      'Choose a survey on this case',
      buildInvestigation('2027-01-12', {surveyId: 'unknown'}),
    ],
    [
      'comment',
      'Say what the surveyor needs to correct',
      buildEvent('2027-01-12', {type: 'surveyReturned', surveyId: 'survey-1', comment: ''}),
    ],
  ])('reports at %s: %s', (field, expectedMessage, event) => {
    expect(validateEvent(event)[field]).toBe(expectedMessage);
  });

  test('names each invalid field of a work item by its index', () => {
    const workItems = [
      SAFETY_ITEM,
      {...SAFETY_ITEM, description: '', targetFinishDate: '2027-01-12'},
    ];

    expect(validateEvent(buildInvestigation('2027-01-11', {workItems}), [])).toEqual({
      'workItems.1.id': 'This work item is listed twice',
      'workItems.1.description': 'Describe the work',
      'workItems.1.targetFinishDate': 'Choose a finish date on or after the start date',
    });
  });

  test('refuses to close a case that has an open milestone', () => {
    expect(validateEvent(buildClosure('2027-01-12'), [])).toEqual({
      closureType: 'The investigation must be done or waived before this case can close',
    });
  });

  const voidEvent = buildVoid(investigation);

  test.each([
    ['This entry is already voided', investigation],
    ['Voiding cannot be undone. Record the original entry again', voidEvent],
  ])('refuses a second void with %j', (expectedMessage, target) => {
    expect(validateEvent(buildVoid(target), [investigation, voidEvent])).toEqual({
      eventId: expectedMessage,
    });
  });
});

test('refuses a work target in a year that the API does not accept', () => {
  const workItems = [{...SAFETY_ITEM, targetFinishDate: '2200-01-01'}];

  expect(validateEvent(buildInvestigation('2027-01-11', {workItems}), [])).toEqual({
    'workItems.0.targetFinishDate': 'Enter a year from 1970 to 2199',
  });
});

describe('validateCaseRecord', () => {
  const now = '2027-01-12T12:00:00.000Z';
  const caseRecord = createCaseRecord({
    id: 'case-1',
    uprn: '1234',
    address: '14 Alder Road',
    reportedAt: now,
  });

  test('accepts a case with only the required fields', () => {
    expect(validateCaseRecord(caseRecord, now)).toEqual({});
  });

  test.each<[string, string, Partial<CaseRecord>]>([
    ['uprn', 'A UPRN has digits only', {uprn: 'A00340'}],
    ['address', 'Enter the address', {address: ' '}],
    ['address', 'Shorten this to 300 characters or fewer', {address: 'x'.repeat(301)}],
    ['hazardTypes', 'Choose at least one hazard', {hazardTypes: []}],
    [
      'reportedAt',
      'This is in the future. Enter the time that the problem was reported',
      {reportedAt: '2027-01-13T09:00:00.000Z'},
    ],
    ['reportedAt', 'Enter a date in 2000 or later', {reportedAt: '0027-01-04T09:00:00.000Z'}],
    ['lng', 'A map pin needs both a latitude and a longitude', {lat: 53.8}],
    ['lat', 'Enter a value from −90 to 90', {lat: 91, lng: 0}],
    ['appointmentAt', 'Enter a valid date and time', {appointmentAt: 'soon'}],
    ['appointmentAt', 'Enter a year from 1970 to 2199', {appointmentAt: '1969-12-31T09:00:00Z'}],
  ])('reports at %s: %s', (field, expectedMessage, overrides) => {
    expect(validateCaseRecord({...caseRecord, ...overrides}, now)).toEqual({
      [field]: expectedMessage,
    });
  });
});
