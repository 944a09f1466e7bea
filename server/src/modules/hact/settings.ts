import type {Context} from '../../dependencies';
import {diffLabelledValues, runAdminChange} from '../adminLog/service';
import type {UserPrincipal} from '../auth/principal';
import {updateOrganisation} from '../organisations/queries';
import {selectHactCodes} from './queries';
import type {HactCodes} from './schemas';

function describeCodes(codes: HactCodes): Record<string, string> {
  return Object.fromEntries(
    Object.entries(codes).flatMap(([kind, {priorityCode, workClassCode}]) => [
      [`Priority of ${kind} work`, priorityCode],
      [`Class of ${kind} work`, workClassCode],
    ]),
  );
}

export function updateHactCodes(
  context: Context,
  principal: UserPrincipal,
  hactCodes: HactCodes,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const storedCodes = await selectHactCodes(database, principal.orgId);
    const changes = diffLabelledValues(describeCodes(storedCodes), describeCodes(hactCodes));
    if (changes.length > 0) {
      await updateOrganisation(database, principal.orgId, {hactCodes});
      await addLogEntry('Changed the HACT codes', changes);
    }
  });
}
