import {convertToLondonDate} from '@dewmark/domain';
import type {VerifiedSeal} from '../documents/source';
import {formatLineItems} from './lineItems';
import type {EdiParties} from './schemas';
import {formatSegment, formatTextSegments, splitText} from './segments';

const SERVICE_STRING_ADVICE = "UNA:+.? '";
const MESSAGE_REFERENCE = '1';
const INSPECTION_REPORT = '293';
const MESSAGE_FUNCTIONS = {original: '9', replacement: '5'};

// Limits of the D.01B directory.
const CONTROL_REFERENCE_LENGTH = 14;
const REFERENCE_LENGTH = 70;
/** The header holds 10 references, and the case and the corrected survey take two. */
const EXTERNAL_REF_PART_COUNT = 8;
const PARTY_NAME_LENGTH = 35;
const PARTY_NAME_COMPONENT_COUNT = 5;
const LOCATION_NAME_LENGTH = 256;

interface InterchangeInput {
  seal: VerifiedSeal;
  visitedAt: string;
  organisationName: string;
  externalRef: string | null;
  parties: EdiParties;
}

/** A UUID has 36 characters, and BGM holds 35. */
function removeHyphens(text: string): string {
  return text.replaceAll('-', '');
}

/** Returns CCYYMMDDHHMM in UTC. */
function formatTimestamp(instant: string): string {
  return instant.replace(/\D/g, '').slice(0, 12);
}

function formatParty(qualifier: string, name: string): string {
  const nameParts = splitText(name, PARTY_NAME_LENGTH).slice(0, PARTY_NAME_COMPONENT_COUNT);
  return formatSegment('NAD', qualifier, '', '', nameParts);
}

function formatHeader({
  seal,
  visitedAt,
  organisationName,
  externalRef,
}: InterchangeInput): string[] {
  const {survey, parentId} = seal;
  const documentId = [removeHyphens(survey.id), String(seal.version)];
  const messageFunction = parentId ? MESSAGE_FUNCTIONS.replacement : MESSAGE_FUNCTIONS.original;
  const [locationName = ''] = splitText(seal.address, LOCATION_NAME_LENGTH);
  return [
    formatSegment('UNH', MESSAGE_REFERENCE, ['QALITY', 'D', '01B', 'UN']),
    formatSegment('BGM', INSPECTION_REPORT, documentId, messageFunction),
    formatSegment('DTM', ['137', `${formatTimestamp(seal.sealedAt)}+0000`, '205']),
    formatSegment('DTM', ['351', removeHyphens(convertToLondonDate(visitedAt)), '102']),
    formatSegment('FTX', 'AUT', '', '', [seal.sealHash, seal.prevSealHash ?? '']),
    ...formatTextSegments('AES', seal.correctionReason ?? ''),
    formatSegment('RFF', ['AMH', removeHyphens(seal.caseId)]),
    ...splitText(externalRef ?? '', REFERENCE_LENGTH)
      .slice(0, EXTERNAL_REF_PART_COUNT)
      .map(part => formatSegment('RFF', ['CR', part])),
    ...(parentId ? [formatSegment('RFF', ['ACW', removeHyphens(parentId)])] : []),
    formatParty('OE', organisationName),
    formatParty('FO', seal.author.displayName),
    formatSegment('LOC', '229', [seal.uprn, 'UPRN', 'ZZZ', locationName]),
  ];
}

/**
 * Returns an interchange with one QALITY message. Its time and control reference come from the
 * seal, so a receiver recognises a second export of one survey as a duplicate.
 */
export function formatInterchange(input: InterchangeInput): string {
  const {seal, parties} = input;
  const controlReference = seal.sealHash.slice(0, CONTROL_REFERENCE_LENGTH).toUpperCase();
  const timestamp = formatTimestamp(seal.sealedAt);
  const messageSegments = [...formatHeader(input), ...formatLineItems(seal.survey)];
  return [
    SERVICE_STRING_ADVICE,
    formatSegment(
      'UNB',
      ['UNOC', '3'],
      [parties.sender.id, parties.sender.qualifier],
      [parties.recipient.id, parties.recipient.qualifier],
      [timestamp.slice(2, 8), timestamp.slice(8)],
      controlReference,
    ),
    ...messageSegments,
    formatSegment('UNT', String(messageSegments.length + 1), MESSAGE_REFERENCE),
    formatSegment('UNZ', '1', controlReference),
  ].join('');
}
