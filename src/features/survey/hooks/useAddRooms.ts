import {
  createLayoutRooms,
  createRoom,
  getUniqueRoomName,
  type Room,
  type RoomLayout,
} from '@dewmark/domain';
import {useSession} from '../../../shared/hooks';
import {useDraft, useDraftEditor} from './useDraft';
import {useLimitCheck} from './useLimitCheck';

export function useAddRooms() {
  const {createId} = useSession();
  const {editDraft} = useDraftEditor();
  const checkLimit = useLimitCheck();
  const rooms = useDraft(({record}) => record.rooms);

  function appendRooms(newRooms: Room[]): boolean {
    const isWithinLimit = checkLimit('rooms', newRooms.length);
    if (isWithinLimit) {
      editDraft(record => ({...record, rooms: [...record.rooms, ...newRooms]}));
    }
    return isWithinLimit;
  }

  return {
    rooms,
    /** Returns the new room's id, or null at the room limit. */
    addRoom(name: string): string | null {
      const room = createRoom({id: createId(), name: getUniqueRoomName(rooms, name)});
      return appendRooms([room]) ? room.id : null;
    },
    addLayout(layout: RoomLayout): void {
      appendRooms(createLayoutRooms(rooms, layout, createId));
    },
  };
}
