import type {MissingItem, Photo, SurveyRecord, SurveyStep} from '@dewmark/domain';
import {saveDraftNotice, saveSurveyStep} from '../storage/surveyStates';
import type {SyncContext} from '../sync/syncContext';
import {saveCapturedPhoto, type CapturedPhoto} from './capturedPhoto';
import {loadSurveyDetail, requireSurvey, type SurveyDetail} from './caseDetail';
import {
  discardDraft,
  editSurvey,
  finaliseSurvey,
  returnToDraft,
  startCorrection,
  startSurvey,
  type EditCache,
} from './surveyActions';

/** Everything here works offline. Calls take effect in the order in which they are made. */
export interface SurveyService {
  /** Starts a blank survey, or a revisit of `previousSurveyId`, and resolves to its id. */
  startSurvey(caseId: string, previousSurveyId?: string): Promise<string>;
  /** Copies the newest sealed version into a new draft, and resolves to the draft's id. */
  startCorrection(parentId: string, reason: string): Promise<string>;
  /** Resolves to null if the survey is not, or no longer, on this device. */
  getSurvey(surveyId: string): Promise<SurveyDetail | null>;
  /**
   * Applies the pure function `edit` to the stored draft inside the transaction, recomputes the
   * derived values and resolves to the saved record. Fast enough to call on every keystroke. The
   * bytes of a removed photo are kept, so an edit that restores its metadata restores the photo.
   */
  editSurvey(surveyId: string, edit: (record: SurveyRecord) => SurveyRecord): Promise<SurveyRecord>;
  /**
   * Saves a photo and an edit in one transaction, once the file has been read. `attach` receives
   * the draft with `photo` already in `photos`, and adds `photo.id` to the item that it belongs to.
   */
  attachPhoto(
    surveyId: string,
    capturedPhoto: CapturedPhoto,
    attach: (record: SurveyRecord, photo: Photo) => SurveyRecord,
  ): Promise<SurveyRecord>;
  /** Saves the wizard's position. This is not announced to subscribers. */
  saveStep(surveyId: string, step: SurveyStep): Promise<void>;
  /** Queues the seal and resolves to an empty array, or else to what is missing. */
  finaliseSurvey(surveyId: string): Promise<MissingItem[]>;
  discardDraft(surveyId: string): Promise<void>;
  /** Unlocks a survey whose status is `finalised` or `sealFailed`. */
  returnToDraft(surveyId: string): Promise<void>;
  dismissNotice(surveyId: string): Promise<void>;
}

export function createSurveyService(context: SyncContext): SurveyService {
  const {store} = context;
  const editCache: EditCache = {};
  return {
    startSurvey: (caseId, previousSurveyId) =>
      store.write('local', transaction => startSurvey(transaction, caseId, previousSurveyId)),
    startCorrection: (parentId, reason) =>
      store.write('local', transaction => startCorrection(transaction, parentId, reason)),
    getSurvey: surveyId => store.read(reader => loadSurveyDetail(reader, surveyId)),
    editSurvey: (surveyId, edit) =>
      store.write('local', transaction => editSurvey(transaction, editCache, surveyId, edit)),
    attachPhoto: (surveyId, capturedPhoto, attach) =>
      saveCapturedPhoto(context, capturedPhoto, (transaction, photo) =>
        editSurvey(transaction, editCache, surveyId, record =>
          attach({...record, photos: [...record.photos, photo]}, photo),
        ),
      ),
    saveStep: (surveyId, step) =>
      store.write('local', transaction => saveSurveyStep(transaction, surveyId, step)),
    finaliseSurvey: surveyId =>
      store.write('local', transaction => finaliseSurvey(transaction, surveyId)),
    discardDraft: surveyId =>
      store.write('local', transaction => discardDraft(transaction, surveyId)),
    returnToDraft: surveyId =>
      store.write('local', transaction => returnToDraft(transaction, surveyId)),
    dismissNotice: surveyId =>
      store.write('local', async transaction => {
        const {survey} = await requireSurvey(transaction, surveyId);
        await saveDraftNotice(transaction, surveyId, null);
        transaction.changes.caseIds.add(survey.record.caseId);
      }),
  };
}
