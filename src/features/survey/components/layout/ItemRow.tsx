import type {ResultStatus} from '@dewmark/domain';
import {Badge, Icon, ListRow, type IconName} from '../../../../shared/components/ui';

export interface ItemSummary {
  id: string;
  title: string;
  subtitle: string;
  status: ResultStatus | null;
  /** Marks an item that blocks finalising. It replaces `status`. */
  warningIcon?: IconName;
}

function ItemAccessory({status, warningIcon}: ItemSummary) {
  if (warningIcon) {
    return <Icon name={warningIcon} size={22} color="warning" />;
  }
  return status ? (
    <Badge label={status.label} tone={status.tone} />
  ) : (
    <Icon name="chevron-forward" size={18} color="secondaryText" />
  );
}

export function ItemRow({item, onPress}: {item: ItemSummary; onPress?(): void}) {
  return (
    <ListRow
      title={item.title}
      subtitle={item.subtitle}
      trailing={<ItemAccessory {...item} />}
      onPress={onPress}
    />
  );
}
