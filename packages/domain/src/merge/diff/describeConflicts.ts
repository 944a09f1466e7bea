import type {CaseRecord} from '../../cases/types';
import type {SurveyRecord} from '../../survey/types';
import type {JsonObject} from '../isDeepEqual';
import {getChildKey} from '../mergeObject';
import type {MergeConflict} from '../mergeObject';
import {isSurveyRecord} from '../mergeRecord';
import type {MergeResult} from '../mergeRecord';
import {CASE_MERGE_RULE, SURVEY_MERGE_RULE} from '../mergeRules';
import type {MergeRule} from '../mergeRules';
import {diffCases} from './diffCases';
import type {MemberNames} from './diffCases';
import type {FieldChange} from './diffItems';
import {diffEnteredValues, listAddedItemTitles} from './diffSurveys';

function revertConflict(target: JsonObject, conflict: MergeConflict, rule: MergeRule): JsonObject {
  const [field, ...fieldPath] = conflict.path;
  if (field === undefined) {
    return {...target, ...conflict.overwrittenFields};
  }
  const nestedRule = rule.nestedObjects?.[field];
  if (nestedRule) {
    const nestedObject = target[field] as JsonObject;
    return {
      ...target,
      [field]: revertConflict(nestedObject, {...conflict, path: fieldPath}, nestedRule),
    };
  }
  const childRule = rule.childArrays?.[field] ?? {};
  const [childKey, ...childPath] = fieldPath;
  const children = (target[field] as JsonObject[]).flatMap(child => {
    if (getChildKey(child, childRule) !== childKey) {
      return [child];
    }
    const wasDeleted = childPath.length === 0 && conflict.overwrittenFields === null;
    return wasDeleted ? [] : [revertConflict(child, {...conflict, path: childPath}, childRule)];
  });
  return {...target, [field]: children};
}

/** Returns the record that the merge would have given if the losing side had won `conflicts`. */
function revertConflicts<Merged>(
  record: Merged,
  conflicts: readonly MergeConflict[],
  rule: MergeRule,
): Merged {
  return conflicts.reduce(
    (reverted, conflict) => revertConflict(reverted, conflict, rule),
    record as JsonObject,
  ) as Merged;
}

function describeSurveyConflicts(
  record: SurveyRecord,
  conflicts: readonly MergeConflict[],
): FieldChange[] {
  const overwrites = conflicts.filter(conflict => conflict.overwrittenFields !== null);
  const deletions = conflicts.filter(conflict => conflict.overwrittenFields === null);
  return [
    ...diffEnteredValues(revertConflicts(record, overwrites, SURVEY_MERGE_RULE), record),
    ...listAddedItemTitles(revertConflicts(record, deletions, SURVEY_MERGE_RULE), record).map(
      label => ({
        label,
        before: 'Deleted on one device',
        after: 'Kept, because another device changed it',
      }),
    ),
  ];
}

/** Describes the conflicts of a merge: `before` is the overwritten value and `after` the kept one. */
export function describeConflicts(
  {record, conflicts}: MergeResult<CaseRecord | SurveyRecord>,
  members: MemberNames = [],
): FieldChange[] {
  if (conflicts.length === 0) {
    return [];
  }
  return isSurveyRecord(record)
    ? describeSurveyConflicts(record, conflicts)
    : diffCases(revertConflicts(record, conflicts, CASE_MERGE_RULE), record, members);
}
