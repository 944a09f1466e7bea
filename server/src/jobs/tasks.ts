import type {Task} from 'graphile-worker';
import type {Context} from '../dependencies';
import {type SignedCopy, signedCopySchema, storeSignedCopy} from '../modules/seals/signedCopies';
import {
  type Recomputation,
  recomputationSchema,
  recomputeOpenMilestones,
} from '../modules/settings/bankHolidays';

/** Payloads are stored unencrypted, so they carry no survey content. */
export type Job =
  | {name: 'storeSignedCopy'; payload: SignedCopy}
  | {name: 'recomputeOpenMilestones'; payload: Recomputation};

export function createTaskList(context: Context): Record<Job['name'], Task> {
  return {
    async recomputeOpenMilestones(payload) {
      await recomputeOpenMilestones(context, recomputationSchema.parse(payload));
    },
    storeSignedCopy: payload => storeSignedCopy(context, signedCopySchema.parse(payload)),
  };
}
