import {getRoomName, ROOM_PRESETS} from '@dewmark/domain';
import {useAddReading} from '../../hooks/useAddReading';
import {useAddRooms} from '../../hooks/useAddRooms';
import {ActionChips} from '../fields/ActionChips';
import type {PickerProps} from '../layout/AddSheetButton';

/** Starts a reading in one of the survey's rooms, or in a room that it adds. */
export function ReadingRoomPicker({onPicked}: PickerProps) {
  const {rooms, addRoom} = useAddRooms();
  const addReading = useAddReading('reading');
  const unusedPresets = ROOM_PRESETS.filter(name => !rooms.some(room => room.name === name));

  function pickRoom(roomId: string | null) {
    onPicked?.();
    if (roomId) {
      addReading(roomId);
    }
  }

  return (
    <>
      <ActionChips
        label="Rooms in this survey"
        actions={rooms.map(room => ({label: getRoomName(room), onPress: () => pickRoom(room.id)}))}
      />
      <ActionChips
        label="A new room"
        actions={unusedPresets.map(name => ({
          label: name,
          icon: 'add',
          onPress: () => pickRoom(addRoom(name)),
        }))}
      />
    </>
  );
}
