import type {Database} from '../../db/connection';
import {isAnyOf} from '../../db/expressions';
import type {Tables} from '../../db/tables';

export type PhotoRow = Tables['photos'];

export async function selectPhotos(
  database: Database,
  orgId: string,
  photoIds: string[],
): Promise<PhotoRow[]> {
  if (photoIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('photos')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', photoIds))
    .execute();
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

/** Returns the row that has the id afterwards: `photo`, or one that was inserted first. */
export async function insertPhoto(
  database: Database,
  photo: PhotoRow,
): Promise<PhotoRow | undefined> {
  const insertedRow = await database
    .insertInto('photos')
    .values(photo)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return insertedRow ?? findPhoto(database, photo.orgId, photo.id);
}
