import {formatCount, splitAddress} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import type {QueuedCase} from '../../../services/session';
import {
  Card,
  DividedList,
  EmptyState,
  Icon,
  IconCircle,
  ListRow,
} from '../../../shared/components/ui';

function describeQueuedCase({changeCount, sealCount, photoCount}: QueuedCase): string {
  return [
    changeCount > sealCount && 'Changes',
    photoCount > 0 && formatCount(photoCount, 'photo'),
    sealCount > 0 && `${formatCount(sealCount, 'survey')} to seal`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function QueueCard({queuedCases}: {queuedCases: readonly QueuedCase[]}) {
  const navigation = useNavigation();
  if (queuedCases.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="checkmark-done"
          title="Nothing waiting to send"
          message="Work that you do offline is listed here until the server has it."
        />
      </Card>
    );
  }
  return (
    <Card title="Waiting to send">
      <DividedList>
        {queuedCases.map(queuedCase => (
          <ListRow
            key={queuedCase.caseId}
            title={splitAddress(queuedCase.address).firstLine}
            subtitle={describeQueuedCase(queuedCase)}
            leading={
              <IconCircle
                icon="cloud-upload-outline"
                tone={queuedCase.failedItemCount > 0 ? 'danger' : 'info'}
              />
            }
            trailing={<Icon name="chevron-forward" color="secondaryText" />}
            onPress={() => navigation.navigate('CaseDetail', {caseId: queuedCase.caseId})}
          />
        ))}
      </DividedList>
    </Card>
  );
}
