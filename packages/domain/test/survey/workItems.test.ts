import {createAirQualityMeasurement, createWorkItem, suggestWorkItems} from '../../src';
import {buildFullSurvey} from './buildFullSurvey';
import {buildSurvey, buildSurveyWithObservation, buildSurveyWithReading} from './builders';

test('suggests nothing for a survey with no findings', () => {
  expect(suggestWorkItems(buildSurveyWithReading({surfaceTempC: 18}))).toEqual([]);
});

test('suggests each piece of work once, safety work first', () => {
  const suggestions = suggestWorkItems(buildFullSurvey());

  expect(suggestions.map(({kind, roomName, description}) => [kind, roomName, description])).toEqual(
    [
      ['safety', 'Bedroom 2', 'Remove the mould and treat the surfaces'],
      ['safety', 'Bedroom 2', 'Dry the timber and replace any that has decayed'],
      ['preventative', 'Bedroom 2', 'Repair or replace the extractor fan'],
      ['preventative', 'Bedroom 2', 'Insulate the cold surface'],
      ['preventative', '', 'Insulate the cold bridge'],
      ['preventative', '', 'Repair the roof or gutters'],
    ],
  );
});

test('suggests ventilation, not insulation, where room humidity alone causes the failure', () => {
  expect(suggestWorkItems(buildSurveyWithReading({rhPct: 90}))).toMatchObject([
    {description: 'Repair or upgrade the ventilation'},
  ]);
});

test('suggests safety work for raised carbon monoxide', () => {
  const measurement = {
    ...createAirQualityMeasurement({id: 'air-1', pollutant: 'co'}),
    concentration: 30,
  };

  expect(suggestWorkItems(buildSurvey({airQualityMeasurements: [measurement]}))).toMatchObject([
    {kind: 'safety', trade: 'heatingEngineer'},
  ]);
});

test('drops a suggestion once it has been added', () => {
  const survey = buildSurveyWithObservation({mould: true});
  const workItems = [createWorkItem({id: 'work-1', ...suggestWorkItems(survey)[0]})];

  expect(suggestWorkItems({...survey, conclusion: {...survey.conclusion, workItems}})).toEqual([]);
});
