import type { Services } from '../services/services';

const CHECK_MS = 5000;
const SILENCE = '20 seconds';

/**
 * Frees the tasks of a copy that was killed, which the queue alone would hold for four hours.
 * `busyAs` gives this copy's worker id while it has tasks running. Returns the way to stop.
 */
export function freeAbandonedTasks(
  { database: { shared }, log }: Services,
  busyAs: () => string | null | undefined,
): () => void {
  const check = async (): Promise<void> => {
    const id = busyAs();
    if (id)
      await shared.query(
        'insert into busy_workers values ($1, now()) on conflict (id) do update set seen_at = now()',
        [id],
      );
    await shared.query('delete from busy_workers where seen_at < now() - $1::interval', [SILENCE]);
    await shared.query(
      `select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
       where locked_by is not null and locked_by not in (select id from busy_workers)
       group by locked_by having max(locked_at) < now() - $1::interval`,
      [SILENCE],
    );
  };
  const timer = setInterval(
    () => check().catch(() => log.warn('Abandoned tasks could not be checked')),
    CHECK_MS,
  );
  return () => clearInterval(timer);
}
