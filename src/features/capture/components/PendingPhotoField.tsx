import {describeGpsStatus} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {CapturedPhoto} from '../../../services/session';
import {Field} from '../../../shared/components/form';
import {Row, Stack} from '../../../shared/components/layout';
import {Caption, IconButton} from '../../../shared/components/ui';
import {RADIUS} from '../../../theme';
import {useDeleteTemporaryPhoto} from '../hooks/useDeleteTemporaryPhoto';
import {useGpsFix} from '../hooks/useGpsFix';
import {TILE_SIZE} from '../hooks/useTileSize';
import {GpsStatusBadge} from './GpsStatus';
import {CaptureTiles} from './thumbnails/CaptureTiles';

interface PendingPhotoFieldProps {
  caseId: string;
  value: CapturedPhoto | null;
  onChange(value: CapturedPhoto | null): void;
}

/** One optional photo in a form that is not saved yet. */
export function PendingPhotoField({caseId, value, onChange}: PendingPhotoFieldProps) {
  const navigation = useNavigation();
  const deleteTemporaryPhoto = useDeleteTemporaryPhoto();
  // Starts the receiver before the camera opens, as `GpsBadge` does in the wizard.
  useGpsFix();

  // A form that only hides this field stays focused, and still needs the file.
  const deleteAbandonedPhoto = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      deleteTemporaryPhoto(value);
    }
  });
  useEffect(() => () => deleteAbandonedPhoto(), []);

  function removePhoto() {
    deleteTemporaryPhoto(value);
    onChange(null);
  }

  return (
    <Field label="Photo (optional)">
      {value ? (
        <Row gap="md">
          <Image alt="The attached photo" source={{uri: value.file.uri}} style={styles.thumbnail} />
          <Stack gap="xs" flex={1} align="flex-start">
            <GpsStatusBadge gps={value.gps} />
            <Caption>{describeGpsStatus(value.gps).detail}</Caption>
          </Stack>
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="danger"
            onPress={removePhoto}
          />
        </Row>
      ) : (
        <Row wrap>
          <CaptureTiles caseId={caseId} onAdd={onChange} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: {...TILE_SIZE, borderRadius: RADIUS.control},
});
