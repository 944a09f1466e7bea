import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import {ApiError} from '../../http/errors';
import {findProperty, isKnownUprn} from './queries';
import type {Property, PropertyListQuery, PropertyPage} from './schemas';
import {countProperties, selectPropertyPage} from './searchQueries';

export async function listProperties(
  {database}: Context,
  orgId: string,
  query: PropertyListQuery,
): Promise<PropertyPage> {
  const [rows, totalCount] = await Promise.all([
    selectPropertyPage(database, orgId, {...query, limit: query.limit + 1}),
    countProperties(database, orgId, query),
  ]);
  return {...buildPage(rows, query.limit, ({uprn}) => ({uprn})), totalCount};
}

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
