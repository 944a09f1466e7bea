import {buildCompanionInvestigation, buildInvestigationDraft, type Conclusion} from '../../src';
import {
  buildCompletedEvents,
  buildEmergency,
  buildInput,
  buildInvestigation,
  PREVENTATIVE_ITEM,
} from './builders';

const conclusion: Conclusion = {
  outcome: 'significantHazard',
  reasons: 'Mould in a child’s bedroom.',
  causes: ['thermalBridge', 'inadequateVentilation'],
  workItems: [PREVENTATIVE_ITEM],
};
const survey = {id: 'survey-1', conclusion, hazardScores: [{hazard: 'mould'}]} as const;
const emergency = buildEmergency('2027-01-11T08:00:00Z', {wasFoundLater: true});
const WITHOUT_SURVEY = {note: 'Isolated the wet socket', survey: null};

test('prefills an investigation from the conclusion of a survey', () => {
  expect(buildInvestigationDraft(survey)).toEqual({
    type: 'investigationCompleted',
    outcome: 'significantHazard',
    hazardTypes: ['mould'],
    findings: 'Mould in a child’s bedroom.\nCauses: cold bridge and inadequate ventilation.',
    needsFurtherInvestigation: false,
    workItems: [PREVENTATIVE_ITEM],
    surveyId: 'survey-1',
  });
});

test('leaves the outcome unchosen without a survey', () => {
  expect(buildInvestigationDraft(null).outcome).toBeNull();
});

test('keeps prefilled findings within the note limit', () => {
  const draft = buildInvestigationDraft({
    ...survey,
    conclusion: {...conclusion, reasons: 'x'.repeat(4000)},
  });

  expect(draft.findings).toHaveLength(4000);
});

describe('the companion of an emergency action', () => {
  test('takes the work items of a survey', () => {
    expect(buildCompanionInvestigation(buildInput([emergency]), {note: '', survey})).toMatchObject({
      outcome: 'emergencyHazard',
      workItems: [PREVENTATIVE_ITEM],
      needsFurtherInvestigation: false,
    });
  });

  test('needs a further investigation without a survey', () => {
    expect(buildCompanionInvestigation(buildInput([emergency]), WITHOUT_SURVEY)).toMatchObject({
      findings: 'Isolated the wet socket',
      needsFurtherInvestigation: true,
    });
  });

  test('is null when an investigation found the emergency', () => {
    const input = buildInput([buildInvestigation('2027-01-11', {outcome: 'emergencyHazard'})]);

    expect(buildCompanionInvestigation(input, WITHOUT_SURVEY)).toBeNull();
  });

  test('is recorded when the only investigation predates the emergency', () => {
    const input = buildInput([...buildCompletedEvents(), emergency]);

    expect(buildCompanionInvestigation(input, WITHOUT_SURVEY)?.outcome).toBe('emergencyHazard');
  });
});
