import { outcomeNames } from '@aplomb/domain/interventions/names';
import { both } from '@aplomb/domain/text/localized';
import { copyEquipmentLinks } from '../equipment/links';
import { createJob } from '../interventions/create';
import { type EventListener, recordEvent } from '../interventions/events';

/** A job completed with work still to do leaves one draft in “To plan”, however often it is reopened. */
export const draftFollowUp: EventListener = async (tenant, job, event) => {
  const completed = event.type === 'status' && event.facts.to === 'completed';
  if (!completed || !job.outcome || job.outcome === 'resolved') return;
  const planned = await tenant.db
    .selectFrom('interventions')
    .select('id')
    .where('followsId', '=', job.id)
    .where('status', '!=', 'cancelled')
    .executeTakeFirst();
  if (planned) return;

  const { siteId, title, type, jobTypes, requiredSkills, durationMin, orderReference } = job;
  const outcome = outcomeNames[job.outcome];
  const description = both(
    `${outcome.en}: follows ${job.number}.`,
    `${outcome.fr} : suite de ${job.number}.`,
  )[tenant.company.language];
  const draft = await createJob(tenant, {
    siteId,
    title,
    type,
    jobTypes,
    requiredSkills,
    durationMin,
    orderReference,
    description,
    followsId: job.id,
  });
  await copyEquipmentLinks(tenant, job, draft);
  await recordEvent(tenant, job, {
    type: 'follow_up_drafted',
    facts: { interventionId: draft.id, number: draft.number },
  });
};
