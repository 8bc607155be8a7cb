import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addPhoto, addReport, moveTo, sign, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { readPdf } from '../../../../test/support/pdf';
import { linkTo, reportEmails, reportOf, visit } from '../../../../test/support/reports';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';

const server = await serverForSuite();
const [firm, rival] = [await createFirm(server), await createFirm(server)];
const { admin } = firm;
const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
const customer = await firm.addCustomer({ name: '=Lefèvre; "fils"' });
const siteId = customer.site.id;
const inFirm = (work) => inCompany(server.services, { companyId: firm.id }, work);
const statusOf = async (person, path) => (await person.send('GET', path)).status;

async function serviceBoiler({ waitMin, workMin, text, value }) {
  const job = await firm.book(ines, { siteId, type: 'heating' });
  await moveTo(ines, job, 'en_route');
  server.clock.advance(waitMin);
  await moveTo(ines, job, 'in_progress');
  await ines.put(`/interventions/${job.id}/equipment/${boiler.id}/link`, { linked: true });
  await ines.put(`/interventions/${job.id}/checklists/BOILER`, {
    version: 1,
    items: [{ code: reading.code, value, comment: 'Read twice.' }],
  });
  await Promise.all([addPhoto(ines, job), addReport(ines, job, text), sign(ines, job)]);
  server.clock.advance(workMin);
  return moveTo(ines, job, 'completed');
}

const boiler = await admin.post('/equipment', { siteId, kind: 'boiler' });
const elsewhere = await firm.book(null, { type: 'heating', jobTypes: ['boiler_service'] });
const reading = (await admin.get(`/interventions/${elsewhere.id}`)).checklists[0].items.find(
  ({ unit }) => unit === 'bar',
);
const first = await serviceBoiler({
  waitMin: 20,
  workMin: 30,
  text: '- Thermocouple replaced\n- Tested',
  value: 1.2,
});
const second = await serviceBoiler({
  waitMin: 40,
  workMin: 90,
  text: '@home: pump bled',
  value: 0.6,
});
await server.settle();
await visit(linkTo(await reportOf(admin, first), 'review'), {
  rating: '2',
  comment: 'Muddy boots',
});
await admin.post(`/interventions/${first.id}/notes`, { text: 'Slow payer' });
await server.settle();

test('the figures describe the selection', async () => {
  await inFirm(({ db }) =>
    db.updateTable('interventions').set({ invoiced: true }).where('id', '=', first.id).execute(),
  );
  expect(await admin.get(`/interventions/figures?siteId=${siteId}`)).toMatchObject({
    count: 2,
    medianOnSiteMin: 60,
    medianResponseMin: expect.closeTo(30, 0),
    returnShare: 0.5,
    rating: 2,
    reviews: 1,
  });
  expect(await admin.get('/interventions/figures?toInvoice=true&q=pump')).toMatchObject({
    count: 1,
    returnShare: 1,
    rating: null,
    months: [{ type: 'heating', count: 1 }],
  });
});

test('equipment keeps its readings in order', async () => {
  expect((await admin.get(`/equipment/${boiler.id}/readings`)).items).toMatchObject([
    {
      labels: reading.labels,
      unit: 'bar',
      points: [
        { value: 1.2, withinLimits: true },
        { value: 0.6, withinLimits: false },
      ],
    },
  ]);
});

test.each([
  ['en', ',', 'Customer', 'Report'],
  ['fr', ';', 'Client', 'Compte rendu'],
])('the %s spreadsheet keeps text as text', async (language, delimiter, name, report) => {
  const { body } = await admin.send(
    'GET',
    `/interventions/export.csv?siteId=${siteId}`,
    undefined,
    { 'accept-language': language },
  );
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(
    Papa.parse(body.toString(), { delimiter, header: true, skipEmptyLines: true }).data,
  ).toMatchObject([
    { [name]: `'=Lefèvre; "fils"`, [report]: "'@home: pump bled" },
    { [report]: "'- Thermocouple replaced\n- Tested" },
  ]);
});

test('a site’s history is one PDF, and each export is audited', async () => {
  const pdf = await readPdf(await admin.get(`/interventions/export.pdf?siteId=${siteId}`));
  expect(pdf.text).toMatch(
    new RegExp(`${second.number}.*pump bled.*${first.number}.*Thermocouple`),
  );
  expect(pdf.text).not.toMatch(new RegExp(`Slow payer|${elsewhere.number}`));
  expect(await pdf.images()).toHaveLength(2);
  expect(await statusOf(admin, '/interventions/export.pdf')).toBe(422);
  const audited = await inFirm(({ db }) =>
    db
      .selectFrom('auditEvents')
      .select(['entity', 'userId'])
      .distinct()
      .where('action', '=', 'export')
      .orderBy('entity')
      .execute(),
  );
  expect(audited).toEqual([
    { entity: 'intervention', userId: admin.id },
    { entity: 'site', userId: admin.id },
  ]);
});

test('another company finds, counts and exports none of it', async () => {
  const { get } = rival.admin;
  for (const query of ['', 'q=thermocouple', `siteId=${siteId}`, `equipmentId=${boiler.id}`]) {
    expect((await get(`/interventions?${query}`)).items).toEqual([]);
    expect(await get(`/interventions/figures?${query}`)).toMatchObject({
      count: 0,
      reviews: 0,
      months: [],
    });
    expect(String(await get(`/interventions/export.csv?${query}`))).not.toContain('INT-');
  }
  for (const path of [`/sites/${siteId}/visits`, `/equipment/${boiler.id}/readings`])
    expect((await get(path)).items).toEqual([]);
  for (const path of [
    `${first.id}/story`,
    `${first.id}/timeline`,
    `export.pdf?siteId=${siteId}`,
    `export.pdf?customerId=${customer.id}`,
  ])
    expect(await statusOf(rival.admin, `/interventions/${path}`)).toBe(404);
});

test('a technician gets their own jobs, without what is the office’s', async () => {
  expect((await malik.get(`/interventions?q=thermocouple&technicianId=${ines.id}`)).items).toEqual(
    [],
  );
  expect((await ines.get('/interventions?q=thermocouple')).items).toMatchObject([{ id: first.id }]);
  expect((await ines.get('/interventions?q=payer')).items).toEqual([]);
  for (const path of [
    '/figures',
    '/export.csv',
    `/export.pdf?siteId=${siteId}`,
    `/${first.id}/story`,
    '?toInvoice=true',
  ])
    expect(await statusOf(ines, `/interventions${path}`)).toBe(403);

  expect(JSON.stringify(await admin.get(`/interventions/${first.id}/timeline`))).toMatch(
    /Muddy.*note_added/,
  );
  for (const path of ['', `/${first.id}`, `/${first.id}/timeline`])
    expect(JSON.stringify(await ines.get(`/interventions${path}`))).not.toMatch(
      /invoice|review|Muddy|payer|note_added/,
    );
});

test('colleagues’ visits need both the company’s switch and an open job at the site', async () => {
  const visits = async () => (await malik.get(`/sites/${siteId}/visits`)).items;
  const job = await firm.book(malik, { siteId });
  expect(await visits()).toEqual([]);
  await admin.patch('/company', { shareSiteHistory: true });
  expect(await visits()).toMatchObject([
    { report: '@home: pump bled', photos: [{ kind: 'after' }] },
    { id: first.id },
  ]);
  await moveTo(admin, job, 'cancelled');
  expect(await visits()).toEqual([]);
});

test('a note is removed by its author alone', async () => {
  const planner = await firm.hire({ role: 'planner' });
  const notes = `/interventions/${second.id}/notes`;
  const { id } = await planner.post(notes, { text: 'Ring first' });
  expect((await admin.send('DELETE', `${notes}/${id}`)).status).toBe(403);
  await planner.delete(`${notes}/${id}`);
  expect((await admin.get(`/interventions/${second.id}/story`)).notes).toEqual([]);
});

test('a completed job with no report gets one, once, and no email', async () => {
  const { site, email } = await firm.addCustomer();
  const job = await workJob(malik, await firm.book(malik, { siteId: site.id }));
  await inFirm(({ db }) => db.deleteFrom('reports').where('interventionId', '=', job.id).execute());
  const reports = `/interventions/${job.id}/reports`;
  await Promise.all([admin.post(reports), admin.post(reports)]);
  await server.settle();
  expect((await admin.get(reports)).items).toMatchObject([{ status: 'built' }]);
  expect(reportEmails(server, email)).toEqual([]);
  expect((await admin.send('POST', `/interventions/${elsewhere.id}/reports`)).status).toBe(409);
});

test('the record stays true after a rename and a departure', async () => {
  expect((await admin.get(`/interventions/${first.id}/story`)).formerName).toBeNull();
  await admin.patch(`/customers/${customer.id}`, { name: 'Maison Morel' });
  await admin.patch(`/users/${ines.id}`, { active: false });
  const { job, formerName, timeline } = await admin.get(`/interventions/${first.id}/story`);
  expect([job.customerName, formerName, job.technicianName]).toEqual([
    'Maison Morel',
    customer.name,
    'Inès Carré',
  ]);
  expect(timeline[0]).toMatchObject({
    type: 'created',
    userName: 'Claire Roux',
    technicianName: 'Inès Carré',
  });
});
