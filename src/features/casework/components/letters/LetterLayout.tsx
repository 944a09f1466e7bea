import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar, Row, ScrollContent} from '../../../../shared/components/layout';
import {Button, useShowToast} from '../../../../shared/components/ui';
import {useLayoutSize, useServices} from '../../../../shared/hooks';

const MAX_WIDTH = 760;

interface LetterLayoutProps {
  /** The subject and body that are shared. Null disables the actions. */
  message: {title: string; text: string} | null;
  /** The action that records the letter on the case, if it can be recorded. */
  recordAction?: {label: string; isLoading?: boolean; onPress(): void};
  onShared?(): void;
  children: ReactNode;
}

export function LetterLayout({message, recordAction, onShared, children}: LetterLayoutProps) {
  const {sharing} = useServices();
  const showToast = useShowToast();
  const buttonStyle = useLayoutSize() === 'compact' ? styles.compactButton : styles.button;
  const shareMutation = useMutation({
    mutationFn: (options: {title: string; text: string}) => sharing.shareText(options),
    onError: () => showToast({message: 'The letter could not be shared. Try again.'}),
  });

  function shareMessage() {
    if (message) {
      // A callback passed to `mutate` is the one from this render, which matches `message`.
      shareMutation.mutate(message, {onSuccess: onShared});
    }
  }

  return (
    <>
      <ScrollContent maxWidth={MAX_WIDTH}>{children}</ScrollContent>
      <ActionBar>
        <Row wrap flex={1} gap="md" justify="flex-end">
          <Button
            label="Share"
            icon="share-outline"
            variant={recordAction ? 'secondary' : 'primary'}
            isDisabled={message === null}
            isLoading={shareMutation.isPending}
            onPress={shareMessage}
            style={buttonStyle}
          />
          {recordAction && (
            <Button
              {...recordAction}
              icon="checkmark"
              isDisabled={message === null}
              style={buttonStyle}
            />
          )}
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 200},
  compactButton: {flexGrow: 1},
});
