import {LIMITS} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type RequestBody} from '@/api';
import {NewPasswordField} from '@/features/auth';
import {bindField, FormDialog, Grid, TextField} from '@/ui';
import {CredentialsDialog, SUGGESTED_PASSWORD_HINT} from './CredentialsDialog';
import {generatePassword} from './generatePassword';
import {RoleField, SsoEmailField} from './UserFields';

export function NewUserDialog({onClose}: {onClose: () => void}) {
  const mutation = api.useMutation('post', '/users');
  const form = useForm<RequestBody<'createUser'>>({
    defaultValues: {
      displayName: '',
      username: '',
      password: generatePassword(),
      role: 'surveyor',
      ssoEmail: '',
    },
  });

  if (mutation.isSuccess) {
    return (
      <CredentialsDialog
        title="User created"
        user={mutation.data}
        password={mutation.variables.body.password}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title="New user"
      submitLabel="Create user"
      form={form}
      onSubmit={body => mutation.mutateAsync({body})}
      onClose={onClose}>
      <Grid minColumnWidthPx={200}>
        <TextField
          label="Full name"
          maxLength={LIMITS.nameLength}
          {...bindField(form, 'displayName', {required: 'Enter their name'})}
        />
        <TextField
          label="Username"
          autoCapitalize="none"
          spellCheck={false}
          maxLength={LIMITS.nameLength}
          {...bindField(form, 'username', {required: 'Choose a username'})}
        />
      </Grid>
      <NewPasswordField
        label="Password"
        hint={SUGGESTED_PASSWORD_HINT}
        {...bindField(form, 'password', {required: 'Choose a password'})}
      />
      <SsoEmailField {...bindField(form, 'ssoEmail')} />
      <RoleField {...bindField(form, 'role')} />
    </FormDialog>
  );
}
