import type {PhotoSize} from '../api/types';
import {queryRow, type Sql} from './database';

/**
 * - `unsent`: this device has the only copy.
 * - `uploaded`: the server has it, but no acknowledged seal or event refers to it yet.
 * - `evictable`: it can be downloaded again.
 */
export type PhotoState = 'unsent' | 'uploaded' | 'evictable';

export interface StoredPhoto {
  id: string;
  caseId: string;
  state: PhotoState;
}

/** Stores one size of a photo. A photo that is already stored keeps its state. */
export async function savePhotoBytes(
  sql: Sql,
  photo: StoredPhoto,
  size: PhotoSize,
  bytes: Uint8Array,
): Promise<void> {
  await sql.query('INSERT OR IGNORE INTO photos (id, case_id, state) VALUES (?, ?, ?)', [
    photo.id,
    photo.caseId,
    photo.state,
  ]);
  await sql.query(
    'REPLACE INTO photo_blobs (photo_id, size, byte_count, bytes) VALUES (?, ?, ?, ?)',
    [photo.id, size, bytes.length, bytes],
  );
}

export async function findPhotoBytes(
  sql: Sql,
  photoId: string,
  size: PhotoSize,
): Promise<Uint8Array | null> {
  const [row] = await sql.query<{bytes: Uint8Array}>(
    'SELECT bytes FROM photo_blobs WHERE photo_id = ? AND size = ?',
    [photoId, size],
  );
  return row?.bytes ?? null;
}

/** Returns the photos of a case that must not be evicted. */
export function listPinnedPhotos(sql: Sql, caseId: string): Promise<StoredPhoto[]> {
  return sql.query(
    "SELECT id, case_id AS caseId, state FROM photos WHERE case_id = ? AND state <> 'evictable'",
    [caseId],
  );
}

export async function setPhotoState(sql: Sql, photoId: string, state: PhotoState): Promise<void> {
  await sql.query('UPDATE photos SET state = ? WHERE id = ?', [state, photoId]);
}

/** Marks as unsent each photo whose original is stored, and returns the ids of the others. */
export async function markPhotosUnsent(sql: Sql, photoIds: readonly string[]): Promise<string[]> {
  const unavailableIds: string[] = [];
  for (const photoId of photoIds) {
    const rows = await sql.query(
      "SELECT 1 FROM photo_blobs WHERE photo_id = ? AND size = 'original'",
      [photoId],
    );
    if (rows.length > 0) {
      await setPhotoState(sql, photoId, 'unsent');
    } else {
      unavailableIds.push(photoId);
    }
  }
  return unavailableIds;
}

export async function deletePhoto(sql: Sql, photoId: string): Promise<void> {
  await sql.query('DELETE FROM photos WHERE id = ?', [photoId]);
}

/** Deletes evictable originals, oldest first, until they total at most `maxByteCount`. */
export async function evictOriginals(sql: Sql, maxByteCount: number): Promise<void> {
  await sql.query(
    `DELETE FROM photo_blobs WHERE sequence IN (
       SELECT sequence FROM (
         SELECT sequence, sum(byte_count) OVER (ORDER BY sequence DESC) AS total_byte_count
         FROM photo_blobs JOIN photos ON photos.id = photo_id
         WHERE size = 'original' AND state = 'evictable'
       ) WHERE total_byte_count > ?
     )`,
    [maxByteCount],
  );
}

export interface StorageUsage {
  /** The size of the user's database, photos included. */
  totalByteCount: number;
  photoByteCount: number;
  unsentPhotoByteCount: number;
}

export function getStorageUsage(sql: Sql): Promise<StorageUsage> {
  return queryRow(
    sql,
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS totalByteCount,
       total(byte_count) AS photoByteCount,
       total(byte_count) FILTER (WHERE state = 'unsent') AS unsentPhotoByteCount
     FROM photo_blobs JOIN photos ON photos.id = photo_id`,
  );
}
