import Bugsnag, {type Event} from '@bugsnag/react-native';
import BugsnagPerformance from '@bugsnag/react-native-performance';
import type {Diagnostics} from '../system';

// Bugsnag copies a thrown value that is not an `Error` into one of these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

const DISABLED_DIAGNOSTICS: Diagnostics = {
  setUserId() {},
  reportError() {},
  startSpan: () => () => {},
};

/** Keeps each error's class and stack only, because a message can quote an address or a note. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '[REDACTED]';
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

/**
 * The native client must already be running. AppDelegate.swift and MainApplication.kt start it with
 * the same `apiKey`, and turn off console, network and user-action breadcrumbs.
 */
export function createDiagnostics(options: {
  apiKey: string | null;
  appVersion: string;
}): Diagnostics {
  const {apiKey, appVersion} = options;
  if (apiKey === null) {
    return DISABLED_DIAGNOSTICS;
  }
  Bugsnag.start({onError: redactEvent});
  // Request URLs contain UPRNs and record ids.
  BugsnagPerformance.start({apiKey, appVersion, autoInstrumentNetworkRequests: false});

  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error('A non-Error value was thrown')),
    startSpan(name) {
      // Spans overlap, so none may become the parent of the next.
      const span = BugsnagPerformance.startSpan(name, {makeCurrentContext: false});
      span.setAttribute('enduser.id', Bugsnag.getUser().id);
      return () => span.end();
    },
  };
}
