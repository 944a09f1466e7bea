import {useForm} from 'react-hook-form';
import {api, type RequestBody} from '@/api';
import {bindField, FormDialog, PasswordField, useToast} from '@/ui';
import {NewPasswordField} from './NewPasswordField';

export function ChangePasswordDialog({onClose}: {onClose: () => void}) {
  const showToast = useToast();
  const mutation = api.useMutation('post', '/auth/password');
  const form = useForm({defaultValues: {currentPassword: '', newPassword: ''}});

  async function changePassword(body: RequestBody<'changePassword'>) {
    await mutation.mutateAsync({body});
    showToast('Password changed');
    onClose();
  }

  return (
    <FormDialog
      title="Change password"
      description="Your other devices and browsers will be signed out."
      submitLabel="Change password"
      form={form}
      onSubmit={changePassword}
      onClose={onClose}>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        {...bindField(form, 'currentPassword', {required: 'Enter your current password'})}
      />
      <NewPasswordField
        label="New password"
        {...bindField(form, 'newPassword', {required: 'Enter a new password'})}
      />
    </FormDialog>
  );
}
