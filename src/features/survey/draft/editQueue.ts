import {recomputeSurvey, type SurveyRecord} from '@dewmark/domain';
import {getUserMessage} from '../../../services/session';
import type {SaveState} from './draftSlice';
import {combineEdits, type SurveyEdit} from './surveyEdits';

interface EditQueueOptions {
  saveEdit(edit: SurveyEdit): Promise<SurveyRecord>;
  onSaved(storedRecord: SurveyRecord): void;
  onStateChange(saveState: SaveState): void;
}

/** Holds each edit until storage has committed it, so that a failed save loses nothing. */
export function createEditQueue({saveEdit, onSaved, onStateChange}: EditQueueOptions) {
  const pendingEdits: SurveyEdit[] = [];
  let failureMessage: string | null = null;

  function getSaveState(): SaveState {
    if (failureMessage !== null) {
      return {status: 'failed', message: failureMessage};
    }
    return {status: pendingEdits.length > 0 ? 'saving' : 'saved'};
  }

  return {
    getSaveState,

    enqueueEdit(edit: SurveyEdit): void {
      pendingEdits.push(edit);
      onStateChange(getSaveState());
    },

    clearEdits(): void {
      pendingEdits.length = 0;
    },

    applyPendingEdits(storedRecord: SurveyRecord): SurveyRecord {
      return recomputeSurvey(combineEdits(pendingEdits)(storedRecord));
    },

    /** Saves the pending edits in one transaction. Calls must not overlap. */
    async flushEdits(): Promise<void> {
      const edits = [...pendingEdits];
      if (edits.length === 0) {
        return;
      }
      try {
        const storedRecord = await saveEdit(combineEdits(edits));
        pendingEdits.splice(0, edits.length);
        failureMessage = null;
        onSaved(storedRecord);
      } catch (error) {
        failureMessage = getUserMessage(error);
        throw error;
      } finally {
        onStateChange(getSaveState());
      }
    },
  };
}
