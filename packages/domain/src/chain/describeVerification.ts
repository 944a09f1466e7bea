import {formatCount} from '../text';
import {formatDateTime} from '../time';
import {CHAIN_BREAK_LABELS} from './verification';
import type {ChainVerification} from './verification';

export interface VerificationDescription {
  /** "Intact" or "Break at version N". */
  title: string;
  /** When the affected survey was sealed and what is wrong with it. Null when intact. */
  breakDetail: string | null;
  /** What was checked. Empty after a break. */
  passedChecks: string[];
  /** What could not be checked. Empty after a break. */
  skippedChecks: string[];
}

function describeCount(count: number, singular: string, plural: string): string[] {
  return count === 0 ? [] : [formatCount(count, singular, plural)];
}

function listPassedChecks({
  checkedEntryCount,
  uncheckedEntryCount,
  checkedPhotoCount,
}: ChainVerification): string[] {
  if (checkedEntryCount + uncheckedEntryCount === 0) {
    return ['No survey of this property has been sealed yet'];
  }
  return [
    ...describeCount(checkedEntryCount, 'seal matches its survey', 'seals match their surveys'),
    'Each seal links to the one before',
    'Server signatures are valid',
    ...describeCount(checkedPhotoCount, 'photo matches its hash', 'photos match their hashes'),
  ];
}

function listSkippedChecks({
  uncheckedEntryCount,
  uncheckedPhotoCount,
}: ChainVerification): string[] {
  return [
    ...describeCount(
      uncheckedEntryCount,
      'seal belongs to another case, so only its link and signature were checked',
      'seals belong to other cases, so only their links and signatures were checked',
    ),
    ...describeCount(
      uncheckedPhotoCount,
      'photo is not on this device to check',
      'photos are not on this device to check',
    ),
  ];
}

export function describeVerification(verification: ChainVerification): VerificationDescription {
  if (verification.firstBreak === null) {
    return {
      title: 'Intact',
      breakDetail: null,
      passedChecks: listPassedChecks(verification),
      skippedChecks: listSkippedChecks(verification),
    };
  }
  const {version, sealedAt, reason} = verification.firstBreak;
  return {
    title: `Break at version ${version}`,
    breakDetail: `Sealed ${formatDateTime(sealedAt)}. ${CHAIN_BREAK_LABELS[reason]}`,
    passedChecks: [],
    skippedChecks: [],
  };
}
