import type {SignedOutReason, SignInFailure} from '../../services/session';
import type {Tone} from '../../theme';

export type SignInNotice =
  | SignInFailure
  | SignedOutReason
  | 'ssoNotConfigured'
  | 'ssoUnavailable'
  | 'ssoUserNotFound'
  | 'ssoEmailUnverified'
  | 'ssoRefused';

export const DISABLED_ACCOUNT_TITLE = 'Account disabled, contact your administrator';

export const SIGN_IN_MESSAGES: Record<SignInNotice, {tone: Tone; title: string; message: string}> =
  {
    invalidCredentials: {
      tone: 'danger',
      title: 'Sign-in failed',
      message: 'Check the organisation code, username and password.',
    },
    disabled: {
      tone: 'danger',
      title: DISABLED_ACCOUNT_TITLE,
      message: 'Any unsynced work stays on this device.',
    },
    offline: {
      tone: 'warning',
      title: 'Connect to sign in for the first time',
      message: 'After that, Dewmark works offline for 14 days at a time.',
    },
    expired: {
      tone: 'info',
      title: 'Sign in again to continue',
      message: 'Your session has ended. Any unsynced work is safe, and is sent after you sign in.',
    },
    rateLimited: {
      tone: 'warning',
      title: 'Too many attempts',
      message: 'Wait a few minutes, then try again.',
    },
    serverError: {
      tone: 'danger',
      title: 'The server had a problem',
      message: 'Try again in a moment.',
    },
    ssoNotConfigured: {
      tone: 'warning',
      title: 'Single sign-on is not set up',
      message: 'Check the organisation code, or use your username and password.',
    },
    ssoUnavailable: {
      tone: 'warning',
      title: 'Your organisation’s sign-in service is not responding',
      message: 'Try again shortly, or use your username and password.',
    },
    ssoUserNotFound: {
      tone: 'danger',
      title: 'No Dewmark login matches your work account',
      message: 'Ask your administrator to add your work email address to your login.',
    },
    ssoEmailUnverified: {
      tone: 'danger',
      title: 'Your work account has no verified email address',
      message: 'Contact your administrator, or use your username and password.',
    },
    ssoRefused: {
      tone: 'danger',
      title: 'Sign-in failed',
      message: 'Single sign-on did not complete. Try again, or use your username and password.',
    },
  };
