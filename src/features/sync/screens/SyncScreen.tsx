import {
  CountTile,
  ScrollContent,
  TabHeader,
  TabScreen,
  TwoColumns,
} from '../../../shared/components/layout';
import {Button} from '../../../shared/components/ui';
import {useSession} from '../../../shared/hooks';
import {FailedItemCard} from '../components/FailedItemCard';
import {QueueCard} from '../components/QueueCard';
import {StorageCard} from '../components/StorageCard';
import {SyncStatusCard} from '../components/SyncStatusCard';
import {SyncWarnings} from '../components/SyncWarnings';
import {useSyncSummary} from '../syncSlice';

export function SyncScreen() {
  const session = useSession();
  const summary = useSyncSummary(wholeSummary => wholeSummary);
  const {recordCount, photoCount, failedItems} = summary;
  return (
    <TabScreen>
      <TabHeader
        title="Sync"
        subtitle={summary.isOnline ? 'Connected' : 'No connection'}
        action={
          <Button
            label="Sync now"
            icon="sync"
            variant="onDark"
            isLoading={summary.isSyncing}
            onPress={session.sync.syncNow}
          />
        }>
        <CountTile
          value={String(recordCount)}
          label={recordCount === 1 ? 'Record queued' : 'Records queued'}
        />
        <CountTile
          value={String(photoCount)}
          label={photoCount === 1 ? 'Photo queued' : 'Photos queued'}
        />
        <CountTile
          value={String(failedItems.length)}
          label="Failed"
          color={failedItems.length > 0 ? 'onHeaderDanger' : 'onHeader'}
        />
      </TabHeader>
      <ScrollContent>
        <SyncWarnings />
        <TwoColumns
          leftFlex={1.4}
          left={
            <>
              <SyncStatusCard summary={summary} />
              {failedItems.map(item => (
                <FailedItemCard key={item.id} item={item} />
              ))}
              <QueueCard queuedCases={summary.queuedCases} />
            </>
          }
          right={<StorageCard />}
        />
      </ScrollContent>
    </TabScreen>
  );
}
