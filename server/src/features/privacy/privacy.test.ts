import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { fileForm } from '../../../../test/support/caller';
import {
  addPhoto,
  addReport,
  arrive,
  moveTo,
  sign,
  workJob,
} from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { handsetOf } from '../../../../test/support/handset';
import { follow } from '../../../../test/support/live';
import { readPdf } from '../../../../test/support/pdf';
import { serverForSuite } from '../../../../test/support/suite';
import { tracesIn } from '../../../../test/support/traces';

const server = await serverForSuite();
const { admin, hire, book, addCustomer } = await createFirm(server);
const technician = await hire();
const { database } = server.services;
const { storedFiles, placesHolding } = tracesIn(server);

async function customerWithAPast() {
  const customer = await addCustomer(
    {
      name: 'Zoé Quarantine',
      email: 'quarantine@courriel.example',
      phone: '06 39 98 77 41',
      billingAddress: '7 impasse Xylophone',
      notes: 'Mrs Quarantine is deaf',
    },
    { address: '7 impasse Xylophone, Bondy', accessNotes: 'Bell marked Quarantine' },
  );
  const siteId = customer.site.id;
  const details = {
    siteId,
    type: 'gas',
    title: 'Quarantine’s meter',
    description: 'Call Mrs Quarantine',
    technicianId: technician.id,
    plannedStart: server.clock.now(),
  };
  const job = (await admin.send('POST', '/interventions', details, { 'idempotency-key': siteId }))
    .body;
  const tomorrow = { siteId, plannedStart: new Date(Date.now() + 86_400_000).toISOString() };
  const [coming, misfiled] = [await book(technician, tomorrow), await book(technician, tomorrow)];
  await server.settle(3);
  await admin.patch(`/interventions/${misfiled.id}`, { siteId: (await addCustomer()).site.id });

  await arrive(technician, job);
  const [{ items }] = (await technician.get(`/interventions/${job.id}`)).checklists;
  await technician.put(`/interventions/${job.id}/checklists/REAL0622`, {
    items: [{ code: items[0].code, result: 'nok', comment: 'Told Mrs Quarantine' }],
  });
  const photo = await addPhoto(technician, job);
  await addReport(technician, job, 'Mrs Quarantine let me in.');
  await sign(technician, job, 'Zoé Quarantine');
  await moveTo(technician, job, 'completed', { outcome: 'part_needed' });
  await admin.post(`/interventions/${job.id}/notes`, { text: 'Quarantine pays late' });
  await server.settle(3);

  const [reviewUrl] = /http\S+\/review\/\S+/.exec(
    server.sent.emails.findLast(({ recipient }) => recipient === customer.email).text,
  );
  await fetch(reviewUrl, {
    method: 'POST',
    body: new URLSearchParams({ rating: '1', comment: 'Signed, Quarantine' }),
  });
  const lines = [{ desc: 'Meter at Quarantine’s', qty: 2, unitPrice: 50, vatRate: 20 }];
  const draft = await admin.post('/documents', {
    kind: 'invoice',
    customerId: customer.id,
    interventionId: job.id,
    lines,
  });
  await admin.post(`/documents/${draft.id}/issue`);
  const invoice = await admin.post(`/documents/${draft.id}/send`);
  await server.settle();
  return { customer, job, invoice, coming, photo, reviewUrl };
}

test('a customer’s ZIP holds their data and files alone, and erasure leaves none of it', async () => {
  const bystander = await workJob(technician, await book(technician));
  const { customer, job, invoice, coming, photo, reviewUrl } = await customerWithAPast();
  const personal = /quarantine|xylophone|639987741|39 98 77 41/i;
  expect(await placesHolding(personal)).toEqual(
    expect.arrayContaining([
      'public.reviews',
      'public.stored_replies',
      'public.audit_values',
      'a sealed message',
      'a PDF',
    ]),
  );

  const zip = unzipSync(await admin.get(`/customers/${customer.id}/export`));
  expect(JSON.parse(strFromU8(zip['data/customers.json']))).toMatchObject([
    { name: 'Zoé Quarantine' },
  ]);
  expect(Object.keys(zip)).toEqual(
    expect.arrayContaining([
      `files/${photo.fileKey}.jpg`,
      `reports/${job.number}-v1.pdf`,
      `billing/${invoice.number}.pdf`,
    ]),
  );
  expect(strFromU8(zip['data/interventions.json'])).not.toContain(bystander.id);

  expect(await admin.delete(`/customers/${customer.id}`)).toMatchObject({
    name: 'Erased customer',
    email: null,
  });
  await server.settle(3);
  expect(await placesHolding(personal)).toEqual([]);
  expect(storedFiles().filter((file) => file.includes(photo.fileKey))).toEqual([]);
  const kept = await admin.get(`/documents/${invoice.id}`);
  expect(kept).toMatchObject({ number: invoice.number, totalIncVat: '120.00' });
  expect((await readPdf(await admin.get(`/files/${kept.pdfKey}`))).text).toContain(invoice.number);
  expect((await fetch(reviewUrl)).status).toBe(404);
  expect((await admin.get(`/interventions/${coming.id}`)).status).toBe('cancelled');
  await expect(addReport(technician, coming)).rejects.toThrow('"erased"');
  expect((await admin.get(`/interventions/${bystander.id}`)).photos).toHaveLength(1);
});

test('an erasure is logged without its values, and every phone of the firm hears of it', async () => {
  const { id, site } = await addCustomer();
  const colleague = await follow(server, await hire());
  const stranger = await follow(server, (await createFirm(server)).admin);
  await admin.delete(`/customers/${id}`);

  expect((await admin.get(`/audit-events?entityId=${site.id}`)).items).toMatchObject([
    { action: 'update', diff: null },
    { action: 'create', diff: null },
  ]);
  const next = await addCustomer({ name: 'Nina Suivante' });
  const [{ diff }] = (await admin.get(`/audit-events?entityId=${next.id}`)).items;
  expect(diff.name.to).toBe('Nina Suivante');
  await expect.poll(() => colleague.text, { timeout: 10_000 }).toContain('interventions');
  expect(stranger.text).not.toContain('topic');
});

/** A job that the office gave to a second customer while its phone was still at work for the first. */
async function jobThatChangedHands(name: string) {
  const [first, second] = [await addCustomer({ name }, { address: name }), await addCustomer()];
  const job = await book(technician, { siteId: first.site.id, type: 'gas', title: name });
  await admin.patch(`/interventions/${job.id}`, { siteId: second.site.id, title: 'Meter' });
  const phone = handsetOf(technician);
  const items = [{ code: 'bonding', result: 'nok', severity: 'danger', comment: `Told ${name}` }];
  for (const [kind, input] of [
    ['saveChecklist', { referenceCode: 'REAL0622', items }],
    ['saveEquipment', { id: randomUUID(), kind: 'boiler', serial: name }],
  ]) {
    const write = { kind, input: { ...input, interventionId: job.id } };
    await phone.record(job, { type: 'trade', write });
  }
  await phone.sync();
  await server.settle(3);
  return { first, second };
}

test('a job that changed hands gives each customer their own data, and erasure finds the first’s', async () => {
  const { first, second } = await jobThatChangedHands('Yolande Wombat');
  const exported = async ({ id }) =>
    Object.entries(unzipSync(await admin.get(`/customers/${id}/export`)))
      .filter(([, bytes]) => /wombat/i.test(strFromU8(bytes)))
      .map(([name]) => name);
  expect(await exported(second)).toEqual([]);
  expect(await exported(first)).toContain('data/defects.json');

  await admin.send('POST', '/customers/import', fileForm('Name;Email\n;wombat@\nRoy;wombat@'), {
    'idempotency-key': first.id,
  });
  await admin.delete(`/customers/${first.id}`);
  await server.settle(3);
  expect(await placesHolding(/wombat/i)).toEqual([]);
});

test('erasing its second customer leaves the first their danger, which can still be closed', async () => {
  const { first, second } = await jobThatChangedHands('Odile Vasseur');
  await admin.delete(`/customers/${second.id}`);
  const [defect] = (await admin.get(`/defects?siteId=${first.site.id}&open=true`)).items;
  expect(await admin.post(`/defects/${defect.id}/close`, { note: 'Clamp fitted' })).toMatchObject({
    comment: 'Told Odile Vasseur',
    closingNote: 'Clamp fitted',
  });
});

test('the company’s export pages through every table, holds no secret and is audited', async () => {
  await createFirm(server, { name: 'Somebody Else' });
  await database.shared.query(
    `insert into customers (company_id, name) select $1, 'Bulk ' || n from generate_series(1, 1100) as n`,
    [admin.user.companyId],
  );
  const zip = unzipSync(await admin.get('/company/export'));
  const data = Object.keys(zip)
    .filter((name) => name.startsWith('data/'))
    .map((name) => strFromU8(zip[name]))
    .join();
  expect(
    JSON.parse(strFromU8(zip['data/customers.json'])).filter(({ name }) => name.startsWith('Bulk')),
  ).toHaveLength(1100);
  expect(data).not.toMatch(/argon2|totp_secret|Somebody Else/);
  expect((await admin.get('/audit-events?action=export&entity=company')).items).toHaveLength(1);
});
