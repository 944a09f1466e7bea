import {useEffect} from 'react';
import {useLayoutSize} from '../../../shared/hooks';
import type {Selection} from '../draft/draftSlice';
import {listItemIds, type ListStep} from '../draft/steps';
import {requireOpenDraft, useDraft, useDraftEditor, useDraftState} from './useDraft';

/** Returns the selection of `step`, or null if there is none or its item has been deleted. */
export function useStoredSelection(step: ListStep | null): Selection | null {
  return useDraftState(state => {
    const selection = step && state.position.selections[step];
    return selection && listItemIds(requireOpenDraft(state), step).includes(selection.itemId)
      ? selection
      : null;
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
