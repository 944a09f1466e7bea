import {StyleSheet, View} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {Icon, Touchable} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

const SHUTTER_SIZE = 76;
const SIDE_BUTTON_SIZE = 56;

interface CameraControlsProps {
  canCapture: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onCapture(): void;
  onOpenLibrary(): void;
  onTorchChange(isTorchOn: boolean): void;
}

export function CameraControls({
  canCapture,
  hasTorch,
  isTorchOn,
  onCapture,
  onOpenLibrary,
  onTorchChange,
}: CameraControlsProps) {
  const styles = useStyles();
  return (
    <Row justify="space-around">
      <Touchable
        aria-label="Choose from library"
        onPress={() => onOpenLibrary()}
        style={styles.sideButton}>
        <Icon name="images-outline" size={24} color="onMedia" />
      </Touchable>
      <Touchable
        aria-label="Capture photo"
        disabled={!canCapture}
        onPress={() => onCapture()}
        style={styles.shutterRing}>
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.torchSlot}>
        {hasTorch && (
          <Touchable
            role="switch"
            aria-label="Torch"
            aria-checked={isTorchOn}
            onPress={() => onTorchChange(!isTorchOn)}
            style={[styles.sideButton, isTorchOn && styles.activeButton]}>
            <Icon
              name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              size={24}
              color={isTorchOn ? 'media' : 'onMedia'}
            />
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sideButton: {
      width: SIDE_BUTTON_SIZE,
      height: SIDE_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.headerTile,
    },
    activeButton: {backgroundColor: colors.onMedia},
    torchSlot: {width: SIDE_BUTTON_SIZE},
    shutterRing: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: SPACING.xs,
      borderWidth: SPACING.xs,
      borderColor: colors.onMedia,
      borderRadius: RADIUS.pill,
    },
    shutter: {flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onMedia},
  }),
);
