import { Injectable } from '@nestjs/common';
import { lte, sql } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { rateLimits } from '../database/schema';
import { ApiException } from '../errors/ApiException';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

/** Fixed-window counters, kept in the database so that all instances share them. */
@Injectable()
export class RateLimitService {
  constructor(private readonly database: DatabaseService) {}

  /** Counts one request for `key`, and throws `rateLimited` if its window now exceeds `limit`. */
  async countRequest(key: string, limit: number, windowSeconds: number): Promise<void> {
    await this.database.orm.delete(rateLimits).where(lte(rateLimits.expiresAt, sql`now()`));
    const [{ requestCount, retryAfterSeconds }] = await this.database.orm
      .insert(rateLimits)
      .values({
        key,
        requestCount: 1,
        expiresAt: sql`now() + make_interval(secs => ${windowSeconds})`,
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: { requestCount: sql`${rateLimits.requestCount} + 1` },
      })
      .returning({
        requestCount: rateLimits.requestCount,
        retryAfterSeconds: sql<number>`ceil(extract(epoch from ${rateLimits.expiresAt} - now()))::int`,
      });
    if (requestCount > limit) throw new ApiException('rateLimited', { retryAfterSeconds });
  }
}
