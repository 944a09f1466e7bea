import {getKeys} from '../../getKeys';
import {formatCount, joinLabelParts} from '../../text';
import {U_VALUE_NOTE} from '../calculations';
import {CONDENSATION_METHOD_NOTE, DECISION_SUPPORT_NOTICE} from '../guidance';
import type {Photo} from '../photo';
import type {SurveyRecord} from '../types';
import {describeGpsStatus, describePhoto} from './describePhoto';
import {describeFabric} from './fabricItems';
import {describeConclusion, describeHazardScores, describeWorkItems} from './hazardItems';
import {
  describeAirQuality,
  describeAsbestos,
  describeRadon,
  describeRoomTemperatures,
} from './measurementItems';
import {createItem} from './model';
import type {DescribedItem} from './model';
import {describeContext, describePropertyChecks, describeVisit} from './propertyItems';
import {describeInstruments, describeMoistureReadings, describeReadings} from './readingItems';
import {describeRooms} from './roomItems';

/** In report order. */
const SECTION_TITLES = {
  visit: 'Visit',
  context: 'Property',
  propertyChecks: 'Property checks',
  rooms: 'Rooms',
  readings: 'Readings',
  moistureReadings: 'Moisture meter readings',
  instruments: 'Instruments',
  fabric: 'Fabric',
  hazards: 'Hazards',
  radon: 'Radon',
  airQuality: 'Air quality',
  asbestos: 'Asbestos',
  roomTemperatures: 'Room temperatures',
  conclusion: 'Conclusion',
  works: 'Works',
  photos: 'Photos',
} as const;
export type SurveySectionId = keyof typeof SECTION_TITLES;

const SECTION_NOTES: Partial<Record<SurveySectionId, string>> = {
  readings: CONDENSATION_METHOD_NOTE,
  fabric: `Layers are listed from outside to inside. ${U_VALUE_NOTE}`,
  hazards: `${DECISION_SUPPORT_NOTICE.label}. ${DECISION_SUPPORT_NOTICE.detail}`,
};

export interface DescribedSection {
  id: SurveySectionId;
  title: string;
  /** A caveat to show with the section's results. */
  note: string | null;
  items: DescribedItem[];
}

/** Returns, for example, "Bedroom 2 · North wall". */
export function getFullItemTitle(item: DescribedItem): string {
  return joinLabelParts(item.parentTitle, item.title);
}

function describePhotos(
  photos: readonly Photo[],
  owners: readonly DescribedItem[],
): DescribedItem[] {
  const ownerTitles = new Map(
    owners.flatMap(owner => owner.photoIds.map(id => [id, getFullItemTitle(owner)] as const)),
  );
  return photos.map((photo, index) =>
    createItem({
      key: photo.id,
      parentTitle: ownerTitles.get(photo.id) ?? null,
      title: `Photo ${index + 1}`,
      status: describeGpsStatus(photo),
      fields: describePhoto(photo),
    }),
  );
}

/**
 * Describes every field of `survey` in the user's words, omitting empty sections. Derived values
 * are shown as stored. In the `photos` section, an item's `key` is the id of its photo.
 */
export function describeSurvey(survey: SurveyRecord): DescribedSection[] {
  const contentItems = {
    visit: describeVisit(survey),
    context: describeContext(survey),
    propertyChecks: describePropertyChecks(survey),
    rooms: describeRooms(survey),
    readings: describeReadings(survey),
    moistureReadings: describeMoistureReadings(survey),
    instruments: describeInstruments(survey),
    fabric: describeFabric(survey),
    hazards: describeHazardScores(survey),
    radon: describeRadon(survey),
    airQuality: describeAirQuality(survey),
    asbestos: describeAsbestos(survey),
    roomTemperatures: describeRoomTemperatures(survey),
    conclusion: describeConclusion(survey),
    works: describeWorkItems(survey),
  };
  const photos = describePhotos(survey.photos, Object.values(contentItems).flat());
  const items = {...contentItems, photos};
  return getKeys(SECTION_TITLES)
    .filter(id => items[id].length > 0)
    .map(id => ({
      id,
      title: SECTION_TITLES[id],
      note: SECTION_NOTES[id] ?? null,
      items: items[id],
    }));
}

/** Returns, for example, "4 rooms · 5 readings · 9 photos". */
export function formatSurveyCounts({
  rooms,
  readings,
  photos,
}: Pick<SurveyRecord, 'rooms' | 'readings' | 'photos'>): string {
  return joinLabelParts(
    formatCount(rooms.length, 'room'),
    formatCount(readings.length, 'reading'),
    formatCount(photos.length, 'photo'),
  );
}
