import type { Received } from '@aplomb/domain/api/endpoint';
import { found } from '@aplomb/domain/api/problem';
import type { BillingDocument } from '@aplomb/domain/billing/document';
import type { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { type Mailing, usualMessage } from '@aplomb/domain/billing/letters';
import { kindNames } from '@aplomb/domain/billing/names';
import { billingProblems } from '@aplomb/domain/billing/problems';
import { allows, standingOf } from '@aplomb/domain/billing/standing';
import { reportProblems } from '@aplomb/domain/reports/problems';
import { dotted } from '@aplomb/domain/text/dotted';
import { dayOf } from '@aplomb/domain/time/calendar';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { Tenant } from '../../db/tenant';
import type { Visit } from '../../http/route';
import { holdCustomer } from '../customers/queries';
import { readStationery } from '../letterhead/stationery';
import { composeEmail, type Letter } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { ensurePdf } from './pdf';
import { readDocument, saveDocument } from './queries';
import { holdFor } from './steps';
import { words } from './words';

type Sending = Received<typeof documentEndpoints.send>;

async function letterFor(
  tenant: Tenant,
  document: BillingDocument,
  mailing: Mailing,
  message?: string,
): Promise<Letter> {
  const { language, kind, number, pdfKey, dueOn } = document;
  const zone = tenant.company.timeZone;
  const { money, longDate } = formatsFor(language, zone);
  const firm = await readStationery(tenant, language);
  const facts: Letter['facts'] = [[words.totalIncVat, money(document.totalIncVat)]];
  if (dueOn && allows(document, 'pay')) facts.push([words.dueOn, longDate(dueOn)]);
  return {
    senderName: firm.name,
    replyTo: firm.email,
    accent: firm.accent,
    subject: dotted(
      mailing === 'remind' && words.reminder[language],
      `${kindNames[kind][language]} ${number}`,
    ),
    paragraphs: (message || usualMessage(document, mailing, zone)).split(/\n\s*\n/),
    facts,
    footnote: firm.footer,
    attachments: [{ fileName: `${number}.pdf`, fileKey: found(pdfKey) }],
  };
}

async function queueEmail(
  tenant: Tenant,
  mailing: Mailing,
  { id, to, message }: Sending,
): Promise<BillingDocument> {
  const { now, company } = tenant;
  const document = await holdFor(tenant, id, mailing);
  const { customerId, interventionId, status } = document;
  const isReminder = mailing === 'remind';
  if (isReminder && standingOf(document, dayOf(now, company.timeZone)) !== 'overdue')
    throw billingProblems.notOverdue();
  const customer = await holdCustomer(tenant, customerId);
  const recipient = to ?? customer.email;
  if (!recipient) throw reportProblems.noEmail();

  const notificationId = await queueMessage(tenant, {
    recipient,
    template: isReminder ? 'invoice_reminder' : document.kind,
    content: composeEmail(document.language, await letterFor(tenant, document, mailing, message)),
    customerId,
    interventionId,
  });
  return saveDocument(tenant, id, {
    notificationId,
    status: status === 'issued' ? 'sent' : status,
    ...(isReminder ? { remindedAt: now, sentAt: document.sentAt ?? now } : { sentAt: now }),
  });
}

export async function emailDocument(
  visit: Visit,
  mailing: Mailing,
  input: Sending,
): Promise<BillingDocument> {
  const { pdfKey } = await visit.transact((tenant) => readDocument(tenant, input));
  if (pdfKey) await ensurePdf(visit, pdfKey);
  return visit.commit((tenant) => queueEmail(tenant, mailing, input));
}
