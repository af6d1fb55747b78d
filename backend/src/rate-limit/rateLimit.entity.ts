import { EntitySchema } from 'typeorm';

/** The row layout that rate-limiter-flexible requires. */
interface RateLimitRow {
  key: string;
  points: number;
  /** Milliseconds since the Unix epoch. */
  expire: number | null;
}

export const RateLimitEntity = new EntitySchema<RateLimitRow>({
  name: 'rate_limits',
  columns: {
    key: { type: 'text', primary: true },
    points: { type: 'integer' },
    expire: { type: 'bigint', nullable: true },
  },
});
