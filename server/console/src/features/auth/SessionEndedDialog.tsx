import {useId} from 'react';
import {useForm} from 'react-hook-form';
import {IoBusinessOutline} from 'react-icons/io5';
import {api} from '@/api';
import {useSession} from '@/session';
import {bindField, Button, Dialog, Form, LinkButton, PasswordField} from '@/ui';

/** Covers the page, which stays mounted, until the same user has signed in again. */
export function SessionEndedDialog() {
  const {user, organisation} = useSession();
  const formId = useId();
  const mutation = api.useMutation('post', '/auth/session');
  const form = useForm({
    defaultValues: {orgCode: organisation.orgCode, username: user.username, password: ''},
  });

  return (
    <Dialog
      title="Sign in again"
      description={`${user.displayName}, your sign-in has ended. Anything that you were typing is kept.`}
      actions={
        <>
          <LinkButton to="/sign-in" reloadDocument>
            Use another login
          </LinkButton>
          <Button variant="primary" type="submit" form={formId} isLoading={mutation.isPending}>
            Sign in
          </Button>
        </>
      }>
      <Form id={formId} form={form} onSubmit={body => mutation.mutateAsync({body})}>
        <PasswordField
          label="Password"
          autoComplete="current-password"
          {...bindField(form, 'password', {required: 'Enter your password'})}
        />
        {/* The session is fetched again when the user returns from the other tab. */}
        {organisation.isSsoEnabled && (
          <LinkButton icon={IoBusinessOutline} to="/sign-in" target="_blank">
            Use single sign-on in a new tab
          </LinkButton>
        )}
      </Form>
    </Dialog>
  );
}
