import {
  createCorrection,
  describeConflicts,
  diffCases,
  diffSurveys,
  mergeRecord,
  removeRoom,
} from '../../src';
import type {SurveyRecord} from '../../src';
import {buildFullSurvey} from '../survey/buildFullSurvey';
import {
  buildPhoto,
  buildRoom,
  buildSurvey,
  buildSurveyWithObservation,
  buildSurveyWithReading,
} from '../survey/builders';
import {buildCase} from './buildCase';

describe('diffSurveys', () => {
  test('finds nothing in a correction that has not been edited', () => {
    const fields = {
      id: 'survey-2',
      reason: 'Area re-measured',
      startedAt: '2027-02-01T09:00:00.000Z',
    };

    expect(diffSurveys(buildFullSurvey(), createCorrection(buildFullSurvey(), fields))).toEqual([]);
  });

  test('names a changed field and added photos by room and location', () => {
    const after = buildSurveyWithObservation({areaM2: 2.4, photoIds: ['photo-1', 'photo-2']});

    expect(diffSurveys(buildSurveyWithObservation({areaM2: 1.2}), after)).toEqual([
      {label: 'Bedroom 2 · North wall · Affected area', before: '1.2 m²', after: '2.4 m²'},
      {label: 'Bedroom 2 · North wall · Photos', before: null, after: '2 added'},
    ]);
  });

  test('reports a renamed room once, not for each item in it', () => {
    const before = buildFullSurvey();
    const after = {...before, rooms: before.rooms.map(room => ({...room, name: 'Nursery'}))};

    expect(diffSurveys(before, after)).toEqual([
      {label: 'Nursery · Name', before: 'Bedroom 2', after: 'Nursery'},
    ]);
  });

  test('reports an added item that has no values', () => {
    const after = buildSurvey({rooms: [buildRoom(), buildRoom({id: 'room-2', name: 'Hall'})]});

    expect(diffSurveys(buildSurvey(), after)).toEqual([
      {label: 'Hall', before: null, after: 'Room added'},
    ]);
  });

  test('lists the values of a removed item', () => {
    const before = buildSurveyWithObservation({
      mould: true,
      note: 'Spotting',
      photoIds: ['photo-1'],
    });

    expect(diffSurveys(before, buildSurvey())).toEqual([
      {label: 'Bedroom 2 · North wall', before: 'Observation removed', after: null},
      {label: 'Bedroom 2 · North wall · Mould present', before: 'Yes', after: null},
      {label: 'Bedroom 2 · North wall · Note', before: 'Spotting', after: null},
      {label: 'Bedroom 2 · North wall · Photos', before: '1 removed', after: null},
    ]);
  });

  test('reports a result that an edit changed', () => {
    expect(
      diffSurveys(buildSurveyWithReading(), buildSurveyWithReading({surfaceTempC: 18})),
    ).toContainEqual({label: 'Bedroom 2 · North wall · Result', before: 'Fail', after: 'Pass'});
  });
});

describe('coverage of the survey description', () => {
  /** Identifiers, the visit's own time, and values that cannot vary by themselves. */
  const EXCLUDED_FIELDS = ['id', 'caseId', 'startedAt', 'order', 'scaleVersion'];
  const ALTERNATIVES: Record<string, unknown> = {
    mode: 'search',
    pollutant: 'co',
    band: 'A',
    result: 'ok',
    takenAt: '2026-01-01T00:00:00.000Z',
  };

  function listLeafPaths(value: unknown, path: string[] = []): string[][] {
    return typeof value === 'object'
      ? Object.entries(value ?? {})
          .filter(([field]) => !EXCLUDED_FIELDS.includes(field))
          .flatMap(([field, child]) => listLeafPaths(child, [...path, field]))
      : [path];
  }

  function getAlternative(field: string, value: unknown): unknown {
    if (typeof value === 'string') {
      return ALTERNATIVES[field] ?? (field.endsWith('Date') ? '2020-02-02' : 'other');
    }
    return typeof value === 'number' ? value + 1 + Math.trunc(value / 100) : !value;
  }

  function buildChangedSurvey(path: string[]): SurveyRecord {
    // A deep copy, since the builders share their default arrays.
    const survey = JSON.parse(JSON.stringify(buildFullSurvey()));
    const field = path.at(-1)!;
    const parent = path.slice(0, -1).reduce((value, segment) => value[segment], survey);
    parent[field] = getAlternative(field, parent[field]);
    return survey;
  }

  test('a change to any stored value is a difference', () => {
    const unreportedPaths = listLeafPaths(buildFullSurvey()).filter(
      path => diffSurveys(buildFullSurvey(), buildChangedSurvey(path)).length === 0,
    );

    expect(unreportedPaths).toEqual([]);
  });
});

describe('diffCases', () => {
  test('formats changed fields in the user’s words', () => {
    const after = buildCase({
      hazardTypes: ['excessCold', 'damp'],
      assigneeId: 'user-1',
      lat: 53.4,
      lng: -2.3,
      pinSource: 'onSite',
    });

    expect(diffCases(buildCase(), after, [{id: 'user-1', displayName: 'Asha Rao'}])).toEqual([
      {label: 'Map pin', before: null, after: '53.40000, -2.30000 · Set on site'},
      {label: 'Hazards', before: 'Damp, Mould', after: 'Damp, Excess cold'},
      {label: 'Assigned to', before: null, after: 'Asha Rao'},
    ]);
  });

  test('ignores the order of hazard types', () => {
    expect(diffCases(buildCase(), buildCase({hazardTypes: ['mould', 'damp']}))).toEqual([]);
  });

  test('reports a reassignment between users whose names are unknown', () => {
    expect(diffCases(buildCase({assigneeId: 'user-1'}), buildCase({assigneeId: 'user-2'}))).toEqual(
      [{label: 'Assigned to', before: 'A team member', after: 'A team member (changed)'}],
    );
  });
});

describe('describeConflicts', () => {
  test('gives the overwritten and kept values of a survey, without derived ones', () => {
    const local = buildSurveyWithReading({surfaceTempC: 18, rhPct: 50});
    const server = buildSurveyWithReading({surfaceTempC: -3.5});

    expect(describeConflicts(mergeRecord(buildSurveyWithReading(), local, server))).toEqual([
      {label: 'Bedroom 2 · North wall · Surface temperature', before: '−3.5 °C', after: '18.0 °C'},
    ]);
  });

  test.each([
    ['a rename', buildSurvey({rooms: [buildRoom({name: 'Nursery'})]}), 'Nursery'],
    ['a new reading', buildSurveyWithReading(), 'Bedroom 2'],
  ])('names a deleted room that %s restored', (_edit, edited, label) => {
    const result = mergeRecord(buildSurvey(), removeRoom(buildSurvey(), 'room-1'), edited);

    expect(describeConflicts(result)).toEqual([
      {label, before: 'Deleted on one device', after: 'Kept, because another device changed it'},
    ]);
  });

  test('names a deleted photo that a caption restored', () => {
    const base = buildSurveyWithReading();
    const captioned = {...base, photos: [buildPhoto({caption: 'Corner'})]};

    const result = mergeRecord(base, captioned, buildSurveyWithReading({photoIds: []}));

    expect(describeConflicts(result)).toMatchObject([{label: 'Bedroom 2 · North wall · Photo 1'}]);
  });

  test('gives the overwritten and kept values of a case', () => {
    const result = mergeRecord(buildCase(), buildCase({uprn: '1'}), buildCase({uprn: '2'}));

    expect(describeConflicts(result)).toEqual([{label: 'UPRN', before: '2', after: '1'}]);
  });
});
