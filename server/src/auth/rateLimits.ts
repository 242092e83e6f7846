import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError, RateLimitError } from '../http/errors.js';
import { hashToken } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;

// A whole site may share one IP address, so the limits per address are the highest.
const MAX_COUNT_BY_RULE = {
  signInPerAccountAndAddress: 10,
  signInPerAccount: 50,
  signInPerAddress: 1000,
  setPasswordPerAddress: 100,
  forgotPasswordPerAccount: 3,
  forgotPasswordPerAddress: 100,
} as const;

export interface RateLimit {
  rule: keyof typeof MAX_COUNT_BY_RULE;
  subject: string;
}

export function getSignInLimits(email: string, ipAddress: string): RateLimit[] {
  return [
    { rule: 'signInPerAccountAndAddress', subject: `${email} ${ipAddress}` },
    { rule: 'signInPerAccount', subject: email },
    { rule: 'signInPerAddress', subject: ipAddress },
  ];
}

function createLimiter(pool: pg.Pool, rule: RateLimit['rule']): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule,
    points: MAX_COUNT_BY_RULE[rule],
    duration: WINDOW_SECONDS,
  });
}

async function assertBelowLimits(pool: pg.Pool, limits: RateLimit[]): Promise<void> {
  for (const { rule, subject } of limits) {
    const counter = await createLimiter(pool, rule).get(hashToken(subject));
    if (counter?.remainingPoints === 0) {
      throw new RateLimitError(counter.msBeforeNext);
    }
  }
}

/**
 * Counts one attempt against each of `limits` in order, and throws at the first that it exceeds.
 * The later limits are then not charged, so one blocked client cannot exhaust a shared limit.
 */
export async function countAttempt(pool: pg.Pool, limits: RateLimit[]): Promise<void> {
  for (const { rule, subject } of limits) {
    const counter = await createLimiter(pool, rule).penalty(hashToken(subject));
    if (counter.consumedPoints > MAX_COUNT_BY_RULE[rule]) {
      throw new RateLimitError(counter.msBeforeNext);
    }
  }
}

/** Runs `verify`, which has no side effects, and counts the attempt if it throws an `ApiError`. */
export async function limitFailures<Result>(
  pool: pg.Pool,
  limits: RateLimit[],
  verify: () => Promise<Result>,
): Promise<Result> {
  await assertBelowLimits(pool, limits);
  const result = await verify().catch(async (error: unknown) => {
    if (error instanceof ApiError) {
      await countAttempt(pool, limits);
    }
    throw error;
  });
  // Concurrent guesses all pass the first check. This one hides a correct guess among them.
  await assertBelowLimits(pool, limits);
  return result;
}
