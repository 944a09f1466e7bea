import {type FieldChange, formatDate} from '@dewmark/domain';
import {z} from 'zod';
import type {Context} from '../../dependencies';
import {dateSchema, idSchema} from '../../http/schemas';
import {scheduleJob} from '../../jobs/scheduleJob';
import {runAdminChange} from '../adminLog/service';
import type {Principal, UserPrincipal} from '../auth/principal';
import {requireReadableCase} from '../cases/access';
import {changeCase} from '../cases/changeCase';
import {selectClockSettings, updateOrganisation} from '../organisations/queries';
import {selectCaseIdsSpanningDates} from './queries';
import type {HolidayChange, HolidayChangeResult} from './schemas';
import {findHolidayWarnings, requireConfirmation} from './statutoryChecks';

const SECOND_PASS_DELAY_SECONDS = 60;
const MAX_CASES_PER_REQUEST = 50;

export const recomputationSchema = z.object({orgId: idSchema, changedDates: z.array(dateSchema)});
export type Recomputation = z.output<typeof recomputationSchema>;

/** Returns the number of cases that changed. */
async function recomputeCases(context: Context, orgId: string, caseIds: string[]): Promise<number> {
  const principal: Principal = {orgId, role: 'admin', actor: null};
  let changedCaseCount = 0;
  // One transaction per case, so that a large organisation's devices can sync in the meantime.
  for (const caseId of caseIds) {
    let storedRevision: number | undefined;
    const {revision} = await changeCase(context, principal, {
      caseId,
      apply(_change, storedCase) {
        storedRevision = storedCase?.revision;
        return requireReadableCase(principal, storedCase);
      },
    });
    changedCaseCount += revision === storedRevision ? 0 : 1;
  }
  return changedCaseCount;
}

export async function recomputeOpenMilestones(
  context: Context,
  {orgId, changedDates}: Recomputation,
): Promise<void> {
  const caseIds = await selectCaseIdsSpanningDates(context.database, orgId, changedDates);
  await recomputeCases(context, orgId, caseIds);
}

function describeHolidayChanges(addedDates: string[], removedDates: string[]): FieldChange[] {
  return [
    ...addedDates.map(date => ({label: 'Added', before: null, after: formatDate(date)})),
    ...removedDates.map(date => ({label: 'Removed', before: formatDate(date), after: null})),
  ];
}

function saveBankHolidays(
  context: Context,
  principal: UserPrincipal,
  change: HolidayChange,
): Promise<Recomputation> {
  const {orgId} = principal;
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const {bankHolidays: before} = await selectClockSettings(database, orgId);
    const after = [...new Set([...before, ...change.addedDates])]
      .filter(date => !change.removedDates.includes(date))
      .sort();
    const addedDates = after.filter(date => !before.includes(date));
    const removedDates = before.filter(date => !after.includes(date));
    const confirmations = requireConfirmation(findHolidayWarnings(addedDates), change.isConfirmed);
    const payload = {orgId, changedDates: [...addedDates, ...removedDates]};

    if (payload.changedDates.length > 0) {
      await updateOrganisation(database, orgId, {bankHolidays: after});
      await addLogEntry('Changed the bank holidays', [
        ...describeHolidayChanges(addedDates, removedDates),
        ...confirmations,
      ]);
      // The second pass covers a crash during the first, and a concurrent change that read `before`.
      await scheduleJob(
        database,
        {name: 'recomputeOpenMilestones', payload},
        SECOND_PASS_DELAY_SECONDS,
      );
    }
    return payload;
  });
}

export async function changeBankHolidays(
  context: Context,
  principal: UserPrincipal,
  change: HolidayChange,
): Promise<HolidayChangeResult> {
  const payload = await saveBankHolidays(context, principal, change);
  const {orgId, changedDates} = payload;
  const caseIds = await selectCaseIdsSpanningDates(context.database, orgId, changedDates);
  if (caseIds.length > MAX_CASES_PER_REQUEST) {
    await scheduleJob(context.database, {name: 'recomputeOpenMilestones', payload}, 0);
    return {changedCaseCount: null};
  }
  return {changedCaseCount: await recomputeCases(context, orgId, caseIds)};
}
