import {formatByteCount, LOW_FREE_SPACE_BYTES} from '@dewmark/domain';
import {
  Banner,
  Card,
  DetailRow,
  DividedList,
  LoadErrorState,
  SkeletonCards,
} from '../../../shared/components/ui';
import {useStorageUsage} from '../hooks/useStorageUsage';

export function StorageCard() {
  const {data: usage, isError, refetch} = useStorageUsage();
  if (isError) {
    return (
      <Card>
        <LoadErrorState title="Storage could not be measured" onRetry={refetch} />
      </Card>
    );
  }
  if (!usage) {
    return <SkeletonCards cardCount={1} />;
  }
  return (
    <Card title="Storage" subtitle="Encrypted on this device">
      {usage.freeByteCount < LOW_FREE_SPACE_BYTES && (
        <Banner
          tone="warning"
          title="Storage is nearly full"
          message="Sync, or free some space, before you take more photos."
        />
      )}
      <DividedList>
        <DetailRow label="Storage used" value={formatByteCount(usage.totalByteCount)} />
        <DetailRow label="Photos on this device" value={formatByteCount(usage.photoByteCount)} />
        <DetailRow
          label="Photos not yet sent"
          value={formatByteCount(usage.unsentPhotoByteCount)}
        />
        <DetailRow label="Free space" value={formatByteCount(usage.freeByteCount)} />
      </DividedList>
    </Card>
  );
}
