import { sql } from 'kysely';
import type { Tenant } from '../db/tenant';
import type { Services } from '../services/services';

/** One run of a task, for one company. It may be repeated after a crash. */
export interface Run {
  services: Services;
  companyId: string;
  isLastAttempt: boolean;
  transact<Result>(work: (tenant: Tenant) => Promise<Result>): Promise<Result>;
}

/** Payloads hold ids alone, never personal data: erasure does not search the queue. */
export interface Task<Payload = unknown> {
  name: string;
  maxAttempts?: number;
  /** A crontab line, in UTC. The task then also runs by itself, for every company. */
  every?: string;
  run(run: Run, payload: Payload): Promise<unknown>;
}

interface Timing {
  runAt?: string;
  /** Replaces a waiting task of the same name and key. */
  key?: string;
}

export const DEFAULT_ATTEMPTS = 25;

/** Queues a task with the transaction: it runs only if the change that asked for it commits. */
export async function enqueue<Payload>(
  { db }: Tenant,
  task: Task<Payload>,
  payload: Payload,
  { runAt, key }: Timing = {},
): Promise<void> {
  const values = [
    task.name,
    JSON.stringify(payload ?? null),
    runAt ?? null,
    task.maxAttempts ?? DEFAULT_ATTEMPTS,
    key ?? null,
  ];
  await sql`select enqueue_task(${sql.join(values)})`.execute(db);
}
