import type {Task} from 'graphile-worker';
import type {Context} from '../dependencies';
import {pruneExpiredSessions} from '../modules/auth/pruneSessions';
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
import {
  deliverWebhooks,
  enqueueMilestoneAlerts,
  startWebhookJobs,
  type WebhookJob,
  webhookJobSchema,
} from '../modules/webhooks/jobs';

/** Payloads are stored unencrypted, so they carry no survey content. */
export type Job =
  | {name: 'pruneExpiredSessions'; payload: object}
  | {name: 'startChainChecks'; payload: object}
  | {name: 'checkChainBatch'; payload: ChainBatch}
  | {name: 'startWebhookJobs'; payload: object}
  | {name: 'enqueueMilestoneAlerts' | 'deliverWebhooks'; payload: WebhookJob}
  | {name: 'storeSignedCopy'; payload: SignedCopy}
  | {name: 'recomputeOpenMilestones'; payload: Recomputation};

export function createTaskList(context: Context): Record<Job['name'], Task> {
  return {
    async recomputeOpenMilestones(payload) {
      await recomputeOpenMilestones(context, recomputationSchema.parse(payload));
    },
    pruneExpiredSessions: () => pruneExpiredSessions(context),
    startChainChecks: () => startChainChecks(context),
    checkChainBatch: payload => checkChainBatch(context, chainBatchSchema.parse(payload)),
    startWebhookJobs: () => startWebhookJobs(context),
    enqueueMilestoneAlerts: payload =>
      enqueueMilestoneAlerts(context, webhookJobSchema.parse(payload)),
    deliverWebhooks: payload => deliverWebhooks(context, webhookJobSchema.parse(payload)),
    storeSignedCopy: payload => storeSignedCopy(context, signedCopySchema.parse(payload)),
  };
}
