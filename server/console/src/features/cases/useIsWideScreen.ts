import {useSyncExternalStore} from 'react';

const wideScreenQuery = window.matchMedia('(width >= 1280px)');

function subscribeToChanges(onChange: () => void) {
  wideScreenQuery.addEventListener('change', onChange);
  return () => wideScreenQuery.removeEventListener('change', onChange);
}

/** Returns whether the window has room for every column of the case table. */
export function useIsWideScreen(): boolean {
  return useSyncExternalStore(subscribeToChanges, () => wideScreenQuery.matches);
}
