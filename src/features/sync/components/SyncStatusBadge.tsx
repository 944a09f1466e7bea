import {Badge} from '../../../shared/components/ui';
import {useSyncSummary} from '../syncSlice';
import {describeSyncStatus} from '../syncStatus';

export function SyncStatusBadge() {
  const status = useSyncSummary(describeSyncStatus);
  return <Badge {...status} />;
}
