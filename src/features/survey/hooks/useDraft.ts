import {isDeepEqual} from '@dewmark/domain';
import {lruMemoize} from '@reduxjs/toolkit';
import {createContext} from 'react';
import {useSelector} from 'react-redux';
import {useRequiredContext} from '../../../shared/hooks';
import type {DraftEditor} from '../draft/draftEditor';
import type {DraftState, OpenDraft} from '../draft/draftSlice';
import {updateItem, type ItemChange} from '../draft/surveyEdits';
import {findItem, type Item, type ItemKind} from '../draft/surveyItems';

export const DraftEditorContext = createContext<DraftEditor | null>(null);

export function useDraftEditor(): DraftEditor {
  return useRequiredContext(DraftEditorContext, 'DraftEditorContext');
}

export function requireOpenDraft({content}: DraftState): OpenDraft {
  if (content.status !== 'open') {
    throw new Error(`content.status must be open, received ${content.status}`);
  }
  return content;
}

/** Selects from the slice. By default, renders again only when the result differs in value. */
export function useDraftState<Result>(
  select: (state: DraftState) => Result,
  isEqual: (previous: Result, next: Result) => boolean = isDeepEqual,
): Result {
  return useSelector(({draft}: {draft: DraftState}) => select(draft), isEqual);
}

export function useDraft<Result>(select: (draft: OpenDraft) => Result): Result {
  // Most store updates, such as the save state and the sync summary, leave the draft as it was.
  const memoisedSelect = lruMemoize(select);
  return useDraftState(state => memoisedSelect(requireOpenDraft(state)));
}

/** Returns undefined once the item has been deleted. */
export function useItem<Kind extends ItemKind>(kind: Kind, key: string): Item<Kind> | undefined {
  return useDraft(({record}) => findItem(record, kind, key));
}

export function useUpdateItem<Kind extends ItemKind>(kind: Kind, key: string) {
  const {editDraft} = useDraftEditor();
  return (change: ItemChange<Item<Kind>>) => editDraft(updateItem(kind, key, change));
}
