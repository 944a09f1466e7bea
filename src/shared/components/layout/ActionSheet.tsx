import {DividedList, IconCircle, ListRow, type IconName} from '../ui';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  description: string;
  icon: IconName;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            leading={<IconCircle icon={action.icon} tone="brand" size={36} />}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
