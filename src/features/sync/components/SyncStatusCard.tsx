import {convertToLondonTime, formatShortDateTime} from '@dewmark/domain';
import type {SyncSummary} from '../../../services/session';
import {Card, DetailRow, DividedList, IconCircle, ListRow} from '../../../shared/components/ui';
import {describeSyncStatus} from '../syncStatus';

function getExplanation(summary: SyncSummary): string {
  if (summary.failedItems.length > 0) {
    return 'Nothing is lost. Choose what to do with each failed item.';
  }
  if (!summary.isOnline) {
    return 'Your work is saved on this device, and is sent when the connection returns.';
  }
  return summary.lastError ?? 'Dewmark syncs by itself whenever it has a connection.';
}

export function SyncStatusCard({summary}: {summary: SyncSummary}) {
  const {label, tone, icon} = describeSyncStatus(summary);
  const {lastSuccessAt, nextRetryAt} = summary;
  return (
    <Card>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} size={48} />}
        title={label}
        subtitle={getExplanation(summary)}
      />
      <DividedList>
        <DetailRow
          label="Last successful sync"
          value={lastSuccessAt ? formatShortDateTime(lastSuccessAt) : 'Not yet'}
        />
        {nextRetryAt !== null && (
          <DetailRow label="Next attempt" value={convertToLondonTime(nextRetryAt)} />
        )}
      </DividedList>
    </Card>
  );
}
