import {
  formatDateTime,
  getEventPhoto,
  joinLabelParts,
  listSurveyItems,
  type Photo,
  type SurveyRecord,
} from '@dewmark/domain';
import {deleteEntries, saveEntry} from '../storage/outbox';
import {deletePhoto, listPinnedPhotos, setPhotoState} from '../storage/photos';
import type {Transaction} from '../storage/store';
import type {CaseView} from './caseView';
import {isUploadEntry} from './outboxItems';

interface PhotoReference {
  photo: Photo;
  surveyId: string | null;
  owner: 'pending' | 'acknowledgedEvent' | 'sealedSurvey';
}

/** Maps each photo id to what refers to it. A sealed survey takes precedence over a draft. */
export function collectPhotoReferences({current, entries}: CaseView): Map<string, PhotoReference> {
  const references = new Map<string, PhotoReference>();
  for (const event of current.events) {
    const photo = getEventPhoto(event);
    if (photo) {
      const isPending = entries.some(({item}) => item.entityId === event.id);
      references.set(photo.id, {
        photo,
        surveyId: null,
        owner: isPending ? 'pending' : 'acknowledgedEvent',
      });
    }
  }
  for (const survey of current.surveys) {
    const owner = survey.status === 'sealed' ? 'sealedSurvey' : 'pending';
    survey.photos
      .filter(photo => references.get(photo.id)?.owner !== 'sealedSurvey')
      .forEach(photo => references.set(photo.id, {photo, surveyId: survey.id, owner}));
  }
  return references;
}

/** Releases or deletes the photos that need no longer be kept, and returns those to upload. */
async function updatePhotoStates(
  transaction: Transaction,
  view: CaseView,
): Promise<PhotoReference[]> {
  const references = collectPhotoReferences(view);
  // Undo restores only a photo's metadata, so its bytes stay for as long as there is a draft.
  const hasDraft = view.current.surveys.some(survey => survey.status === 'draft');
  const unsentReferences: PhotoReference[] = [];

  for (const {id, state} of await listPinnedPhotos(transaction, view.current.id)) {
    const reference = references.get(id);
    if (!reference) {
      if (!hasDraft && !view.entries.some(({item}) => item.entity === 'survey')) {
        await deletePhoto(transaction, id);
      }
    } else if (state === 'unsent' && reference.owner !== 'sealedSurvey') {
      unsentReferences.push(reference);
    } else if (reference.owner !== 'pending') {
      await setPhotoState(transaction, id, 'evictable');
    }
  }
  return unsentReferences;
}

/** Leaves exactly one upload in the outbox for each unsent photo that the case refers to. */
export async function reconcilePhotos(transaction: Transaction, view: CaseView): Promise<void> {
  const references = await updatePhotoStates(transaction, view);
  const obsoleteUploads = new Set(view.entries.filter(isUploadEntry));
  const uploadsByPhotoId = new Map([...obsoleteUploads].map(entry => [entry.item.entityId, entry]));

  for (const {photo, surveyId} of references) {
    const upload = uploadsByPhotoId.get(photo.id);
    if (upload?.item.surveyId === surveyId) {
      obsoleteUploads.delete(upload);
    } else {
      const {id: entityId, sha256, contentType} = photo;
      await saveEntry(
        transaction,
        {caseId: view.current.id},
        {
          id: transaction.createId(),
          entity: 'photo',
          entityId,
          op: 'upload',
          surveyId,
          sha256,
          contentType,
        },
      );
    }
  }
  await deleteEntries(transaction, [...obsoleteUploads]);
}

/** Returns, for example, "Bedroom 2 · North wall · Photo taken 13 Jan 2027, 14:05". */
export function getPhotoName(photo: Photo, survey: SurveyRecord | undefined): string {
  const owner = survey && listSurveyItems(survey).find(item => item.photoIds?.includes(photo.id));
  return joinLabelParts(owner?.name ?? null, `Photo taken ${formatDateTime(photo.takenAt)}`);
}
