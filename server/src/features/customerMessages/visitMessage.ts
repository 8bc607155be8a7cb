import { displayPhone } from '@aplomb/domain/customers/phone';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { MessageSwitches } from '@aplomb/domain/notifications/customerMessages';
import { both, type Localized } from '@aplomb/domain/text/localized';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { Tenant } from '../../db/tenant';
import { readCompany } from '../company/queries';
import { readCustomer } from '../customers/queries';
import { composeEmail, type Letter } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { readCatalogue } from '../trades/catalogue';
import { titleIn } from '../trades/jobDefaults';
import { customerMessageIsOn } from './switches';

interface Wording {
  kind: keyof MessageSwitches;
  subject: Localized;
  sentence(day: string, time: string): Localized;
}

const wordings = {
  visit_confirmed: {
    kind: 'confirmation',
    subject: both('Your visit is booked', 'Votre rendez-vous est confirmé'),
    sentence: (day, time) =>
      both(`We will come on ${day} at ${time}.`, `Nous passerons le ${day} à ${time}.`),
  },
  visit_reminder: {
    kind: 'reminder',
    subject: both('Your visit is tomorrow', 'Votre rendez-vous est demain'),
    sentence: (day, time) =>
      both(
        `A reminder that we come tomorrow, ${day}, at ${time}.`,
        `Pour rappel, nous passons demain, ${day}, à ${time}.`,
      ),
  },
  visit_moved: {
    kind: 'change',
    subject: both('Your visit has moved', 'Votre rendez-vous est déplacé'),
    sentence: (day, time) =>
      both(
        `Your visit has moved to ${day} at ${time}.`,
        `Votre rendez-vous est déplacé au ${day} à ${time}.`,
      ),
  },
  visit_postponed: {
    kind: 'change',
    subject: both('Your visit is postponed', 'Votre rendez-vous est reporté'),
    sentence: (day) =>
      both(
        `The visit of ${day} is postponed. We will offer you a new date.`,
        `Le rendez-vous du ${day} est reporté. Nous vous proposerons une nouvelle date.`,
      ),
  },
  visit_cancelled: {
    kind: 'change',
    subject: both('Your visit is cancelled', 'Votre rendez-vous est annulé'),
    sentence: (day, time) =>
      both(
        `The visit of ${day} at ${time} is cancelled.`,
        `Le rendez-vous du ${day} à ${time} est annulé.`,
      ),
  },
} satisfies Record<string, Wording>;

interface Visit {
  customerId: string;
  plannedStart: string;
}

/** One message about a visit: a text where the customer agreed to them, or else an email. */
export async function sendVisitMessage(
  tenant: Tenant,
  job: Intervention,
  template: keyof typeof wordings,
  { customerId, plannedStart }: Visit,
): Promise<void> {
  const { kind, subject, sentence }: Wording = wordings[template];
  if (!(await customerMessageIsOn(tenant, kind))) return;

  const company = await readCompany(tenant);
  const customer = await readCustomer(tenant, customerId);
  const language = customer.language ?? company.language;
  const { weekday, time } = formatsFor(language, company.timeZone);
  const news = sentence(weekday(plannedStart), time(plannedStart))[language];
  const phone = displayPhone(company.phone, company.country);
  const contact =
    phone && both(`Questions? Call ${phone}.`, `Une question ? Appelez le ${phone}.`)[language];
  const message = {
    template,
    customerId,
    interventionId: job.id,
    onceKey: `${template}:${job.id}:${job.version}`,
  };

  if (customer.consentSms && customer.phone && (tenant.services.sms || !customer.email)) {
    const body = `${company.name}. ${news} ${contact}`.trim();
    await queueMessage(tenant, {
      ...message,
      recipient: customer.phone,
      content: { channel: 'sms', body },
    });
  } else if (customer.email) {
    const details: Letter['facts'] = [
      [both('Work', 'Intervention'), titleIn(await readCatalogue(tenant), job, language)],
      [both('Address', 'Adresse'), job.siteAddress],
      [both('Reference', 'Référence'), job.number],
    ];
    // A job handed to another customer now holds that customer's details.
    const facts = customerId === job.customerId ? details : [];
    const content = composeEmail(language, {
      senderName: company.name,
      replyTo: company.email,
      subject,
      paragraphs: [news],
      facts,
      footnote: contact,
    });
    await queueMessage(tenant, { ...message, recipient: customer.email, content });
  }
}
