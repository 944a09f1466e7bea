import {computeCaseState, isDeepEqual, preserveCompletedMilestones} from '@dewmark/domain';
import {isDeadlock, isUniqueViolation} from '../../db/connection';
import {runPipelinedTransaction} from '../../db/pipelinedTransaction';
import type {Context} from '../../dependencies';
import type {Principal} from '../auth/principal';
import {enqueueEvents} from '../webhooks/enqueueEvents';
import {listChangeEvents, removeStaleEvents} from '../webhooks/listChangeEvents';
import {buildClockInput, type CaseChange} from './caseChange';
import {commitCase} from './commitCase';
import {convertToCase} from './loadCases';
import {lockCase} from './queries';
import type {Case} from './schemas';

const MAX_ATTEMPT_COUNT = 5;

export interface CaseChangeRequest {
  caseId: string;
  /** Every UPRN that `apply` may give the case, so that those properties are locked too. */
  uprns?: string[];
  /** An import records history, so webhooks report only its recent events. */
  isImport?: boolean;
  /**
   * Returns the changed case without mutating `storedCase`, which is undefined for a new id.
   * It checks the principal's access, and may be called again if the transaction is retried.
   */
  apply: (change: CaseChange, storedCase: Case | undefined) => Case | Promise<Case>;
}

/** The case moved to another property while this transaction waited for the lock. */
class StaleLockError extends Error {}

function recomputeState(change: CaseChange, caseCopy: Case): Case {
  const {status, emergency, milestones} = computeCaseState({
    ...buildClockInput(change, caseCopy),
    hasSurvey: caseCopy.surveys.length > 0,
  });
  return {
    ...caseCopy,
    status,
    emergency,
    milestones: preserveCompletedMilestones(caseCopy.milestones, milestones),
  };
}

async function attemptChange(
  context: Context,
  principal: Principal,
  {caseId, uprns = [], isImport, apply}: CaseChangeRequest,
): Promise<Case> {
  const cipher = await context.keyring.getCipher(principal.orgId);

  return runPipelinedTransaction(context.pool, async ({database, addWrite, commit}) => {
    const {caseRow, lockedUprns, hasWebhookEndpoint, ...clockSettings} = await lockCase(
      database,
      {orgId: principal.orgId, caseId},
      uprns,
    );
    const change: CaseChange = {
      ...clockSettings,
      database,
      principal,
      cipher,
      signer: context.signer,
      now: context.getCurrentTime(),
      addWrite,
    };
    const storedCase = caseRow && convertToCase(change, caseRow);
    if (storedCase && !lockedUprns.includes(storedCase.uprn)) {
      throw new StaleLockError(`The uprn of case ${caseId} changed before it was locked`);
    }

    const changedCase = recomputeState(change, await apply(change, storedCase));
    if (isDeepEqual(storedCase, changedCase)) {
      await commit();
      return changedCase;
    }
    if (hasWebhookEndpoint) {
      const events = listChangeEvents(storedCase, changedCase);
      const sentEvents = isImport ? removeStaleEvents(events, change.now) : events;
      await enqueueEvents(database, principal.orgId, sentEvents, change.now);
    }
    return commitCase(change, storedCase, {...changedCase, updatedAt: change.now}, commit);
  });
}

/**
 * The only way to create or change a case. In one transaction it locks the property (which also
 * serialises every case there), loads the case, applies the change, recomputes status and
 * milestones, enqueues webhooks, saves the difference and increments the revision.
 */
export async function changeCase(
  context: Context,
  principal: Principal,
  request: CaseChangeRequest,
): Promise<Case> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptChange(context, principal, request);
    } catch (error) {
      // Both database errors mean a race with another property for an id or externalRef. The next
      // attempt sees the winner's row and reports the conflict properly.
      const isRace =
        error instanceof StaleLockError || isUniqueViolation(error) || isDeadlock(error);
      if (!isRace || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
