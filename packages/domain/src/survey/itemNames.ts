import {joinLabelParts} from '../text';
import {ELEMENT_TYPE_LABELS} from './fabric';
import type {FabricElement} from './fabric';
import type {Room} from './room';

export function getRoomName(room: Room): string {
  return room.name.trim() || 'Unnamed room';
}

export function findRoomName(rooms: readonly Room[], roomId: string): string {
  const room = rooms.find(candidate => candidate.id === roomId);
  return room ? getRoomName(room) : 'Deleted room';
}

export function getElementName(element: FabricElement): string {
  return element.name.trim() || ELEMENT_TYPE_LABELS[element.element];
}

/** Returns the item's location or, while it has none, a numbered name such as "Reading 2". */
export function getLocationName(item: {location: string}, noun: string, index: number): string {
  return item.location.trim() || `${noun} ${index + 1}`;
}

export interface NamedRoomItem<Item> {
  item: Item;
  roomName: string;
  locationName: string;
  /** Both together, as in "Bedroom 2 · North wall". */
  name: string;
}

/** Names each item by its room and location. An item with no location is numbered within its room. */
export function nameRoomItems<Item extends {roomId: string; location: string}>(
  rooms: readonly Room[],
  items: readonly Item[],
  noun: string,
): NamedRoomItem<Item>[] {
  const countsByRoomId = new Map<string, number>();
  return items.map(item => {
    const index = countsByRoomId.get(item.roomId) ?? 0;
    countsByRoomId.set(item.roomId, index + 1);
    const roomName = findRoomName(rooms, item.roomId);
    const locationName = getLocationName(item, noun, index);
    return {item, roomName, locationName, name: joinLabelParts(roomName, locationName)};
  });
}
