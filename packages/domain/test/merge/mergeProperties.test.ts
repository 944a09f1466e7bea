import fc from 'fast-check';
import {describeConflicts, getReferencedPhotoIds, mergeRecord} from '../../src';
import type {SurveyRecord} from '../../src';
import {divergedSurveys, listWrittenValues} from './surveyEdits';

function checkProperty(
  assertion: (surveys: Record<'base' | 'local' | 'server', SurveyRecord>) => void,
): void {
  fc.assert(fc.property(divergedSurveys, assertion), {seed: 2027, numRuns: 300});
}

function listValuesWrittenBy(side: string, survey: SurveyRecord): string[] {
  return listWrittenValues(survey).filter(value => value.startsWith(`<${side}`));
}

test('an unchanged server copy gives the incoming record', () => {
  checkProperty(({base, local}) => {
    expect(mergeRecord(base, local, base)).toEqual({record: local, conflicts: []});
  });
});

test('an unchanged incoming record gives the server copy', () => {
  checkProperty(({base, server}) => {
    expect(mergeRecord(base, base, server)).toEqual({record: server, conflicts: []});
  });
});

test('equal records merge without conflict, with or without a base', () => {
  checkProperty(({base, local}) => {
    expect(mergeRecord(base, local, local)).toEqual({record: local, conflicts: []});
    expect(mergeRecord(null, local, local)).toEqual({record: local, conflicts: []});
  });
});

test('merging the same record again changes nothing', () => {
  checkProperty(({base, local, server}) => {
    const {record} = mergeRecord(base, local, server);

    expect(mergeRecord(base, local, record).record).toEqual(record);
  });
});

test('every value that the incoming side wrote is kept', () => {
  checkProperty(({base, local, server}) => {
    const {record} = mergeRecord(base, local, server);

    expect(listWrittenValues(record)).toEqual(
      expect.arrayContaining(listValuesWrittenBy('local', local)),
    );
  });
});

test('every value that the server side wrote is kept or described as overwritten', () => {
  checkProperty(({base, local, server}) => {
    const result = mergeRecord(base, local, server);
    const overwrittenValues = describeConflicts(result).map(change => change.before);

    expect(listWrittenValues([result.record, overwrittenValues])).toEqual(
      expect.arrayContaining(listValuesWrittenBy('server', server)),
    );
  });
});

test('every reading of the result has its room', () => {
  checkProperty(({base, local, server}) => {
    const {rooms, readings} = mergeRecord(base, local, server).record;

    expect(rooms.map(room => room.id)).toEqual(
      expect.arrayContaining(readings.map(reading => reading.roomId)),
    );
  });
});

test('the result holds exactly the photos that it refers to', () => {
  checkProperty(({base, local, server}) => {
    const {record} = mergeRecord(base, local, server);

    expect(record.photos.map(photo => photo.id).sort()).toEqual(
      [...getReferencedPhotoIds(record)].sort(),
    );
  });
});
