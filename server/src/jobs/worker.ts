import {parseCronItems, run} from 'graphile-worker';
import type {Context} from '../dependencies';
import {createWorkerLogger} from '../logger';
import {SESSION_PRUNE_SCHEDULE} from '../modules/auth/pruneSessions';
import {CHAIN_CHECK_SCHEDULE} from '../modules/overview/chainChecks';
import {WEBHOOK_SCHEDULE} from '../modules/webhooks/jobs';
import {createTaskList} from './tasks';

/** Every new job wakes every runner. The delay saves this one an empty fetch for each seal. */
const OTHER_JOBS_PRESET: GraphileConfig.Preset = {
  worker: {
    concurrentJobs: 2,
    localQueue: {size: 2, refetchDelay: {durationMs: 200, maxAbortThreshold: Infinity}},
  },
};

/** Every seal adds one short job that waits on storage, so these are fetched and run in batches. */
const SIGNED_COPY_PRESET: GraphileConfig.Preset = {
  worker: {
    concurrentJobs: 10,
    // A notification that arrives during `refetchDelay` is dropped, so its job waits for this poll.
    pollInterval: 200,
    localQueue: {size: 100, refetchDelay: {durationMs: 100, threshold: 50}},
    completeJobBatchDelay: 20,
  },
};

export async function startWorker(context: Context): Promise<{stop(): Promise<unknown>}> {
  const {storeSignedCopy, ...otherTasks} = createTaskList(context);
  const options = {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  };
  const schedules = [CHAIN_CHECK_SCHEDULE, SESSION_PRUNE_SCHEDULE, WEBHOOK_SCHEDULE];
  const runners = [
    await run({
      ...options,
      taskList: otherTasks,
      parsedCronItems: parseCronItems(schedules),
      preset: OTHER_JOBS_PRESET,
    }),
    await run({
      ...options,
      taskList: {storeSignedCopy},
      parsedCronItems: [],
      preset: SIGNED_COPY_PRESET,
    }),
  ];
  return {stop: () => Promise.all(runners.map(runner => runner.stop()))};
}
