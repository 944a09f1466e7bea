import {randomUUID} from 'node:crypto';
import {ENGLAND_AND_WALES_BANK_HOLIDAYS, STATUTORY_CLOCK_DEFAULTS} from '@dewmark/domain';
import {isSameSecret} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {createFieldError} from '../../http/errors';
import {insertUser} from '../users/queries';
import {buildUserRow} from '../users/service';
import {insertOrganisation, selectOrganisation} from './queries';
import type {NewOrganisation, Organisation} from './schemas';

export async function getOrganisation(context: Context, orgId: string): Promise<Organisation> {
  const organisation = await selectOrganisation(context.database, orgId);
  return {...organisation, signingKeys: context.signer.publicKeys};
}

export async function createOrganisation(
  context: Context,
  {name, orgCode, admin, signupCode = ''}: NewOrganisation,
): Promise<Organisation> {
  if (context.signupCode !== null && !isSameSecret(signupCode, context.signupCode)) {
    throw createFieldError('invalid_signup_code', 'signupCode');
  }
  const orgId = randomUUID();
  const adminRow = await buildUserRow(orgId, {...admin, role: 'admin'});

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
  return getOrganisation(context, orgId);
}
