import {
  type DescribedItem,
  type DescribedSection,
  formatNumber,
  formatQuantity,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';
import type {Block} from '../pdf/blocks';
import {createText} from '../pdf/elements';
import {
  createBanner,
  createGrid,
  createHeading,
  createPanel,
  createSubheading,
  GRID_COLUMN_WIDTH,
  joinWithGap,
} from '../pdf/sections';
import {COLORS, TEXT_STYLES} from '../pdf/theme';
import {createItemTable} from './itemTable';

export function getSectionItems(
  sections: DescribedSection[],
  id: SurveySectionId,
): DescribedItem[] {
  return sections.find(section => section.id === id)?.items ?? [];
}

function formatShare<Item>(items: Item[], isCounted: (item: Item) => boolean): string {
  return `${formatNumber(items.filter(isCounted).length)} of ${formatNumber(items.length)}`;
}

function createMetrics({rooms, readings, photos}: SurveyRecord): Block[] {
  const observations = rooms.flatMap(room => room.observations);
  const areaM2 = observations.reduce((sum, observation) => sum + (observation.areaM2 ?? 0), 0);
  const metrics = {
    'Rooms with mould': formatShare(rooms, room => room.observations.some(({mould}) => mould)),
    'Affected area': formatQuantity(Number(areaM2.toFixed(2)), 'm²'),
    'Readings failed': formatShare(readings, reading => reading.pass === false),
    'Photos GPS verified': formatShare(photos, photo => photo.gpsVerified),
  };
  return createGrid(
    Object.entries(metrics).map(([label, value]) => [
      createPanel(COLORS.background, GRID_COLUMN_WIDTH, width => [
        ...createText(value, TEXT_STYLES.metric, width),
        ...createText(label, TEXT_STYLES.caption, width),
      ]),
    ]),
  );
}

function createOutcomeBanner(conclusion: DescribedItem | undefined): Block {
  return conclusion?.status
    ? createBanner(conclusion.status, 'The surveyor’s judgement of the risk to this household.')
    : createBanner(
        {label: 'No outcome recorded', tone: 'neutral'},
        'This survey does not say whether there is a significant or emergency hazard.',
      );
}

/** The description of the work, which is the only long field, replaces the title "Work item N". */
function promoteDescription(item: DescribedItem): DescribedItem {
  return {
    ...item,
    title: item.fields.find(field => field.isLongText)?.value ?? item.title,
    fields: item.fields.filter(field => !field.isLongText),
  };
}

function createTitledTable(title: string, items: DescribedItem[], titleLabel: string): Block[] {
  return items.length === 0
    ? []
    : [...createSubheading(title), ...createItemTable(items, {titleLabel, statusLabel: 'Band'})];
}

/** The first page: the outcome, its causes and reasons, the hazard bands and the works. */
export function createFindings(survey: SurveyRecord, sections: DescribedSection[]): Block[] {
  const [conclusion] = getSectionItems(sections, 'conclusion');
  const hazards = getSectionItems(sections, 'hazards').map(item => ({...item, fields: []}));
  const works = getSectionItems(sections, 'works').map(promoteDescription);
  const groups = [
    joinWithGap([[createOutcomeBanner(conclusion)], createMetrics(survey)], 8),
    ...(conclusion?.fields ?? []).map(({label, value}) => [
      ...createSubheading(label),
      ...createText(value, TEXT_STYLES.body),
    ]),
    createTitledTable('Hazards assessed', hazards, 'Hazard'),
    createTitledTable('Recommended works', works, 'Work'),
  ];
  return [...createHeading('Findings'), ...joinWithGap(groups, 14)];
}
