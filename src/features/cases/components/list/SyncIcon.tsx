import {View} from 'react-native';
import type {SyncState} from '../../../../services/session';
import {Icon, type IconName} from '../../../../shared/components/ui';
import type {ColorName} from '../../../../theme';

const SYNC_APPEARANCES: Record<SyncState, {icon: IconName; color: ColorName; label: string}> = {
  local: {icon: 'cloud-offline-outline', color: 'info', label: 'Only on this device'},
  queued: {icon: 'cloud-upload-outline', color: 'info', label: 'Changes waiting to sync'},
  synced: {icon: 'cloud-done-outline', color: 'secondaryText', label: 'Synced'},
  failed: {icon: 'warning', color: 'danger', label: 'Sync failed'},
};

export function SyncIcon({syncState}: {syncState: SyncState}) {
  const {icon, color, label} = SYNC_APPEARANCES[syncState];
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
