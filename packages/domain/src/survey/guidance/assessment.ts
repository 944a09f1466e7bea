export type StatusTone = 'neutral' | 'success' | 'warning' | 'danger';

/** A result in a few words, as shown on a badge. */
export interface ResultStatus {
  label: string;
  tone: StatusTone;
}

/** A result with the sentence that explains it. */
export interface Assessment extends ResultStatus {
  detail: string;
}
