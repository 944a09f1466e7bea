import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {Property} from './schemas';

const PROPERTY_COLUMNS = ['uprn', 'address', 'lat', 'lng'] as const;
/** Always true. A query needs it to use the partial index on (org_id, revision, uprn). */
const SYNC_INDEX_PREDICATE = sql<boolean>`revision > 0`;

export function findProperty(
  database: Database,
  orgId: string,
  uprn: string,
): Promise<Property | undefined> {
  return database
    .selectFrom('properties')
    .select(PROPERTY_COLUMNS)
    .where('orgId', '=', orgId)
    .where('uprn', '=', uprn)
    .executeTakeFirst();
}

/** The lateral join forces one index probe per UPRN; `= ANY` would scan a newly imported register. */
export async function selectPropertiesByUprn(
  database: Database,
  orgId: string,
  uprns: string[],
): Promise<Map<string, Property>> {
  const {rows: properties} = await sql<Property>`
    SELECT property.*
    FROM unnest(${uprns}::text[]) AS requested_uprn, LATERAL (
      SELECT uprn, address, lat, lng FROM properties
      WHERE org_id = ${orgId} AND uprn = requested_uprn
      LIMIT 1
    ) AS property
  `.execute(database);
  return new Map(properties.map(property => [property.uprn, property]));
}

/** Returns whether the register or any case has `uprn`. */
export async function isKnownUprn(
  database: Database,
  orgId: string,
  uprn: string,
): Promise<boolean> {
  const selectUprn = (table: 'properties' | 'cases') =>
    database.selectFrom(table).select('uprn').where('orgId', '=', orgId).where('uprn', '=', uprn);
  const rows = await selectUprn('properties').union(selectUprn('cases')).execute();
  return rows.length > 0;
}

export function selectChangedProperties(
  database: Database,
  orgId: string,
  after: {revision: number; uprn: string},
  limit: number,
) {
  return database
    .selectFrom('properties')
    .select([...PROPERTY_COLUMNS, 'revision'])
    .where('orgId', '=', orgId)
    .where(SYNC_INDEX_PREDICATE)
    .where(sql<boolean>`(revision, uprn) > (${after.revision}, ${after.uprn})`)
    .orderBy('revision')
    .orderBy('uprn')
    .limit(limit)
    .execute();
}

/** UPRNs in `properties` must be distinct. An unchanged row keeps its revision. */
export async function upsertProperties(
  database: Database,
  orgId: string,
  properties: Property[],
): Promise<void> {
  await sql`
    WITH counter AS (
      UPDATE property_counters SET revision = revision + 1 WHERE org_id = ${orgId}
      RETURNING org_id, revision
    )
    INSERT INTO properties (org_id, revision, uprn, address, lat, lng)
    SELECT org_id, revision, uprn, address, lat, lng
    FROM counter, json_to_recordset(${JSON.stringify(properties)})
      AS property(uprn text, address text, lat float8, lng float8)
    ON CONFLICT (org_id, uprn) DO UPDATE
    SET (revision, address, lat, lng) =
      (excluded.revision, excluded.address, excluded.lat, excluded.lng)
    WHERE (properties.address, properties.lat, properties.lng)
      IS DISTINCT FROM (excluded.address, excluded.lat, excluded.lng)
  `.execute(database);
}
