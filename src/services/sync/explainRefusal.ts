import {joinLabelParts} from '@dewmark/domain';
import type {Problem} from '../api/types';
import type {QueuedItem} from '../storage/outbox';

const ITEM_FIELD_PATTERN = /^items\.\d+\.(?:record|baseRecord)\.(.+)$/;
const UNIT_SUFFIX_PATTERN = /(?:C|M|M2|Mm|Pct)$/;

const SUPERSEDED_EXPLANATION =
  'A newer version was sealed after this case was reassigned. Ask a compliance lead to assign it back, then retry: your changes will become a correction.';

/** For refusals whose own title does not say what to do next. */
const EXPLANATIONS: Partial<Record<Problem['code'], string>> = {
  not_found:
    'This case is not assigned to you on the server. Ask a compliance lead to assign it, then retry.',
  case_reassigned:
    'This case is no longer assigned to you. Ask a compliance lead to assign it back and retry, or discard the change.',
  survey_already_sealed: SUPERSEDED_EXPLANATION,
  parent_superseded: SUPERSEDED_EXPLANATION,
  validation_failed: 'The server did not accept one of the values. Check what was entered.',
  payload_too_large: 'This is too large to send. Shorten its notes or remove some items.',
  photo_hash_mismatch: 'The copy on this device is damaged. Retake or remove it.',
};

/** Returns, for example, "Surface temperature" for `surfaceTempC`. */
function formatFieldName(field: string): string {
  const words = field
    .replace(UNIT_SUFFIX_PATTERN, '')
    .replace(/Temp$/, 'Temperature')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Names each step of `path` through `value`. An array index is named after its element. */
function listPathLabels(value: unknown, [key, ...remainingPath]: string[]): string[] {
  if (key === undefined) {
    return [];
  }
  const child = (value as Record<string, {name?: string; location?: string}> | null)?.[key];
  const label = /^\d+$/.test(key)
    ? child?.name || child?.location || `Item ${Number(key) + 1}`
    : formatFieldName(key);
  return [label, ...listPathLabels(child, remainingPath)];
}

function describeFieldError(item: QueuedItem, field: string, message: string): string {
  const path = field.match(ITEM_FIELD_PATTERN)?.[1]?.split('.');
  return path && item.entity !== 'photo'
    ? `${joinLabelParts(...listPathLabels(item.record, path))}: ${message}.`
    : `${message}.`;
}

/** Says, in the user's words, what the server found wrong with `item`. */
export function explainRefusal({code, title, errors = []}: Problem, item: QueuedItem): string {
  if (errors.length === 0 || (code !== 'validation_failed' && code !== 'forbidden')) {
    return EXPLANATIONS[code] ?? `${title}.`;
  }
  // One value can be refused in both `record` and `baseRecord`.
  const sentences = new Set(
    errors.map(({field, message}) => describeFieldError(item, field, message)),
  );
  return [...sentences].join(' ');
}
