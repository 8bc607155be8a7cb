import { z } from 'zod';
import { download, type Endpoint, endpoint, nothing } from '../api/endpoint';
import { blankable, byId, code, day, email, id, text } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { says } from '../api/validation';
import { both } from '../text/localized';
import {
  billingDocument,
  documentChanges,
  documentKind,
  documentStatus,
  listedDocument,
  newDocument,
  paymentMethod,
  vatRate,
} from './document';
import { terms, termsChanges } from './terms';

const documentFilters = z
  .object({
    q: text(200),
    kind: documentKind,
    status: z.enum([...documentStatus.options, 'awaited', 'overdue', 'expired']),
    customerId: id,
    interventionId: id,
  })
  .partial();
export type DocumentFilters = z.infer<typeof documentFilters>;

const sum = z.object({ count: z.number(), amount: z.string() });
const billingFigures = z.object({
  outstanding: sum,
  overdue: sum,
  paidThisMonth: sum,
  toInvoice: z.number(),
});
export type BillingFigures = z.infer<typeof billingFigures>;

const charging = z.object({ noCharge: z.boolean() });
const mailing = byId.extend({ to: blankable(email), message: text(4000).optional() });

function step<Input extends z.ZodType>(
  name: string,
  summary: string,
  input: Input,
): Endpoint<Input, typeof billingDocument> {
  return endpoint('post', `/documents/:id/${name}`, {
    summary,
    permission: 'bill',
    input,
    output: billingDocument,
  });
}

export const documentEndpoints = {
  list: endpoint('get', '/documents', {
    summary: 'List quotes, invoices and credit notes, newest first',
    permission: 'bill',
    input: documentFilters.extend(paging.shape),
    output: pageOf(listedDocument),
    follows: ['billing'],
  }),
  read: endpoint('get', '/documents/:id', {
    summary: 'Read a quote, invoice or credit note',
    permission: 'bill',
    input: byId,
    output: billingDocument,
    follows: ['billing', 'messages'],
  }),
  create: endpoint('post', '/documents', {
    summary: 'Draft a quote or an invoice',
    permission: 'bill',
    input: newDocument,
    output: billingDocument,
  }),
  update: endpoint('patch', '/documents/:id', {
    summary: 'Edit a draft',
    permission: 'bill',
    input: documentChanges,
    output: billingDocument,
  }),
  remove: endpoint('delete', '/documents/:id', {
    summary: 'Delete a draft',
    permission: 'bill',
    input: byId,
    output: nothing,
  }),
  preview: endpoint('get', '/documents/:id/preview', {
    summary: 'Draw a document, issued or not, as one data URL a page',
    permission: 'bill',
    input: byId,
    output: z.object({ pages: z.array(z.string()) }),
  }),
  invoiceJob: endpoint('post', '/interventions/:id/invoice', {
    summary: 'Draft a completed job’s invoice, from its quote or else its labour and materials',
    permission: 'bill',
    input: byId,
    output: billingDocument,
  }),
  issue: step(
    'issue',
    'Number a draft, fix it for good and build its PDF',
    byId.extend({ version: z.int32().optional() }),
  ),
  send: step('send', 'Email the PDF, to the customer unless `to` is given', mailing),
  remind: step('remind', 'Email a reminder for an overdue invoice', mailing),
  accept: step('accept', 'Record that a quote is accepted', byId),
  convert: step('convert', 'Draft a quote’s invoice, and answer with it', byId),
  copy: step('copy', 'Draft a copy of a quote or an invoice, and answer with it', byId),
  plan: step('job', 'Make a job to plan from a quote', byId.extend({ siteId: id, type: code })),
  pay: step(
    'pay',
    'Mark an invoice paid, today unless `paidOn` is given',
    byId.extend({ paidOn: day.optional(), paymentMethod: paymentMethod.optional() }),
  ),
  unpay: step('unpay', 'Take back a payment recorded by mistake', byId),
  void: step(
    'void',
    'Void a quote, or void an invoice and issue its credit note',
    byId.extend({ reason: text(500).optional() }),
  ),
};

export const billingEndpoints = {
  figures: endpoint('get', '/billing/figures', {
    summary: 'Sum what is outstanding, overdue and paid this month',
    permission: 'bill',
    input: nothing,
    output: billingFigures,
    follows: ['billing', 'interventions'],
  }),
  setNoCharge: endpoint('patch', '/interventions/:id/billing', {
    summary: 'Say whether a completed job goes without an invoice',
    permission: 'bill',
    input: byId.extend(charging.shape),
    output: charging,
  }),
  journal: endpoint('get', '/billing/export.csv', {
    summary: 'Export a period’s invoices and credit notes, with a row for each VAT rate',
    permission: 'bill',
    input: z
      .object({ from: day, to: day, vatRate: blankable(vatRate) })
      .refine(
        ({ from, to }) => from <= to,
        says(
          both('The period ends before it starts.', 'La période se termine avant de commencer.'),
          ['to'],
        ),
      ),
    output: download,
  }),
  terms: endpoint('get', '/billing/settings', {
    summary: 'Read the legal details, terms and bank account',
    permission: 'bill',
    input: nothing,
    output: terms,
  }),
  changeTerms: endpoint('patch', '/billing/settings', {
    summary: 'Change the legal details, terms and bank account',
    permission: 'manageCompany',
    input: termsChanges,
    output: terms,
  }),
};
