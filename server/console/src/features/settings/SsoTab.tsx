import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Link} from 'react-router';
import {api, type RequestBody, type Schemas} from '@/api';
import {CONSOLE_REDIRECT_URI} from '@/features/auth';
import {
  Banner,
  bindField,
  Button,
  Card,
  ConfirmDialog,
  CopyField,
  Form,
  Grid,
  PasswordField,
  QueryResult,
  TextField,
  useToast,
} from '@/ui';
import {SaveBar} from './SaveBar';

const APP_REDIRECT_URI = 'uk.dewmark.app:/sso';

type Provider = Schemas['SsoSettings']['provider'];

function ProviderForm({provider}: {provider: Provider}) {
  const showToast = useToast();
  const mutation = api.useMutation('put', '/settings/sso');
  const form = useForm({
    values: {issuer: provider?.issuer ?? '', clientId: provider?.clientId ?? '', clientSecret: ''},
  });

  async function saveProvider(body: RequestBody<'updateSsoSettings'>) {
    await mutation.mutateAsync({body});
    form.reset({...body, clientSecret: ''});
    showToast('Single sign-on saved');
  }

  return (
    <Form form={form} onSubmit={saveProvider}>
      <TextField
        label="Issuer address"
        hint="Dewmark reads the provider’s details from this address when you save."
        type="url"
        placeholder="https://"
        {...bindField(form, 'issuer', {required: 'Enter the issuer address'})}
      />
      <Grid minColumnWidthPx={280}>
        <TextField
          label="Client ID"
          autoCapitalize="none"
          spellCheck={false}
          {...bindField(form, 'clientId', {required: 'Enter the client ID'})}
        />
        <PasswordField
          label="Client secret (optional)"
          hint={
            provider?.hasClientSecret
              ? 'A secret is saved. Left empty, it is kept unless the issuer or client ID changes.'
              : 'Leave empty if your provider did not issue one.'
          }
          autoComplete="new-password"
          {...bindField(form, 'clientSecret')}
        />
      </Grid>
      <SaveBar control={form.control} label={provider ? 'Save changes' : 'Turn on'} />
    </Form>
  );
}

function StatusBanner({isEnabled}: {isEnabled: boolean}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = api.useMutation('delete', '/settings/sso');

  return (
    <Banner
      tone={isEnabled ? 'success' : 'info'}
      title={`Single sign-on is ${isEnabled ? 'on' : 'off'}`}
      action={
        isEnabled && (
          <Button size="small" onClick={() => setIsConfirming(true)}>
            Turn off
          </Button>
        )
      }>
      It lets staff sign in with their work account, through your OpenID Connect provider.
      {isConfirming && (
        <ConfirmDialog
          title="Turn off single sign-on?"
          confirmLabel="Turn off"
          isDestructive
          onConfirm={() => mutation.mutateAsync({})}
          onClose={() => setIsConfirming(false)}>
          <p>Nobody is signed out, but everyone will need their Dewmark password next time.</p>
        </ConfirmDialog>
      )}
    </Banner>
  );
}

export function SsoTab() {
  const query = api.useQuery('get', '/settings/sso');
  return (
    <QueryResult query={query}>
      {({provider}) => (
        <>
          <StatusBanner isEnabled={provider !== null} />
          <Card
            title="1. Register Dewmark with your provider"
            description="Create a client that uses the authorisation code flow with PKCE, and allow both addresses.">
            <Grid minColumnWidthPx={280}>
              <CopyField label="Redirect address for the app" value={APP_REDIRECT_URI} />
              <CopyField label="Redirect address for the console" value={CONSOLE_REDIRECT_URI} />
            </Grid>
          </Card>
          <Card title="2. Enter the client’s details">
            <ProviderForm provider={provider} />
          </Card>
          <Card title="3. Add each person’s work email">
            <p>
              Single sign-on never creates a login. Edit each person in{' '}
              <Link to="/users">Users</Link> and enter the email address of their work account.
            </p>
          </Card>
        </>
      )}
    </QueryResult>
  );
}
