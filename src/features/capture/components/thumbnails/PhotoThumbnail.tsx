import {describeGpsStatus, joinLabelParts, type Photo} from '@dewmark/domain';
import {Image, StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import {useImageAspectRatio} from '../../hooks/useImageAspectRatio';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import {useTileSize} from '../../hooks/useTileSize';
import {MarkupLayer} from '../MarkupLayer';
import {GpsFlag} from './GpsFlag';

interface PhotoThumbnailProps {
  caseId: string;
  photo: Photo;
  /** For example, "Photo 2". */
  name: string;
  onPress(): void;
}

export function PhotoThumbnail({caseId, photo, name, onPress}: PhotoThumbnailProps) {
  const styles = useStyles();
  const size = useTileSize();
  const {uri, error} = usePhotoUri(caseId, photo, 'thumbnail');
  const {aspectRatio, onLoad} = useImageAspectRatio();
  return (
    <Touchable
      aria-label={joinLabelParts(name, photo.caption, describeGpsStatus(photo).label)}
      onPress={() => onPress()}
      style={[styles.tile, size]}>
      {uri !== undefined && (
        <Image aria-hidden source={{uri}} onLoad={onLoad} style={StyleSheet.absoluteFill} />
      )}
      {aspectRatio !== null && (
        <MarkupLayer markup={photo.markup} aspectRatio={aspectRatio} relativeStrokeWidth={0.024} />
      )}
      {error && (
        <View style={styles.unavailable}>
          <Icon name="cloud-offline-outline" size={18} color="neutral" />
          <AppText variant="caption" color="neutral" align="center">
            Not on this device
          </AppText>
        </View>
      )}
      <GpsFlag gps={photo} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.neutralFill},
    unavailable: {alignItems: 'center', padding: SPACING.xs},
  }),
);
