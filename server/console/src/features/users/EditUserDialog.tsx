import {LIMITS} from '@dewmark/domain';
import {useForm, useWatch} from 'react-hook-form';
import {api, type RequestBody, type Schemas} from '@/api';
import {useSession} from '@/session';
import {Banner, bindField, FormDialog, TextField, useToast} from '@/ui';
import {RoleField, SsoEmailField} from './UserFields';

export interface UserDialogProps {
  user: Schemas['UserAccount'];
  onClose: () => void;
}

export function EditUserDialog({user, onClose}: UserDialogProps) {
  const session = useSession();
  const showToast = useToast();
  const mutation = api.useMutation('patch', '/users/{id}');
  const {id, displayName, role, ssoEmail} = user;
  const form = useForm({defaultValues: {displayName, role, ssoEmail}});
  const selectedRole = useWatch({control: form.control, name: 'role'});

  async function saveUser(body: RequestBody<'updateUser'>) {
    await mutation.mutateAsync({params: {path: {id}}, body});
    showToast('User saved');
    onClose();
  }

  return (
    <FormDialog
      title="Edit user"
      submitLabel="Save"
      form={form}
      onSubmit={saveUser}
      onClose={onClose}>
      <TextField
        label="Full name"
        maxLength={LIMITS.nameLength}
        {...bindField(form, 'displayName', {required: 'Enter their name'})}
      />
      <SsoEmailField {...bindField(form, 'ssoEmail')} />
      <RoleField {...bindField(form, 'role')} />
      {id === session.user.id && selectedRole !== 'admin' && (
        <Banner tone="warning">
          This is your own login. You will no longer be able to manage users or settings.
        </Banner>
      )}
    </FormDialog>
  );
}
