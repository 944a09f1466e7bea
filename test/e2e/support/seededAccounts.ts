import type {Role} from '@dewmark/domain';
import accounts from '../../../dev/accounts.json';
import type {Credentials} from './device';

/** Every test in a run shares the seeded organisation, so only read from it. */
export function getSeededAccount(role: Role): Credentials {
  const user = accounts.users.find(account => account.role === role);
  if (!user) {
    throw new Error(`dev/accounts.json has no user with role "${role}"`);
  }
  return {orgCode: accounts.orgCode, username: user.username, password: user.password};
}
