import {formatDateTime, ROLE_LABELS} from '@dewmark/domain';
import {IoCloudUpload} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {Avatar, Badge, Caption, type Column, LinkButton, Table} from '@/ui';
import {describeQueuedWork} from './QueueBadge';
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
  return (
    <>
      <p>{lastSyncAt ? formatDateTime(lastSyncAt) : <Caption>None</Caption>}</p>
      {describeQueuedWork(devices) && (
        <Badge tone="info" icon={IoCloudUpload}>
          Unsynced work
        </Badge>
      )}
    </>
  );
}

const COLUMNS: Column<UserAccount>[] = [
  {header: 'Name', renderCell: renderName},
  {header: 'Role', isSingleLine: true, renderCell: user => ROLE_LABELS[user.role]},
  {header: 'Status', renderCell: user => <UserStatusBadge isDisabled={user.disabled} />},
  {header: 'Last sync', isSingleLine: true, renderCell: renderLastSync},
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
