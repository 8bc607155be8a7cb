import { problems } from '@aplomb/domain/api/problem';
import type { Request } from 'express';
import type { Acting } from '../db/tenant';
import { sha256 } from '../services/secrets';

export async function onlyOnce<Result>(
  { db, user }: Acting,
  request: Request,
  write: () => Promise<Result>,
): Promise<Result> {
  const header = request.get('idempotency-key');
  if (!header || request.method === 'GET') return write();

  const key = sha256(header);
  const requestHash = sha256(`${request.method} ${request.originalUrl}`);
  // A concurrent repeat waits here until the first request commits or rolls back.
  const claimed = await db
    .insertInto('storedReplies')
    .values({ key, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (claimed) {
    const result = await write();
    await db
      .updateTable('storedReplies')
      .set({ body: JSON.stringify(result) })
      .where('userId', '=', user.id)
      .where('key', '=', key)
      .execute();
    return result;
  }

  const stored = await db
    .selectFrom('storedReplies')
    .select(['requestHash', 'body'])
    .where('userId', '=', user.id)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) throw problems.keyReused();
  if (stored.body === null) throw problems.erased();
  return stored.body as Result;
}
