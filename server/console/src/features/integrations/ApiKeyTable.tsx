import {convertToLondonDate, formatDate, formatDateTime} from '@dewmark/domain';
import {useState} from 'react';
import {IoBanOutline} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {Badge, Button, Caption, type Column, ConfirmDialog, Row, Table, useToast} from '@/ui';
import {SCOPE_TEXTS} from './scopes';

type ApiKey = Schemas['ApiKey'];

const COLUMNS: Column<ApiKey>[] = [
  {
    header: 'Key',
    renderCell: ({name, keySuffix}) => (
      <>
        <strong>{name}</strong>
        <Caption>
          Ends in <code>{keySuffix}</code>
        </Caption>
      </>
    ),
  },
  {
    header: 'Permissions',
    renderCell: ({scopes, revokedAt}) => (
      <Row gap="xs">
        {scopes.map(scope => (
          <Badge key={scope} tone={revokedAt ? 'neutral' : 'brand'}>
            {SCOPE_TEXTS[scope].label}
          </Badge>
        ))}
      </Row>
    ),
  },
  {
    header: 'Created',
    isSingleLine: true,
    renderCell: ({createdAt}) => formatDate(convertToLondonDate(createdAt)),
  },
  {
    header: 'Last used',
    isSingleLine: true,
    renderCell: ({lastUsedAt}) =>
      lastUsedAt ? formatDateTime(lastUsedAt) : <Caption>Never</Caption>,
  },
];

function RevokeDialog({apiKey, onClose}: {apiKey: ApiKey; onClose: () => void}) {
  const showToast = useToast();
  const mutation = api.useMutation('delete', '/api-keys/{id}');

  async function revokeKey() {
    await mutation.mutateAsync({params: {path: {id: apiKey.id}}});
    showToast('API key revoked');
  }

  return (
    <ConfirmDialog
      title="Revoke this API key?"
      confirmLabel="Revoke key"
      isDestructive
      onConfirm={revokeKey}
      onClose={onClose}>
      <p>
        <strong>{apiKey.name}</strong> loses access at once. This cannot be undone, so to replace a
        key without a gap, set up the new one first.
      </p>
    </ConfirmDialog>
  );
}

export function ApiKeyTable({apiKeys}: {apiKeys: ApiKey[]}) {
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey | null>(null);

  const actionsColumn: Column<ApiKey> = {
    header: 'Actions',
    isActions: true,
    renderCell: apiKey =>
      apiKey.revokedAt ? (
        <Badge icon={IoBanOutline}>Revoked</Badge>
      ) : (
        <Button size="small" onClick={() => setKeyToRevoke(apiKey)}>
          Revoke
        </Button>
      ),
  };

  return (
    <>
      <Table
        label="API keys"
        columns={[...COLUMNS, actionsColumn]}
        rows={apiKeys}
        getRowId={apiKey => apiKey.id}
      />
      {keyToRevoke && <RevokeDialog apiKey={keyToRevoke} onClose={() => setKeyToRevoke(null)} />}
    </>
  );
}
