import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { priorityNames } from '@aplomb/domain/interventions/names';
import { both } from '@aplomb/domain/text/localized';
import { addMinutes, later } from '@aplomb/domain/time/calendar';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { Acting, Tenant } from '../../db/tenant';
import { enqueue, type Task } from '../../queue/task';
import { holdOwnJob } from '../interventions/access';
import { recordEvent } from '../interventions/events';
import { readJob } from '../interventions/queries';
import { composeEmail } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { readUser } from '../team/queries';

const PATIENCE_MIN = { emergency: 1, normal: 15 };
const DAY_MIN = 24 * 60;

export async function markSeen(
  acting: Acting,
  { id }: { id: string },
): Promise<Pick<Intervention, 'seenAt'>> {
  const job = await holdOwnJob(acting, id);
  if (job.seenAt || job.technicianId !== acting.user.id) return job;

  // The version stays: having seen a job must not make a planner's next move stale.
  const seen = { seenAt: acting.now };
  await acting.db.updateTable('interventions').set(seen).where('id', '=', id).execute();
  await recordEvent(acting, { ...job, ...seen }, { type: 'seen', facts: {} });
  return seen;
}

/** A closed app cannot be woken, so an assignment left unseen goes again by text or email. */
export const chaseUnseen: Task<{ id: string }> = {
  name: 'chase_unseen',
  run: ({ transact }, { id }) =>
    transact(async (tenant) => {
      const { company, services } = tenant;
      const job = await readJob(tenant, id);
      if (job.seenAt || job.status !== 'scheduled' || !job.technicianId || !job.plannedStart)
        return;

      const technician = await readUser(tenant, job.technicianId);
      if (!technician.active) return;
      const language = technician.language ?? company.language;
      const kind =
        job.priority === 'emergency'
          ? priorityNames.emergency
          : both('A job for you', 'Une intervention pour vous');
      const subject = `${kind[language]} · ${job.title}`;
      const where = `${formatsFor(language, company.timeZone).dateTime(job.plannedStart)}, ${job.siteAddress}`;
      const message = {
        template: 'assignment_unseen',
        interventionId: id,
        userId: technician.id,
        onceKey: `unseen:${id}:${job.version}`,
      };

      if (technician.phone && services.sms) {
        return queueMessage(tenant, {
          ...message,
          recipient: technician.phone,
          content: { channel: 'sms', body: `${company.name}. ${subject}. ${where}.` },
        });
      }
      const action = {
        label: both('Open the job', 'Ouvrir l’intervention'),
        url: `${services.settings.PUBLIC_URL}/jobs/${id}`,
      };
      const content = composeEmail(language, {
        senderName: company.name,
        subject,
        paragraphs: [where],
        action,
      });
      return queueMessage(tenant, { ...message, recipient: technician.email, content });
    }),
};

export function watchForSeen(
  tenant: Tenant,
  { id, priority }: Intervention,
  plannedStart: string,
): Promise<void> {
  const outOfPatience = addMinutes(tenant.now, PATIENCE_MIN[priority]);
  const runAt =
    priority === 'emergency'
      ? outOfPatience
      : later(outOfPatience, addMinutes(plannedStart, -DAY_MIN));
  return enqueue(tenant, chaseUnseen, { id }, { runAt, key: id });
}
