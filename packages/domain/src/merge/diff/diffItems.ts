import {getFullItemTitle} from '../../survey/description';
import type {DescribedField, DescribedItem} from '../../survey/description';
import {joinLabelParts} from '../../text';
import {isDeepEqual} from '../isDeepEqual';

export interface FieldChange {
  /** For example, "Bedroom 2 · North wall · Affected area". */
  label: string;
  /** Null when there was no value. */
  before: string | null;
  /** Null when the value was removed. */
  after: string | null;
}

function diffField(label: string, before?: DescribedField, after?: DescribedField): FieldChange[] {
  if (isDeepEqual(before?.rawValue ?? before?.value, after?.rawValue ?? after?.value)) {
    return [];
  }
  const suffix = before?.value === after?.value ? ' (changed)' : '';
  return [{label, before: before?.value ?? null, after: after ? after.value + suffix : null}];
}

export function diffFields(
  itemTitle: string,
  before: readonly DescribedField[],
  after: readonly DescribedField[],
): FieldChange[] {
  const labels = new Set([...after, ...before].map(field => field.label));
  return [...labels].flatMap(label =>
    diffField(
      joinLabelParts(itemTitle, label),
      before.find(field => field.label === label),
      after.find(field => field.label === label),
    ),
  );
}

function diffPhotoIds(
  itemTitle: string,
  before: readonly string[],
  after: readonly string[],
): FieldChange[] {
  const removedCount = before.filter(photoId => !after.includes(photoId)).length;
  const addedCount = after.filter(photoId => !before.includes(photoId)).length;
  const change = {
    label: joinLabelParts(itemTitle, 'Photos'),
    before: removedCount > 0 ? `${removedCount} removed` : null,
    after: addedCount > 0 ? `${addedCount} added` : null,
  };
  return removedCount + addedCount > 0 ? [change] : [];
}

function listAllFields(item: DescribedItem): DescribedField[] {
  return [...item.fields, ...item.headingFields];
}

export function omitGeneratedFields(item: DescribedItem): DescribedItem {
  const isEntered = (field: DescribedField) => !field.isGenerated;
  return {
    ...item,
    fields: item.fields.filter(isEntered),
    headingFields: item.headingFields.filter(isEntered),
  };
}

/** Where a row announces the whole item, its label already shows the heading fields. */
function listEnteredFields(item: DescribedItem): DescribedField[] {
  const enteredItem = omitGeneratedFields(item);
  return item.noun ? enteredItem.fields : listAllFields(enteredItem);
}

function describeAddition(item: DescribedItem): FieldChange[] {
  const title = getFullItemTitle(item);
  return [
    ...(item.noun ? [{label: title, before: null, after: `${item.noun} added`}] : []),
    ...diffFields(title, [], listEnteredFields(item)),
    ...diffPhotoIds(title, [], item.photoIds),
  ];
}

function describeRemoval(item: DescribedItem): FieldChange[] {
  const title = getFullItemTitle(item);
  return [
    ...(item.noun ? [{label: title, before: `${item.noun} removed`, after: null}] : []),
    ...diffFields(title, listEnteredFields(item), []),
    ...diffPhotoIds(title, item.photoIds, []),
  ];
}

function describeEdits(before: DescribedItem, after: DescribedItem): FieldChange[] {
  if (isDeepEqual(before, after)) {
    return [];
  }
  const title = getFullItemTitle(after);
  return [
    ...diffFields(title, listAllFields(before), listAllFields(after)),
    ...diffPhotoIds(title, before.photoIds, after.photoIds),
  ];
}

/** Compares items by `key`. An added or removed item lists every value that was entered in it. */
export function diffItems(
  before: readonly DescribedItem[],
  after: readonly DescribedItem[],
): FieldChange[] {
  const beforeItems = new Map(before.map(item => [item.key, item]));
  const afterKeys = new Set(after.map(item => item.key));
  return [
    ...after.flatMap(item => {
      const beforeItem = beforeItems.get(item.key);
      return beforeItem ? describeEdits(beforeItem, item) : describeAddition(item);
    }),
    ...before.filter(item => !afterKeys.has(item.key)).flatMap(describeRemoval),
  ];
}
