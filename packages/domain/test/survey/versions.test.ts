import {
  createCorrection,
  createRevisit,
  createSurveyRecord,
  findPreviousMoistureReading,
  findPreviousObservation,
  findPreviousReading,
  listRoomLocations,
  removePhotos,
} from '../../src';
import {buildFullSurvey} from './buildFullSurvey';

const STARTED_AT = '2027-02-01T09:00:00.000Z';
const CORRECTION_FIELDS = {id: 'survey-2', reason: ' Area re-measured ', startedAt: STARTED_AT};

describe('createCorrection', () => {
  test('copies the content and photos of its parent, without the seal fields', () => {
    const parent = {...buildFullSurvey(), finalisedAt: '2027-01-08T11:00:00.000Z', sealHash: 'abc'};

    expect(createCorrection(parent, CORRECTION_FIELDS)).toEqual({
      ...buildFullSurvey(),
      id: 'survey-2',
      parentId: 'survey-1',
      correctionReason: 'Area re-measured',
      startedAt: STARTED_AT,
      finalisedAt: null,
    });
  });

  test('removing a photo from a correction leaves its parent unchanged', () => {
    const parent = buildFullSurvey();

    removePhotos(createCorrection(parent, CORRECTION_FIELDS), ['photo-2']);

    expect(parent).toEqual(buildFullSurvey());
  });
});

describe('revisits', () => {
  const previous = buildFullSurvey();

  test('start from the context, room names and fabric, and nothing else', () => {
    const fields = {id: 'survey-2', caseId: 'case-2', startedAt: STARTED_AT};

    expect(createRevisit(previous, fields)).toEqual({
      ...createSurveyRecord(fields),
      previousSurveyId: 'survey-1',
      context: {...previous.context, weather: null},
      rooms: [
        {id: 'room-1', name: 'Bedroom 2', extractorFan: null, trickleVent: null, observations: []},
      ],
      fabricElements: previous.fabricElements,
    });
  });

  test.each([
    ['room-1', ' north WALL', 'reading-1'],
    ['room-1', 'Ceiling', undefined],
    ['room-2', 'North wall', undefined],
  ])('the previous reading in %s at %j is %s', (roomId, location, expectedId) => {
    expect(findPreviousReading(previous, {roomId, location})?.id).toBe(expectedId);
  });

  test('find the previous observation with its photos', () => {
    expect(
      findPreviousObservation(previous, {roomId: 'room-1', location: 'North wall'}),
    ).toMatchObject({areaM2: 1.2, photoIds: ['photo-2']});
  });

  test.each([
    [100, 22],
    [900, undefined],
  ])('the previous moisture value at %d mm is %j', (heightMm, expected) => {
    const reading = {...previous.moistureReadings[0]!, id: 'new', heightMm, value: null};

    expect(findPreviousMoistureReading(previous, reading)?.value).toBe(expected);
  });

  test('list each location of a room once', () => {
    expect(listRoomLocations(previous, 'room-1')).toEqual(['North wall']);
  });
});
