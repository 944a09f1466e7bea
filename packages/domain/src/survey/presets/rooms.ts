export const ROOM_PRESETS: readonly string[] = [
  'Living room',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Hall',
  'Toilet',
  'Dining room',
  'Landing',
  'Utility room',
  'Cupboard',
  'Loft',
  'Cellar',
];

export const LOCATION_PRESETS: readonly string[] = [
  'External wall',
  'Ceiling',
  'Window reveal',
  'Corner',
  'Behind furniture',
  'Skirting',
  'Floor',
  'Chimney breast',
  'North wall',
  'East wall',
  'South wall',
  'West wall',
];

export interface RoomLayout {
  name: string;
  roomNames: readonly string[];
}

export const ROOM_LAYOUTS: readonly RoomLayout[] = [
  {name: 'Studio', roomNames: ['Main room', 'Kitchen', 'Bathroom']},
  {name: '1-bed flat', roomNames: ['Living room', 'Kitchen', 'Bedroom', 'Bathroom']},
  {name: '2-bed flat', roomNames: ['Living room', 'Kitchen', 'Bedroom 1', 'Bedroom 2', 'Bathroom']},
  {
    name: '2-bed house',
    roomNames: ['Hall', 'Living room', 'Kitchen', 'Bedroom 1', 'Bedroom 2', 'Bathroom'],
  },
  {
    name: '3-bed house',
    roomNames: [
      'Hall',
      'Living room',
      'Kitchen',
      'Bedroom 1',
      'Bedroom 2',
      'Bedroom 3',
      'Bathroom',
    ],
  },
];
