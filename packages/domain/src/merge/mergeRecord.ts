import type {CaseRecord} from '../cases/types';
import {getReferencedPhotoIds, removePhotos} from '../survey/editing/photos';
import {recomputeSurvey} from '../survey/editing/recomputeSurvey';
import type {SurveyRecord} from '../survey/types';
import {isDeepEqual} from './isDeepEqual';
import type {JsonObject} from './isDeepEqual';
import {mergeObject} from './mergeObject';
import type {MergeConflict} from './mergeObject';
import {CASE_MERGE_RULE, SURVEY_MERGE_RULE} from './mergeRules';
import type {MergeRule} from './mergeRules';

export interface MergeResult<Merged> {
  record: Merged;
  conflicts: MergeConflict[];
}

export function isSurveyRecord(record: CaseRecord | SurveyRecord): record is SurveyRecord {
  return 'rooms' in record;
}

function mergeByRule<Merged>(
  base: Merged | null,
  local: Merged,
  server: Merged,
  rule: MergeRule,
): MergeResult<Merged> {
  const conflicts: MergeConflict[] = [];
  const versions = {
    base: (base ?? undefined) as JsonObject | undefined,
    local: local as JsonObject,
    server: server as JsonObject,
  };
  return {record: mergeObject(versions, {rule, path: [], conflicts}) as Merged, conflicts};
}

/** Returns the ids of the photos that `edited` changed and `other` deleted. */
function findContestedPhotoIds(
  base: SurveyRecord,
  edited: SurveyRecord,
  other: SurveyRecord,
): string[] {
  const otherIds = new Set(other.photos.map(photo => photo.id));
  const editedPhotos = new Map(edited.photos.map(photo => [photo.id, photo]));
  return base.photos
    .filter(photo => !otherIds.has(photo.id) && editedPhotos.has(photo.id))
    .filter(photo => !isDeepEqual(photo, editedPhotos.get(photo.id)))
    .map(photo => photo.id);
}

function restoreChildren<Child extends {id: string}>(
  children: Child[],
  referencedIds: ReadonlySet<string>,
  baseChildren: Child[],
): Child[] {
  const keptChildren = new Map(children.map(child => [child.id, child]));
  if (baseChildren.every(({id}) => keptChildren.has(id) || !referencedIds.has(id))) {
    return children;
  }
  const requiredBaseChildren = baseChildren.filter(
    ({id}) => keptChildren.has(id) || referencedIds.has(id),
  );
  // A Map keeps the position of a key's first entry and the value of its last.
  return [
    ...new Map([...requiredBaseChildren, ...children].map(child => [child.id, child])).values(),
  ];
}

/**
 * Restores, at their old positions, the deleted rooms and photos that surviving children refer to.
 * Only an unedited child can have been deleted, so `base` holds its latest value.
 */
function restoreReferencedChildren(merged: SurveyRecord, base: SurveyRecord): SurveyRecord {
  const roomItems = [...merged.readings, ...merged.moistureReadings, ...merged.roomTemperatures];
  const roomIds = new Set(roomItems.map(item => item.roomId));
  const rooms = restoreChildren(merged.rooms, roomIds, base.rooms);
  const photoIds = getReferencedPhotoIds({...merged, rooms});
  return {...merged, rooms, photos: restoreChildren(merged.photos, photoIds, base.photos)};
}

function mergeSurvey(
  base: SurveyRecord | null,
  local: SurveyRecord,
  server: SurveyRecord,
): MergeResult<SurveyRecord> {
  if (!base) {
    const {record, conflicts} = mergeByRule(null, local, server, SURVEY_MERGE_RULE);
    return {record: recomputeSurvey(record), conflicts};
  }
  const contestedPhotoIds = [
    ...findContestedPhotoIds(base, local, server),
    ...findContestedPhotoIds(base, server, local),
  ];
  // Without these photos in the base they count as newly attached by the side that edited them, so
  // the merge restores the references to them, and their owners, along with their metadata.
  const effectiveBase = removePhotos(base, contestedPhotoIds);
  const {record, conflicts} = mergeByRule(effectiveBase, local, server, SURVEY_MERGE_RULE);
  const restoredRecord = restoreReferencedChildren(record, base);
  const restoredPaths = [
    ...restoredRecord.rooms
      .filter(room => !record.rooms.includes(room))
      .map(({id}) => ['rooms', id]),
    ...contestedPhotoIds.map(id => ['photos', id]),
  ];
  return {
    record: recomputeSurvey(restoredRecord),
    conflicts: [...conflicts, ...restoredPaths.map(path => ({path, overwrittenFields: null}))],
  };
}

/**
 * Three-way merge per field: applies the changes from `baseRecord` to `record` onto `serverRecord`.
 * Where both sides changed a field, `record` wins and the server's value is returned as a conflict.
 * An edit or a new child beats a concurrent delete. `baseRecord` is null for a new record.
 */
export function mergeRecord<Merged extends CaseRecord | SurveyRecord>(
  baseRecord: Merged | null,
  record: Merged,
  serverRecord: Merged,
): MergeResult<Merged> {
  if (isSurveyRecord(record) && isSurveyRecord(serverRecord)) {
    return mergeSurvey(
      baseRecord as SurveyRecord | null,
      record,
      serverRecord,
    ) as MergeResult<Merged>;
  }
  return mergeByRule(baseRecord, record, serverRecord, CASE_MERGE_RULE);
}

/** Reverses the edit that turned `before` into `after`, keeping the later edits in `current`. */
export function undoSurveyEdit(
  current: SurveyRecord,
  {before, after}: {before: SurveyRecord; after: SurveyRecord},
): SurveyRecord {
  return mergeSurvey(after, current, before).record;
}
