import {useEffect} from 'react';
import {useLayoutSize} from '../../../shared/hooks';
import type {Selection} from '../draft/draftSlice';
import {listItemIds, type ListStep} from '../draft/steps';
import {findRoomChildKind} from '../draft/surveyItems';
import {useDraft, useDraftEditor, useDraftState} from './useDraft';

/** Returns the selection of `step`, without any item that has since been deleted. */
export function useStoredSelection(step: ListStep | null): Selection | null {
  return useDraftState(({position, content: draft}) => {
    const selection = step && position.selections[step];
    if (
      !selection ||
      draft.status !== 'open' ||
      !listItemIds(draft, step).includes(selection.itemId)
    ) {
      return null;
    }
    const hasChild = findRoomChildKind(draft.record, selection.childId) !== undefined;
    return hasChild ? selection : {itemId: selection.itemId};
  });
}

/** Returns what the step's form shows. Beside a list, that defaults to the first item. */
export function useSelection(step: ListStep): Selection | null {
  const {openStep} = useDraftEditor();
  const isCompact = useLayoutSize() === 'compact';
  const selection = useStoredSelection(step);
  const firstItemId = useDraft(draft => listItemIds(draft, step)[0]);
  const defaultItemId = selection || isCompact ? undefined : firstItemId;

  // Storing the default keeps the same form open when a rotation makes the window compact.
  useEffect(() => {
    if (defaultItemId) {
      openStep(step, {itemId: defaultItemId});
    }
  }, [openStep, step, defaultItemId]);

  return defaultItemId ? {itemId: defaultItemId} : selection;
}

/** Returns a function that opens a reading without leaving the Rooms or the Readings step. */
export function useOpenReading(): (roomId: string, readingId: string) => void {
  const {openStep} = useDraftEditor();
  const step = useDraftState(({position}) => position.step);
  return (roomId, readingId) =>
    openStep(step, step === 'rooms' ? {itemId: roomId, childId: readingId} : {itemId: readingId});
}
