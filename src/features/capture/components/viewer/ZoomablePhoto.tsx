import type {Photo} from '@dewmark/domain';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {Banner, Button, IconButton} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING, useColors} from '../../../../theme';
import {describePhotoFailure} from '../../describePhotoFailure';
import {usePhotoStage} from '../../hooks/usePhotoStage';
import {useZoom} from '../../hooks/useZoom';
import {MAX_ZOOM_SCALE} from '../../zoom';
import {MediaMessage} from '../MediaMessage';
import {StageImage} from './StageImage';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomablePhotoProps {
  caseId: string;
  photo: Photo;
  onSwipe(offset: 1 | -1): void;
}

export function ZoomablePhoto({caseId, photo, onSwipe}: ZoomablePhotoProps) {
  const styles = useStyles();
  const colors = useColors();
  const stage = usePhotoStage(caseId, photo);
  const {thumbnail, original} = stage;
  const {zoom, scaleImage, handleTouchStart, viewRef, panHandlers} = useZoom(stage.sizes, onSwipe);
  const transform = [{translateX: zoom.x}, {translateY: zoom.y}, {scale: zoom.scale}];
  const failure = original.error && describePhotoFailure(original.error, original.isOnline);

  function reloadPhoto() {
    void thumbnail.refetch();
    void original.refetch();
  }

  if (failure && thumbnail.error) {
    return (
      <MediaMessage icon="cloud-offline-outline" title={failure.title} message={failure.message}>
        <Button label="Try again" icon="refresh" variant="secondary" onPress={reloadPhoto} />
      </MediaMessage>
    );
  }
  return (
    <>
      <View ref={viewRef} onLayout={stage.onLayout} style={styles.surface} {...panHandlers}>
        <View style={{transform}}>
          <StageImage stage={stage} markup={photo.markup} />
        </View>
        <View
          testID="zoom-surface"
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouchStart}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {failure && (
        <View style={styles.banner}>
          <Banner {...failure} action={{label: 'Try again', onPress: reloadPhoto}} />
        </View>
      )}
      <Row gap="none" style={styles.controls}>
        {original.uri === undefined && !failure && (
          <ActivityIndicator
            aria-label="Loading the original"
            color={colors.onMedia}
            style={styles.spinner}
          />
        )}
        <IconButton
          icon="remove"
          label="Zoom out"
          color="onMedia"
          isDisabled={zoom.scale === 1}
          onPress={() => scaleImage(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          color="onMedia"
          isDisabled={zoom.scale === MAX_ZOOM_SCALE}
          onPress={() => scaleImage(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    surface: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
    banner: {width: '100%', maxWidth: 560, alignSelf: 'center', padding: SPACING.md},
    controls: {
      position: 'absolute',
      right: SPACING.md,
      bottom: SPACING.md,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.mediaOverlay,
    },
    spinner: {marginLeft: SPACING.lg},
  }),
);
