import {api} from '@/api';
import {ConfirmDialog, useToast} from '@/ui';
import type {UserDialogProps} from './EditUserDialog';
import {describeQueuedWork} from './QueueBadge';
import {UnsyncedWorkWarning} from './UnsyncedWorkWarning';

function useSetDisabled(id: string) {
  const showToast = useToast();
  const mutation = api.useMutation('patch', '/users/{id}');

  return async (disabled: boolean) => {
    await mutation.mutateAsync({params: {path: {id}}, body: {disabled}});
    showToast(disabled ? 'User disabled' : 'User enabled');
  };
}

export function DisableUserDialog({user, onClose}: UserDialogProps) {
  const setDisabled = useSetDisabled(user.id);
  return (
    <ConfirmDialog
      title={`Disable ${user.displayName}?`}
      confirmLabel={describeQueuedWork(user.devices) ? 'Disable anyway' : 'Disable'}
      isDestructive
      onConfirm={() => setDisabled(true)}
      onClose={onClose}>
      <UnsyncedWorkWarning devices={user.devices} condition="you enable them again" />
      <p>
        They will not be able to sign in or sync. Their surveys stay on record, and their cases stay
        assigned to them until you reassign them.
      </p>
    </ConfirmDialog>
  );
}

export function EnableUserDialog({user, onClose}: UserDialogProps) {
  const setDisabled = useSetDisabled(user.id);
  return (
    <ConfirmDialog
      title={`Enable ${user.displayName}?`}
      confirmLabel="Enable"
      onConfirm={() => setDisabled(false)}
      onClose={onClose}>
      <p>They will be able to sign in again, and devices that are still signed in will sync.</p>
    </ConfirmDialog>
  );
}
