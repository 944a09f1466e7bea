import {useLoaderData} from 'react-router';
import {Banner, LinkButton} from '@/ui';
import {AuthLayout} from './AuthLayout';

export function SsoFailurePage() {
  const reason = useLoaderData<string>();
  return (
    <AuthLayout
      title="You are not signed in"
      description="Try single sign-on again, or use your password.">
      <Banner tone="danger">{reason}</Banner>
      <LinkButton variant="primary" to="/sign-in" replace>
        Back to sign-in
      </LinkButton>
    </AuthLayout>
  );
}
