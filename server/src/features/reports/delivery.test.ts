import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { addPhoto, addReport, moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { readPdf } from '../../../../test/support/pdf';
import { linkTo, reportEmails, reportOf, visit } from '../../../../test/support/reports';
import { serverForSuite } from '../../../../test/support/suite';
import { sha256 } from '../../services/secrets';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const technician = await firm.hire();
const versions = async (job) => (await admin.get(`/interventions/${job.id}/reports`)).items;

async function booked(details = {}) {
  const customer = await firm.addCustomer(details);
  return { customer, job: await firm.book(technician, { siteId: customer.site.id }) };
}

async function completed(details = {}) {
  const { customer, job } = await booked(details);
  await workJob(technician, job);
  await server.settle();
  return { customer, job };
}

/** Runs the queue's retries until the report, or its email, is given up. */
function exhaustRetries(job) {
  const failed = async () => {
    await server.settle(5);
    const [report] = await versions(job);
    return [report, ...report.deliveries].some(({ status }) => status === 'failed');
  };
  return vi.waitUntil(failed, { timeout: 50_000 });
}

test('the technician’s copy has no review link, and a colleague gets neither', async () => {
  const { job } = await completed();
  const copy = await reportOf(technician, job);
  expect(linkTo(await reportOf(admin, job), 'review')).toContain(`${server.url}/review/`);
  expect(copy.text).toContain('Replaced the split joint.');
  expect(copy.bytes.toString('latin1')).not.toContain('/review/');

  const [{ pdfKey }] = await versions(job);
  expect((await (await firm.hire()).send('GET', `/files/${pdfKey}`)).status).toBe(404);
});

test('completing again makes version 2, and version 1 stays as it was', async () => {
  const { job, customer } = await completed();
  const first = await reportOf(admin, job);
  await moveTo(admin, job, 'in_progress');
  await addReport(technician, job, 'Came back to tighten the union.');
  await moveTo(technician, job, 'completed');
  await moveTo(technician, job, 'completed');
  await server.settle();

  const [second, kept] = await versions(job);
  expect([second.version, kept.version]).toEqual([2, 1]);
  expect(sha256(await admin.get(`/files/${kept.pdfKey}`))).toBe(sha256(first.bytes));
  const { text } = await reportOf(admin, job);
  expect(text).toContain('Version 2 replaces version 1');
  expect(text).toContain('Came back to tighten the union. Added after the signature');
  expect(reportEmails(server, customer.email)).toHaveLength(2);
  expect((await visit(linkTo(first, 'verify'))).html).toContain('replaced by version 2');
  await expect(
    server.services.database.shared.query(`update reports set snapshot = '{}'`),
  ).rejects.toThrow('append-only');
});

test('a report keeps the words of the moment of completion, however late it is built', async () => {
  const { job, customer } = await booked();
  await workJob(technician, job);
  await admin.patch(`/customers/${customer.id}`, { name: 'Renamed Bakery' });
  await server.settle();
  expect((await reportOf(admin, job)).text).toContain('Fournil des Lilas');
});

test('the printed code verifies the file, however it is typed, and shows nothing personal', async () => {
  const { job } = await completed();
  const pdf = await reportOf(admin, job);
  const [{ code }] = await versions(job);
  expect(linkTo(pdf, 'verify')).toBe(`${server.url}/verify/${code}`);
  expect(pdf.text).toContain(code);

  const { html } = await visit(
    `${server.url}/verify/${code.toLowerCase().replace('-', '').replaceAll('0', 'o')}`,
  );
  for (const fact of [job.number, sha256(pdf.bytes), 'current version'])
    expect(html).toContain(fact);
  expect(html).not.toMatch(/Fournil|Oberkampf|Morel|Carré|Burst pipe/);
  expect((await visit(`${server.url}/verify/ZZZZZ-ZZZZZ`)).status).toBe(404);
});

test('a customer with no email is flagged, and the report can go elsewhere', async () => {
  const { job } = await completed({ email: null });
  const [report] = await versions(job);
  expect(report).toMatchObject({ status: 'built', customerEmail: null, deliveries: [] });
  expect((await admin.send('POST', `/reports/${report.id}/send`, {})).body.code).toBe('no_email');

  await admin.post(`/reports/${report.id}/send`, { to: ' Claims@Insurer.example ' });
  await server.settle();
  expect(reportEmails(server, 'claims@insurer.example')[0].attachments).toHaveLength(1);
  expect((await versions(job))[0].deliveries).toMatchObject([{ status: 'sent' }]);
});

test('a refused email shows its reason, and can be sent again', async () => {
  const mailer = vi
    .spyOn(server.services.mailer, 'send')
    .mockRejectedValue(new Error('Mailbox full'));
  const { job, customer } = await completed();
  await exhaustRetries(job);
  mailer.mockRestore();
  const [report] = await versions(job);
  expect(report.deliveries).toMatchObject([{ status: 'failed', error: 'Mailbox full' }]);

  await admin.post(`/reports/${report.id}/send`, {});
  await server.settle();
  const [email] = reportEmails(server, customer.email);
  for (const part of [email.text, email.html]) expect(part).toMatch(/Burst pipe.*\/review\//s);
});

test('a build that keeps failing tells the office why, and can be tried again', async () => {
  const { job, customer } = await booked();
  await workJob(technician, job);
  const store = vi
    .spyOn(server.services.files, 'put')
    .mockRejectedValue(new Error(`ENOSPC: no space left on device, open '/srv/files/x'`));
  await exhaustRetries(job);
  store.mockRestore();
  const [report] = await versions(job);
  expect(report).toMatchObject({ status: 'failed', error: 'ENOSPC: no space left on device' });
  expect((await admin.get('/inbox')).items).toContainEqual(
    expect.objectContaining({ title: 'A report could not be built', link: `/history/${job.id}` }),
  );

  await Promise.all([1, 2].map(() => admin.post(`/reports/${report.id}/retry`)));
  await server.settle();
  expect(reportEmails(server, customer.email)).toHaveLength(1);
});

test('a failed report is built by itself once the file store is back', async () => {
  const { job, customer } = await booked();
  await workJob(technician, job);
  const store = vi.spyOn(server.services.files, 'get').mockRejectedValue(new Error('Away'));
  await exhaustRetries(job);
  await server.settle(5);
  store.mockRestore();
  await server.settle(30);
  expect(await versions(job)).toMatchObject([{ status: 'built', error: null }]);
  expect(reportEmails(server, customer.email)).toHaveLength(1);
  const { items } = await admin.get('/inbox');
  expect(items.filter(({ link }) => link.endsWith(job.id))).toHaveLength(1);
});

test('a report over 10 MB goes as a private link that expires', async () => {
  const { job, customer } = await booked();
  // See-through pictures are kept without loss, so three of noise pass the limit.
  const noise = sharp({
    create: {
      width: 1100,
      height: 1100,
      channels: 4,
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  });
  for (const angle of [0, 90, 180])
    await addPhoto(technician, job, 'before', await noise.clone().rotate(angle).png().toBuffer());
  await workJob(technician, job);
  await server.settle();

  const [email] = reportEmails(server, customer.email);
  expect(email.attachments).toEqual([]);
  const [link] = email.text.match(/http\S+\/download\/\S+/);
  const pdf = await readPdf(Buffer.from(await (await fetch(link)).arrayBuffer()));
  expect(pdf.text).toContain(job.number);
  server.clock.advance(31 * 24 * 60);
  expect(await visit(link)).toMatchObject({
    status: 410,
    html: expect.stringContaining('This link has expired'),
  });
});
