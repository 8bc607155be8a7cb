import { waitsToBePlanned } from '@aplomb/domain/interventions/status';
import { addDays, addMinutes, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { enqueue, type Task } from '../../queue/task';
import { customerMessagesHeld } from '../field/conflicts';
import type { EventListener } from '../interventions/events';
import { readJob } from '../interventions/queries';
import { announce, changesThePlan } from '../planning/announcements';
import { sendVisitMessage } from './visitMessage';

/** How long a booking must stand still before the customer hears of it. */
const SETTLE_MIN = 2;
const REMINDER_TIME = '17:00';

export const remindCustomer: Task<{ id: string }> = {
  name: 'remind_customer',
  run: ({ transact }, { id }) =>
    transact(async (tenant) => {
      const job = await readJob(tenant, id);
      const { customerId, plannedStart } = job;
      const zone = tenant.company.timeZone;
      if (job.status !== 'scheduled' || !plannedStart || (await customerMessagesHeld(tenant, id)))
        return;
      if (dayOf(plannedStart, zone) !== addDays(dayOf(tenant.now, zone), 1)) return;
      await sendVisitMessage(tenant, job, 'visit_reminder', { customerId, plannedStart });
    }),
};

export const tellCustomer: Task<{ id: string }> = {
  name: 'tell_customer',
  run: ({ transact }, { id }) =>
    transact(async (tenant) => {
      const job = await readJob(tenant, id);
      if (await customerMessagesHeld(tenant, id)) return;
      const { before, after } = await announce(tenant, job, 'customer');
      const sameCustomer = before.toldId === after.toldId || before.siteId === after.siteId;
      if (sameCustomer && before.plannedStart === after.plannedStart) return;

      const zone = tenant.company.timeZone;
      const awaited = (at: string): boolean =>
        !job.arrivedAt && dayOf(at, zone) >= dayOf(tenant.now, zone);
      if (before.toldId && before.plannedStart && !sameCustomer && awaited(before.plannedStart)) {
        const willReturn = waitsToBePlanned(job.status);
        // Merging customers moves a site to another record of the same person.
        const customerId = before.siteId === job.siteId ? job.customerId : before.toldId;
        await sendVisitMessage(tenant, job, willReturn ? 'visit_postponed' : 'visit_cancelled', {
          customerId,
          plannedStart: before.plannedStart,
        });
      }

      const { plannedStart } = after;
      if (!plannedStart || plannedStart < tenant.now || job.arrivedAt) return;
      await sendVisitMessage(tenant, job, sameCustomer ? 'visit_moved' : 'visit_confirmed', {
        customerId: job.customerId,
        plannedStart,
      });

      const runAt = atTime(addDays(dayOf(plannedStart, zone), -1), REMINDER_TIME, zone);
      if (runAt > tenant.now) await enqueue(tenant, remindCustomer, { id }, { runAt, key: id });
    }),
};

export const tellCustomerOfChanges: EventListener = async (tenant, { id }, event) => {
  if (changesThePlan(event))
    await enqueue(
      tenant,
      tellCustomer,
      { id },
      { runAt: addMinutes(tenant.now, SETTLE_MIN), key: id },
    );
};
