import {RANGES} from './ranges';

/** Returns the message for an unacceptable reason, or null. Surrounding spaces do not count. */
export function findCorrectionReasonProblem(reason: string): string | null {
  const {min, max} = RANGES.correctionReasonLength;
  const {length} = reason.trim();
  if (length < min) {
    return `Give a reason of at least ${min} characters`;
  }
  return length > max ? `Shorten the reason to ${max} characters or fewer` : null;
}
