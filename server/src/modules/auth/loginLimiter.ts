import type {Pool} from 'pg';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {computeSha256} from '../../crypto/hash';
import {ApiError} from '../../http/errors';

const WINDOW_SECONDS = 15 * 60;

export interface LoginAttempt {
  orgCode: string;
  username: string;
  ipAddress: string | undefined;
}

/** The tightest limit includes the address, so a stranger's guesses do not lock a user out. */
const FAILURE_LIMITS: {scope: (keyof LoginAttempt)[]; maxFailureCount: number}[] = [
  {scope: ['orgCode', 'username', 'ipAddress'], maxFailureCount: 10},
  {scope: ['orgCode', 'username'], maxFailureCount: 100},
  {scope: ['ipAddress'], maxFailureCount: 200},
];

export interface LoginLimiter {
  /** Returns what `verify` does, counting a falsy result. Throws `rate_limited` past a limit. */
  limitAttempt<Result>(attempt: LoginAttempt, verify: () => Promise<Result>): Promise<Result>;
}

export function createLoginLimiter(pool: Pool): LoginLimiter {
  const limits = FAILURE_LIMITS.map(({scope, maxFailureCount}) => ({
    // Hashed, because a mistyped username is sometimes a password.
    buildKey: (attempt: LoginAttempt) => computeSha256(JSON.stringify(attempt, scope)),
    limiter: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'login_failures',
      tableCreated: true,
      points: maxFailureCount,
      duration: WINDOW_SECONDS,
    }),
  }));

  async function assertWithinLimits(attempt: LoginAttempt): Promise<void> {
    const states = await Promise.all(
      limits.map(({limiter, buildKey}) => limiter.get(buildKey(attempt))),
    );
    const exhaustedState = states.find(state => state?.remainingPoints === 0);
    if (exhaustedState) {
      const retryAfterSeconds = Math.ceil(exhaustedState.msBeforeNext / 1000);
      throw new ApiError('rate_limited', {retryAfterSeconds});
    }
  }

  return {
    async limitAttempt(attempt, verify) {
      await assertWithinLimits(attempt);
      const result = await verify();
      // Parallel guesses all pass the first check. This one withholds their results.
      await assertWithinLimits(attempt);
      if (!result) {
        await Promise.all(limits.map(({limiter, buildKey}) => limiter.penalty(buildKey(attempt))));
      }
      return result;
    },
  };
}
