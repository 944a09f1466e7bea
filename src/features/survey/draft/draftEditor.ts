import {
  recomputeSurvey,
  type MissingItem,
  type SurveyRecord,
  type SurveyStep,
} from '@dewmark/domain';
import type {Action, Dispatch} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import pLimit from 'p-limit';
import type {CapturedPhoto, Session} from '../../../services/session';
import {draftSlice, type DraftContent, type DraftState, type Selection} from './draftSlice';
import {loadDraftContent, loadPosition, savePosition} from './draftStorage';
import {createEditQueue} from './editQueue';
import type {SurveyEdit} from './surveyEdits';

const {resetDraft, setContent, setPosition, setSaveState} = draftSlice.actions;

export interface DraftEditor {
  id: string;
  /** Loads the draft into the store and follows sync. Returns the function that stops following. */
  openDraft(): () => void;
  reloadDraft(): void;
  /** Shows the result of `edit` synchronously, and starts saving it. */
  editDraft(edit: SurveyEdit): void;
  /** Resolves to whether every edit made so far is stored. */
  saveDraft(): Promise<boolean>;
  attachPhoto(photo: CapturedPhoto, createEdit: (photoId: string) => SurveyEdit): Promise<void>;
  /** Without `selection`, the step keeps the one that it had. */
  openStep(step: SurveyStep, selection?: Selection | null): void;
  finaliseDraft(): Promise<MissingItem[]>;
  discardDraft(): Promise<void>;
}

/** A thunk that returns the editor of one draft. The store changes only once that is opened. */
export function createDraftEditor(surveyId: string) {
  return (
    dispatch: Dispatch,
    getState: () => {draft: DraftState},
    session: Session,
  ): DraftEditor => {
    const id = session.createId();
    // Reads and writes are serialised, so a read never contains an edit that is still pending.
    const runExclusive = pLimit(1);
    let isReloadQueued = false;

    const queue = createEditQueue({
      saveEdit: edit => session.surveys.editSurvey(surveyId, edit),
      onSaved: showStoredRecord,
      onStateChange: saveState => dispatchIfOwner(setSaveState(saveState)),
    });

    function isOwner(): boolean {
      return getState().draft.editorId === id;
    }

    function dispatchIfOwner(action: Action): void {
      if (isOwner()) {
        dispatch(action);
      }
    }

    /** Unchanged parts keep their identity, so only the components that show a change render. */
    function showContent(content: DraftContent): void {
      dispatchIfOwner(setContent(replaceEqualDeep(getState().draft.content, content)));
    }

    function showEdit(edit: SurveyEdit): void {
      const {content} = getState().draft;
      if (content.status === 'open') {
        showContent({...content, record: recomputeSurvey(edit(content.record))});
      }
    }

    function showStoredRecord(storedRecord: SurveyRecord): void {
      showEdit(() => queue.applyPendingEdits(storedRecord));
    }

    async function loadDraft(): Promise<void> {
      isReloadQueued = false;
      const isShown = getState().draft.content.status === 'open';
      try {
        if (!isShown) {
          dispatchIfOwner(setPosition(await loadPosition(session, surveyId)));
        }
        const content = await loadDraftContent(session, surveyId);
        showContent(
          content.status === 'open'
            ? {...content, record: queue.applyPendingEdits(content.record)}
            : content,
        );
      } catch {
        // A draft that is on screen stays there. Its next save reports any storage failure.
        if (!isShown) {
          showContent({status: 'loadFailed'});
        }
      }
    }

    function reloadDraft(): void {
      if (!isReloadQueued) {
        isReloadQueued = true;
        void runExclusive(loadDraft);
      }
    }

    function openDraft(): () => void {
      if (!isOwner()) {
        dispatch(resetDraft({editorId: id}));
        dispatch(setSaveState(queue.getSaveState()));
      }
      reloadDraft();
      return session.subscribe(({origin, caseIds}) => {
        const {content} = getState().draft;
        const isOtherCase = content.status === 'open' && !caseIds.includes(content.record.caseId);
        if (origin === 'server' && !isOtherCase) {
          reloadDraft();
        }
      });
    }

    function saveDraft(): Promise<boolean> {
      return runExclusive(queue.flushEdits).then(
        () => true,
        () => false,
      );
    }

    function runAfterSave<Result>(task: () => Promise<Result>): Promise<Result> {
      return runExclusive(() => queue.flushEdits().then(task));
    }

    return {
      id,
      openDraft,
      reloadDraft,
      saveDraft,
      editDraft(edit) {
        queue.enqueueEdit(edit);
        showEdit(edit);
        void saveDraft();
      },
      attachPhoto: (capturedPhoto, createEdit) =>
        runAfterSave(() =>
          session.surveys
            .attachPhoto(surveyId, capturedPhoto, (record, photo) => createEdit(photo.id)(record))
            .then(showStoredRecord),
        ),
      openStep(step, selection = getState().draft.position.selections[step]) {
        if (isOwner()) {
          const selections = {...getState().draft.position.selections, [step]: selection};
          dispatch(setPosition({step, selections}));
          void savePosition(session, surveyId, {step, selections});
        }
      },
      finaliseDraft: () => runAfterSave(() => session.surveys.finaliseSurvey(surveyId)),
      discardDraft: () =>
        runExclusive(() => session.surveys.discardDraft(surveyId).then(queue.clearEdits)),
    };
  };
}
