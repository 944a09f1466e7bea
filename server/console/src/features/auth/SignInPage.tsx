import {useTransition} from 'react';
import {useForm} from 'react-hook-form';
import {IoBusinessOutline} from 'react-icons/io5';
import {Link, useLocation, useNavigate} from 'react-router';
import {getErrorMessage, type RequestBody} from '@/api';
import {bindField, Button, Form, PasswordField, TextField} from '@/ui';
import {AuthLayout} from './AuthLayout';
import type {SignInLocationState} from './RequireSession';
import {startSession} from './sessionQuery';
import {startSsoSignIn} from './ssoFlow';

const ORG_CODE_STORAGE_KEY = 'dewmark.orgCode';

export function SignInPage() {
  const navigate = useNavigate();
  const returnPath = (useLocation().state as SignInLocationState | null)?.returnPath ?? '/';
  const [isStartingSso, startTransition] = useTransition();
  const form = useForm({
    defaultValues: {
      orgCode: localStorage.getItem(ORG_CODE_STORAGE_KEY) ?? '',
      username: '',
      password: '',
    },
  });

  async function signInWithPassword(credentials: RequestBody<'createConsoleSession'>) {
    await startSession(credentials);
    localStorage.setItem(ORG_CODE_STORAGE_KEY, credentials.orgCode);
    await navigate(returnPath, {replace: true});
  }

  async function signInWithSso() {
    form.clearErrors();
    if (!(await form.trigger('orgCode', {shouldFocus: true}))) {
      return;
    }
    const orgCode = form.getValues('orgCode');
    try {
      await startSsoSignIn(orgCode, returnPath);
      localStorage.setItem(ORG_CODE_STORAGE_KEY, orgCode);
    } catch (error) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  }

  return (
    <AuthLayout title="Sign in" description="For compliance leads and administrators.">
      <Form form={form} onSubmit={signInWithPassword}>
        <TextField
          label="Organisation code"
          autoCapitalize="none"
          spellCheck={false}
          {...bindField(form, 'orgCode', {required: 'Enter your organisation code'})}
        />
        <TextField
          label="Username"
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          {...bindField(form, 'username', {required: 'Enter your username'})}
        />
        <PasswordField
          label="Password"
          autoComplete="current-password"
          {...bindField(form, 'password', {required: 'Enter your password'})}
        />
        <Button variant="primary" type="submit" isLoading={form.formState.isSubmitting}>
          Sign in
        </Button>
        <Button
          icon={IoBusinessOutline}
          isLoading={isStartingSso}
          onClick={() => startTransition(signInWithSso)}>
          Use single sign-on
        </Button>
      </Form>
      <p>
        New to Dewmark? <Link to="/sign-up">Set up your organisation</Link>
      </p>
    </AuthLayout>
  );
}
