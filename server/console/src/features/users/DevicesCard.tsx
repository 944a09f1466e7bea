import {formatDateTime} from '@dewmark/domain';
import {useState} from 'react';
import {IoTabletLandscapeOutline} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {
  Badge,
  Button,
  Caption,
  Card,
  type Column,
  ConfirmDialog,
  EmptyState,
  Table,
  useToast,
} from '@/ui';
import type {UserDialogProps} from './EditUserDialog';
import {QueueBadge} from './QueueBadge';
import {UnsyncedWorkWarning} from './UnsyncedWorkWarning';

type Device = Schemas['Device'];

function getDeviceName({client, name}: Device): string {
  return client === 'console' ? 'Web console' : name || 'Dewmark app';
}

function renderLastSync({client, lastSyncAt}: Device) {
  return client === 'app' && (lastSyncAt ? formatDateTime(lastSyncAt) : <Caption>Not yet</Caption>);
}

const DEVICE_COLUMNS: Column<Device>[] = [
  {header: 'Device', renderCell: device => <strong>{getDeviceName(device)}</strong>},
  {header: 'Signed in', renderCell: device => formatDateTime(device.signedInAt)},
  {header: 'Last sync', renderCell: renderLastSync},
  {
    header: 'Queued',
    renderCell: device => device.client === 'app' && <QueueBadge devices={[device]} />,
  },
];

function SignOutDialog({user, target, onClose}: UserDialogProps & {target: Device | 'all'}) {
  const showToast = useToast();
  const mutation = api.useMutation('delete', '/users/{id}/sessions');
  const device = target === 'all' ? undefined : target;

  async function revokeSessions() {
    await mutation.mutateAsync({params: {path: {id: user.id}, query: {deviceId: device?.id}}});
    showToast('Signed out');
  }

  return (
    <ConfirmDialog
      title={device ? `Sign out of ${getDeviceName(device)}?` : 'Sign out everywhere?'}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={revokeSessions}
      onClose={onClose}>
      <UnsyncedWorkWarning
        devices={device ? [device] : user.devices}
        condition="they sign in again"
      />
      <p>
        Syncing stops at once, and {user.displayName} will have to sign in again. If someone else
        may know their password, reset it too.
      </p>
    </ConfirmDialog>
  );
}

export function DevicesCard({user}: {user: Schemas['UserAccount']}) {
  const [signOutTarget, setSignOutTarget] = useState<Device | 'all' | null>(null);

  const actionsColumn: Column<Device> = {
    header: 'Actions',
    isActions: true,
    renderCell: device =>
      device.isSignedIn ? (
        <Button size="small" onClick={() => setSignOutTarget(device)}>
          Sign out
        </Button>
      ) : (
        <Badge>Signed out</Badge>
      ),
  };

  return (
    <Card
      title="Devices"
      description="Each device reports its queue when it syncs. Work done offline since then is not counted."
      actions={
        user.devices.some(device => device.isSignedIn) && (
          <Button size="small" onClick={() => setSignOutTarget('all')}>
            Sign out everywhere
          </Button>
        )
      }
      isFlush>
      {user.devices.length > 0 ? (
        <Table
          label="Devices"
          columns={[...DEVICE_COLUMNS, actionsColumn]}
          rows={user.devices}
          getRowId={device => device.id}
        />
      ) : (
        <EmptyState
          icon={IoTabletLandscapeOutline}
          title="Not signed in anywhere"
          message="A device appears here when they sign in on it."
        />
      )}
      {signOutTarget && (
        <SignOutDialog user={user} target={signOutTarget} onClose={() => setSignOutTarget(null)} />
      )}
    </Card>
  );
}
