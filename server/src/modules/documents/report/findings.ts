import {
  DECISION_SUPPORT_NOTICE,
  type DescribedItem,
  type DescribedSection,
  formatNumber,
  formatQuantity,
  LIMITS,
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

function createHazardSummary(hazards: DescribedItem[]): Block[] {
  if (hazards.length === 0) {
    return [];
  }
  const results = hazards.map(item => ({
    ...item,
    fields: item.fields.filter(field => field.isGenerated),
  }));
  return [
    ...createSubheading('Hazards assessed', {
      label: DECISION_SUPPORT_NOTICE.label,
      tone: 'neutral',
    }),
    ...createItemTable(results, {titleLabel: 'Hazard', statusLabel: 'Band'}),
  ];
}

/** A description that is short enough for a title replaces "Work item N". */
function promoteDescription(item: DescribedItem): DescribedItem {
  const description = item.fields.find(
    ({isLongText, value}) => isLongText && value.length <= LIMITS.nameLength,
  );
  return {
    ...item,
    title: description?.value ?? item.title,
    fields: item.fields.filter(field => field !== description),
  };
}

function createWorks(works: DescribedItem[]): Block[] {
  if (works.length === 0) {
    return [];
  }
  return [
    ...createSubheading('Recommended works'),
    ...createItemTable(works.map(promoteDescription), {titleLabel: 'Work'}),
  ];
}

/** The first page: the outcome, its causes and reasons, the hazard bands and the works. */
export function createFindings(survey: SurveyRecord, sections: DescribedSection[]): Block[] {
  const [conclusion] = getSectionItems(sections, 'conclusion');
  const groups = [
    joinWithGap([[createOutcomeBanner(conclusion)], createMetrics(survey)], 8),
    ...(conclusion?.fields ?? []).map(({label, value}) => [
      ...createSubheading(label),
      ...createText(value, TEXT_STYLES.body),
    ]),
    createHazardSummary(getSectionItems(sections, 'hazards')),
    createWorks(getSectionItems(sections, 'works')),
  ];
  return [...createHeading('Findings'), ...joinWithGap(groups, 14)];
}
