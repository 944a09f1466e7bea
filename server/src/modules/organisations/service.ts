import {randomUUID} from 'node:crypto';
import {ENGLAND_AND_WALES_BANK_HOLIDAYS, STATUTORY_CLOCK_DEFAULTS} from '@dewmark/domain';
import {isSameSecret} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {createFieldError} from '../../http/errors';
import {runAdminChange} from '../adminLog/service';
import {createUserPrincipal} from '../auth/principal';
import {insertUser} from '../users/queries';
import {buildUserRow, type UserRow} from '../users/service';
import {
  insertOrganisation,
  selectOrganisation,
  selectSetupProgress,
  updateOrganisation,
} from './queries';
import type {NewOrganisation, Organisation, SetupProgress} from './schemas';

export async function getOrganisation(context: Context, orgId: string): Promise<Organisation> {
  const organisation = await selectOrganisation(context.database, orgId);
  return {...organisation, signingKeys: context.signer.publicKeys};
}

export async function saveNewOrganisation(
  context: Context,
  {name, orgCode}: Pick<Organisation, 'name' | 'orgCode'>,
  adminRow: UserRow,
): Promise<Organisation> {
  const {orgId} = adminRow;
  await context.database.transaction().execute(async transaction => {
    const isInserted = await insertOrganisation(transaction, {
      id: orgId,
      orgCode,
      name,
      clockDefaults: STATUTORY_CLOCK_DEFAULTS,
      bankHolidays: [...ENGLAND_AND_WALES_BANK_HOLIDAYS],
      wrappedDataKey: context.keyring.createWrappedDataKey(orgId),
      createdAt: context.getCurrentTime(),
    });
    if (!isInserted) {
      throw createFieldError('org_code_taken', 'orgCode');
    }
    await insertUser(transaction, adminRow);
  });
  await runAdminChange(
    context,
    createUserPrincipal({...adminRow, disabled: false}),
    ({addLogEntry}) => addLogEntry('Created the organisation'),
  );
  return getOrganisation(context, orgId);
}

export async function createOrganisation(
  context: Context,
  {name, orgCode, admin, signupCode = ''}: NewOrganisation,
): Promise<Organisation> {
  if (context.signupCode !== null && !isSameSecret(signupCode, context.signupCode)) {
    throw createFieldError('invalid_signup_code', 'signupCode');
  }
  const adminRow = await buildUserRow(randomUUID(), {...admin, role: 'admin'});
  return saveNewOrganisation(context, {name, orgCode}, adminRow);
}

export function getSetupProgress(context: Context, orgId: string): Promise<SetupProgress> {
  return selectSetupProgress(context.database, orgId);
}

export function dismissSetup(context: Context, orgId: string): Promise<void> {
  return updateOrganisation(context.database, orgId, {isSetupDismissed: true});
}
