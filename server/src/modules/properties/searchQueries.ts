import {parseUprn} from '@dewmark/domain';
import {expressionBuilder, sql} from 'kysely';
import type {Database} from '../../db/connection';
import {matchesEveryWord} from '../../db/expressions';
import type {Tables} from '../../db/tables';
import type {PropertyListQuery} from './schemas';

function buildOpenCaseQuery() {
  return expressionBuilder<Tables, 'properties'>()
    .selectFrom('cases')
    .whereRef('cases.orgId', '=', 'properties.orgId')
    .whereRef('cases.uprn', '=', 'properties.uprn')
    .where('cases.status', '<>', 'closed');
}

function buildSearchCondition(search: string) {
  const parsedUprn = parseUprn(search);
  return parsedUprn.isValid
    ? sql<boolean>`(${matchesEveryWord(parsedUprn.uprn)} OR ${matchesEveryWord(search)})`
    : matchesEveryWord(search);
}

function buildMatchQuery(database: Database, orgId: string, {search, filter}: PropertyListQuery) {
  return database
    .selectFrom('properties')
    .where('orgId', '=', orgId)
    .$if(search !== '', query => query.where(buildSearchCondition(search)))
    .$if(filter === 'noPin', query => query.where('lat', 'is', null))
    .$if(filter === 'openCases', query =>
      query.where(builder => builder.exists(buildOpenCaseQuery().select('cases.id'))),
    );
}

export function selectPropertyPage(database: Database, orgId: string, query: PropertyListQuery) {
  const openCaseCount = buildOpenCaseQuery().select(({fn}) => fn.countAll<number>().as('count'));
  return buildMatchQuery(database, orgId, query)
    .select([
      'uprn',
      'address',
      'lat',
      'lng',
      openCaseCount.$asScalar().$notNull().as('openCaseCount'),
    ])
    .where('uprn', '>', query.cursor?.uprn ?? '')
    .orderBy('uprn')
    .limit(query.limit)
    .execute();
}

export async function countProperties(
  database: Database,
  orgId: string,
  query: PropertyListQuery,
): Promise<number> {
  const {count} = await buildMatchQuery(database, orgId, query)
    .select(({fn}) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
