import {Image, StyleSheet} from 'react-native';
import type {CapturedPhoto} from '../../../../services/session';
import {Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import type {PhotoCapture} from '../../hooks/usePhotoCapture';
import {GpsStatusLine} from '../GpsStatus';
import {CaptureLayout} from './CaptureLayout';
import {LowStorageWarning} from './CaptureWarnings';

export function ReviewStep({photo, capture}: {photo: CapturedPhoto; capture: PhotoCapture}) {
  const isFromLibrary = photo.gps.gpsFailureReason === 'fromLibrary';
  return (
    <CaptureLayout
      media={
        <Image
          alt="The new photo"
          source={{uri: photo.file.uri}}
          resizeMode="contain"
          style={styles.fill}
        />
      }
      warnings={isFromLibrary && <LowStorageWarning />}
      errorMessage={capture.errorMessage}>
      <GpsStatusLine gps={photo.gps} />
      <Row gap="md" align="stretch">
        <Button
          label={isFromLibrary ? 'Choose again' : 'Retake'}
          icon={isFromLibrary ? 'images-outline' : 'camera-reverse-outline'}
          variant="secondary"
          isDisabled={capture.isBusy}
          onPress={isFromLibrary ? capture.pickPhoto : capture.discardPhoto}
          style={styles.fill}
        />
        <Button
          label="Use photo"
          icon="checkmark"
          isLoading={capture.isBusy}
          onPress={() => capture.savePhoto(photo)}
          style={styles.fill}
        />
      </Row>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
