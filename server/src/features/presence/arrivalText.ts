import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { ARRIVAL_NEWS_MIN } from '@aplomb/domain/presence/sharing';
import { both } from '@aplomb/domain/text/localized';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import type { Tenant } from '../../db/tenant';
import { customerMessageIsOn } from '../customerMessages/switches';
import { readCustomer } from '../customers/queries';
import { customerMessagesHeld } from '../field/conflicts';
import { type EventListener, recordEvent } from '../interventions/events';
import { queueMessage } from '../notifications/queue';

export async function textArrival(tenant: Tenant, job: Intervention, at: string): Promise<void> {
  const { db, company, now } = tenant;
  const customer = await readCustomer(tenant, job.customerId);
  if (!customer.consentSms || !customer.phone) return;
  if (!(await customerMessageIsOn(tenant, 'arrival'))) return;
  const onceKey = `arrival:${job.id}`;
  const sent = await db
    .selectFrom('notifications')
    .select('id')
    .where('onceKey', '=', onceKey)
    .executeTakeFirst();
  if (sent || (await customerMessagesHeld(tenant, job.id))) return;

  const lateMin = minutesBetween(at, now);
  if (lateMin > ARRIVAL_NEWS_MIN) {
    return recordEvent(tenant, job, {
      type: 'arrival_text_skipped',
      facts: { lateMin: Math.round(lateMin) },
      at,
    });
  }
  const [firstName] = (job.technicianName ?? '').split(' ');
  const words = both(
    `${company.name}: your technician, ${firstName}, has arrived.`,
    `${company.name} : ${firstName} est sur place pour votre intervention.`,
  );
  await queueMessage(tenant, {
    recipient: customer.phone,
    template: 'arrival',
    content: { channel: 'sms', body: words[customer.language ?? company.language] },
    onceKey,
    interventionId: job.id,
    customerId: customer.id,
  });
}

export const textWhenWorkStarts: EventListener = async (tenant, job, event) => {
  const arrived =
    event.type === 'status' && event.facts.from === 'en_route' && event.facts.to === 'in_progress';
  if (arrived) await textArrival(tenant, job, event.at);
};
