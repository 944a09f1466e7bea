import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {SignedOutReason} from '../../../services/session';
import {useServices, useSessionManager} from '../../../shared/hooks';
import type {SignInNotice} from '../signInMessages';
import {signInWithSso} from '../signInWithSso';

export interface LastSignIn {
  reason: SignedOutReason | null;
  orgCode: string;
  username: string;
}

type SignInMethod = 'password' | 'sso';

export function useSignIn({reason, orgCode, username}: LastSignIn) {
  const services = useServices();
  const sessionManager = useSessionManager();
  const form = useForm({defaultValues: {orgCode, username, password: ''}});
  const [notice, setNotice] = useState<SignInNotice | null>(reason);
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);

  async function runSignIn(method: SignInMethod, signIn: () => Promise<SignInNotice | null>) {
    setNotice(null);
    setPendingMethod(method);
    try {
      setNotice(await signIn());
    } finally {
      setPendingMethod(null);
    }
  }

  const submitPassword = form.handleSubmit(values =>
    runSignIn('password', async () => {
      const result = await sessionManager.signIn({
        orgCode: values.orgCode.trim(),
        username: values.username.trim(),
        password: values.password,
      });
      return result.isSuccess ? null : result.failure;
    }),
  );

  async function submitSso() {
    form.clearErrors();
    if (await form.trigger('orgCode', {shouldFocus: true})) {
      await runSignIn('sso', () =>
        signInWithSso(sessionManager, services, form.getValues('orgCode').trim()),
      );
    }
  }

  return {control: form.control, notice, pendingMethod, submitPassword, submitSso};
}
