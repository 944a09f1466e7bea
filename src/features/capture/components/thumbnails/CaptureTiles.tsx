import {Keyboard, StyleSheet, View} from 'react-native';
import type {CapturedPhoto} from '../../../../services/session';
import {AppText, Banner, Icon, Touchable, type IconName} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import {useTileSize} from '../../hooks/useTileSize';
import {CaptureModal} from '../camera/CaptureModal';

interface CaptureTilesProps {
  caseId: string;
  onAdd(photo: CapturedPhoto): unknown;
}

/** The "Take photo" and "Library" tiles, to be placed in a wrapping row. */
export function CaptureTiles({caseId, onAdd}: CaptureTilesProps) {
  const styles = useStyles();
  const capture = usePhotoCapture(caseId, onAdd);
  return (
    <>
      <ActionTile icon="camera-outline" label="Take photo" onPress={capture.openCamera} />
      <ActionTile icon="images-outline" label="Library" onPress={capture.pickPhoto} />
      {capture.isOpen && <CaptureModal caseId={caseId} capture={capture} />}
      {!capture.isOpen && capture.errorMessage !== null && (
        <View style={styles.error}>
          <Banner tone="danger" message={capture.errorMessage} />
        </View>
      )}
    </>
  );
}

function ActionTile({icon, label, onPress}: {icon: IconName; label: string; onPress(): void}) {
  const styles = useStyles();
  const size = useTileSize();

  function handlePress() {
    // Otherwise the keyboard returns when the camera closes, and covers the new thumbnail.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.tile, size]}>
      <Icon name={icon} size={24} color="brand" />
      <AppText variant="captionStrong" color="brand" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.control,
    },
    error: {width: '100%'},
  }),
);
