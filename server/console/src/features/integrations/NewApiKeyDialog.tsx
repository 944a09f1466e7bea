import {getKeys, LIMITS} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type RequestBody} from '@/api';
import {bindField, ChoiceGroup, FormDialog, TextField} from '@/ui';
import {SCOPE_TEXTS} from './scopes';
import {SecretDialog} from './SecretDialog';

const SCOPE_OPTIONS = getKeys(SCOPE_TEXTS).map(value => ({value, ...SCOPE_TEXTS[value]}));

export function NewApiKeyDialog({onClose}: {onClose: () => void}) {
  const mutation = api.useMutation('post', '/api-keys');
  const form = useForm<RequestBody<'createApiKey'>>({defaultValues: {name: '', scopes: []}});

  if (mutation.isSuccess) {
    return (
      <SecretDialog
        title="API key created"
        label="API key"
        secret={mutation.data.key}
        onClose={onClose}>
        Give this privately to whoever is connecting {mutation.data.name}.
      </SecretDialog>
    );
  }
  return (
    <FormDialog
      title="New API key"
      submitLabel="Create key"
      form={form}
      onSubmit={body => mutation.mutateAsync({body})}
      onClose={onClose}>
      <TextField
        label="Name"
        hint="The system that will use this key."
        maxLength={LIMITS.nameLength}
        {...bindField(form, 'name', {required: 'Enter a name'})}
      />
      <ChoiceGroup
        type="checkbox"
        label="Permissions"
        options={SCOPE_OPTIONS}
        {...bindField(form, 'scopes', {required: 'Choose at least one permission'})}
      />
    </FormDialog>
  );
}
