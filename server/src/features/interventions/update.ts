import { isDeepStrictEqual } from 'node:util';
import { problems } from '@aplomb/domain/api/problem';
import type { Intervention, InterventionChanges } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import {
  isClosed,
  mustBeSeenAgain,
  statusAfterPlanning,
} from '@aplomb/domain/interventions/status';
import type { Diff } from '../../db/tables';
import type { Tenant } from '../../db/tenant';
import { withTradeChanges } from '../trades/jobDefaults';
import { customerOfSite } from './create';
import { bookingOf, recordEvent } from './events';
import { holdJob, saveJob } from './queries';

type Field = keyof Intervention;

/** The timeline shows these by name, as they read on the day. */
const shownAs: Partial<Record<Field, Field>> = {
  customerId: 'customerName',
  siteId: 'siteAddress',
};

export function checkVersion(job: Intervention, version: number | undefined): void {
  if (version !== undefined && version !== job.version) throw problems.staleVersion();
}

/** `diff` holds what really changed, which may be less than what was sent. */
export async function editJob(
  tenant: Tenant,
  { id, version, status: claimedStatus, ...sent }: InterventionChanges,
): Promise<{ job: Intervention; diff: Diff }> {
  const before = await holdJob(tenant, id);
  checkVersion(before, version);
  if (isClosed(before.status)) throw jobProblems.closed(before.status);

  const given = await withTradeChanges(tenant, before, sent);
  const changes = { ...given, title: given.title || before.title };
  if (given.siteId || given.customerId) {
    changes.customerId = await customerOfSite(
      tenant,
      given.siteId ?? before.siteId,
      given.customerId,
    );
  }
  const wanted = { ...before, ...changes };
  const fields = (Object.keys(changes) as Field[]).filter(
    (field) => !isDeepStrictEqual(before[field], wanted[field]),
  );
  const status = statusAfterPlanning(before, wanted, tenant.now, tenant.company.timeZone);
  if (claimedStatus && claimedStatus !== status && claimedStatus !== before.status)
    throw jobProblems.statusNotEditable();
  if (fields.length === 0) return { job: before, diff: {} };

  const job = await saveJob(tenant, id, {
    ...changes,
    status,
    seenAt: mustBeSeenAgain(before, wanted) ? null : before.seenAt,
    enRouteAt: status === before.status ? before.enRouteAt : null,
  });

  const diffOf = (named: Field[]): Diff =>
    Object.fromEntries(named.map((field) => [field, { from: before[field], to: job[field] }]));
  const shown = fields
    .filter((field) => field !== 'technicianId')
    .map((field) => shownAs[field] ?? field);
  const formerSiteId = fields.includes('siteId') ? before.siteId : undefined;
  await recordEvent(tenant, job, {
    type: 'changed',
    facts: { fields, before: bookingOf(before), after: bookingOf(job), formerSiteId },
    changes: diffOf(shown),
  });
  return { job, diff: diffOf(fields) };
}

export async function updateJob(
  tenant: Tenant,
  changes: InterventionChanges,
): Promise<Intervention> {
  return (await editJob(tenant, changes)).job;
}
