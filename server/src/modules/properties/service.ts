import type {Context} from '../../dependencies';
import {ApiError} from '../../http/errors';
import {findProperty, isKnownUprn} from './queries';
import type {Property} from './schemas';

export async function getProperty(
  context: Context,
  orgId: string,
  uprn: string,
): Promise<Property> {
  const property = await findProperty(context.database, orgId, uprn);
  if (!property) {
    throw new ApiError('not_found', {detail: 'That UPRN is not in the property register'});
  }
  return property;
}

export async function assertKnownUprn(
  context: Context,
  orgId: string,
  uprn: string,
): Promise<void> {
  if (!(await isKnownUprn(context.database, orgId, uprn))) {
    throw new ApiError('not_found', {detail: 'No property or case has that UPRN'});
  }
}
