import type {Diagnostics} from '../../src/services/platform';

let currentUserId: string | null = null;

/** Errors go to the browser's console, and spans to its performance timeline. */
export const diagnostics: Diagnostics = {
  setUserId(userId) {
    currentUserId = userId;
  },
  reportError(error) {
    console.error(error, {userId: currentUserId});
  },
  startSpan(name) {
    const start = performance.now();
    return () => performance.measure(name, {start});
  },
};
