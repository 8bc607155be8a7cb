import { accessProblems } from '@aplomb/domain/access/problems';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Exchange } from '../../http/route';
import { sha256 } from '../../services/secrets';

const WINDOW_SEC = 15 * 60;
const TRIES_PER_ACCOUNT = 8;
const TRIES_PER_ADDRESS = 100;

/** Counts one try, and returns the way to take it back. */
async function spendTry(
  { services }: Exchange,
  subject: string,
  points: number,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: services.database.shared,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points,
    duration: WINDOW_SEC,
  });
  const key = sha256(subject);
  await limiter.consume(key).catch((refusal: unknown) => {
    throw refusal instanceof RateLimiterRes
      ? accessProblems.tooManyTries(Math.ceil(refusal.msBeforeNext / 1000))
      : refusal;
  });
  return () => limiter.reward(key);
}

/**
 * Counts against the account first: once it is shut, further tries cost the address nothing, so one
 * person cannot lock out the colleagues who share it.
 */
export async function countTry(
  exchange: Exchange,
  account: string,
): Promise<(() => Promise<unknown>)[]> {
  return [
    await spendTry(exchange, account, TRIES_PER_ACCOUNT),
    await spendTry(exchange, `address ${exchange.request.ip}`, TRIES_PER_ADDRESS),
  ];
}

/** Limits failures. A try is counted before it runs, so that guesses sent together all count. */
export async function limitTries<Result>(
  exchange: Exchange,
  account: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const refunds = await countTry(exchange, account);
  const result = await attempt();
  await Promise.all(refunds.map((refund) => refund()));
  return result;
}
