import {parseCronItems, run, type Runner} from 'graphile-worker';
import type {Context} from '../dependencies';
import {createWorkerLogger} from '../logger';
import {SESSION_PRUNE_SCHEDULE} from '../modules/auth/pruneSessions';
import {CHAIN_CHECK_SCHEDULE} from '../modules/overview/chainChecks';
import {WEBHOOK_SCHEDULE} from '../modules/webhooks/jobs';
import {createTaskList} from './tasks';

const CONCURRENT_JOB_COUNT = 2;

export function startWorker(context: Context): Promise<Runner> {
  return run({
    pgPool: context.pool,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems([
      CHAIN_CHECK_SCHEDULE,
      SESSION_PRUNE_SCHEDULE,
      WEBHOOK_SCHEDULE,
    ]),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
}
