import { addMinutes } from '@aplomb/domain/time/calendar';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { removeBytes } from './storage';

const UNCLAIMED_KEPT_MIN = 3 * 24 * 60;

export const removeFiles: Task<{ keys: string[] }> = {
  name: 'remove_files',
  run: async (run, { keys }) => {
    for (const key of keys) await removeBytes(run, key);
  },
};

/** The rows go with the transaction; the queue sees to the bytes, even if the store is away. */
export async function discardFiles(tenant: Tenant, which: Expression<SqlBool>): Promise<void> {
  const gone = await tenant.db.deleteFrom('files').where(which).returning('id').execute();
  const keys = gone.map(({ id }) => id);
  if (keys.length > 0) await enqueue(tenant, removeFiles, { keys });
}

/** An upload that no record took may be an erased customer's photo, so it does not stay. */
export const sweepUnclaimed: Task = {
  name: 'sweep_unclaimed_files',
  every: '40 2 * * *',
  run: ({ transact }) =>
    transact((tenant) =>
      discardFiles(
        tenant,
        sql`audience = 'uploader' and created_at < ${addMinutes(tenant.now, -UNCLAIMED_KEPT_MIN)}`,
      ),
    ),
};
