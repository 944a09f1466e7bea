import type {ApiError} from '../api/apiError';
import type {Session} from './createSession';
import type {RecoveryReason} from './secureStorage';
import type {CachedSession, SignedOutReason} from './sessionCache';

export type SessionState =
  | {status: 'loading'}
  /** `orgCode` and `username` are those of the last sign-in, or empty. Queued work is kept. */
  | {status: 'signedOut'; reason: SignedOutReason | null; orgCode: string; username: string}
  | {status: 'signedIn'; session: Session}
  /** Encrypted storage could not be opened. Neither its key nor its data has been changed. */
  | {status: 'recovery'; reason: RecoveryReason; canErase: boolean};

export type SignInFailure =
  'invalidCredentials' | 'disabled' | 'offline' | 'rateLimited' | 'serverError';

/** After a success the state is `signedIn`, or `recovery` if the database cannot be opened. */
export type SignInResult =
  {isSuccess: true} | {isSuccess: false; failure: SignInFailure; error: ApiError};

export function buildSignedOutState(cached: CachedSession | null): SessionState {
  const status = cached?.status;
  return {
    status: 'signedOut',
    reason: status === 'expired' || status === 'disabled' ? status : null,
    orgCode: cached?.organisation.orgCode ?? '',
    username: cached?.user.username ?? '',
  };
}

export function getSignInFailure({problem}: ApiError): SignInFailure {
  if (!problem) {
    return 'offline';
  }
  if (problem.code === 'disabled') {
    return 'disabled';
  }
  if (problem.status === 429) {
    return 'rateLimited';
  }
  return problem.status < 500 ? 'invalidCredentials' : 'serverError';
}
