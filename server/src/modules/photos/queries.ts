import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import {type Placeholders, prepareQuery} from '../../db/preparedQuery';
import type {Tables} from '../../db/tables';

export type PhotoRow = Tables['photos'];

/** The lateral join probes the primary key for each id; `= ANY` would scan a new table. */
const photosQuery = prepareQuery(
  (database, {orgId, photoIds}: Placeholders<{orgId: string; photoIds: string[]}>) =>
    database
      .selectFrom(sql`unnest(${photoIds}::uuid[])`.as('photoId'))
      .crossJoinLateral(
        sql<PhotoRow>`(SELECT * FROM photos WHERE org_id = ${orgId} AND id = photo_id LIMIT 1)`.as(
          'photo',
        ),
      )
      .selectAll('photo'),
);

export async function selectPhotos(
  database: Database,
  orgId: string,
  photoIds: string[],
): Promise<PhotoRow[]> {
  return photoIds.length > 0 ? photosQuery.execute(database, {orgId, photoIds}) : [];
}

/** Returns the photo with the assignee of its case. */
export function findPhoto(database: Database, orgId: string, photoId: string) {
  return database
    .selectFrom('photos')
    .innerJoin('cases', join =>
      join.onRef('cases.orgId', '=', 'photos.orgId').onRef('cases.id', '=', 'caseId'),
    )
    .selectAll('photos')
    .select('assigneeId')
    .where('photos.orgId', '=', orgId)
    .where('photos.id', '=', photoId)
    .executeTakeFirst();
}

const photoInsert = prepareQuery((database, photo: Placeholders<PhotoRow>) =>
  database
    .insertInto('photos')
    .values(photo)
    .onConflict(conflict => conflict.doNothing())
    .returningAll(),
);

/** Returns the row that has the id afterwards: `photo`, or one that was inserted first. */
export async function insertPhoto(
  database: Database,
  photo: PhotoRow,
): Promise<PhotoRow | undefined> {
  const [insertedRow] = await photoInsert.execute(database, photo);
  return insertedRow ?? findPhoto(database, photo.orgId, photo.id);
}
