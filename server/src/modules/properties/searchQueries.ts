import {parseUprn} from '@dewmark/domain';
import {expressionBuilder, sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';
import type {PropertyListQuery} from './schemas';

/** Removed from addresses, so that "hx12ab" finds "HX1 2AB" and "johns" finds "John’s". */
const IGNORED_CHARACTERS = " '’";
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

function buildOpenCaseQuery() {
  return expressionBuilder<Tables, 'properties'>()
    .selectFrom('cases')
    .whereRef('cases.orgId', '=', 'properties.orgId')
    .whereRef('cases.uprn', '=', 'properties.uprn')
    .where('cases.status', '<>', 'closed');
}

function buildSearchCondition(search: string) {
  const patterns = (search.match(WORD_PATTERN) ?? []).map(word => `%${word}%`);
  const hasEveryWord = sql<boolean>`translate(address, ${IGNORED_CHARACTERS}, '') ILIKE ALL(${patterns})`;
  const parsedUprn = parseUprn(search);
  return parsedUprn.isValid
    ? sql<boolean>`(starts_with(uprn, ${parsedUprn.uprn}) OR ${hasEveryWord})`
    : hasEveryWord;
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
