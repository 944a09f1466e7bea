import {useForm} from 'react-hook-form';
import {api} from '@/api';
import {NewPasswordField} from '@/features/auth';
import {bindField, FormDialog} from '@/ui';
import {CredentialsDialog, SUGGESTED_PASSWORD_HINT} from './CredentialsDialog';
import type {UserDialogProps} from './EditUserDialog';
import {generatePassword} from './generatePassword';
import {UnsyncedWorkWarning} from './UnsyncedWorkWarning';

export function ResetPasswordDialog({user, onClose}: UserDialogProps) {
  const mutation = api.useMutation('put', '/users/{id}/password');
  const form = useForm({defaultValues: {password: generatePassword()}});

  if (mutation.isSuccess) {
    return (
      <CredentialsDialog
        title="Password reset"
        user={user}
        password={mutation.variables.body.password}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title="Reset password"
      description={`${user.displayName} will be signed out everywhere.`}
      submitLabel="Reset password"
      form={form}
      onSubmit={body => mutation.mutateAsync({params: {path: {id: user.id}}, body})}
      onClose={onClose}>
      <NewPasswordField
        label="New password"
        hint={SUGGESTED_PASSWORD_HINT}
        {...bindField(form, 'password', {required: 'Choose a password'})}
      />
      <UnsyncedWorkWarning devices={user.devices} condition="they sign in again" />
    </FormDialog>
  );
}
