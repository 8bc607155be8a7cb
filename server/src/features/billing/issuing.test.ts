import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { draft, issued, line, pdfOf } from '../../../../test/support/billing';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';
import { readBytes } from '../files/storage';
import { eraseCustomerDocuments } from './erase';
import { issueDocument } from './issue';

const server = await serverForSuite();
const within = (firm, work) => inCompany(server.services, { companyId: firm.id }, work);
const storedBytes = (firm, { pdfKey }) =>
  readBytes({ services: server.services, companyId: firm.id }, pdfKey);
const rank = ({ number }) => Number(number.slice(-4));

test('50 invoices issued at once, some by a double click, are numbered 1 to 50', async () => {
  const firm = await createFirm(server);
  const { id: customerId } = await firm.addCustomer();
  const drafts = await Promise.all(Array.from({ length: 50 }, () => draft(firm, { customerId })));
  const answers = await Promise.all(
    [...drafts.slice(0, 5), ...drafts].map(({ id }) => firm.admin.post(`/documents/${id}/issue`)),
  );
  expect(
    answers
      .slice(5)
      .map(rank)
      .sort((a, b) => a - b),
  ).toEqual(drafts.map((_, index) => index + 1));
  expect(answers.slice(0, 5)).toEqual(answers.slice(5, 10));
}, 120_000);

test('a failure halfway leaves no gap, and a PDF that fails is built later', async () => {
  const firm = await createFirm(server);
  const first = await draft(firm);
  await expect(
    within(firm, async (tenant) => {
      await issueDocument(tenant, first);
      throw new Error('Power cut');
    }),
  ).rejects.toThrow('Power cut');
  expect(await firm.admin.get(`/documents/${first.id}`)).toEqual(first);

  vi.spyOn(server.services.renderer, 'pdf').mockRejectedValueOnce(new Error('Out of memory'));
  const second = await issued(firm);
  expect(rank(second)).toBe(1);
  expect((await firm.admin.send('get', `/files/${second.pdfKey}`)).status).toBe(500);
  expect((await pdfOf(firm, second)).text).toContain(second.number);
});

test('the PDF can be downloaded at once, is built once, and has the words of its issue', async () => {
  const [firm, other] = [await createFirm(server), await createFirm(server)];
  const invoice = await issued(firm);
  const path = `/files/${invoice.pdfKey}`;
  await firm.admin.patch(`/customers/${invoice.customerId}`, { name: 'Renamed' });
  await firm.admin.patch('/company', { name: 'Renamed' });
  const render = vi.spyOn(server.services.renderer, 'pdf').mockClear();
  expect((await other.admin.send('get', path)).status).toBe(404);
  expect(render).not.toHaveBeenCalled();

  const [first, second] = await Promise.all([firm.admin.get(path), firm.admin.get(path)]);
  expect(first.equals(second)).toBe(true);
  expect((await pdfOf(firm, invoice)).text).toMatch(/^(?!.*Renamed).*Fournil des Lilas/s);
  expect(render).toHaveBeenCalledOnce();
});

test('a PDF that was being drawn when its customer was erased is not kept', async () => {
  const firm = await createFirm(server);
  const invoice = await issued(firm);
  const { renderer } = server.services;
  vi.spyOn(renderer, 'pdf').mockImplementationOnce(async (printout) => {
    await firm.admin.delete(`/customers/${invoice.customerId}`);
    return renderer.pdf(printout);
  });
  expect((await firm.admin.send('get', `/files/${invoice.pdfKey}`)).status).toBe(404);
  await expect(storedBytes(firm, invoice)).rejects.toThrow('ENOENT');
  expect((await pdfOf(firm, invoice)).text).toContain('Erased customer');
});

test('a customer’s export holds the PDF of an invoice that was only just issued', async () => {
  const firm = await createFirm(server);
  const { customerId, number } = await issued(firm);
  const zip = unzipSync(await firm.admin.get(`/customers/${customerId}/export`));
  expect(Object.keys(zip)).toContain(`billing/${number}.pdf`);
});

test('the year turns at the company’s midnight', async () => {
  server.clock.set('2031-12-31T22:55:00Z');
  const firm = await createFirm(server);
  expect((await issued(firm)).number).toBe('INV-2031-0001');
  server.clock.set('2031-12-31T23:00:00Z');
  expect(await issued(firm)).toMatchObject({ number: 'INV-2032-0001', dueOn: '2032-01-31' });
  expect((await issued(firm, { kind: 'quote' })).number).toBe('QUO-2032-0001');
});

test('the database refuses any change to an issued invoice, but lets it follow a merged customer', async () => {
  const firm = await createFirm(server);
  const invoice = await issued(firm);
  const path = `/documents/${invoice.id}`;
  expect((await firm.admin.send('patch', path, { notes: 'Later' })).status).toBe(409);
  expect((await firm.admin.send('delete', path)).status).toBe(409);
  for (const statement of [
    'update documents set total_ex_vat = 1, total_vat = 0, total_inc_vat = 1',
    `update documents set amounts = '[]'`,
    `update documents set status = 'draft', number = null, issued_at = null, imprint = null, pdf_key = null`,
    'update documents set pdf_key = gen_random_uuid()',
    'delete from documents',
    `update document_wordings set buyer_name = 'Someone else'`,
    'delete from document_wordings',
  ])
    await expect(within(firm, ({ db }) => sql.raw(statement).execute(db))).rejects.toMatchObject({
      code: '42501',
    });

  await firm.admin.patch(`/customers/${invoice.customerId}`, { name: 'Renamed', language: 'fr' });
  expect(await firm.admin.get(path)).toEqual(invoice);
  const { id: customerId } = await firm.addCustomer({ name: 'Twin' });
  await within(firm, ({ db }) => db.updateTable('documents').set({ customerId }).execute());
  expect(await firm.admin.get(path)).toMatchObject({
    customerId,
    customerName: 'Fournil des Lilas',
  });
});

test('erasure removes drafts and quotes, and leaves invoices their numbers and totals alone', async () => {
  const firm = await createFirm(server);
  const { id: customerId } = await firm.addCustomer({
    name: 'Zoé Quillard',
    billingAddress: 'Villa Quillard',
  });
  const details = {
    customerId,
    title: 'Quillard',
    notes: 'Quillard',
    place: 'Quillard',
    orderReference: 'Quillard',
    lines: [line(2, 50, 20, 'Mrs Quillard’s tap')],
  };
  await draft(firm, details);
  const quote = await issued(firm, { ...details, kind: 'quote' });
  const { id } = await firm.admin.post(`/documents/${quote.id}/convert`);
  const invoice = await firm.admin.post(`/documents/${id}/issue`);
  await firm.admin.post(`/documents/${id}/void`, { reason: 'Quillard disputes it' });
  await server.settle();

  await expect(
    within(firm, (tenant) => eraseCustomerDocuments(tenant, customerId)),
  ).rejects.toMatchObject({ code: '42501' });
  await within(firm, async (tenant) => {
    await eraseCustomerDocuments(tenant, customerId);
    await tenant.db
      .updateTable('customers')
      .set({ name: 'Erased customer', deletedAt: tenant.now })
      .execute();
  });
  await server.settle();
  await expect(storedBytes(firm, invoice)).rejects.toThrow('ENOENT');

  const { items } = await firm.admin.get('/documents');
  expect(items).toMatchObject([
    { kind: 'credit_note', totalIncVat: '-120.00' },
    { number: invoice.number, totalIncVat: '120.00' },
  ]);
  expect(JSON.stringify(items)).not.toContain('Quillard');
  for (const document of items) {
    const { text } = await pdfOf(firm, document);
    expect(text).toMatch(new RegExp(`${document.number}.*Erased customer.*€120.00`));
    expect(text).not.toContain('Quillard');
  }
});
