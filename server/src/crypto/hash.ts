import {createHash, timingSafeEqual} from 'node:crypto';

/** Returns the lower-case hex digest. Text is hashed as UTF-8. */
export function computeSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeSha256(first)), Buffer.from(computeSha256(second)));
}
