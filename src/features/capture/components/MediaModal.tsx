import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../../../shared/components/layout';
import {AppText, IconButton, MODAL_ORIENTATIONS} from '../../../shared/components/ui';
import {createThemedStyles, SPACING} from '../../../theme';

interface MediaModalProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The dark, full-screen frame of the camera and the photo viewer. It opens when it is mounted. */
export function MediaModal({title, closeLabel, onClose, actions, children}: MediaModalProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      // An opaque modal detaches the app from its iOS window, so insets would ignore a rotation.
      transparent
      aria-label={title}
      animationType="fade"
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={() => onClose()}>
      <StatusBar barStyle="light-content" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.modal,
          {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <Row gap="xs" style={styles.header}>
          <IconButton icon="close" label={closeLabel} color="onMedia" onPress={onClose} />
          <View style={styles.title}>
            <AppText role="heading" variant="heading" color="onMedia" numberOfLines={1}>
              {title}
            </AppText>
          </View>
          {actions}
        </Row>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    modal: {flex: 1, backgroundColor: colors.media},
    header: {padding: SPACING.sm},
    title: {flex: 1},
  }),
);
