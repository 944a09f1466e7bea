import {getRetryDelayMs} from './backoff';

const EDIT_DEBOUNCE_MS = 1500;
const POLL_INTERVAL_MS = 60_000;
const MIN_DELAY_MS = 1000;

type Timer = ReturnType<typeof setTimeout> | undefined;

interface SchedulerCallbacks {
  onEditsPaused(): void;
  onTimer(): void;
}

export interface Scheduler {
  scheduleAfterEdit(): void;
  /** Schedules the next poll, or an earlier run for an item that is due in `itemDelayMs`. */
  scheduleAfterSuccess(itemDelayMs: number): void;
  /** Returns the delay. It doubles only when a scheduled retry fails, not after every edit. */
  scheduleAfterFailure(): number;
  stop(): void;
}

export function createScheduler({onEditsPaused, onTimer}: SchedulerCallbacks): Scheduler {
  let editTimer: Timer;
  let runTimer: Timer;
  let retryCount = 0;
  let isStopped = false;

  function restartTimer(timer: Timer, callback: () => void, delayMs: number): Timer {
    clearTimeout(timer);
    return isStopped ? undefined : setTimeout(callback, delayMs);
  }

  function runRetry(): void {
    retryCount += 1;
    onTimer();
  }

  return {
    scheduleAfterEdit() {
      editTimer = restartTimer(editTimer, onEditsPaused, EDIT_DEBOUNCE_MS);
    },
    scheduleAfterSuccess(itemDelayMs) {
      retryCount = 0;
      runTimer = restartTimer(
        runTimer,
        onTimer,
        Math.max(MIN_DELAY_MS, Math.min(itemDelayMs, POLL_INTERVAL_MS)),
      );
    },
    scheduleAfterFailure() {
      const delayMs = getRetryDelayMs(retryCount + 1);
      runTimer = restartTimer(runTimer, runRetry, delayMs);
      return delayMs;
    },
    stop() {
      isStopped = true;
      clearTimeout(editTimer);
      clearTimeout(runTimer);
    },
  };
}
