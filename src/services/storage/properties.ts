import type {RegisteredProperty} from '../api/types';
import type {Sql} from './database';
import {buildSearchCondition, buildSearchText} from './search';

export async function saveProperties(
  sql: Sql,
  properties: readonly RegisteredProperty[],
): Promise<void> {
  const rows = properties.map(property => ({...property, searchText: buildSearchText(property)}));
  await sql.query(
    `REPLACE INTO properties (uprn, search_text, address, lat, lng)
     SELECT value ->> 'uprn', value ->> 'searchText', value ->> 'address', value ->> 'lat', value ->> 'lng'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function searchProperties(
  sql: Sql,
  searchText: string,
  limit: number,
): Promise<RegisteredProperty[]> {
  if (searchText.trim() === '') {
    return [];
  }
  const {text, parameters} = buildSearchCondition(searchText);
  return sql.query(`SELECT uprn, address, lat, lng FROM properties WHERE ${text} LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

export async function findProperty(sql: Sql, uprn: string): Promise<RegisteredProperty | null> {
  const [property] = await sql.query<RegisteredProperty>(
    'SELECT uprn, address, lat, lng FROM properties WHERE uprn = ?',
    [uprn],
  );
  return property ?? null;
}
