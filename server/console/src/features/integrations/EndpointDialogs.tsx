import {useForm} from 'react-hook-form';
import {api, type RequestBody} from '@/api';
import {bindField, ConfirmDialog, FormDialog, TextField, useToast} from '@/ui';

interface EndpointDialogProps {
  /** Receives a signing secret that the server will not return again. */
  onSecretCreated: (secret: string) => void;
  onClose: () => void;
}

export function AddressDialog({
  url,
  onSecretCreated,
  onClose,
}: EndpointDialogProps & {url: string | null}) {
  const showToast = useToast();
  const mutation = api.useMutation('put', '/webhook');
  const form = useForm({defaultValues: {url: url ?? ''}});

  async function saveAddress(body: RequestBody<'setWebhookEndpoint'>) {
    const {secret} = await mutation.mutateAsync({body});
    onClose();
    if (secret) {
      onSecretCreated(secret);
    } else {
      showToast('Address saved');
    }
  }

  return (
    <FormDialog
      title="Webhook endpoint"
      submitLabel="Save"
      form={form}
      onSubmit={saveAddress}
      onClose={onClose}>
      <TextField
        label="Address"
        hint="It must be on the public internet and answer within 10 seconds. Redirects are not followed."
        type="url"
        placeholder="https://"
        {...bindField(form, 'url', {required: 'Enter the address that receives events'})}
      />
    </FormDialog>
  );
}

export function RotateSecretDialog({onSecretCreated, onClose}: EndpointDialogProps) {
  const mutation = api.useMutation('post', '/webhook/secret');

  async function rotateSecret() {
    const {secret} = await mutation.mutateAsync({});
    onSecretCreated(secret);
  }

  return (
    <ConfirmDialog
      title="Rotate the signing secret?"
      confirmLabel="Rotate secret"
      onConfirm={rotateSecret}
      onClose={onClose}>
      <p>
        <code>X-Signature</code> uses the new secret at once. The Standard Webhooks signature works
        with either secret for 24 hours.
      </p>
      <p>Events that your system refuses in the meantime are retried for three days.</p>
    </ConfirmDialog>
  );
}

export function RemoveEndpointDialog({onClose}: {onClose: () => void}) {
  const mutation = api.useMutation('delete', '/webhook');
  return (
    <ConfirmDialog
      title="Remove the endpoint?"
      confirmLabel="Remove endpoint"
      isDestructive
      onConfirm={() => mutation.mutateAsync({})}
      onClose={onClose}>
      <p>
        Events that are still waiting will not be sent. The signing secret and the list of
        deliveries are deleted.
      </p>
    </ConfirmDialog>
  );
}
