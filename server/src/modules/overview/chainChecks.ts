import {DAY_MS} from '@dewmark/domain';
import type {CronItem} from 'graphile-worker';
import {z} from 'zod';
import type {Context} from '../../dependencies';
import {idSchema} from '../../http/schemas';
import {scheduleJob} from '../../jobs/scheduleJob';
import {verifyPropertyChain} from '../seals/verification';
import {saveChainCheck, selectChainUprns, selectOrganisationIds} from './queries';
import {type ChainCheck, chainCheckSchema} from './schemas';

/** Keeps each job short, so that other jobs run in between and a restart repeats little. */
export const CHAIN_BATCH_SIZE = 25;
const MAX_LISTED_FAILURE_COUNT = 20;

/** Runs at 02:00 UTC, or at the next start if no server was running then. */
export const CHAIN_CHECK_SCHEDULE: CronItem = {
  task: 'startChainChecks',
  match: '0 2 * * *',
  options: {backfillPeriod: DAY_MS},
};

export const chainBatchSchema = z.object({
  orgId: idSchema,
  /** The last UPRN of the previous batch, or an empty string. */
  lastUprn: z.string(),
  totals: chainCheckSchema.omit({finishedAt: true}),
});

export type ChainBatch = z.output<typeof chainBatchSchema>;
type ChainTotals = ChainBatch['totals'];

export async function startChainChecks({database}: Context): Promise<void> {
  const totals = {intactCount: 0, failureCount: 0, failures: []};
  for (const {id: orgId} of await selectOrganisationIds(database)) {
    const payload = {orgId, lastUprn: '', totals};
    await scheduleJob(database, {name: 'checkChainBatch', payload}, 0);
  }
}

function addFailure(totals: ChainTotals, failure: ChainCheck['failures'][number]): ChainTotals {
  return {
    ...totals,
    failureCount: totals.failureCount + 1,
    failures: [...totals.failures, failure].slice(0, MAX_LISTED_FAILURE_COUNT),
  };
}

/** A chain that cannot be read counts as a failure, so that it does not stop the others' checks. */
async function addChainResult(
  context: Context,
  orgId: string,
  uprn: string,
  totals: ChainTotals,
): Promise<ChainTotals> {
  try {
    const {firstBreak, checkedEntryCount} = await verifyPropertyChain(
      context,
      {orgId, role: 'admin', actor: null},
      uprn,
    );
    if (firstBreak) {
      context.logger.warn({orgId, uprn, reason: firstBreak.reason}, 'Chain is broken');
      return addFailure(totals, {uprn, reason: firstBreak.reason});
    }
    return checkedEntryCount > 0 ? {...totals, intactCount: totals.intactCount + 1} : totals;
  } catch (error) {
    // Only the name is logged: the message of a parse error quotes survey content.
    const errorName = error instanceof Error ? error.name : typeof error;
    context.logger.warn({orgId, uprn, errorName}, 'Chain could not be read');
    return addFailure(totals, {uprn, reason: null});
  }
}

/** Verifies one batch of chains, then enqueues the next batch or stores the organisation's result. */
export async function checkChainBatch(context: Context, batch: ChainBatch): Promise<void> {
  const {database} = context;
  const {orgId} = batch;
  const uprns = await selectChainUprns(database, orgId, batch.lastUprn, CHAIN_BATCH_SIZE);
  let {totals} = batch;
  for (const uprn of uprns) {
    totals = await addChainResult(context, orgId, uprn, totals);
  }

  const lastUprn = uprns[CHAIN_BATCH_SIZE - 1];
  if (lastUprn) {
    await scheduleJob(database, {name: 'checkChainBatch', payload: {orgId, lastUprn, totals}}, 0);
  } else {
    await saveChainCheck(database, orgId, {...totals, finishedAt: context.getCurrentTime()});
  }
}
