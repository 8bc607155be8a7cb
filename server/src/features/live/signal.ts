import type { Topic } from '@aplomb/domain/notifications/live';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';

export const LIVE_CHANNEL = 'live';

export interface Audience {
  everyone?: boolean;
  office?: boolean;
  userIds?: (string | null)[];
}

/** `access` ends the streams of those named, so that they come back under their new rights. */
export interface Signal extends Audience {
  companyId: string;
  topic: Topic | 'access';
}

/** Tells open screens, on every copy of the server, once the transaction commits. */
export async function signal(
  { db, company }: Tenant,
  topic: Signal['topic'],
  audience: Audience,
): Promise<void> {
  const message: Signal = { companyId: company.id, topic, ...audience };
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(message)})`.execute(db);
}
