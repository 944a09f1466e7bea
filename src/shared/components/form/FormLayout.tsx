import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionBar, ScreenHeader, ScrollContent} from '../layout';
import {Banner, Button} from '../ui';
import {DiscardChangesGuard} from './DiscardChangesGuard';

interface FormHeaderProps {
  title: string;
  subtitle?: string;
}

export function FormHeader(props: FormHeaderProps) {
  const navigation = useNavigation();
  return <ScreenHeader {...props} navigationType="close" onNavigateBack={navigation.goBack} />;
}

interface FormLayoutProps extends FormHeaderProps {
  maxWidth: number;
  submitLabel: string;
  isDestructive?: boolean;
  hasChanges: boolean;
  isSubmitted: boolean;
  hasInvalidField: boolean;
  /** A failure that belongs to no visible field. */
  errorMessage: string | undefined;
  onSubmit(): void;
  children: ReactNode;
}

/** A full-screen form. Failures show beside the submit button, as a field can be out of view. */
export function FormLayout({
  title,
  subtitle,
  maxWidth,
  submitLabel,
  isDestructive = false,
  hasChanges,
  isSubmitted,
  hasInvalidField,
  errorMessage,
  onSubmit,
  children,
}: FormLayoutProps) {
  const navigation = useNavigation();
  return (
    <>
      <FormHeader title={title} subtitle={subtitle} />
      <ScrollContent maxWidth={maxWidth}>{children}</ScrollContent>
      <ActionBar>
        {(hasInvalidField || errorMessage !== undefined) && (
          <View style={styles.error}>
            <Banner tone="danger" message={errorMessage ?? 'Not saved. Check the marked fields.'} />
          </View>
        )}
        <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitted}
          onPress={onSubmit}
          style={styles.submitButton}
        />
      </ActionBar>
      <DiscardChangesGuard hasChanges={hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  error: {width: '100%'},
  submitButton: {flexGrow: 1, maxWidth: 280},
});
