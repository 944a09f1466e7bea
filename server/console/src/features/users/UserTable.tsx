import {formatDateTime, ROLE_LABELS} from '@dewmark/domain';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {Avatar, Caption, type Column, LinkButton, Table} from '@/ui';
import {QueueBadge} from './QueueBadge';
import {UserStatusBadge} from './UserStatusBadge';
import styles from './UserTable.module.css';

type UserAccount = Schemas['UserAccount'];

function renderName({id, displayName, username, disabled}: UserAccount) {
  return (
    <div className={styles.name}>
      <Avatar name={displayName} tone={disabled ? 'neutral' : 'brand'} />
      <div>
        <Link to={id}>{displayName}</Link>
        <Caption>{username}</Caption>
      </div>
    </div>
  );
}

function renderLastSync({devices}: UserAccount) {
  const lastSyncAt = devices
    .flatMap(device => device.lastSyncAt ?? [])
    .sort()
    .at(-1);
  return lastSyncAt ? formatDateTime(lastSyncAt) : <Caption>No device</Caption>;
}

const COLUMNS: Column<UserAccount>[] = [
  {header: 'Name', renderCell: renderName},
  {header: 'Role', renderCell: user => ROLE_LABELS[user.role]},
  {header: 'Status', renderCell: user => <UserStatusBadge isDisabled={user.disabled} />},
  {header: 'Last sync', renderCell: renderLastSync},
  {header: 'Queued', renderCell: user => <QueueBadge devices={user.devices} />},
  {
    header: 'Actions',
    isActions: true,
    renderCell: ({id, displayName}) => (
      <LinkButton variant="text" size="small" to={id} aria-label={`Manage ${displayName}`}>
        Manage
      </LinkButton>
    ),
  },
];

export function UserTable({users}: {users: UserAccount[]}) {
  return <Table label="Users" columns={COLUMNS} rows={users} getRowId={user => user.id} />;
}
