import {
  DECISION_SUPPORT_NOTICE,
  type DescribedItem,
  describeSurvey,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';
import {splitIntoChunks} from '../../splitIntoChunks';
import {listItemDetails, type Measurement} from './measurements';
import {formatSegment, formatTextSegments, splitText} from './segments';

// Limits of the D.01B directory.
const GROUPS_PER_LINE = 200;
const REFERENCES_PER_GROUP = 10;
const LINE_NAME_LENGTH = 256;
const LINE_NAME_COMPONENT_COUNT = 2;

const MEASUREMENT_DECIMAL_COUNT = 4;

const SECTION_CODES: Record<SurveySectionId, string> = {
  visit: 'VISIT',
  context: 'PROPERTY',
  propertyChecks: 'CHECK',
  rooms: 'ROOM',
  readings: 'READING',
  moistureReadings: 'MOISTURE',
  instruments: 'INSTRUMENT',
  fabric: 'FABRIC',
  hazards: 'HAZARD',
  radon: 'RADON',
  airQuality: 'AIRQUALITY',
  asbestos: 'ASBESTOS',
  roomTemperatures: 'TEMPERATURE',
  conclusion: 'CONCLUSION',
  works: 'WORK',
  photos: 'PHOTO',
};

interface Finding {
  code: string;
  /** Undefined for a finding about the whole dwelling. */
  roomId: string | undefined;
  text: string;
  photoHashes: string[];
  measurements: Measurement[];
}

function formatItemText(
  sectionId: SurveySectionId,
  {title, status, fields}: DescribedItem,
): string {
  const fieldTexts = fields.map(({label, value}) => `${label}: ${value}`);
  const notice = sectionId === 'hazards' ? DECISION_SUPPORT_NOTICE.label : null;
  return [title, status?.label, ...fieldTexts, notice].filter(Boolean).join('; ');
}

function listFindings(survey: SurveyRecord): Finding[] {
  const detailsBySection = listItemDetails(survey);
  const hashesByPhotoId = new Map(survey.photos.map(({id, sha256}) => [id, sha256]));
  return describeSurvey(survey).flatMap(section => {
    const detailsByKey = new Map(
      detailsBySection[section.id]?.map(details => [details.key, details]),
    );
    return section.items.map(item => {
      const details = detailsByKey.get(item.key);
      return {
        code: details?.code ?? SECTION_CODES[section.id],
        roomId: details?.roomId,
        text: formatItemText(section.id, item),
        photoHashes: item.photoIds.flatMap(id => hashesByPhotoId.get(id) ?? []),
        measurements: details?.measurements ?? [],
      };
    });
  });
}

function formatMeasurementSegments({attribute, label, unit, value}: Measurement): string[] {
  if (value === null) {
    return [];
  }
  const valueText = String(Number(value.toFixed(MEASUREMENT_DECIMAL_COUNT)));
  return [formatSegment('MEA', 'TR', [attribute, '', '', label], [unit, valueText])];
}

/** Returns the finding's CCI group, then further groups for the photos that do not fit in it. */
function formatGroups({code, text, photoHashes, measurements}: Finding): string[][] {
  const [references = [], ...extraReferenceChunks] = splitIntoChunks(
    photoHashes.map(hash => formatSegment('RFF', ['ZZZ', hash])),
    REFERENCES_PER_GROUP,
  );
  return [
    [
      formatSegment('CCI', '16', '', code),
      ...formatTextSegments('AAI', text),
      ...references,
      ...measurements.flatMap(formatMeasurementSegments),
    ],
    ...extraReferenceChunks.map(chunk => [formatSegment('CCI', '16', '', 'CONTINUED'), ...chunk]),
  ];
}

/** Returns the LIN groups: each room, then the whole dwelling. A long one takes several lines. */
export function formatLineItems(survey: SurveyRecord): string[] {
  const findings = listFindings(survey);
  const lines = [...survey.rooms, {id: undefined, name: 'Whole dwelling'}].flatMap(({id, name}) => {
    const groups = findings.filter(({roomId}) => roomId === id).flatMap(formatGroups);
    const nameParts = splitText(name, LINE_NAME_LENGTH).slice(0, LINE_NAME_COMPONENT_COUNT);
    return splitIntoChunks(groups, GROUPS_PER_LINE).map(chunk => [
      formatSegment('IMD', 'F', '', ['', '', '', ...nameParts]),
      ...chunk.flat(),
    ]);
  });
  return lines.flatMap((line, index) => [formatSegment('LIN', String(index + 1)), ...line]);
}
