import {
  ROOM_LAYOUTS,
  computeAreaM2,
  createLayoutRooms,
  createMoistureReading,
  createReading,
  getReferencedPhotoIds,
  getUniqueRoomName,
  recomputeSurvey,
  removePhotos,
  removeRoom,
  removeUnreferencedPhotos,
  setRoomTemperature,
  undoSurveyEdit,
} from '../../src';
import {buildFullSurvey} from './buildFullSurvey';
import {
  buildPhoto,
  buildReading,
  buildRoom,
  buildSurveyWithReading,
  createIdGenerator,
} from './builders';

describe('recomputeSurvey', () => {
  test('returns the same object when every derived value is current', () => {
    const survey = buildFullSurvey();

    expect(recomputeSurvey(survey)).toBe(survey);
  });

  test('replaces only the child whose derived values are stale', () => {
    const survey = buildFullSurvey();
    const staleReading = buildReading({id: 'reading-2', surfaceTempC: 18, pass: false});

    const {readings} = recomputeSurvey({...survey, readings: [...survey.readings, staleReading]});

    expect(readings[0]).toBe(survey.readings[0]);
    expect(readings[1]?.pass).toBe(true);
  });
});

describe('photos', () => {
  test('removePhotos removes the metadata and the references of every kind of owner', () => {
    const survey = removePhotos(buildFullSurvey(), ['photo-1', 'photo-2', 'photo-3', 'photo-4']);

    expect(survey.photos).toEqual([]);
    expect(getReferencedPhotoIds(survey)).toEqual(new Set());
  });

  test('removeUnreferencedPhotos keeps the photos of every kind of owner', () => {
    const survey = buildFullSurvey();
    const photos = [...survey.photos, buildPhoto({id: 'unreferenced'})];

    expect(removeUnreferencedPhotos({...survey, photos})).toEqual(survey);
  });
});

describe('rooms', () => {
  test('removeRoom removes everything that refers to the room, and those photos', () => {
    expect(removeRoom(buildFullSurvey(), 'room-1')).toMatchObject({
      rooms: [],
      readings: [],
      moistureReadings: [],
      roomTemperatures: [],
      photos: [{id: 'photo-3'}, {id: 'photo-4'}],
    });
  });

  test('undoing a delete restores the room at its index and keeps later edits', () => {
    const survey = buildFullSurvey();
    const before = {...survey, rooms: [...survey.rooms, buildRoom({id: 'room-2', name: 'Hall'})]};
    const after = removeRoom(before, 'room-1');
    const landing = buildRoom({id: 'room-2', name: 'Landing'});

    expect(undoSurveyEdit({...after, rooms: [landing]}, {before, after})).toEqual({
      ...survey,
      rooms: [...survey.rooms, landing],
    });
  });

  test.each([
    [[], 'Bedroom'],
    [['Bedroom'], 'Bedroom 2'],
    [['Bedroom 1', 'Bedroom 2'], 'Bedroom 3'],
  ])('a bedroom added to %j is named %s', (names, expected) => {
    const rooms = names.map(name => buildRoom({name}));

    expect(getUniqueRoomName(rooms, 'Bedroom')).toBe(expected);
  });

  test('a layout creates only the rooms that are missing', () => {
    const layout = ROOM_LAYOUTS.find(({name}) => name === '2-bed flat')!;

    const rooms = createLayoutRooms([buildRoom({name: 'Kitchen'})], layout, createIdGenerator());

    expect(rooms.map(room => room.name)).toEqual([
      'Living room',
      'Bedroom 1',
      'Bedroom 2',
      'Bathroom',
    ]);
  });

  test.each([
    [1.1, 1.1, 1.21],
    [0.05, 0.05, 0.0025],
    [2, null, null],
  ])('%d m by %j m has area %j', (widthM, heightM, expected) => {
    expect(computeAreaM2(widthM, heightM)).toBe(expected);
  });

  test.each([
    [17, [{roomId: 'room-1', airTempC: 17}]],
    [null, []],
  ])('setting a room temperature to %j replaces the earlier one', (airTempC, expected) => {
    expect(setRoomTemperature(buildFullSurvey(), 'room-1', airTempC).roomTemperatures).toEqual(
      expected,
    );
  });
});

describe('new readings', () => {
  test('carry over the air values within a room, but no surface value or photo', () => {
    expect(createReading(buildSurveyWithReading(), {id: 'new', roomId: 'room-1'})).toMatchObject({
      airTempC: 19,
      rhPct: 62,
      externalTempC: 4,
      surfaceTempC: null,
      photoIds: [],
    });
  });

  test('carry over only the latest external temperature to another room', () => {
    const readings = [4, 0, null].map(externalTempC => buildReading({externalTempC}));

    expect(createReading({readings}, {id: 'new', roomId: 'room-2'})).toMatchObject({
      airTempC: null,
      rhPct: null,
      externalTempC: 0,
    });
  });

  test('carry over the material and mode of the last moisture reading', () => {
    expect(createMoistureReading(buildFullSurvey(), {id: 'new', roomId: 'room-1'})).toMatchObject({
      material: 'timber',
      mode: 'pin',
      value: null,
    });
  });
});
