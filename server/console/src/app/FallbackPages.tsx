import {IoLockClosedOutline} from 'react-icons/io5';
import {Outlet, useRouteError} from 'react-router';
import {useSession} from '@/session';
import {Card, EmptyState, ErrorState, LinkButton, NotFoundState, Page} from '@/ui';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <NotFoundState />
      </Card>
    </Page>
  );
}

/** Reloading also recovers from a lazy page whose file was replaced by a new release. */
export function RouteErrorPage() {
  return <ErrorState error={useRouteError()} onRetry={() => window.location.reload()} />;
}

/** Renders the child routes for an administrator. The API enforces the same rule. */
export function RequireAdmin() {
  const {user} = useSession();
  if (user.role === 'admin') {
    return <Outlet />;
  }
  return (
    <Page title="Administrators only">
      <Card>
        <EmptyState
          icon={IoLockClosedOutline}
          tone="neutral"
          title="Your role does not include this page"
          message="Ask an administrator to make the change for you, or to change your role."
          action={<LinkButton to="/">Go to the overview</LinkButton>}
        />
      </Card>
    </Page>
  );
}
