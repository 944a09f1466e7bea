import type {components} from './schema';

type Problem = components['schemas']['Problem'];

const SESSION_ENDED_MESSAGE = 'This was not done, because your sign-in had ended. Try again.';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Reload the page and try again.';

/** A failed request. It implements `Problem`, the error type that the generated types declare. */
export class ApiError extends Error implements Problem {
  readonly title: string;
  readonly status: number;
  readonly code: Problem['code'];
  readonly detail: string;
  readonly errors: NonNullable<Problem['errors']>;

  constructor({title, status, code, detail, errors = []}: Problem) {
    super(detail);
    this.title = title;
    this.status = status;
    this.code = code;
    this.detail = detail;
    this.errors = errors;
  }
}

export function hasErrorCode(error: unknown, ...codes: Problem['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns a sentence that can be shown to the user. */
export function getErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'invalid_token')) {
    return SESSION_ENDED_MESSAGE;
  }
  return error instanceof ApiError ? error.detail : UNEXPECTED_ERROR_MESSAGE;
}
