import {ActionError, ApiError} from '../../services/session';

interface PhotoFailure {
  tone: 'neutral' | 'danger';
  title: string;
  message: string;
}

/** Words a rejection of `getPhotoUri` for a photo's original. */
export function describePhotoFailure(error: Error, isOnline: boolean): PhotoFailure {
  if (error instanceof ActionError) {
    return {
      tone: 'danger',
      title: 'This photo does not match its hash',
      message: error.userMessage,
    };
  }
  if (!(error instanceof ApiError)) {
    const message = 'Try again, and restart the app if it keeps happening.';
    return {tone: 'danger', title: 'This photo could not be opened', message};
  }
  const title = 'The original is not on this device';
  if (!isOnline) {
    return {tone: 'neutral', title, message: 'It downloads when you are back online.'};
  }
  const isMissing = error.problem?.status === 404;
  const missingMessage =
    'The server does not have it. The device that took it may not have synced.';
  return {tone: 'neutral', title, message: isMissing ? missingMessage : error.userMessage};
}
