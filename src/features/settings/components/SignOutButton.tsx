import {useMutation} from '@tanstack/react-query';
import {Button, ConfirmDialog} from '../../../shared/components/ui';
import {useSessionManager, useShowError} from '../../../shared/hooks';
import {describeQueue, useSyncSummary} from '../../sync';

/** Signs out at once if nothing is queued, and otherwise only after the user accepts the loss. */
export function SignOutButton() {
  const sessionManager = useSessionManager();
  const showError = useShowError();
  const queueText = useSyncSummary(describeQueue);
  const {
    mutate: signOut,
    data: isSignedOut,
    isPending,
    reset,
  } = useMutation({mutationFn: sessionManager.signOut, onError: showError});
  const isBlockedByQueue = isSignedOut === false && queueText !== '';
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="secondary"
        isLoading={isPending}
        onPress={() => signOut({discardQueue: false})}
      />
      {isBlockedByQueue && (
        <ConfirmDialog
          title="You have unsynced work"
          message={`Signing out now deletes ${queueText} that the server does not have. Stay signed in and connect to keep your work.`}
          confirmLabel="Delete and sign out"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={() => signOut({discardQueue: true})}
          onCancel={reset}
        />
      )}
    </>
  );
}
