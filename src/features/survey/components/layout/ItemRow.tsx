import type {ResultStatus} from '@dewmark/domain';
import {Row} from '../../../../shared/components/layout';
import {Badge, Icon, ListRow, type IconName} from '../../../../shared/components/ui';

export interface ItemSummary {
  id: string;
  title: string;
  subtitle: string;
  status: ResultStatus | null;
  /** Marks an item that blocks finalising. It replaces `status`. */
  warningIcon?: IconName;
}

function ItemStatus({status, warningIcon}: ItemSummary) {
  if (warningIcon) {
    return <Icon name={warningIcon} size={22} color="warning" />;
  }
  return status && <Badge label={status.label} tone={status.tone} />;
}

interface ItemRowProps {
  item: ItemSummary;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ItemRow({item, onPress, hasChevron = Boolean(onPress)}: ItemRowProps) {
  return (
    <ListRow
      title={item.title}
      subtitle={item.subtitle}
      trailing={
        <Row gap="md">
          <ItemStatus {...item} />
          {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
