import {randomBytes} from 'node:crypto';
import {addHours} from '@dewmark/domain';

const TOKEN_BYTES = 32;

/** Keyed by the column that stores the token's hash. */
const TOKEN_LIFETIME_HOURS = {
  accessTokenHash: 1,
  refreshTokenHash: 30 * 24,
  cookieHash: 12,
};

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns the instant after which a token must have been issued to be valid at `now`. */
export function getExpiryCutoff(column: keyof typeof TOKEN_LIFETIME_HOURS, now: string): string {
  return addHours(now, -TOKEN_LIFETIME_HOURS[column]);
}
