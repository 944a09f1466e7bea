import type {Context} from '../../dependencies';
import {ApiError, createFieldError} from '../../http/errors';
import {getOrganisation} from '../organisations/service';
import {updateUser} from '../users/queries';
import type {User} from '../users/schemas';
import {getUserAccount} from '../users/service';
import type {LoginAttempt} from './loginLimiter';
import {hashPassword, verifyPassword} from './passwords';
import type {SessionPrincipal} from './principal';
import {findAccount, revokeSessions} from './queries';
import type {Credentials, PasswordChange} from './schemas';

async function findUserByPassword(
  context: Context,
  attempt: LoginAttempt,
  password: string,
): Promise<User | null> {
  const account = await findAccount(context.database, attempt.orgCode, attempt.username);
  const isValid = await context.loginLimiter.limitAttempt(attempt, () =>
    verifyPassword(password, account?.passwordHash),
  );
  if (!account || !isValid) {
    return null;
  }
  const {passwordHash, ...user} = account;
  return user;
}

export async function authenticateWithPassword(
  context: Context,
  {orgCode, username, password}: Omit<Credentials, 'deviceName'>,
  ipAddress: string | undefined,
): Promise<User> {
  const user = await findUserByPassword(context, {orgCode, username, ipAddress}, password);
  if (!user) {
    throw new ApiError('invalid_credentials');
  }
  return user;
}

export async function changePassword(
  context: Context,
  {orgId, user, sessionId}: SessionPrincipal,
  {currentPassword, newPassword}: PasswordChange,
  ipAddress: string | undefined,
): Promise<void> {
  const {orgCode} = await getOrganisation(context, orgId);
  const attempt = {orgCode, username: user.username, ipAddress};
  if (!(await findUserByPassword(context, attempt, currentPassword))) {
    // Not a 401, which a client would take for an expired access token.
    throw createFieldError(
      'validation_failed',
      'currentPassword',
      'That is not your current password',
    );
  }
  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction().execute(async transaction => {
    await updateUser(transaction, orgId, user.id, {passwordHash});
    const {devices} = await getUserAccount(context, orgId, user.id, transaction);
    const otherDevices = devices.filter(({id}) => id !== sessionId);
    await revokeSessions(transaction, orgId, otherDevices);
  });
}
