import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, tone = 'brand', children}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Shown in place of content that could not be read from the device's storage. */
export function LoadErrorState({title, onRetry}: {title: string; onRetry(): void}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message="Nothing has been deleted. Try again, and restart the app if it keeps happening.">
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: {maxWidth: 400, gap: SPACING.xs},
});
