import type {HazardType, SurveyRecord, SurveyStep} from '@dewmark/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DraftNotice} from '../../../services/session';

export interface OpenDraft {
  status: 'open';
  /** The stored record with the unsaved edits applied. */
  record: SurveyRecord;
  version: number;
  notice: DraftNotice | null;
  address: string;
  caseHazardTypes: HazardType[];
  /** The survey that a revisit started from, if it is on this device. */
  previousRecord: SurveyRecord | null;
}

export type UnavailableDraft =
  | {status: 'loading' | 'loadFailed' | 'removed'}
  | {status: 'locked'; pendingCorrectionId: string | null};

export type DraftContent = OpenDraft | UnavailableDraft;

export interface Selection {
  /** A row of the step's list. */
  itemId: string;
  /** An observation or a reading that is open inside the selected room. */
  childId?: string;
}

export interface WizardPosition {
  step: SurveyStep;
  selections: Partial<Record<SurveyStep, Selection | null>>;
}

export type SaveState = {status: 'saved' | 'saving'} | {status: 'failed'; message: string};

export interface DraftState {
  /** Identifies the editor that this state belongs to, as the stack can hold several wizards. */
  editorId: string | null;
  content: DraftContent;
  position: WizardPosition;
  saveState: SaveState;
}

const INITIAL_STATE: DraftState = {
  editorId: null,
  content: {status: 'loading'},
  position: {step: 'property', selections: {}},
  saveState: {status: 'saved'},
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState: INITIAL_STATE,
  reducers: {
    resetDraft: (_state, action: PayloadAction<{editorId: string}>) => ({
      ...INITIAL_STATE,
      ...action.payload,
    }),
    setContent(state, action: PayloadAction<DraftContent>) {
      state.content = action.payload;
    },
    setPosition(state, action: PayloadAction<WizardPosition>) {
      state.position = action.payload;
    },
    setSaveState(state, action: PayloadAction<SaveState>) {
      state.saveState = action.payload;
    },
  },
});
