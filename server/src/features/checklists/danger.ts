import type { ChecklistItem, ItemAnswer } from '@aplomb/domain/checklists/checklist';
import { describeValue } from '@aplomb/domain/checklists/names';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { dotted } from '@aplomb/domain/text/dotted';
import { both, inEachLanguage } from '@aplomb/domain/text/localized';
import type { Acting } from '../../db/tenant';
import type { Visited } from '../captures/admission';
import { recordEvent } from '../interventions/events';
import { notifyStaff, OFFICE } from '../notifications/staff';

// A danger is worth an alert even in a colleague's answer that does not count.
function dangerIn(item: ChecklistItem): ItemAnswer | undefined {
  return [item, ...item.otherAnswers].find(({ severity }) => severity === 'danger');
}

export async function alertOnDanger(
  acting: Acting,
  job: Intervention,
  { customerName, siteId, siteAddress }: Visited,
  before: ChecklistItem,
  item: ChecklistItem,
): Promise<void> {
  const danger = dangerIn(item);
  if (!danger || dangerIn(before)) return;

  await recordEvent(acting, job, {
    type: 'danger_found',
    facts: { labels: item.labels },
    siteId,
    note: danger.comment,
    at: danger.answeredAt ?? undefined,
  });
  await notifyStaff(acting, OFFICE, {
    template: 'danger',
    title: both(`Danger at ${customerName}`, `Danger chez ${customerName}`),
    body: inEachLanguage((language) =>
      dotted(
        item.labels[language],
        describeValue({ ...item, ...danger }, language),
        siteAddress,
        acting.user.name,
      ),
    ),
    priority: 'high',
    link: `/history/${job.id}`,
    interventionId: job.id,
    namedUserId: acting.user.id,
  });
}
