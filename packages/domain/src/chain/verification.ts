import type {ChainEntry} from './types';

export const CHAIN_BREAK_LABELS = {
  entryMissing: 'This seal has been removed from the chain.',
  indexMismatch: 'A seal before this one is missing or repeated.',
  hashMismatch: 'The survey has changed since it was sealed.',
  linkMismatch: 'This seal does not link to the one before it.',
  trustedEntryMismatch: 'This seal differs from the copy kept earlier.',
  signatureInvalid: 'The server’s signature on this seal is not valid.',
  documentMismatch: 'The details of this seal do not match the sealed survey.',
  photoMismatch: 'A photo has changed since the survey was sealed.',
  photoMissing: 'A photo of this survey is missing from storage or cannot be read.',
} as const;
export type ChainBreakReason = keyof typeof CHAIN_BREAK_LABELS;

export interface ChainBreak extends Pick<
  ChainEntry,
  'chainIndex' | 'version' | 'sealedAt' | 'surveyId'
> {
  reason: ChainBreakReason;
}

/** The counts cover the entries before `firstBreak`. A photo in several versions counts once. */
export interface ChainVerification {
  isIntact: boolean;
  firstBreak: ChainBreak | null;
  /** Entries whose hash was recomputed from their survey. */
  checkedEntryCount: number;
  /** Entries without `canonicalJson`, of which only the link and signature were checked. */
  uncheckedEntryCount: number;
  checkedPhotoCount: number;
  /** Photos that have no key in `storedPhotoHashes`. */
  uncheckedPhotoCount: number;
}
