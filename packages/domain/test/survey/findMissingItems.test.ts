import {findMissingItems, findUnansweredContextFields} from '../../src';
import type {SurveyRecord} from '../../src';
import {buildFullSurvey} from './buildFullSurvey';
import {
  buildLayer,
  buildObservation,
  buildPhoto,
  buildReading,
  buildRoom,
  buildScore,
  buildSurvey,
  buildSurveyWithReading,
  buildWall,
} from './builders';

function buildMany<Item>(
  count: number,
  buildItem: (fields: {id: string}) => Item,
  prefix: string,
): Item[] {
  return Array.from({length: count}, (_, index) => buildItem({id: `${prefix}-${index + 1}`}));
}

function listMessages(fields: Partial<SurveyRecord>): string[] {
  return findMissingItems({...buildSurveyWithReading(), ...fields}, []).map(item => item.message);
}

test('one room and a score for each hazard of the case are enough', () => {
  expect(findMissingItems(buildSurvey({hazardScores: [buildScore()]}), ['mould'])).toEqual([]);
});

test('a survey with every kind of item can be finalised', () => {
  expect(findMissingItems(buildFullSurvey(), ['mould'])).toEqual([]);
});

test('an empty survey needs a room and a score, in wizard order', () => {
  expect(findMissingItems(buildSurvey({rooms: []}), ['damp'])).toEqual([
    {step: 'rooms', itemId: null, message: 'Add at least one room'},
    {step: 'hazards', itemId: 'damp', message: 'Damp needs a score'},
  ]);
});

test('names a reading that has no photo', () => {
  expect(findMissingItems(buildSurveyWithReading({photoIds: []}), [])).toEqual([
    {step: 'readings', itemId: 'reading-1', message: 'Bedroom 2 · North wall needs a photo'},
  ]);
});

test('names an incomplete layer and points to its element', () => {
  const survey = buildSurvey({fabricElements: [buildWall([buildLayer({lambda: null})])]});

  expect(findMissingItems(survey, [])).toEqual([
    {step: 'fabric', itemId: 'element-1', message: 'Wall · Layer 1 needs a conductivity'},
  ]);
});

test('a reading with too small a temperature difference is complete', () => {
  expect(findMissingItems(buildSurveyWithReading({externalTempC: 18}), [])).toEqual([]);
});

test.each<[string, Partial<SurveyRecord>]>([
  [
    'Bedroom 2 · Reading 1 needs relative humidity and surface temperature',
    {readings: [buildReading({location: '', rhPct: null, surfaceTempC: null})]},
  ],
  ['Mould needs a score', {hazardScores: [buildScore({likelihoodClass: null})]}],
  [
    'Mould needs harm outcomes that add up to 100%',
    {hazardScores: [buildScore({outcomeSpread: [0, 0, 0, 99]})]},
  ],
  ['Bedroom 2 · North wall has a photo that is no longer in the survey', {photos: []}],
  [
    'Deleted room · North wall belongs to a room that is no longer in the survey',
    {rooms: [buildRoom({id: 'room-2'})]},
  ],
  ['A survey can hold 60 rooms. Remove 1', {rooms: buildMany(61, buildRoom, 'room')}],
  ['A survey can hold 500 readings. Remove 2', {readings: buildMany(502, buildReading, 'reading')}],
  ['A survey can hold 500 photos. Remove 1', {photos: buildMany(501, buildPhoto, 'photo')}],
  [
    'Bedroom 2 · North wall has a photo over the limit of 20 MB',
    {photos: [buildPhoto({byteCount: 20_971_521})]},
  ],
  [
    'Mould has text over the limit of 4,000 characters',
    {hazardScores: [buildScore({justification: 'a'.repeat(4001)})]},
  ],
])('reports "%s"', (expected, fields) => {
  expect(listMessages(fields)).toEqual([expected]);
});

test('accepts a survey that is exactly at the count limits', () => {
  const messages = listMessages({
    rooms: buildMany(60, buildRoom, 'room'),
    readings: buildMany(500, buildReading, 'reading'),
    photos: buildMany(500, buildPhoto, 'photo'),
  });

  expect(messages).toEqual([]);
});

test('measures the size of a survey in UTF-8 bytes', () => {
  const note = '−'.repeat(4000);
  const observations = buildMany(180, ({id}) => buildObservation({id, note}), 'observation');

  expect(listMessages({rooms: [buildRoom({observations})]})).toEqual([
    'A survey can hold 2 MB of text. Shorten the longest notes',
  ]);
});

test('lists unanswered context fields, and counts zero occupants as an answer', () => {
  const context = {...buildFullSurvey().context, wallType: null, occupantCount: 0};

  expect(findUnansweredContextFields({context})).toEqual(['Wall type']);
});
