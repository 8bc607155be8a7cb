import { found } from '@aplomb/domain/api/problem';
import { type Break, runningBreak, spanTaken } from '@aplomb/domain/presence/breaks';
import { presenceProblems } from '@aplomb/domain/presence/problems';
import type { Acting, Tenant } from '../../db/tenant';
import { deviceTime } from '../interventions/events';
import { signal } from '../live/signal';

function announce(tenant: Tenant, { userId }: Break): Promise<void> {
  return signal(tenant, 'availability', { office: true, userIds: [userId] });
}

async function close(tenant: Tenant, pause: Break, at: string): Promise<Break> {
  const { end } = spanTaken({ ...pause, end: null }, at, tenant.company.timeZone);
  await tenant.db.updateTable('breaks').set({ end }).where('id', '=', pause.id).execute();
  await announce(tenant, pause);
  return { ...pause, end };
}

/** Ends at midnight the breaks that nobody ended, and returns those that still run. */
export async function closeForgottenBreaks(tenant: Tenant): Promise<Break[]> {
  const open = await tenant.db.selectFrom('breaks').selectAll().where('end', 'is', null).execute();
  const running = [];
  for (const pause of open) {
    if (runningBreak([pause], tenant.now, tenant.company.timeZone)) running.push(pause);
    else await close(tenant, pause, tenant.now);
  }
  return running;
}

export async function startBreak(
  acting: Acting,
  { id, start }: { id?: string; start?: string },
): Promise<Break> {
  const running = await closeForgottenBreaks(acting);
  if (running.some(({ userId }) => userId === acting.user.id)) throw presenceProblems.breakOpen();
  const pause = await acting.db
    .insertInto('breaks')
    .values({ id, start: deviceTime(acting, start) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(acting, pause);
  return pause;
}

/** An end that arrives late still shortens a break that midnight has closed. None lengthens one. */
export async function endBreak(
  acting: Acting,
  { id, end }: { id: string; end?: string },
): Promise<Break> {
  const pause = found(
    await acting.db
      .selectFrom('breaks')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', acting.user.id)
      .executeTakeFirst(),
  );
  const at = deviceTime(acting, end);
  if (at < pause.start) throw presenceProblems.endsBeforeStart();
  return pause.end && pause.end <= at ? pause : close(acting, pause, at);
}
