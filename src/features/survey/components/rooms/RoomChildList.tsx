import {DividedList} from '../../../../shared/components/ui';
import {useDraftEditor} from '../../hooks/useDraft';
import {ItemRow, type ItemSummary} from '../layout/ItemRow';

/** Lists a room's observations or readings. Each row opens its item inside the room. */
export function RoomChildList({roomId, items}: {roomId: string; items: readonly ItemSummary[]}) {
  const {openStep} = useDraftEditor();
  if (items.length === 0) {
    return null;
  }
  return (
    <DividedList>
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          onPress={() => openStep('rooms', {itemId: roomId, childId: item.id})}
        />
      ))}
    </DividedList>
  );
}
