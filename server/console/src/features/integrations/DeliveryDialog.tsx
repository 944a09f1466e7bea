import {formatDateTime} from '@dewmark/domain';
import {IoRefresh} from 'react-icons/io5';
import {api, getErrorMessage} from '@/api';
import {Banner, Button, DescriptionList, Dialog, Stack} from '@/ui';
import {type Delivery, DeliveryBadge, EVENT_LABELS} from './deliveryDisplay';
import styles from './Integrations.module.css';

function listDetails(delivery: Delivery) {
  const {attemptCount, lastAttemptAt, lastResult, nextAttemptAt} = delivery;
  return [
    {label: 'Status', value: <DeliveryBadge delivery={delivery} />},
    {label: `Attempt ${attemptCount}`, value: lastAttemptAt && formatDateTime(lastAttemptAt)},
    {label: 'Result', value: lastResult},
    {label: 'Next attempt', value: nextAttemptAt && formatDateTime(nextAttemptAt)},
  ].filter(({value}) => value !== null);
}

interface DeliveryDialogProps {
  delivery: Delivery;
  onClose: () => void;
}

export function DeliveryDialog({delivery, onClose}: DeliveryDialogProps) {
  const mutation = api.useMutation('post', '/webhook/deliveries/{id}/attempts');
  const {event} = delivery;

  return (
    <Dialog
      title={EVENT_LABELS[event.type]}
      description={formatDateTime(event.timestamp)}
      size="wide"
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>Done</Button>
          <Button
            variant="primary"
            icon={IoRefresh}
            isLoading={mutation.isPending}
            onClick={() => mutation.mutate({params: {path: {id: event.id}}})}>
            Send again
          </Button>
        </>
      }>
      <Stack>
        {mutation.isError && <Banner tone="danger">{getErrorMessage(mutation.error)}</Banner>}
        <div aria-live="polite">
          <DescriptionList items={listDetails(mutation.data ?? delivery)} />
        </div>
        {/* Focusable, so that a long body can be scrolled from the keyboard. */}
        <pre className={styles.payload} tabIndex={0}>
          {JSON.stringify(event, null, 2)}
        </pre>
      </Stack>
    </Dialog>
  );
}
