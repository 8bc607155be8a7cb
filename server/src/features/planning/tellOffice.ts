import { can } from '@aplomb/domain/access/roles';
import { dotted } from '@aplomb/domain/text/dotted';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import type { EventListener } from '../interventions/events';
import { notifyStaff, OFFICE } from '../notifications/staff';

/** Lets the office ring the customer while the technician is still at the door. */
export const tellOfficeOfPostponement: EventListener = async (tenant, job, event) => {
  const { user } = tenant;
  const postponed = event.type === 'status' && event.facts.to === 'postponed';
  if (!postponed || !user || can(user, 'plan')) return;
  await notifyStaff(tenant, OFFICE, {
    template: 'postponed_on_site',
    title: both(`${user.name} postponed ${job.number}`, `${user.name} a reporté ${job.number}`),
    body: inEachLanguage(() => dotted(job.customerName, job.postponeReason)),
    link: `/planning?job=${job.id}`,
    interventionId: job.id,
    namedUserId: user.id,
  });
};
