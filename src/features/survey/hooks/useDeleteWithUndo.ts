import {undoSurveyEdit} from '@dewmark/domain';
import {useStore} from 'react-redux';
import type {RootState} from '../../../app/store/store';
import {useShowToast} from '../../../shared/components/ui';
import type {SurveyEdit} from '../draft/surveyEdits';
import {requireOpenDraft, useDraftEditor} from './useDraft';

/** Returns a function that applies a deleting edit and offers to undo it. */
export function useDeleteWithUndo() {
  const store = useStore<RootState>();
  const {editDraft, openStep} = useDraftEditor();
  const showToast = useShowToast();

  return function deleteWithUndo(itemName: string, edit: SurveyEdit): void {
    const {step, selections} = store.getState().draft.position;
    const before = requireOpenDraft(store.getState().draft).record;
    editDraft(edit);
    const after = requireOpenDraft(store.getState().draft).record;

    function undoDelete() {
      editDraft(record => undoSurveyEdit(record, {before, after}));
      openStep(step, selections[step]);
    }
    showToast({message: `${itemName} deleted`, action: {label: 'Undo', onPress: undoDelete}});
  };
}
