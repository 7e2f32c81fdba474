import { getConnInfo } from '@hono/node-server/conninfo';
import { AppError } from '@local-seo/core/errors';
import { getTableName } from 'drizzle-orm';
import type { Context } from 'hono';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Deps } from '../../deps';
import { rateLimits } from '../schema';

/** Each trusted proxy appends one address; whatever stands before theirs is the caller's claim. */
function clientAddress(http: Context, trustedProxies: number) {
  const forwarded = http.req.header('x-forwarded-for')?.split(',') ?? [];
  const address = trustedProxies > 0 ? forwarded.at(-trustedProxies) : undefined;
  return (address?.trim() ?? getConnInfo(http).remote.address ?? '').slice(0, 45);
}

/** A limit on calls a minute, for each user or else each address, that holds across processes. */
export function rateLimit({ db, config }: Deps, name: string, perMinute: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: perMinute,
    duration: 60,
    // Once past the limit, a caller is refused without asking the database.
    inMemoryBlockOnConsumed: perMinute + 1,
  });
  return async (http: Context, userId?: string) => {
    try {
      await limiter.consume(userId ?? clientAddress(http, config.TRUSTED_PROXIES));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw new AppError('unavailable');
      http.header('Retry-After', String(Math.ceil(refusal.msBeforeNext / 1000)));
      throw new AppError('rate_limited');
    }
  };
}
