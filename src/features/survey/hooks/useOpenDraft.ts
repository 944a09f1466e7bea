import {useFocusEffect} from '@react-navigation/native';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import type {AppDispatch} from '../../../app/store/store';
import {createDraftEditor} from '../draft/draftEditor';
import type {UnavailableDraft} from '../draft/draftSlice';
import {useDraftState} from './useDraft';

/** Opens a draft while the screen has focus. `unavailableDraft` is null once it can be edited. */
export function useOpenDraft(surveyId: string) {
  const dispatch = useDispatch<AppDispatch>();
  const editor = useMemo(() => dispatch(createDraftEditor(surveyId)), [dispatch, surveyId]);
  useFocusEffect(editor.openDraft);

  const unavailableDraft = useDraftState(({editorId, content}): UnavailableDraft | null => {
    if (editorId !== editor.id) {
      return {status: 'loading'};
    }
    return content.status === 'open' ? null : content;
  });
  return {editor, unavailableDraft};
}
