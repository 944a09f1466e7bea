import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Stack} from '../../../shared/components/layout';
import {AppText, Icon, type IconName} from '../../../shared/components/ui';
import {SPACING} from '../../../theme';

interface MediaMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children: ReactNode;
}

/** The counterpart of `EmptyState` for the dark background of `MediaModal`. */
export function MediaMessage({icon, title, message, children}: MediaMessageProps) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Icon name={icon} size={48} color="onMedia" />
      <Stack gap="sm" style={styles.texts}>
        <AppText role="heading" variant="title" color="onMedia" align="center">
          {title}
        </AppText>
        <AppText color="onMedia" align="center">
          {message}
        </AppText>
      </Stack>
      <Stack style={styles.buttons}>{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  texts: {maxWidth: 420},
  buttons: {width: '100%', maxWidth: 320},
});
