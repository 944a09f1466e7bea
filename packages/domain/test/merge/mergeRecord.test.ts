import {createPropertyCheck, extractCaseRecord, mergeRecord, removeRoom} from '../../src';
import type {FabricLayer, HazardScore, SurveyRecord} from '../../src';
import {buildFullSurvey} from '../survey/buildFullSurvey';
import {
  buildLayer,
  buildPhoto,
  buildRoom,
  buildScore,
  buildSurvey,
  buildSurveyWithObservation,
  buildSurveyWithReading,
  buildWall,
} from '../survey/builders';
import {buildCase} from './buildCase';

function buildSurveyWithLayer(fields: Partial<FabricLayer> = {}): SurveyRecord {
  return buildSurvey({fabricElements: [buildWall([buildLayer(fields)])]});
}

function buildSurveyWithScore(fields: Partial<HazardScore> = {}): SurveyRecord {
  return buildSurvey({hazardScores: [buildScore(fields)]});
}

describe('fields', () => {
  test('keeps changes to different fields from both sides', () => {
    expect(
      mergeRecord(buildCase(), buildCase({tenantName: 'Asha'}), buildCase({uprn: '42'})),
    ).toEqual({record: buildCase({tenantName: 'Asha', uprn: '42'}), conflicts: []});
  });

  test('the incoming value wins a conflict and the overwritten value is returned', () => {
    expect(
      mergeRecord(buildCase(), buildCase({tenantName: 'Asha'}), buildCase({tenantName: 'Ben'})),
    ).toEqual({
      record: buildCase({tenantName: 'Asha'}),
      conflicts: [{path: [], overwrittenFields: {tenantName: 'Ben'}}],
    });
  });

  test('clearing a field is a change', () => {
    const base = buildCase({tenantName: 'Asha'});

    expect(mergeRecord(base, buildCase(), buildCase({tenantName: 'Ben'})).record.tenantName).toBe(
      '',
    );
  });

  test('recomputes derived values and reports no conflict for them', () => {
    const local = buildSurveyWithReading({surfaceTempC: 14.5});
    const server = buildSurveyWithReading({rhPct: 58});

    expect(mergeRecord(buildSurveyWithReading(), local, server)).toMatchObject({
      record: {readings: [{surfaceTempC: 14.5, rhPct: 58, pass: true}]},
      conflicts: [],
    });
  });

  test('where both sides create a child, an empty field does not overwrite a value', () => {
    const check = createPropertyCheck({id: 'roof'});
    const local = buildSurvey({propertyChecks: [{...check, result: 'defective'}]});
    const server = buildSurvey({propertyChecks: [{...check, note: 'Slipped tile'}]});

    expect(mergeRecord(buildSurvey(), local, server)).toMatchObject({
      record: {propertyChecks: [{result: 'defective', note: 'Slipped tile'}]},
      conflicts: [],
    });
  });

  test('extractCaseRecord drops the fields that the server adds', () => {
    const caseCopy = {...buildCase(), revision: 7, status: 'open'};

    expect(extractCaseRecord(caseCopy)).toEqual(buildCase());
  });
});

describe('values that merge as one', () => {
  test('a position', () => {
    const base = buildCase({lat: 53, lng: -2, pinSource: 'register'});
    const local = {...base, lat: 54};

    expect(mergeRecord(base, local, {...base, lng: -3})).toEqual({
      record: local,
      conflicts: [{path: [], overwrittenFields: {lat: 53, lng: -3, pinSource: 'register'}}],
    });
  });

  test('a position of which the server changed the same part and another', () => {
    const base = buildCase({lat: 53, lng: -2, pinSource: 'register'});
    const local = {...base, lat: 54};

    expect(mergeRecord(base, local, {...local, lng: -3}).record).toEqual(local);
  });

  test('a layer', () => {
    const local = buildSurveyWithLayer({thicknessMm: 200});

    expect(
      mergeRecord(buildSurveyWithLayer(), local, buildSurveyWithLayer({lambda: 0.04})),
    ).toMatchObject({
      record: local,
      conflicts: [{path: ['fabricElements', 'element-1', 'layers', 'layer-1']}],
    });
  });

  test('an outcome spread with its remainder class', () => {
    const local = buildSurveyWithScore({outcomeSpread: [0, 2, 10, 88]});
    const server = buildSurveyWithScore({
      outcomeSpread: [0, 1, 89, 10],
      mostLikelyHarmClass: 'serious',
    });

    expect(mergeRecord(buildSurveyWithScore(), local, server).record).toEqual(local);
  });
});

describe('sets and keys', () => {
  test('hazardTypes keeps the additions and removals of both sides', () => {
    const local = buildCase({hazardTypes: ['damp', 'radon']});
    const server = buildCase({hazardTypes: ['damp', 'mould', 'asbestos']});

    expect(mergeRecord(buildCase(), local, server).record.hazardTypes).toEqual([
      'damp',
      'asbestos',
      'radon',
    ]);
  });

  test('photos that each side adds to one reading are all kept', () => {
    const local = buildSurveyWithReading({photoIds: ['photo-1', 'local']});
    const server = buildSurveyWithReading({photoIds: ['server']});

    expect(mergeRecord(buildSurveyWithReading(), local, server).record).toEqual(
      buildSurveyWithReading({photoIds: ['server', 'local']}),
    );
  });

  test('two scores for one hazard become one', () => {
    const local = buildSurveyWithScore({id: 'local', likelihoodClass: 3});
    const server = buildSurveyWithScore({id: 'server', likelihoodClass: 9});

    expect(mergeRecord(buildSurvey(), local, server)).toEqual({
      record: local,
      conflicts: [{path: ['hazardScores', 'mould'], overwrittenFields: {likelihoodClass: 9}}],
    });
  });

  test('two temperatures for one room become one', () => {
    const local = buildSurvey({roomTemperatures: [{roomId: 'room-1', airTempC: 15}]});
    const server = buildSurvey({roomTemperatures: [{roomId: 'room-1', airTempC: 17}]});

    expect(mergeRecord(buildSurvey(), local, server).record).toEqual(local);
  });
});

describe('deletes', () => {
  test('a deleted room stays deleted when the other side changed something else', () => {
    const base = buildFullSurvey();
    const server = {...base, rooms: [...base.rooms, buildRoom({id: 'room-2'})]};

    expect(mergeRecord(base, removeRoom(base, 'room-1'), server).record).toEqual(
      removeRoom(server, 'room-1'),
    );
  });

  test('a restored room keeps its index', () => {
    const rooms = [buildRoom(), buildRoom({id: 'room-2'})];
    const base = buildSurvey({rooms});
    const local = {...buildSurveyWithReading(), rooms};

    expect(mergeRecord(base, local, removeRoom(base, 'room-1')).record.rooms).toEqual(rooms);
  });

  test('a difference in a derived value is not an edit that beats a delete', () => {
    const base = buildSurveyWithReading();
    const server = {...base, readings: base.readings.map(reading => ({...reading, dewPointC: 11}))};

    expect(mergeRecord(base, removeRoom(base, 'room-1'), server).record.readings).toEqual([]);
  });

  describe.each<[string, SurveyRecord, SurveyRecord]>([
    ['a rename', buildSurvey(), buildSurvey({rooms: [buildRoom({name: 'Nursery'})]})],
    ['a new observation', buildSurvey(), buildSurveyWithObservation()],
    ['a new reading', buildSurvey(), buildSurveyWithReading()],
    [
      'a new room temperature',
      buildSurvey(),
      buildSurvey({roomTemperatures: [{roomId: 'room-1', airTempC: 15}]}),
    ],
    [
      'an edit to a reading with a photo',
      buildSurveyWithReading(),
      buildSurveyWithReading({rhPct: 70}),
    ],
    [
      'an edit to an observation with a photo',
      buildSurveyWithObservation({photoIds: ['photo-1']}),
      buildSurveyWithObservation({photoIds: ['photo-1'], severity: 3}),
    ],
    [
      'a caption on a photo',
      buildSurveyWithReading(),
      {...buildSurveyWithReading(), photos: [buildPhoto({caption: 'Corner'})]},
    ],
  ])('%s restores the room and what it refers to', (_title, base, edited) => {
    const deleted = removeRoom(base, 'room-1');

    test('when the delete arrives first', () => {
      expect(mergeRecord(base, edited, deleted).record).toEqual(edited);
    });

    test('when the delete arrives last', () => {
      expect(mergeRecord(base, deleted, edited).record).toEqual(edited);
    });
  });
});
