import type {Problem} from './types';

/**
 * `problem` is a refusal by the Dewmark server. `invalidResponse` is any other unusable reply, such
 * as a Wi-Fi login page, a proxy's error page or truncated JSON.
 */
export type ApiErrorKind = 'network' | 'timeout' | 'invalidResponse' | 'problem';

const USER_MESSAGES = {
  network: 'The server could not be reached. Check your connection.',
  timeout: 'The server took too long to answer.',
  invalidResponse:
    'The reply was incomplete or did not come from the Dewmark server. This network may need you to sign in.',
};

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly problem: Problem | null;
  /** A sentence that a screen can show. */
  readonly userMessage: string;

  constructor(reason: Exclude<ApiErrorKind, 'problem'> | Problem) {
    const isProblem = typeof reason === 'object';
    super(`API request failed: ${isProblem ? `${reason.status} ${reason.code}` : reason}`);
    this.name = 'ApiError';
    this.kind = isProblem ? 'problem' : reason;
    this.problem = isProblem ? reason : null;
    this.userMessage = isProblem ? `${reason.title}.` : USER_MESSAGES[reason];
  }
}

/** Returns the server's refusal if that is what `error` is. */
export function getProblem(error: unknown): Problem | null {
  return error instanceof ApiError ? error.problem : null;
}
