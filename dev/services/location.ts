import type {GpsFix} from '@dewmark/domain';
import {deviceSettings} from '../state/deviceSettings';
import {clock} from './clock';

const FIX_INTERVAL_MS = 5000;
const GOOD_ACCURACY_M = 8;
const POOR_ACCURACY_M = 180;
const STALE_FIX_AGE_MS = 10 * 60_000;

function getCurrentFix(): GpsFix | null {
  const {fixQuality, position, locationPermission} = deviceSettings.getState();
  if (locationPermission !== 'granted' || fixQuality === 'none') {
    return null;
  }
  return {
    ...position,
    accuracyM: fixQuality === 'inaccurate' ? POOR_ACCURACY_M : GOOD_ACCURACY_M,
    timestampMs: clock.getTimeMs() - (fixQuality === 'stale' ? STALE_FIX_AGE_MS : 0),
    isMocked: fixQuality === 'mocked',
  };
}

export function watchPosition(onFix: (fix: GpsFix) => void): () => void {
  function emitFix(): void {
    const fix = getCurrentFix();
    if (fix) {
      onFix(fix);
    }
  }

  const firstFixTimer = setTimeout(emitFix);
  const interval = setInterval(emitFix, FIX_INTERVAL_MS);
  const unsubscribe = deviceSettings.subscribe(emitFix);

  return () => {
    clearTimeout(firstFixTimer);
    clearInterval(interval);
    unsubscribe();
  };
}
