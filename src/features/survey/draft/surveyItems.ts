import {
  createHazardScore,
  createInstrument,
  createPropertyCheck,
  getKeys,
  HAZARD_LABELS,
  INSTRUMENT_LABELS,
  PROPERTY_CHECK_LABELS,
  type SurveyRecord,
} from '@dewmark/domain';

/** Returns the arrays that hold each kind of item. A nested kind has one array per parent. */
const ARRAY_GETTERS = {
  propertyCheck: record => [record.propertyChecks],
  room: record => [record.rooms],
  observation: record => record.rooms.map(room => room.observations),
  reading: record => [record.readings],
  moistureReading: record => [record.moistureReadings],
  instrument: record => [record.instruments],
  fabricElement: record => [record.fabricElements],
  layer: record => record.fabricElements.map(element => element.layers),
  hazardScore: record => [record.hazardScores],
  radonMeasurement: record => [record.radonMeasurements],
  airQualityMeasurement: record => [record.airQualityMeasurements],
  asbestosMaterial: record => [record.asbestosMaterials],
  workItem: record => [record.conclusion.workItems],
  photo: record => [record.photos],
} satisfies Record<string, (record: SurveyRecord) => {id: string}[][]>;

export type ItemKind = keyof typeof ARRAY_GETTERS;
type ItemTypes = {[Kind in ItemKind]: ReturnType<(typeof ARRAY_GETTERS)[Kind]>[number][number]};
export type Item<Kind extends ItemKind> = ItemTypes[Kind];

const ROOM_CHILD_KINDS = ['observation', 'reading', 'moistureReading'] as const;
export type RoomChildKind = (typeof ROOM_CHILD_KINDS)[number];
export type ReadingKind = Exclude<RoomChildKind, 'observation'>;

/** The wizard shows these before they are in the record. The first edit to one inserts it. */
const DEFAULT_ITEMS: {[Kind in ItemKind]?: Item<Kind>[]} = {
  propertyCheck: getKeys(PROPERTY_CHECK_LABELS).map(id => createPropertyCheck({id})),
  instrument: getKeys(INSTRUMENT_LABELS).map(id => createInstrument({id})),
  hazardScore: getKeys(HAZARD_LABELS).map(hazard => createHazardScore({id: hazard, hazard})),
};

/** A score is identified by its hazard, and any other item by its id. */
export function getItemKey(item: Item<ItemKind>): string {
  return 'hazard' in item ? item.hazard : item.id;
}

export function getItemArrays<Kind extends ItemKind>(
  record: SurveyRecord,
  kind: Kind,
): Item<Kind>[][] {
  const getters: {[Key in ItemKind]: (source: SurveyRecord) => Item<Key>[][]} = ARRAY_GETTERS;
  return getters[kind](record);
}

export function listItems<Kind extends ItemKind>(record: SurveyRecord, kind: Kind): Item<Kind>[] {
  return getItemArrays(record, kind).flatMap(items => items);
}

export function findStoredItem<Kind extends ItemKind>(
  record: SurveyRecord,
  kind: Kind,
  key: string | undefined,
): Item<Kind> | undefined {
  return listItems(record, kind).find(item => getItemKey(item) === key);
}

/** Returns the stored item, or else the default item for `key` if its kind has one. */
export function findItem<Kind extends ItemKind>(
  record: SurveyRecord,
  kind: Kind,
  key: string,
): Item<Kind> | undefined {
  const defaultItems: Item<Kind>[] = DEFAULT_ITEMS[kind] ?? [];
  return findStoredItem(record, kind, key) ?? defaultItems.find(item => getItemKey(item) === key);
}

export function findRoomChildKind(
  record: SurveyRecord,
  childId?: string,
): RoomChildKind | undefined {
  return ROOM_CHILD_KINDS.find(kind => findStoredItem(record, kind, childId));
}

export function findPhotos(record: SurveyRecord, photoIds: readonly string[]): Item<'photo'>[] {
  return record.photos.filter(photo => photoIds.includes(photo.id));
}
