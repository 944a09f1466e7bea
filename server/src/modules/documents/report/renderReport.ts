import {
  DECISION_SUPPORT_NOTICE,
  type DescribedItem,
  type DescribedSection,
  describeSurvey,
  formatDateTime,
  getFullItemTitle,
  INDEPENDENCE_STATEMENT,
  joinLabelParts,
  type SurveySectionId,
} from '@dewmark/domain';
import {formatActor} from '../formatting';
import {type Block, createSpacer, keepWithNext} from '../pdf/blocks';
import {createBrandedLayout} from '../pdf/brandedLayout';
import {createText} from '../pdf/elements';
import {renderPdf} from '../pdf/renderPdf';
import {
  createFields,
  createHeading,
  createPanel,
  createSubheading,
  joinWithGap,
} from '../pdf/sections';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES} from '../pdf/theme';
import type {DocumentSource, ReadPhoto, VerifiedSeal} from '../source';
import {createFindings, getSectionItems} from './findings';
import {
  createItemTable,
  formatPhotoReferences,
  type PhotoNumbers,
  type TableOptions,
} from './itemTable';
import {createPhotoSchedule} from './photoSchedule';
import {createVersionHistory, createVersionWarnings, listVersions} from './versionHistory';

const FIRST_PAGE_SECTION_IDS: SurveySectionId[] = ['visit', 'conclusion', 'works'];

/** Any other section lists its items one below another. */
const SECTION_TABLES: Partial<Record<SurveySectionId, TableOptions>> = {
  propertyChecks: {titleLabel: 'Check'},
  rooms: {
    titleLabel: 'Room and location',
    statusLabel: 'Severity',
    omittedLabels: ['Severity'],
    isGrouped: true,
  },
  readings: {titleLabel: 'Location'},
  moistureReadings: {titleLabel: 'Location'},
  instruments: {titleLabel: 'Type'},
  fabric: {titleLabel: 'Element and layer', isGrouped: true},
  hazards: {titleLabel: 'Hazard', statusLabel: 'Band', omittedLabels: ['Serious hazard', 'Scale']},
  radon: {titleLabel: 'Measurement'},
  airQuality: {titleLabel: 'Location'},
  roomTemperatures: {titleLabel: 'Room'},
};

/** A correction's own start time is when it was opened, so the visit is dated by the original. */
function createVisitDetails(
  seal: VerifiedSeal,
  [original = seal]: VerifiedSeal[],
  sections: DescribedSection[],
): Block[] {
  const visitFields = getSectionItems(sections, 'visit').flatMap(item => item.fields);
  return createFields([
    {label: 'UPRN', value: seal.uprn},
    {label: 'Visited', value: formatDateTime(original.survey.startedAt)},
    {label: seal === original ? 'Surveyed by' : 'Corrected by', value: formatActor(seal.author)},
    ...visitFields.filter(field => field.label !== 'Started'),
  ]);
}

function createItem(item: DescribedItem, photoNumbers: PhotoNumbers): Block[] {
  return [
    ...(item.title ? createSubheading(getFullItemTitle(item), item.status) : []),
    ...createFields(item.fields),
    ...createText(formatPhotoReferences(item, photoNumbers), TEXT_STYLES.caption),
  ];
}

function createSectionBody(
  {id, items}: DescribedSection,
  {survey: {photos}}: VerifiedSeal,
  readPhoto: ReadPhoto,
): Block[] {
  if (id === 'photos') {
    return createPhotoSchedule(items, photos, readPhoto);
  }
  const photoNumbers = new Map(photos.map((photo, index) => [photo.id, index + 1]));
  const tableOptions = SECTION_TABLES[id];
  if (tableOptions) {
    return createItemTable(items, tableOptions, photoNumbers);
  }
  const groups = items.map(item => createItem(item, photoNumbers));
  return joinWithGap(groups, 14);
}

function createSealSection(seal: VerifiedSeal): Block[] {
  const note =
    'Any change to the survey or its photos changes this hash. The case’s evidence bundle holds the files and steps to check it.';
  const fields = createFields([
    {label: 'Sealed', value: formatDateTime(seal.sealedAt)},
    {label: 'Position in the chain', value: `Seal ${seal.chainIndex} of this property`},
    {label: 'Signing key', value: seal.keyId},
    {label: 'Seal hash (SHA-256)', value: seal.sealHash, isLongText: true},
    {label: 'Previous seal hash', value: seal.prevSealHash ?? 'None', isLongText: true},
  ]);
  return [...createHeading('Seal', note), ...keepWithNext([...fields, createSpacer(14)])];
}

function createStatements(): Block {
  const statements = [
    'This report records what was seen and measured at the time of the visit. Times are UK local time.',
    `${DECISION_SUPPORT_NOTICE.label}. ${DECISION_SUPPORT_NOTICE.detail}`,
    INDEPENDENCE_STATEMENT,
  ];
  return createPanel(COLORS.background, CONTENT_WIDTH, width =>
    createText(statements.join('\n'), TEXT_STYLES.caption, width),
  );
}

/** Every statement about the survey comes from `seal`, not from the case as it is now. */
export function renderReport(source: DocumentSource, seal: VerifiedSeal): AsyncGenerator<Buffer> {
  const sections = describeSurvey(seal.survey);
  const versions = listVersions(seal, source.seals);
  const identity = {
    documentName: joinLabelParts('Survey report', `Version ${seal.version}`),
    organisationName: source.organisation.name,
    address: seal.address,
    uprn: seal.uprn,
  };
  const opening = [
    ...createVersionWarnings(source, seal, versions),
    createVisitDetails(seal, versions, sections),
  ];
  return renderPdf(
    createBrandedLayout(identity, [
      ...joinWithGap(opening, 12),
      ...createFindings(seal.survey, sections),
      ...sections
        .filter(({id}) => !FIRST_PAGE_SECTION_IDS.includes(id))
        .flatMap(section => [
          ...createHeading(section.title, section.note),
          ...createSectionBody(section, seal, source.readPhoto),
        ]),
      ...createVersionHistory(seal, versions),
      ...createSealSection(seal),
      createStatements(),
    ]),
  );
}
