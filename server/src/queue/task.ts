import { sql } from 'kysely';
import type { Tenant } from '../db/tenant';
import type { Services } from '../services/services';

/** One run of a task, for one company. It may be repeated after a crash. */
export interface Run {
  services: Services;
  companyId: string;
  /** From 1. A task that throws is tried 25 times, ever more slowly, over about four days. */
  attempt: number;
  transact<Result>(work: (tenant: Tenant) => Promise<Result>): Promise<Result>;
}

/** Payloads hold ids alone, never personal data: erasure does not search the queue. */
export interface Task<Payload = unknown> {
  name: string;
  /** A crontab line, in UTC. The task then also runs by itself, for every company. */
  every?: string;
  run(run: Run, payload: Payload): Promise<unknown>;
}

interface Timing {
  runAt?: string;
  /** Replaces a waiting task of the same name and key. */
  key?: string;
  /** Lets every other task that is due go first. */
  givesWay?: boolean;
}

/** Queues a task with the transaction: it runs only if the change that asked for it commits. */
export async function enqueue<Payload>(
  { db }: Tenant,
  task: Task<Payload>,
  payload: Payload,
  { runAt, key, givesWay }: Timing = {},
): Promise<void> {
  const priority = givesWay ? 1 : 0;
  const values = [task.name, JSON.stringify(payload ?? null), runAt ?? null, priority, key ?? null];
  await sql`select enqueue_task(${sql.join(values)})`.execute(db);
}

/** Why a task failed, for the office. A file's error ends with a path, which is not theirs to see. */
export function reasonOf({ message, code, name }: NodeJS.ErrnoException): string {
  return message.replace(/, \w+ '.*'$/, '') || code || name;
}
