import {useState} from 'react';
import {
  IoAdd,
  IoCreateOutline,
  IoEllipsisHorizontal,
  IoKeyOutline,
  IoPaperPlaneOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import {api, getErrorMessage} from '@/api';
import {
  Button,
  Card,
  CopyField,
  EmptyState,
  IconButton,
  Menu,
  type MenuItem,
  QueryResult,
  useToast,
} from '@/ui';
import {DeliveriesCard} from './DeliveriesCard';
import {AddressDialog, RemoveEndpointDialog, RotateSecretDialog} from './EndpointDialogs';
import {SecretDialog} from './SecretDialog';

type DialogName = 'address' | 'rotate' | 'remove';

function EndpointCard({
  url,
  onOpenDialog,
}: {
  url: string;
  onOpenDialog: (name: DialogName) => void;
}) {
  const showToast = useToast();
  const testMutation = api.useMutation('post', '/webhook/test', {
    onSuccess: ({status, lastResult}) =>
      status === 'delivered'
        ? showToast('Test event delivered')
        : showToast(`Not delivered: ${lastResult}`, 'danger'),
    onError: error => showToast(getErrorMessage(error), 'danger'),
  });
  const menuItems: MenuItem[] = [
    {label: 'Change address', icon: IoCreateOutline, onSelect: () => onOpenDialog('address')},
    {label: 'Rotate secret', icon: IoKeyOutline, onSelect: () => onOpenDialog('rotate')},
    {
      label: 'Remove endpoint',
      icon: IoTrashOutline,
      isDestructive: true,
      onSelect: () => onOpenDialog('remove'),
    },
  ];

  return (
    <Card
      title="Endpoint"
      description="Events are signed, and carry no tenant details or survey content."
      actions={
        <>
          <Button
            icon={IoPaperPlaneOutline}
            isLoading={testMutation.isPending}
            onClick={() => testMutation.mutate({})}>
            Send a test
          </Button>
          <Menu
            trigger={<IconButton icon={IoEllipsisHorizontal} label="More actions" />}
            items={menuItems}
          />
        </>
      }>
      <CopyField label="Events are sent to" value={url} />
    </Card>
  );
}

export function WebhooksTab() {
  const query = api.useQuery('get', '/webhook');
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const [secret, setSecret] = useState<string | null>(null);
  const closeDialog = () => setDialogName(null);

  return (
    <QueryResult query={query}>
      {({url}) => (
        <>
          {url ? (
            <>
              <EndpointCard url={url} onOpenDialog={setDialogName} />
              <DeliveriesCard />
            </>
          ) : (
            <Card>
              <EmptyState
                icon={IoPaperPlaneOutline}
                title="Webhooks are off"
                message="Add an endpoint to tell your housing system about new cases, emergencies, sealed surveys and deadlines as they happen."
                action={
                  <Button variant="primary" icon={IoAdd} onClick={() => setDialogName('address')}>
                    Add endpoint
                  </Button>
                }
              />
            </Card>
          )}
          {dialogName === 'address' && (
            <AddressDialog url={url} onSecretCreated={setSecret} onClose={closeDialog} />
          )}
          {dialogName === 'rotate' && (
            <RotateSecretDialog onSecretCreated={setSecret} onClose={closeDialog} />
          )}
          {dialogName === 'remove' && <RemoveEndpointDialog onClose={closeDialog} />}
          {secret && (
            <SecretDialog
              title="Your new signing secret"
              label="Signing secret"
              secret={secret}
              onClose={() => setSecret(null)}>
              Your system uses this to check that each event came from Dewmark.
            </SecretDialog>
          )}
        </>
      )}
    </QueryResult>
  );
}
