import type {Connectivity} from '../../src/services/platform';
import {deviceSettings} from '../state/deviceSettings';

function isOnline(): boolean {
  return navigator.onLine && !deviceSettings.getState().isOffline;
}

function assertOnline(): void {
  if (!isOnline()) {
    // The error that React Native's fetch throws.
    throw new TypeError('Network request failed');
  }
}

export async function fetchIfOnline(request: Request): Promise<Response> {
  assertOnline();
  const response = await fetch(request);
  // A device that goes offline during a request never receives the response.
  assertOnline();
  return response;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(isOnline());
    const unsubscribe = deviceSettings.subscribe(changes => {
      if ('isOffline' in changes) {
        notifyListener();
      }
    });
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();

    return () => {
      unsubscribe();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
