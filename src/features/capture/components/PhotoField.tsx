import type {Photo} from '@dewmark/domain';
import type {CapturedPhoto} from '../../../services/session';
import {Field} from '../../../shared/components/form';
import {PhotoStrip} from './PhotoStrip';
import {CaptureTiles} from './thumbnails/CaptureTiles';
import type {PhotoEditing} from './viewer/PhotoViewer';

interface PhotoFieldProps extends PhotoEditing {
  caseId: string;
  photos: readonly Photo[];
  label?: string;
  /** A rejection is shown beside the photo, which is kept so that the user can try again. */
  onAdd(photo: CapturedPhoto): Promise<unknown>;
}

export function PhotoField({caseId, photos, label = 'Photos', onAdd, ...editing}: PhotoFieldProps) {
  return (
    <Field label={label}>
      <PhotoStrip caseId={caseId} photos={photos} editing={editing}>
        <CaptureTiles caseId={caseId} onAdd={onAdd} />
      </PhotoStrip>
    </Field>
  );
}
