import {describeGpsStatus, describePhoto, type Photo} from '@dewmark/domain';
import {useState} from 'react';
import {IoLocation, IoWarning} from 'react-icons/io5';
import {Badge, Button, Caption, Dialog, Row, Stack} from '@/ui';
import {FieldList} from './FieldList';
import {MarkedPhoto} from './MarkedPhoto';
import styles from './Photo.module.css';

interface TitledPhoto {
  title: string;
  photo: Photo;
}

function GpsBadge({photo}: {photo: Photo}) {
  const {label, tone} = describeGpsStatus(photo);
  return (
    <Badge tone={tone} icon={photo.gpsVerified ? IoLocation : IoWarning}>
      {label}
    </Badge>
  );
}

interface PhotoDialogProps {
  photos: TitledPhoto[];
  initialIndex: number;
  onClose: () => void;
}

function PhotoDialog({photos, initialIndex, onClose}: PhotoDialogProps) {
  const [offset, setOffset] = useState(initialIndex);
  const current = photos.at(offset % photos.length);
  if (!current) {
    return null;
  }
  const {title, photo} = current;
  const pagingButtons = (
    <>
      <Button onClick={() => setOffset(offset - 1)}>Previous</Button>
      <Button onClick={() => setOffset(offset + 1)}>Next</Button>
    </>
  );
  return (
    <Dialog
      title={title}
      size="wide"
      actions={photos.length > 1 && pagingButtons}
      onClose={onClose}>
      <Stack gap="md">
        <Row justify="space-between">
          <GpsBadge photo={photo} />
          <a href={`/photos/${photo.id}`} target="_blank" rel="noreferrer">
            Open the original
          </a>
        </Row>
        <MarkedPhoto key={photo.id} photo={photo} size="original" />
        <FieldList fields={describePhoto(photo)} />
      </Stack>
    </Dialog>
  );
}

export function PhotoGrid({photos}: {photos: TitledPhoto[]}) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <div className={styles.grid}>
      {photos.map(({title, photo}, index) => (
        <button
          key={photo.id}
          type="button"
          className={styles.tile}
          onClick={() => setOpenIndex(index)}>
          <MarkedPhoto photo={photo} size="thumbnail" />
          <GpsBadge photo={photo} />
          <Caption>{title}</Caption>
        </button>
      ))}
      {openIndex !== null && (
        <PhotoDialog photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </div>
  );
}
