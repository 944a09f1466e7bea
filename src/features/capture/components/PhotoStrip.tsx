import type {Photo} from '@dewmark/domain';
import {useState, type ReactNode} from 'react';
import {Row} from '../../../shared/components/layout';
import {PhotoThumbnail} from './thumbnails/PhotoThumbnail';
import {PhotoViewer, type PhotoEditing} from './viewer/PhotoViewer';

interface PhotoStripProps {
  caseId: string;
  photos: readonly Photo[];
  /** Without it, the viewer is read-only. */
  editing?: PhotoEditing;
  /** Tiles that follow the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails with their GPS flags. Each opens the viewer. */
export function PhotoStrip({caseId, photos, editing, children}: PhotoStripProps) {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <Row wrap align="flex-start">
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          caseId={caseId}
          photo={photo}
          name={`Photo ${index + 1}`}
          onPress={() => setOpenPhotoId(photo.id)}
        />
      ))}
      {children}
      <PhotoViewer
        caseId={caseId}
        photos={photos}
        photoId={openPhotoId}
        onPhotoIdChange={setOpenPhotoId}
        editing={editing}
      />
    </Row>
  );
}
