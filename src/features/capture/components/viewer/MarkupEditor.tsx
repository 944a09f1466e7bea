import {
  getKeys,
  isDeepEqual,
  MARKUP_SHAPE_LABELS,
  type MarkupShapeType,
  type Photo,
} from '@dewmark/domain';
import {useState} from 'react';
import {Chip, Field, NoteField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Button, ConfirmDialog, IconButton, type IconName} from '../../../../shared/components/ui';
import type {PhotoAnnotation} from '../../markup';
import {MediaModal} from '../MediaModal';
import {MarkupCanvas} from './MarkupCanvas';
import {ViewerLayout} from './ViewerLayout';

const SHAPE_ICONS: Record<MarkupShapeType, IconName> = {
  arrow: 'arrow-forward',
  ellipse: 'ellipse-outline',
};

interface MarkupEditorProps {
  caseId: string;
  photo: Photo;
  onSave(annotation: PhotoAnnotation): void;
  onClose(): void;
}

export function MarkupEditor({caseId, photo, onSave, onClose}: MarkupEditorProps) {
  const [caption, setCaption] = useState(photo.caption);
  const [markup, setMarkup] = useState(photo.markup);
  const [shapeType, setShapeType] = useState<MarkupShapeType>('arrow');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasChanges = caption !== photo.caption || !isDeepEqual(markup, photo.markup);

  return (
    <MediaModal
      title="Mark up"
      closeLabel="Close markup"
      onClose={hasChanges ? () => setIsConfirmingClose(true) : onClose}
      actions={
        <>
          <IconButton
            icon="arrow-undo"
            label="Undo last shape"
            color="onMedia"
            isDisabled={markup.length === 0}
            onPress={() => setMarkup(markup.slice(0, -1))}
          />
          <Button
            label="Save"
            accessibilityLabel="Save markup"
            variant="onDark"
            onPress={() => onSave({caption: caption.trim(), markup})}
          />
        </>
      }>
      <ViewerLayout
        stage={
          <MarkupCanvas
            caseId={caseId}
            photo={photo}
            markup={markup}
            shapeType={shapeType}
            onAddShape={shape => setMarkup([...markup, shape])}
          />
        }>
        <Field label="Shape" hint="Drag or tap on the photo. The original is never changed.">
          <Row wrap role="radiogroup" aria-label="Shape">
            {getKeys(MARKUP_SHAPE_LABELS).map(type => (
              <Chip
                key={type}
                role="radio"
                label={MARKUP_SHAPE_LABELS[type]}
                icon={SHAPE_ICONS[type]}
                isSelected={type === shapeType}
                onPress={() => setShapeType(type)}
              />
            ))}
          </Row>
        </Field>
        <NoteField
          label="Caption"
          placeholder="What does this photo show?"
          value={caption}
          onChangeText={setCaption}
        />
      </ViewerLayout>
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard your changes?"
          message="The photo keeps the markup and caption that it had before."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </MediaModal>
  );
}
