import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {AppText, LimitedTextScale} from './AppText';
import {Button} from './Button';
import {MODAL_ORIENTATIONS} from './modalOrientations';

const MAX_WIDTH = 420;

// Dialog.Container forwards these to its Modal, although its type does not declare them.
const MODAL_PROPS = {supportedOrientations: MODAL_ORIENTATIONS};

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Opens when it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 2 * SPACING.xl, MAX_WIDTH);
  return (
    <Dialog.Container
      {...MODAL_PROPS}
      visible
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
      blurStyle={styles.surface}
      headerStyle={styles.header}
      contentStyle={{...styles.surface, ...styles.content, width}}>
      <LimitedTextScale>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </LimitedTextScale>
    </Dialog.Container>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    surface: {backgroundColor: colors.surface},
    // The library's backdrop is too faint to separate the dialog from a dark screen without a border.
    content: {
      padding: SPACING.xl,
      margin: 0,
      minWidth: 0,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.sheet,
    },
    header: {margin: 0},
    message: {marginTop: SPACING.sm, marginBottom: SPACING.xl},
    buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.md},
    button: {flexGrow: 1, flexShrink: 1},
  }),
);
