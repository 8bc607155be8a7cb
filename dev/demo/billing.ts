import { found } from '@aplomb/domain/api/problem';
import type { BillingDocument, Line } from '@aplomb/domain/billing/document';
import { addMinutes, minutesBetween } from '@aplomb/domain/time/calendar';
import type { Acting } from '@aplomb/server/db/tenant';
import { invoiceJob } from '@aplomb/server/features/billing/conversions';
import { createDraft } from '@aplomb/server/features/billing/drafts';
import { issueDocument } from '@aplomb/server/features/billing/issue';
import { saveDocument } from '@aplomb/server/features/billing/queries';
import { acceptQuote, payInvoice, voidDocument } from '@aplomb/server/features/billing/steps';
import { changeTerms } from '@aplomb/server/features/billing/terms';
import { pick } from './chance';
import { roux } from './firms';
import { actAs } from './history/replay';

const DAY_MIN = 24 * 60;
const LEFT_TO_INVOICE = 5;
const INVOICES = 24;

const terms = {
  legalForm: 'SARL',
  shareCapital: '20000',
  companyNumber: '000 000 000',
  tradeRegister: 'RCS Paris',
  insurer: 'Mutuelle Exemple, Niort',
  insurancePolicy: 'D-204817',
  insuredArea: 'France',
  iban: 'FR76 3000 6000 0112 3456 7890 189',
  bic: 'AGRIFRPP',
};

const line = (
  desc: string,
  qty: number,
  unit: Line['unit'],
  unitPrice: string,
  vatRate = 20,
): Line => ({ desc, qty, unit, unitPrice, vatRate });

const quotes = [
  {
    daysAgo: 41,
    title: 'Replace the consumer unit',
    lines: [
      line('Three-row board with two 30 mA devices', 1, 'piece', '486'),
      line('Labour', 6, 'h', '55'),
    ],
  },
  {
    daysAgo: 12,
    accepted: true,
    title: 'Replace the water heater',
    lines: [
      line('Electric water heater, 200 L', 1, 'piece', '612'),
      line('Safety valve and trap', 1, 'piece', '38.50'),
      line('Labour', 3.5, 'h', '55'),
      line('Removal of the old heater', 1, 'flat', '40'),
    ],
  },
  {
    daysAgo: 6,
    title: 'Renew the cellar’s supply pipe',
    lines: [
      line('Multilayer pipe, 26 mm', 18, 'm', '9.80'),
      line('Quarter-turn valve', 4, 'piece', '12.40'),
      line('Labour', 9, 'h', '55'),
      line('Loyalty discount', 1, 'flat', '-50'),
    ],
  },
  {
    daysAgo: 2,
    title: 'Fit a five-point lock',
    lines: [
      line('Five-point lock, with three keys', 1, 'piece', '540'),
      line('Labour', 2.5, 'h', '55'),
    ],
  },
];

async function issueAndSend(acting: Acting, { id }: BillingDocument): Promise<BillingDocument> {
  await issueDocument(acting, { id });
  return saveDocument(acting, id, { status: 'sent', sentAt: acting.now });
}

/** The last weeks' invoices, and a few quotes. Older jobs count as billed before Aplomb. */
export async function seedBilling(admin: Acting): Promise<void> {
  const { db, user, now, company } = admin;
  if (company.id !== roux.id) return;
  await changeTerms(admin, terms);
  const jobs = await db
    .selectFrom('interventions')
    .select(['id', 'customerId', 'completedAt'])
    .select((eb) =>
      eb.selectFrom('sites').select('address').whereRef('id', '=', 'siteId').as('place'),
    )
    .where('status', '=', 'completed')
    .orderBy('completedAt', 'desc')
    .limit(LEFT_TO_INVOICE + INVOICES)
    .execute();
  await db
    .updateTable('interventions')
    .set({ invoiced: true })
    .where('status', '=', 'completed')
    .where(
      'id',
      'not in',
      jobs.map(({ id }) => id),
    )
    .execute();

  for (const [rank, job] of jobs.slice(LEFT_TO_INVOICE).reverse().entries()) {
    const issuer = await actAs(admin, user, addMinutes(found(job.completedAt), 60));
    const { id } = await issueAndSend(issuer, await invoiceJob(issuer, job));
    const waitMin = minutesBetween(issuer.now, now);
    const later = await actAs(admin, user, addMinutes(issuer.now, waitMin * 0.8));
    if (rank === 7) await voidDocument(later, { id, reason: 'Covered by our warranty.' });
    else if (rank % 4 !== 1 && waitMin > 4 * DAY_MIN)
      await payInvoice(later, { id, paymentMethod: pick(['transfer', 'card', 'cheque'] as const) });
  }

  for (const { daysAgo, accepted, ...quote } of quotes) {
    const { customerId, place } = pick(jobs);
    const issuer = await actAs(admin, user, addMinutes(now, -daysAgo * DAY_MIN));
    const sent = await issueAndSend(
      issuer,
      await createDraft(issuer, { ...quote, kind: 'quote', customerId, place: found(place) }),
    );
    if (accepted) await acceptQuote(issuer, sent);
  }
  await actAs(admin, user, now);
}
