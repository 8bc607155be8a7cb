import type { Received } from '@aplomb/domain/api/endpoint';
import { runningBreak, spanTaken } from '@aplomb/domain/presence/breaks';
import type { presenceEndpoints } from '@aplomb/domain/presence/endpoints';
import type { LocationFix } from '@aplomb/domain/presence/locationFix';
import { presenceProblems } from '@aplomb/domain/presence/problems';
import {
  allowsSharing,
  ARRIVAL_NEWS_MIN,
  FIXES_KEPT_DAYS,
  isAtSite,
} from '@aplomb/domain/presence/sharing';
import { addMinutes, minutesBetween } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import type { Acting, Tenant } from '../../db/tenant';
import { readSite } from '../customers/queries';
import { haltedAt } from '../field/halt';
import { holdOwnJob } from '../interventions/access';
import { deviceTime } from '../interventions/events';
import { selectJobs } from '../interventions/queries';
import { signal } from '../live/signal';
import { textArrival } from './arrivalText';
import { breaksWithin } from './queries';

async function touchesBreak(acting: Acting, at: string): Promise<boolean> {
  const { user, now, company } = acting;
  const breaks = await breaksWithin(acting, { start: at, end: addMinutes(now, 1) });
  const own = breaks.filter(({ userId }) => userId === user.id);
  if (runningBreak(own, now, company.timeZone)) return true;
  return own
    .map((pause) => spanTaken(pause, now, company.timeZone))
    .some(({ start, end }) => start <= at && at < end);
}

export async function addFix(
  acting: Acting,
  input: Received<typeof presenceEndpoints.addFix>,
): Promise<LocationFix> {
  const { db, user, now } = acting;
  const at = deviceTime(acting, input.at);
  const named = input.interventionId ? await holdOwnJob(acting, input.interventionId) : null;
  const underWay = await selectJobs(db)
    .select(haltedAt)
    .where('technicianId', '=', user.id)
    .where(sql<boolean>`status in ('en_route', 'in_progress')`)
    .orderBy('enRouteAt', 'desc')
    .execute();
  const job = underWay.find((own) => allowsSharing(own, now) && (!named || named.id === own.id));
  if (!job || (await touchesBreak(acting, at))) throw presenceProblems.notSharing();

  const fix = await db
    .insertInto('locationFixes')
    .values({ ...input, interventionId: job.id, at })
    .returningAll()
    .executeTakeFirstOrThrow();
  await signal(acting, 'positions', { office: true, userIds: [user.id] });
  const approaching = job.status === 'en_route' && minutesBetween(at, now) <= ARRIVAL_NEWS_MIN;
  if (approaching && isAtSite(fix, await readSite(acting, job.siteId)))
    await textArrival(acting, job, at);
  return fix;
}

export function deleteOldFixes({ db, now }: Tenant): Promise<unknown> {
  return db
    .deleteFrom('locationFixes')
    .where('at', '<', addMinutes(now, -FIXES_KEPT_DAYS * 24 * 60))
    .execute();
}
