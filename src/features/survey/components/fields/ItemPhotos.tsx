import {removePhotos} from '@dewmark/domain';
import {memo} from 'react';
import {ActionError, type CapturedPhoto} from '../../../../services/session';
import {Caption} from '../../../../shared/components/ui';
import {PhotoField} from '../../../capture';
import {findLimitProblem} from '../../draft/limits';
import {updateItem} from '../../draft/surveyEdits';
import {findItem, findPhotos} from '../../draft/surveyItems';
import {useDeleteWithUndo} from '../../hooks/useDeleteWithUndo';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

interface ItemPhotosProps {
  kind: 'propertyCheck' | 'observation' | 'reading' | 'asbestosMaterial';
  itemId: string;
  label?: string;
}

/** Memoised, so that typing in the same form does not render the thumbnails. */
export const ItemPhotos = memo(({kind, itemId, label = 'Photos'}: ItemPhotosProps) => {
  const {attachPhoto, editDraft} = useDraftEditor();
  const deleteWithUndo = useDeleteWithUndo();
  const {caseId, photos, limitProblem} = useDraft(({record}) => ({
    caseId: record.caseId,
    photos: findPhotos(record, findItem(record, kind, itemId)?.photoIds ?? []),
    limitProblem: findLimitProblem(record, 'photos'),
  }));

  async function addPhoto(capturedPhoto: CapturedPhoto) {
    if (limitProblem !== null) {
      throw new ActionError('invalidInput', limitProblem);
    }
    await attachPhoto(capturedPhoto, photoId =>
      updateItem(kind, itemId, ({photoIds}) => ({photoIds: [...photoIds, photoId]})),
    );
  }

  return (
    <>
      <PhotoField
        caseId={caseId}
        photos={photos}
        label={label}
        onAdd={addPhoto}
        onRemove={photoId => deleteWithUndo('Photo', record => removePhotos(record, [photoId]))}
        onAnnotate={(photoId, annotation) => editDraft(updateItem('photo', photoId, annotation))}
      />
      {limitProblem !== null && <Caption>{limitProblem}</Caption>}
    </>
  );
});
