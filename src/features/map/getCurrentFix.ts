import {findGpsFixProblem, type GpsFailureReason, type GpsFix} from '@dewmark/domain';
import type {AppServices} from '../../services/platform';

const FIX_TIMEOUT_MS = 20_000;

type FixResult = {fix: GpsFix} | {failureReason: GpsFailureReason};

/** Waits for a fix that is recent and accurate enough to verify photos against. */
export async function getCurrentFix({
  location,
  clock,
}: Pick<AppServices, 'location' | 'clock'>): Promise<FixResult> {
  if ((await location.requestPermission()) !== 'granted') {
    return {failureReason: 'noPermission'};
  }
  let stopWatching = () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  const result = await new Promise<FixResult>(resolve => {
    let failureReason: GpsFailureReason = 'noFix';
    timer = setTimeout(() => resolve({failureReason}), FIX_TIMEOUT_MS);
    stopWatching = location.watchPosition(fix => {
      const problem = findGpsFixProblem(fix, clock.getTimeMs());
      if (problem) {
        failureReason = problem;
      } else {
        resolve({fix});
      }
    });
  });
  clearTimeout(timer);
  stopWatching();
  return result;
}
