import {ApiError} from '../api/apiError';

export type ActionErrorCode =
  | 'caseNotFound'
  | 'surveyNotFound'
  | 'surveyLocked'
  | 'sealInProgress'
  | 'notNewestVersion'
  | 'correctionInProgress'
  | 'invalidInput'
  | 'forbidden'
  | 'photoTooLarge'
  | 'photoMismatch';

/** A refused action. Nothing was changed. Any other rejection means that storage failed. */
export class ActionError extends Error {
  readonly code: ActionErrorCode;
  /** A sentence that a screen can show. */
  readonly userMessage: string;

  constructor(code: ActionErrorCode, userMessage: string) {
    super(`Action refused: ${code}`);
    this.name = 'ActionError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** Returns a sentence for any rejection of a `Session` method. */
export function getUserMessage(error: unknown): string {
  return error instanceof ActionError || error instanceof ApiError
    ? error.userMessage
    : 'This could not be saved. Check that the device has free space, then try again.';
}
