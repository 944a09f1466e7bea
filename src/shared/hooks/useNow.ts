import {useCallback, useEffect, useState} from 'react';
import {useOnForeground} from './useOnForeground';
import {useServices} from './useServices';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current instant for display, so that clock badges change without a sync. */
export function useNow(): string {
  const {clock} = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const updateTime = useCallback(() => setTimeMs(clock.getTimeMs()), [clock]);

  useOnForeground(updateTime);
  useEffect(() => {
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updateTime]);

  return new Date(timeMs).toISOString();
}
