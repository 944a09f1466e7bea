import {
  describeSurvey,
  type DescribedItem,
  type DescribedSection,
  type Photo,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';

/** These follow the findings card, ahead of the evidence that supports them. */
const LEADING_SECTION_IDS: readonly SurveySectionId[] = ['hazards', 'works'];

interface NamedPhoto {
  photo: Photo;
  /** For example, "Photo 12", numbered through the whole report. */
  name: string;
}

export interface ItemRow {
  kind: 'item' | 'photo';
  id: string;
  item: DescribedItem;
  photos: NamedPhoto[];
  /** True when an earlier row of the section is the item's parent, such as its room. */
  isNested: boolean;
  isLast: boolean;
}

export type ReportRow =
  | {kind: 'findings'; id: string; title: string; conclusion: DescribedItem | undefined}
  | {kind: 'heading'; id: string; title: string; note: string | null}
  | ItemRow;

function buildSectionRows(
  {id, title, note, items}: DescribedSection,
  photosById: ReadonlyMap<string, NamedPhoto>,
): ReportRow[] {
  const isPhotoSection = id === 'photos';
  const itemRows = items.map((item, index): ItemRow => ({
    kind: isPhotoSection ? 'photo' : 'item',
    id: `${id}/${item.key}`,
    item,
    photos: (isPhotoSection ? [item.key] : item.photoIds).flatMap(
      photoId => photosById.get(photoId) ?? [],
    ),
    isNested: (id === 'rooms' || id === 'fabric') && item.parentTitle !== null,
    isLast: index === items.length - 1,
  }));
  return [{kind: 'heading', id, title, note}, ...itemRows];
}

/** Flattens a survey into one row per item, findings first, so that a list can recycle them. */
export function buildReportRows(record: SurveyRecord): ReportRow[] {
  const sections = describeSurvey(record);
  const conclusion = sections.find(({id}) => id === 'conclusion')?.items[0];
  const photosById = new Map(
    record.photos.map((photo, index) => [photo.id, {photo, name: `Photo ${index + 1}`}]),
  );
  const orderedSections = [
    ...sections.filter(({id}) => LEADING_SECTION_IDS.includes(id)),
    ...sections.filter(({id}) => !LEADING_SECTION_IDS.includes(id) && id !== 'conclusion'),
  ];
  return [
    {kind: 'findings', id: 'findings', title: 'Findings', conclusion},
    ...orderedSections.flatMap(section => buildSectionRows(section, photosById)),
  ];
}

/** Returns what each photo shows, such as "Bedroom 2 · North wall", by photo id. */
export function getPhotoSubjects(rows: readonly ReportRow[]): Map<string, string | null> {
  return new Map(
    rows.flatMap(row => (row.kind === 'photo' ? [[row.item.key, row.item.parentTitle]] : [])),
  );
}
