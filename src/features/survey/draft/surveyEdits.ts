import {removeUnreferencedPhotos, type SurveyRecord} from '@dewmark/domain';
import {createNextState} from '@reduxjs/toolkit';
import {
  findItem,
  findStoredItem,
  getItemArrays,
  getItemKey,
  type Item,
  type ItemKind,
} from './surveyItems';

/** Runs on the shown record and again on the stored one, so it must be pure. */
export type SurveyEdit = (record: SurveyRecord) => SurveyRecord;

/** The fields to set, or a function that derives them from the current item. */
export type ItemChange<Value> = Partial<Value> | ((item: Value) => Partial<Value>);

type TopLevelKind = Exclude<ItemKind, 'observation' | 'layer'>;

export function combineEdits(edits: readonly SurveyEdit[]): SurveyEdit {
  return record => edits.reduce((editedRecord, edit) => edit(editedRecord), record);
}

/** Appends `item`, unless the record already holds one with its key. */
export function insertItem<Kind extends TopLevelKind>(kind: Kind, item: Item<Kind>): SurveyEdit {
  return record =>
    createNextState(record, draft => {
      if (!findStoredItem(record, kind, getItemKey(item))) {
        getItemArrays(draft, kind)[0]?.push(item);
      }
    });
}

/** Has no effect on an item that has been deleted. */
export function updateItem<Kind extends ItemKind>(
  kind: Kind,
  key: string,
  change: ItemChange<Item<Kind>>,
): SurveyEdit {
  return record => {
    const item = findItem(record, kind, key);
    if (!item) {
      return record;
    }
    const fields = typeof change === 'function' ? change(item) : change;
    return createNextState(record, draft => {
      const storedItem = findStoredItem(draft, kind, key);
      if (storedItem) {
        Object.assign(storedItem, fields);
      } else {
        getItemArrays(draft, kind)[0]?.push({...item, ...fields});
      }
    });
  };
}

/** Removes an item together with its photos. */
export function removeItem(kind: ItemKind, key: string): SurveyEdit {
  return record =>
    removeUnreferencedPhotos(
      createNextState(record, draft => {
        for (const items of getItemArrays(draft, kind)) {
          const index = items.findIndex(item => getItemKey(item) === key);
          if (index !== -1) {
            items.splice(index, 1);
          }
        }
      }),
    );
}

export function updateSection<Name extends 'context' | 'conclusion'>(
  name: Name,
  fields: Partial<SurveyRecord[Name]>,
): SurveyEdit {
  return record => ({...record, [name]: {...record[name], ...fields}});
}
