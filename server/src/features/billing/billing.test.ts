import { expect, test } from 'vitest';
import { draft, issued, line, pdfOf } from '../../../../test/support/billing';
import { workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const technician = await firm.hire();
const act = ({ id }, action, body = undefined, person = admin) =>
  person.post(`/documents/${id}/${action}`, body);
const refusal = async (path, body = undefined) => (await admin.send('post', path, body)).body;
const waits = async ({ customerId }) =>
  (await admin.get(`/interventions?toInvoice=true&customerId=${customerId}`)).items.length > 0;

test('a job is invoiced from its labour and materials, and waits again once that is voided', async () => {
  const job = await firm.book(technician);
  const path = `/interventions/${job.id}`;
  await admin.patch('/price-list/labour', { unitPrice: 55, vatRate: 10 });
  await admin.patch('/price-list/travel', { unitPrice: 35, vatRate: 10 });
  for (const [code, unitPrice, quantity] of [
    ['test_valve', '12,40', 2],
    ['test_pipe', '8.20', '3,5'],
  ]) {
    const part = { code, names: { en: code, fr: code }, unit: 'piece' };
    await admin.post('/price-list', { ...part, unitPrice, vatRate: 10 });
    await technician.put(`${path}/materials/${crypto.randomUUID()}`, { ...part, quantity });
  }
  await technician.put(`${path}/labour`, { minutes: 90 });
  expect((await refusal(`${path}/invoice`)).code).toBe('not_completed');
  await workJob(technician, job);

  const [invoice, again] = await Promise.all([
    admin.post(`${path}/invoice`),
    admin.post(`${path}/invoice`),
  ]);
  expect(invoice).toMatchObject({ id: again.id, totalIncVat: '188.10', title: 'Burst pipe' });
  const { number, pdfKey } = await act(invoice, 'issue');
  await act(invoice, 'send');
  await server.settle();
  expect(await waits(job)).toBe(false);
  expect(JSON.stringify(await admin.get(`${path}/timeline`))).toContain(number);
  expect(JSON.stringify(await technician.get(`${path}/timeline`))).not.toMatch(/invoice|INV-/);
  expect((await technician.send('get', `/files/${pdfKey}`)).status).toBe(404);

  const {
    related: [credit],
  } = await act(invoice, 'void', { reason: 'Under warranty' });
  await server.settle();
  expect(credit.number).toMatch(/^CRN-\d{4}-0001$/);
  expect((await pdfOf(firm, credit)).text).toMatch(
    new RegExp(`${number}.*-€188.10.*Under warranty`),
  );
  expect((await refusal(`/documents/${invoice.id}/void`)).status).toBe(409);
  expect(await waits(job)).toBe(true);
});

test('a job marked as no charge, or whose customer is erased, no longer waits for an invoice', async () => {
  const job = await workJob(technician, await firm.book(technician));
  const path = `/interventions/${job.id}`;
  const count = async () => (await admin.get('/billing/figures')).toInvoice;
  const before = await count();
  await admin.patch(`${path}/billing`, { noCharge: true });
  expect([await waits(job), await count()]).toEqual([false, before - 1]);
  for (const page of [path, `${path}/timeline`, '/interventions'])
    expect(JSON.stringify(await technician.get(page))).not.toContain('noCharge');
  await admin.patch(`${path}/billing`, { noCharge: false });
  expect([await waits(job), await count()]).toEqual([true, before]);

  const invoice = await issued(firm, { customerId: job.customerId });
  expect(await admin.get(`/customers/${job.customerId}/holdings`)).toMatchObject({
    unbilledJobs: 1,
    unpaidInvoices: 1,
  });
  await admin.delete(`/customers/${job.customerId}`);
  expect(await admin.get(`/documents/${invoice.id}`)).toMatchObject({ customerErased: true });
  await expect(act(invoice, 'copy')).rejects.toThrow('"code":"erased"');
  expect([await waits(job), await count()]).toEqual([false, before - 1]);
});

test('a void invoice’s copy takes its place on the job and the quote, once', async () => {
  const { id: interventionId, customerId } = await firm.book(null);
  const quote = await issued(firm, { kind: 'quote', customerId, interventionId });
  const invoice = await act(await act(quote, 'convert'), 'issue');
  const copy = {
    kind: 'invoice',
    status: 'draft',
    number: null,
    dueOn: null,
    lines: invoice.lines,
  };
  expect(await act(invoice, 'copy')).toMatchObject({
    ...copy,
    interventionId: null,
    sourceId: null,
  });
  await act(invoice, 'void');
  expect(await act(invoice, 'copy')).toMatchObject({ ...copy, interventionId, sourceId: quote.id });
  await expect(act(invoice, 'copy')).rejects.toThrow('already_invoiced');
  await expect(act(quote, 'convert')).rejects.toThrow('already_invoiced');
});

test.each(['issued', 'sent'])(
  'a payment taken back leaves the invoice %s, as it was',
  async (status) => {
    const invoice = await issued(firm);
    if (status === 'sent') await act(invoice, 'send');
    const figures = await admin.get('/billing/figures');
    await act(invoice, 'pay', { paymentMethod: 'cash' });
    expect(await act(invoice, 'unpay')).toMatchObject({
      status,
      paidOn: null,
      paymentMethod: null,
    });
    expect(await admin.get('/billing/figures')).toEqual(figures);
    await expect(act(invoice, 'unpay')).rejects.toThrow('wrong_document_status');
  },
);

test.each(['quote', 'job'])(
  'a quote and its job are billed once, starting from the %s',
  async (first) => {
    const customer = await firm.addCustomer();
    const quote = await issued(firm, { kind: 'quote', customerId: customer.id });
    if (first === 'quote') await act(await act(quote, 'convert'), 'issue');
    const { interventionId, status } = await act(quote, 'job', {
      siteId: customer.site.id,
      type: 'plumbing',
    });
    expect(status).toBe('accepted');
    const path = `/interventions/${interventionId}`;
    const job = await admin.patch(path, {
      technicianId: technician.id,
      plannedStart: server.clock.now(),
    });
    expect(job).toMatchObject({ title: 'Labour', description: 'Labour\nValve' });
    await workJob(technician, job);
    expect(await waits(job)).toBe(first === 'job');
    if (first === 'job')
      expect(await admin.post(`${path}/invoice`)).toMatchObject({
        sourceId: quote.id,
        lines: quote.lines,
      });

    expect((await refusal(`/documents/${quote.id}/convert`)).code).toBe('already_invoiced');
    await expect(draft(firm, { customerId: customer.id, interventionId })).rejects.toThrow(
      'already_invoiced',
    );
  },
);

test.each([
  [{ lines: [] }, 'lines'],
  [{ lines: [line(1, 10, 120)] }, 'lines.0.vatRate'],
  [{ lines: [line(1, 1e12, 20)] }, 'lines.0.unitPrice'],
  [{ lines: [line(1, '1,234', 20)] }, 'lines.0.unitPrice'],
  [{ lines: [line(100_000, 1_000_000, 20)] }, 'lines'],
  [{ lines: [line(1, -5, 20)] }, 'lines'],
  [{ reverseCharge: true }, 'lines.0.vatRate'],
])('%j is refused at %s, and leaves the draft whole', async (changes, field) => {
  const saved = await draft(firm, {
    lines: [line('1,5', '12,50', '5,5'), line('1.5', '12.50', 5.5)],
  });
  expect(saved.lines[0]).toEqual(saved.lines[1]);
  const { body } = await admin.send('patch', `/documents/${saved.id}`, changes);
  expect(Object.keys(body.fields)).toEqual([field]);
  expect(await admin.get(`/documents/${saved.id}`)).toEqual(saved);
});

test('an invoice is emailed, falls overdue, is chased and is paid', async () => {
  server.clock.set('2031-03-10T22:50:00Z');
  const own = await createFirm(server);
  const { id: customerId } = await own.addCustomer({ name: '=Hôtel Canal', email: null });
  const invoice = await issued(own, { customerId, dueOn: '2031-03-10' });
  const to = 'accounts@canal.example';
  await expect(act(invoice, 'send', {}, own.admin)).rejects.toThrow('"fields":{"to"');
  await expect(act(invoice, 'remind', { to }, own.admin)).rejects.toThrow('not_overdue');
  await act(invoice, 'send', { to, message: 'With <b>thanks</b>' }, own.admin);
  await server.settle();

  server.clock.advance(15);
  const owed = { count: 1, amount: '153.00' };
  expect(await own.admin.get('/billing/figures')).toMatchObject({
    outstanding: owed,
    overdue: owed,
  });
  for (const query of ['status=overdue', 'q=hotel', 'q=153,00', 'q=inv-2031'])
    expect((await own.admin.get(`/documents?${query}`)).items).toHaveLength(1);
  await act(invoice, 'remind', { to }, own.admin);
  await server.settle();
  const attachments = [{ filename: 'INV-2031-0001.pdf' }];
  expect(server.sent.emails.filter(({ recipient }) => recipient === to)).toMatchObject([
    {
      subject: 'Invoice INV-2031-0001',
      attachments,
      text: expect.stringContaining('With <b>thanks</b>'),
    },
    { subject: 'Reminder · Invoice INV-2031-0001', attachments },
  ]);

  await act(invoice, 'pay', { paymentMethod: 'cheque' }, own.admin);
  expect(await own.admin.get('/billing/figures')).toMatchObject({
    outstanding: { amount: '0.00' },
    paidThisMonth: owed,
  });
  await act(invoice, 'void', undefined, own.admin);
  const rows = async (query) =>
    String(await own.admin.get(`/billing/export.csv?${query}`))
      .split('\r\n')
      .slice(1, -1);
  expect(await rows('from=2031-03-01&to=2031-03-10')).toHaveLength(2);
  expect(await rows('from=2031-03-01&to=2031-03-31&vatRate=20')).toEqual([
    `2031-03-10,INV-2031-0001,Invoice,"'=Hôtel Canal",20,100.00,20.00,120.00,Void,2031-03-10,2031-03-11,Cheque,,`,
    `2031-03-11,CRN-2031-0001,Credit note,"'=Hôtel Canal",20,-100.00,-20.00,-120.00,Issued,,,,INV-2031-0001,`,
  ]);
});

test('a French firm prints its legal mentions, and another the plain ones', async () => {
  const legal = {
    legalForm: 'SARL',
    shareCapital: '10 000',
    companyNumber: '123 456 782',
    insurer: 'Mutuelle du Bâti',
    iban: 'fr7630006000011234567890189',
  };
  const french = [
    'SIREN 123 456 782',
    'recovery fee of €40',
    'the customer certifies',
    'Late payment',
  ];
  expect(
    (await admin.send('patch', '/billing/settings', { iban: 'FR7630006000011234567890188' })).body
      .fields,
  ).toHaveProperty('iban');
  for (const country of ['FR', 'BE']) {
    const own = await createFirm(server, { country });
    await own.admin.patch('/billing/settings', legal);
    const { id: customerId } = await own.addCustomer({
      kind: 'business',
      phone: null,
      consentSms: false,
    });
    const { text } = await pdfOf(own, await issued(own, { customerId }));
    expect(text).toMatch(/SARL · capital €10,000.*FR00000000000.*FR76 3000 6000.*Mutuelle du Bâti/);
    expect(french.filter((mention) => text.includes(mention))).toEqual(
      country === 'FR' ? french : [],
    );
  }
});

test('80 lines run over pages that each repeat the heading', async () => {
  const lines = Array.from({ length: 80 }, (_, index) => line(1, 10, 20, `#Part [${index}]`));
  const { pages, text } = await pdfOf(firm, await issued(firm, { lines }));
  expect(lines.filter(({ desc }) => !text.includes(desc))).toEqual([]);
  expect(pages.slice(0, 3).map((page) => page.text.includes('Unit price'))).toEqual([
    true,
    true,
    true,
  ]);
  expect(text).toContain('€960.00');
});
