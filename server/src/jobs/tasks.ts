import type {Task} from 'graphile-worker';
import type {Context} from '../dependencies';
import {
  type ChainBatch,
  chainBatchSchema,
  checkChainBatch,
  startChainChecks,
} from '../modules/overview/chainChecks';
import {type SignedCopy, signedCopySchema, storeSignedCopy} from '../modules/seals/signedCopies';
import {
  type Recomputation,
  recomputationSchema,
  recomputeOpenMilestones,
} from '../modules/settings/bankHolidays';

/** Payloads are stored unencrypted, so they carry no survey content. */
export type Job =
  | {name: 'startChainChecks'; payload: object}
  | {name: 'checkChainBatch'; payload: ChainBatch}
  | {name: 'storeSignedCopy'; payload: SignedCopy}
  | {name: 'recomputeOpenMilestones'; payload: Recomputation};

export function createTaskList(context: Context): Record<Job['name'], Task> {
  return {
    async recomputeOpenMilestones(payload) {
      await recomputeOpenMilestones(context, recomputationSchema.parse(payload));
    },
    startChainChecks: () => startChainChecks(context),
    checkChainBatch: payload => checkChainBatch(context, chainBatchSchema.parse(payload)),
    storeSignedCopy: payload => storeSignedCopy(context, signedCopySchema.parse(payload)),
  };
}
