import {
  canRecordEvent,
  canVoidEvent,
  type CaseClockInput,
  findNextAction,
  getKeys,
  listRecordableEventTypes,
  listWorkItems,
  type Role,
  ROLE_LABELS,
  shouldPromptForAccommodation,
} from '../../src';
import {
  buildClosure,
  buildCompletedEvents,
  buildEmergency,
  buildEvent,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildSummary,
  buildVoid,
  buildWaiver,
  buildWorkUpdate,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

const investigation = buildInvestigation('2027-01-11', {
  workItems: [SAFETY_ITEM, PREVENTATIVE_ITEM],
});
const safetyWork = buildNoteEvent('safetyWorkCompleted', '2027-01-12');
const preventativeStart = buildNoteEvent('preventativeWorkStarted', '2027-01-12');
const summary = buildSummary('2027-01-12');
const waiver = buildWaiver('2027-01-12', 'summary:case-1');

describe('permissions', () => {
  test.each([
    ['a summary', summary, ['surveyor', 'lead', 'admin']],
    ['a closure as completed', buildClosure('2027-01-12'), ['surveyor', 'lead', 'admin']],
    ['a closure as a duplicate', buildClosure('2027-01-12', 'duplicate'), ['lead', 'admin']],
    ['a waiver', waiver, ['lead', 'admin']],
    [
      'an approval',
      buildEvent('2027-01-12', {type: 'surveyApproved', surveyId: 'survey-1', comment: ''}),
      ['lead', 'admin'],
    ],
  ])('limits who may record %s', (_, event, expectedRoles) => {
    expect(getKeys(ROLE_LABELS).filter(role => canRecordEvent(role, event))).toEqual(expectedRoles);
  });

  test('a surveyor may not void an event that only a lead may record', () => {
    expect(canVoidEvent('surveyor', waiver)).toBe(false);
  });
});

describe('listRecordableEventTypes', () => {
  function listTypes(input: CaseClockInput, role: Role = 'surveyor') {
    return listRecordableEventTypes({...input, hasSealedSurvey: true}, role);
  }

  test('offers a surveyor the investigation first on a new case', () => {
    expect(listTypes(buildInput([]))).toEqual([
      'investigationCompleted',
      'accessAttempted',
      'contactLogged',
      'accommodationOffered',
      'inspectionRequested',
      'materialChangeReported',
      'emergencyRaised',
    ]);
  });

  test('also offers a lead waiving, reviewing and closing', () => {
    expect(listTypes(buildInput([]), 'lead').slice(-4)).toEqual([
      'milestoneWaived',
      'surveyApproved',
      'surveyReturned',
      'caseClosed',
    ]);
  });

  test('offers the summary and the work after an investigation', () => {
    expect(listTypes(buildInput([investigation])).slice(0, 3)).toEqual([
      'summarySent',
      'safetyWorkCompleted',
      'preventativeWorkArranged',
    ]);
  });

  test('offers safety work before the summary trigger has started its clock', () => {
    const input = buildInput([buildInvestigation('2027-01-11')], {
      clockDefaults: {safetyWorkTrigger: 'summary'},
    });

    expect(listTypes(input)).toContain('safetyWorkCompleted');
  });

  test('offers reopening on a closed case', () => {
    expect(listTypes(buildInput([buildClosure('2027-01-12', 'duplicate')]))).toContain(
      'caseReopened',
    );
  });
});

describe('findNextAction', () => {
  test.each([
    ['Start survey', []],
    ['Record emergency made safe', [buildEmergency('2027-01-12')]],
    ['Send written summary', [investigation]],
    ['Record safety work done', [investigation, summary]],
    ['Record preventative work arranged', [investigation, summary, safetyWork]],
    ['Record preventative work done', [investigation, summary, safetyWork, preventativeStart]],
    ['Close case', buildCompletedEvents()],
    [undefined, [buildClosure('2027-01-12', 'duplicate')]],
  ])('suggests %j', (expectedLabel, events) => {
    expect(findNextAction({...buildInput(events), lastSurveyFinalisedAt: null})?.label).toBe(
      expectedLabel,
    );
  });

  test.each([
    ['2027-01-05T09:00:00.000Z', 'startSurvey'],
    ['2027-01-11T09:00:00.000Z', 'investigationCompleted'],
  ])(
    'in a second cycle, a survey finalised at %s leads to %s',
    (lastSurveyFinalisedAt, expectedType) => {
      const input = buildInput([
        ...buildCompletedEvents(),
        buildNoteEvent('materialChangeReported', '2027-01-08'),
      ]);

      expect(findNextAction({...input, lastSurveyFinalisedAt})?.type).toBe(expectedType);
    },
  );
});

describe('listWorkItems', () => {
  test.each([
    [['notStarted', 'notStarted'], []],
    [['arranged', 'notStarted'], [buildWorkUpdate(SAFETY_ITEM, {contractor: 'Dryfix'})]],
    [
      ['completed', 'started'],
      [safetyWork, preventativeStart],
    ],
    [
      ['notStarted', 'completed'],
      [buildWorkUpdate(PREVENTATIVE_ITEM, {completedDate: '2027-01-12'})],
    ],
    [
      ['notRequired', 'notRequired'],
      [
        buildNoteEvent('inspectionRequested', '2027-01-12'),
        buildInvestigation('2027-01-12', {outcome: 'noHazard'}),
      ],
    ],
  ])('gives a safety and a preventative item the statuses %j', (expectedStatuses, events) => {
    const items = listWorkItems(buildInput([investigation, ...events]));

    expect(items.map(({status}) => status)).toEqual(expectedStatuses);
  });

  test('takes the details from the last update that is not voided', () => {
    const mistake = buildWorkUpdate(SAFETY_ITEM, {contractor: 'Third'});
    const updates = ['First', 'Second'].map(contractor =>
      buildWorkUpdate(SAFETY_ITEM, {contractor}),
    );

    const [item] = listWorkItems(
      buildInput([investigation, ...updates, mistake, buildVoid(mistake)]),
    );

    expect(item?.contractor).toBe('Second');
  });
});

describe('shouldPromptForAccommodation', () => {
  const offer = buildEvent('2027-01-08', {
    type: 'accommodationOffered',
    response: 'declined',
    note: '',
  });

  test.each([
    [false, 'safety work is on track', [investigation]],
    [true, 'safety work is due soon', [buildInvestigation('2027-01-07')]],
    [true, 'an emergency is open', [buildEmergency('2027-01-12')]],
    [false, 'an offer has been made', [buildInvestigation('2027-01-07'), offer]],
    [
      true,
      'the offer predates the emergency',
      [offer, buildEmergency('2027-01-12', {wasFoundLater: true})],
    ],
  ])('is %s when %s', (expected, _, events) => {
    expect(shouldPromptForAccommodation(buildInput(events))).toBe(expected);
  });
});
