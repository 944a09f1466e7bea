import {ROLE_LABELS} from '@dewmark/domain';
import {useState} from 'react';
import {IoBanOutline, IoCheckmark, IoCreateOutline, IoKeyOutline} from 'react-icons/io5';
import {useParams} from 'react-router';
import {api, type Schemas} from '@/api';
import {useSession} from '@/session';
import {Button, Card, DescriptionList, Page, QueryResult} from '@/ui';
import {DevicesCard} from './DevicesCard';
import {EditUserDialog} from './EditUserDialog';
import {ResetPasswordDialog} from './ResetPasswordDialog';
import {UserStatusBadge} from './UserStatusBadge';
import {DisableUserDialog, EnableUserDialog} from './UserStatusDialog';

/** Keeps the queued counts current, because the warning before disabling a user relies on them. */
const REFETCH_INTERVAL_MS = 15_000;

const DIALOGS = {
  edit: EditUserDialog,
  resetPassword: ResetPasswordDialog,
  disable: DisableUserDialog,
  enable: EnableUserDialog,
};

function describeSso({ssoEmail, isSsoLinked}: Schemas['UserAccount']): string {
  return ssoEmail ? `${ssoEmail} (${isSsoLinked ? 'linked' : 'not used yet'})` : 'No email set';
}

function UserDetail({user}: {user: Schemas['UserAccount']}) {
  const session = useSession();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];

  return (
    <Page
      title={user.displayName}
      backLink={{to: '/users', label: 'Users'}}
      actions={
        user.id !== session.user.id && (
          <>
            <Button icon={IoKeyOutline} onClick={() => setDialogName('resetPassword')}>
              Reset password
            </Button>
            <Button
              icon={user.disabled ? IoCheckmark : IoBanOutline}
              onClick={() => setDialogName(user.disabled ? 'enable' : 'disable')}>
              {user.disabled ? 'Enable' : 'Disable'}
            </Button>
          </>
        )
      }>
      <Card
        title="Login"
        actions={
          <Button size="small" icon={IoCreateOutline} onClick={() => setDialogName('edit')}>
            Edit
          </Button>
        }>
        <DescriptionList
          items={[
            {label: 'Username', value: user.username},
            {label: 'Role', value: ROLE_LABELS[user.role]},
            {label: 'Status', value: <UserStatusBadge isDisabled={user.disabled} />},
            {
              label: 'Single sign-on',
              value: session.organisation.isSsoEnabled ? describeSso(user) : 'Not set up',
            },
          ]}
        />
      </Card>
      <DevicesCard user={user} />
      {OpenDialog && <OpenDialog user={user} onClose={() => setDialogName(null)} />}
    </Page>
  );
}

export function UserPage() {
  const {userId = ''} = useParams();
  const query = api.useQuery(
    'get',
    '/users/{id}',
    {params: {path: {id: userId}}},
    {refetchInterval: REFETCH_INTERVAL_MS},
  );
  return <QueryResult query={query}>{user => <UserDetail user={user} />}</QueryResult>;
}
