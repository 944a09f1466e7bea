import {useEffect, useReducer} from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Query options for data that surveyors and other systems change while a page is open. */
export const POLLING_OPTIONS = {refetchInterval: REFRESH_INTERVAL_MS};

/** Returns the current instant, and renders again periodically so that countdowns advance. */
export function useCurrentTime(): string {
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return new Date().toISOString();
}
