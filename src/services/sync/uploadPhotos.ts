import pLimit from 'p-limit';
import {uploadPhoto} from '../api/endpoints/photos.api';
import type {Problem} from '../api/types';
import {
  deleteEntries,
  listCaseEntries,
  type OutboxEntry,
  type PhotoUploadItem,
} from '../storage/outbox';
import {findPhotoBytes, setPhotoState} from '../storage/photos';
import {findSurvey, loadCaseView} from './caseView';
import {failEntry, resolveSendError} from './delivery';
import {explainRefusal} from './explainRefusal';
import {collectPhotoReferences, getPhotoName} from './photoReferences';
import {refreshCase} from './refreshCase';
import {selectUploads} from './selectEntries';
import type {SyncContext} from './syncContext';

const CONCURRENT_UPLOAD_COUNT = 3;

type UploadEntry = OutboxEntry<PhotoUploadItem>;

function failUpload({store}: SyncContext, entry: UploadEntry, problem: Problem): Promise<void> {
  return store.write('server', async transaction => {
    const view = await loadCaseView(transaction, entry.caseId);
    const reference = view && collectPhotoReferences(view).get(entry.item.entityId);
    if (reference) {
      const photoName = getPhotoName(reference.photo, findSurvey(view, reference.surveyId));
      await failEntry(transaction, entry, `${photoName}. ${explainRefusal(problem, entry.item)}`);
    }
  });
}

async function sendUpload(context: SyncContext, entry: UploadEntry): Promise<void> {
  const {store, api} = context;
  const {caseId, item} = entry;
  const bytes = await store.read(reader => findPhotoBytes(reader, item.entityId, 'original'));
  if (!bytes) {
    // Its draft was discarded while the upload was waiting for its turn.
    return;
  }
  try {
    await uploadPhoto(api, {...item, id: item.entityId, caseId, bytes});
  } catch (error) {
    const problem = await resolveSendError(context, [entry], error);
    if (problem) {
      await failUpload(context, entry, problem);
    }
    return;
  }
  await store.write('server', async transaction => {
    await deleteEntries(transaction, [entry]);
    await setPhotoState(transaction, item.entityId, 'uploaded');
    await refreshCase(transaction, caseId);
  });
}

/** Uploads a case's due photos. After an error, it lets those in flight finish and then throws. */
export async function uploadCasePhotos(context: SyncContext, caseId: string): Promise<void> {
  const entries = await context.store.read(reader => listCaseEntries(reader, caseId));
  const limit = pLimit(CONCURRENT_UPLOAD_COUNT);
  const errors: unknown[] = [];
  const uploadUnlessFailed = async (entry: UploadEntry) => {
    if (errors.length === 0) {
      await sendUpload(context, entry).catch(error => errors.push(error));
    }
  };
  const uploads = selectUploads(entries, context.services.clock.getTimeMs());
  await Promise.all(uploads.map(entry => limit(uploadUnlessFailed, entry)));
  if (errors.length > 0) {
    throw errors[0];
  }
}
