import type {Photo} from '@dewmark/domain';
import {useState} from 'react';
import {Button, IconButton} from '../../../../shared/components/ui';
import type {PhotoAnnotation} from '../../markup';
import {MediaModal} from '../MediaModal';
import {MarkupEditor} from './MarkupEditor';
import {PhotoDetails} from './PhotoDetails';
import {ViewerLayout} from './ViewerLayout';
import {ZoomablePhoto} from './ZoomablePhoto';

export interface PhotoEditing {
  onRemove(photoId: string): void;
  onAnnotate(photoId: string, annotation: PhotoAnnotation): void;
}

interface PhotoViewerProps {
  caseId: string;
  photos: readonly Photo[];
  /** The photo to show. Null closes the viewer. */
  photoId: string | null;
  onPhotoIdChange(photoId: string | null): void;
  /** What each photo shows, such as "Bedroom 2 · North wall", by photo id. */
  subjects?: ReadonlyMap<string, string | null>;
  editing?: PhotoEditing;
}

export function PhotoViewer({
  caseId,
  photos,
  photoId,
  onPhotoIdChange,
  subjects,
  editing,
}: PhotoViewerProps) {
  const index = photos.findIndex(({id}) => id === photoId);
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  function showAdjacentPhoto(offset: 1 | -1) {
    onPhotoIdChange(photos[index + offset]?.id ?? photoId);
  }

  return (
    <MediaModal
      title={`Photo ${index + 1} of ${photos.length}`}
      closeLabel="Close photo"
      onClose={() => onPhotoIdChange(null)}
      actions={
        photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color="onMedia"
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color="onMedia"
              isDisabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </>
        )
      }>
      <ViewerLayout
        key={photo.id}
        stage={<ZoomablePhoto caseId={caseId} photo={photo} onSwipe={showAdjacentPhoto} />}
        footer={
          editing && (
            <EditButtons
              caseId={caseId}
              photo={photo}
              editing={editing}
              onRemoved={() => onPhotoIdChange(null)}
            />
          )
        }>
        <PhotoDetails photo={photo} subject={subjects?.get(photo.id)} />
      </ViewerLayout>
    </MediaModal>
  );
}

interface EditButtonsProps {
  caseId: string;
  photo: Photo;
  editing: PhotoEditing;
  onRemoved(): void;
}

function EditButtons({caseId, photo, editing, onRemoved}: EditButtonsProps) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function removePhoto() {
    editing.onRemove(photo.id);
    onRemoved();
  }

  function saveAnnotation(annotation: PhotoAnnotation) {
    editing.onAnnotate(photo.id, annotation);
    setIsEditorOpen(false);
  }

  return (
    <>
      <Button
        label="Remove photo"
        icon="trash-outline"
        variant="dangerLink"
        onPress={removePhoto}
      />
      <Button label="Mark up" icon="pencil" onPress={() => setIsEditorOpen(true)} />
      {isEditorOpen && (
        <MarkupEditor
          caseId={caseId}
          photo={photo}
          onSave={saveAnnotation}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
