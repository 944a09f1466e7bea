import {createHash, timingSafeEqual} from 'node:crypto';

/** Returns the lower-case hex digest. Text is hashed as UTF-8, and chunks as if joined. */
export function computeSha256(data: string | Buffer | Buffer[]): string {
  const hash = createHash('sha256');
  [data].flat().forEach(chunk => hash.update(chunk));
  return hash.digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeSha256(first)), Buffer.from(computeSha256(second)));
}
