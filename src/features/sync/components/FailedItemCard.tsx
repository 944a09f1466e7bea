import {splitAddress} from '@dewmark/domain';
import {useState} from 'react';
import {getUserMessage, type FailedItem, type FailedItemAction} from '../../../services/session';
import {Row} from '../../../shared/components/layout';
import {AppText, Badge, Banner, Button, Card, ConfirmDialog} from '../../../shared/components/ui';
import {useFailedItemAction} from '../hooks/useFailedItemAction';

const ACTION_LABELS: Record<FailedItemAction, string> = {
  retry: 'Retry',
  returnToDraft: 'Return to draft',
  edit: 'Edit',
  discard: 'Discard',
};

export function FailedItemCard({item}: {item: FailedItem}) {
  const {mutate: runAction, isPending, error} = useFailedItemAction(item);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardItem() {
    setIsConfirmingDiscard(false);
    runAction('discard');
  }

  return (
    <Card
      title={item.title}
      subtitle={splitAddress(item.address).firstLine}
      accessory={<Badge label="Failed" tone="danger" icon="alert-circle" />}>
      <AppText>{item.explanation}</AppText>
      {error && <Banner tone="danger" message={getUserMessage(error)} />}
      <Row wrap>
        {item.actions.map(action => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            variant={action === 'retry' ? 'primary' : 'secondary'}
            isDisabled={isPending}
            onPress={() =>
              action === 'discard' ? setIsConfirmingDiscard(true) : runAction(action)
            }
          />
        ))}
      </Row>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this unsent work?"
          message="It is deleted from this device, with any unsent surveys and photos that depend on it. This cannot be undone."
          confirmLabel="Discard for good"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={discardItem}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}
