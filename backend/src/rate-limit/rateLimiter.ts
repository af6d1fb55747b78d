import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../app/dependencies';
import { computeKeyedHash } from '../crypto/secrets';
import { ApiError } from '../http/apiError';

const WINDOW_SECONDS = { minute: 60, hour: 3600, day: 86_400 };

interface RateLimit {
  /** Limiters with the same name share their counters, across instances too. */
  name: string;
  maxCount: number;
  per: keyof typeof WINDOW_SECONDS;
}

/** Counts one request by `subject`, and throws `rate_limited` past the limit. */
type RateLimiter = (subject: string) => Promise<void>;

export function createRateLimiter(
  { dataSource, settings }: ServerContext,
  { name, maxCount, per }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: WINDOW_SECONDS[per],
  });

  return async subject => {
    const key = computeKeyedHash(settings.SECRET_KEY, name, subject).toString('base64url');
    await limiter.consume(key).catch(rejection => {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'rate_limited',
        `Too many requests: the limit is ${maxCount} per ${per}.`,
        {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        },
      );
    });
  };
}

/** Returns an IPv4 address whole, and an IPv6 address as the /64 prefix that one subscriber holds. */
function getNetworkPrefix(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export function limitByClientAddress(context: ServerContext, limit: RateLimit): RequestHandler {
  const countRequest = createRateLimiter(context, limit);
  return async (request, _response, next) => {
    await countRequest(getNetworkPrefix(request.ip ?? ''));
    next();
  };
}
