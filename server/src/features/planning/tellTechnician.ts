import { isDeepStrictEqual } from 'node:util';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { readCustomer, readSite } from '../customers/queries';
import type { EventListener } from '../interventions/events';
import { readJob } from '../interventions/queries';
import { type Notice, notifyStaff } from '../notifications/staff';
import { announce, changesThePlan } from './announcements';
import { watchForSeen } from './seen';

const headlines = {
  assignment_new: both('New job', 'Nouvelle intervention'),
  assignment_emergency: both('Emergency', 'Urgence'),
  assignment_moved: both('Job changed', 'Intervention modifiée'),
  assignment_withdrawn: both('Job withdrawn', 'Intervention retirée'),
  assignment_cancelled: both('Job cancelled', 'Intervention annulée'),
};

/** Long enough to drag again or undo. A first assignment or an emergency does not wait. */
const SETTLE_MIN = 0.25;

function noticeOf(
  { company }: Tenant,
  job: Intervention,
  template: keyof typeof headlines,
  at: string,
): Notice {
  return {
    template,
    interventionId: job.id,
    priority: job.priority === 'emergency' ? 'high' : 'normal',
    title: inEachLanguage((language) => `${headlines[template][language]} · ${job.title}`),
    body: inEachLanguage((language) => {
      const { shortWeekday, time } = formatsFor(language, company.timeZone);
      return `${shortWeekday(at)}, ${time(at)} · ${job.customerName}, ${job.siteAddress}`;
    }),
  };
}

/** Whoever loses a job hears of the site that they knew, not of one that it has moved to. */
async function asLastKnown(
  tenant: Tenant,
  job: Intervention,
  siteId: string | null,
): Promise<Intervention> {
  if (!siteId || siteId === job.siteId) return job;
  const { address, customerId } = await readSite(tenant, siteId);
  const { name } = await readCustomer(tenant, customerId);
  return { ...job, title: job.number, customerName: name, siteAddress: address };
}

export const tellTechnician: Task<{ id: string; byUserId?: string }> = {
  name: 'tell_technician',
  run: ({ transact }, { id, byUserId }) =>
    transact(async (tenant) => {
      const job = await readJob(tenant, id);
      const { before, after } = await announce(tenant, job, 'technician');
      if (isDeepStrictEqual(before, after)) return;

      const sameTechnician = before.toldId === after.toldId;
      if (before.toldId && before.plannedStart && !sameTechnician && before.toldId !== byUserId) {
        const template =
          job.status === 'cancelled' ? 'assignment_cancelled' : 'assignment_withdrawn';
        await notifyStaff(tenant, before.toldId, {
          ...noticeOf(
            tenant,
            await asLastKnown(tenant, job, before.siteId),
            template,
            before.plannedStart,
          ),
          link: '/today',
        });
      }
      if (after.toldId && after.plannedStart && job.status !== 'completed') {
        const fresh = job.priority === 'emergency' ? 'assignment_emergency' : 'assignment_new';
        const raised = before.priority === 'normal' && after.priority === 'emergency';
        const template = sameTechnician && !raised ? 'assignment_moved' : fresh;
        await notifyStaff(tenant, after.toldId, {
          ...noticeOf(tenant, job, template, after.plannedStart),
          link: `/jobs/${job.id}`,
        });
        await watchForSeen(tenant, job, after.plannedStart);
      }
    }),
};

export const tellTechnicianOfChanges: EventListener = async (tenant, job, event) => {
  if (!changesThePlan(event)) return;
  const wasBooked =
    event.type === 'changed' && event.facts.before.technicianId && event.facts.before.plannedStart;
  const runAt =
    wasBooked && job.priority === 'normal' ? addMinutes(tenant.now, SETTLE_MIN) : undefined;
  await enqueue(
    tenant,
    tellTechnician,
    { id: job.id, byUserId: tenant.user?.id },
    { runAt, key: job.id },
  );
};
