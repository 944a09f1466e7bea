import {LIMITS} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {Link, useNavigate} from 'react-router';
import {api, httpClient, type RequestBody} from '@/api';
import {bindField, Button, Form, Grid, QueryResult, TextField} from '@/ui';
import {AuthLayout} from './AuthLayout';
import {NewPasswordField} from './NewPasswordField';
import {startSession} from './sessionQuery';

type SignUpValues = RequestBody<'createOrganisation'>;

function SignUpForm({isSignupCodeRequired}: {isSignupCodeRequired: boolean}) {
  const navigate = useNavigate();
  const form = useForm<SignUpValues>({
    defaultValues: {name: '', orgCode: '', admin: {displayName: '', username: '', password: ''}},
  });

  async function signUp(body: SignUpValues) {
    const {username, password} = body.admin;
    await httpClient.POST('/organisations', {body});
    // The organisation now exists. If signing in fails, navigation ends on the sign-in page.
    await startSession({orgCode: body.orgCode, username, password}).finally(() =>
      navigate('/', {replace: true}),
    );
  }

  return (
    <Form form={form} onSubmit={signUp}>
      {isSignupCodeRequired && (
        <TextField
          label="Sign-up code"
          hint="From the team that runs this Dewmark service."
          autoCapitalize="none"
          spellCheck={false}
          {...bindField(form, 'signupCode', {required: 'Enter your sign-up code'})}
        />
      )}
      <TextField
        label="Organisation name"
        autoComplete="organization"
        maxLength={LIMITS.nameLength}
        {...bindField(form, 'name', {required: 'Enter your organisation’s name'})}
      />
      <TextField
        label="Organisation code"
        hint="Your staff type this to sign in, so keep it short. It cannot be changed."
        autoCapitalize="none"
        spellCheck={false}
        maxLength={LIMITS.nameLength}
        {...bindField(form, 'orgCode', {required: 'Choose an organisation code'})}
      />
      <Grid minColumnWidthPx={180}>
        <TextField
          label="Your name"
          autoComplete="name"
          maxLength={LIMITS.nameLength}
          {...bindField(form, 'admin.displayName', {required: 'Enter your name'})}
        />
        <TextField
          label="Username"
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          maxLength={LIMITS.nameLength}
          {...bindField(form, 'admin.username', {required: 'Choose a username'})}
        />
      </Grid>
      <NewPasswordField
        label="Password"
        {...bindField(form, 'admin.password', {required: 'Choose a password'})}
      />
      <Button variant="primary" type="submit" isLoading={form.formState.isSubmitting}>
        Create organisation
      </Button>
    </Form>
  );
}

export function SignUpPage() {
  const query = api.useQuery('get', '/organisations/signup-options');
  return (
    <AuthLayout title="Set up your organisation" description="You will be its first administrator.">
      <QueryResult query={query}>{options => <SignUpForm {...options} />}</QueryResult>
      <p>
        Already have a login? <Link to="/sign-in">Sign in</Link>
      </p>
    </AuthLayout>
  );
}
