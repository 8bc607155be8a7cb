import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addReport, arrive } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const technician = await firm.hire();
const list = (query) => admin.get(`/interventions?${new URLSearchParams(query)}`);
const idsOf = async (query) => (await list(query)).items.map(({ id }) => id);

const { site } = await firm.addCustomer(
  { name: 'Hélène Lefèvre' },
  { address: '22 rue de l’Œillet, 75003 Paris' },
);
const other = await firm.addCustomer({ name: 'Hôtel du Canal', phone: '01 99 00 55 66' });
const job = await firm.book(technician, {
  siteId: site.id,
  type: 'gas',
  title: 'Chaudière en panne',
  description: 'Odeur près du compteur.',
});
const cancelled = await firm.book(null, {
  siteId: other.site.id,
  priority: 'emergency',
  plannedStart: '2024-03-09T23:30:00Z',
});
await admin.post(`/interventions/${cancelled.id}/status`, { status: 'cancelled' });

const path = `/interventions/${job.id}`;
await arrive(technician, job);
await addReport(
  technician,
  job,
  'Après un long démontage du capot, thermocouple remplacé. Amiante à signaler.',
);
const [{ items }] = (await admin.get(path)).checklists;
await technician.put(`${path}/checklists/REAL0622`, {
  items: [
    {
      code: items.find(({ kind }) => kind === 'check').code,
      result: 'nok',
      comment: 'Scellé arraché',
    },
  ],
});
await technician.put(`${path}/materials/${randomUUID()}`, {
  names: { en: 'Fibre gasket', fr: 'Joint fibre' },
  quantity: '1',
  unit: 'm',
});
await technician.put(`${path}/equipment/${randomUUID()}`, {
  kind: 'boiler',
  serial: 'C2203-40830',
});

test.each([
  'lefevre',
  'LEFÈVRE',
  'lefe\u0300vre',
  'chaud',
  'helene chaudiere',
  'oeillet',
  "l'œillet",
  '75003',
  'odeur',
  'remplace',
  'amiante',
  'scelle',
  'gasket',
  'joint',
  '0639981234',
  '+33 6 39 98 12 34',
  '06.39.98.12.34',
  '0033 639981234',
  '+33 (0)6 39 98 12 34',
  '06 39 98',
  'C2203-40830',
  'c220340830',
  '40830',
  job.number,
  job.number.slice(4),
])('“%s” finds the job, and no other', async (q) => {
  expect(await idsOf({ q })).toEqual([job.id]);
});

test.each(['fevre', 'lefevre canal', '%', "' | !:* \\", '½ ŉ ⑴ 漢字'])(
  '“%s” finds nothing',
  async (q) => {
    expect(await idsOf({ q })).toEqual([]);
  },
);

test('a result quotes the words around its match', async () => {
  const [found] = (await list({ q: 'thermo' })).items;
  expect(found.excerpt).toBe('…démontage du capot, thermocouple remplacé. Amiante à signaler.');
});

test('filters combine, and days are those of the company’s zone', async () => {
  expect(await idsOf({})).toEqual([job.id, cancelled.id]);
  expect(await idsOf({ date: '2024-03-09' })).toEqual([]);
  for (const query of [
    { date: '2024-03-10' },
    { from: '2024-03-10', to: '2024-03-10' },
    { to: '2024-03-09T23:30:00Z' },
    { status: 'cancelled' },
    { priority: 'emergency' },
    { customerId: other.id },
  ])
    expect(await idsOf(query)).toEqual([cancelled.id]);
  const [piece] = (await admin.get(path)).equipment;
  for (const query of [
    { type: 'gas' },
    { technicianId: technician.id },
    { siteId: site.id },
    { equipmentId: piece.id },
    { nonCompliant: true },
  ])
    expect(await idsOf(query)).toEqual([job.id]);
  expect(await idsOf({ type: 'gas', status: 'cancelled' })).toEqual([]);
});

// A word counts as common when it is in the sample, which is made of the lowest ids.
test.each([
  ['rare', 'Ramonage', 'ffff'],
  ['common', 'Vidange', '0000'],
])(
  'a %s word pages through every job once, even when they share a start',
  async (_, title, idStart) => {
    const booked = [];
    for (let count = 0; count < 7; count++)
      booked.push(
        await firm.book(null, {
          siteId: other.site.id,
          id: idStart + randomUUID().slice(4),
          title,
          plannedStart: '2023-05-02T08:00:00Z',
        }),
      );
    const first = await list({ q: title, limit: 4 });
    const second = await list({ q: title, limit: 4, cursor: first.nextCursor });
    expect(second.nextCursor).toBeNull();
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      booked.map(({ id }) => id).sort(),
    );

    const { id } = await firm.book(null, { title, description: `Zinc${idStart}` });
    await firm.book(null, { description: `Zinc${idStart}` });
    expect(await idsOf({ q: `${title} zinc${idStart}` })).toEqual([id]);
    await admin.patch(`/interventions/${booked[0].id}`, { plannedStart: server.clock.now() });
    expect(await idsOf({ q: title, limit: 2 })).toEqual([booked[0].id, id]);
  },
);

test('over a hundred matches come newest first, and a filter reaches the oldest', async () => {
  const oldest = await firm.book(null, {
    title: 'Soupirail',
    priority: 'emergency',
    plannedStart: '2020-01-01T08:00:00Z',
  });
  await inCompany(server.services, { companyId: firm.id }, ({ db }) =>
    sql`
      insert into interventions (number, title, customer_id, site_id, type, status, planned_start)
      select 'INT-2020-' || day, title, customer_id, site_id, type, status, planned_start + day * interval '1 day'
      from interventions, generate_series(1, 130) as day where id = ${oldest.id}`.execute(db),
  );
  const first = await list({ q: 'soupirail', limit: 70 });
  const second = await list({ q: 'soupirail', limit: 70, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([
    ...Array.from({ length: 130 }, (_, index) => `INT-2020-${130 - index}`),
    oldest.number,
  ]);
  expect(await idsOf({ q: 'soupirail', priority: 'emergency' })).toEqual([oldest.id]);
});

test('search follows an edit, a rename, a new address and an erasure', async () => {
  const customer = await firm.addCustomer({ name: 'Garage Dumas', phone: null });
  const { id, number } = await firm.book(null, { siteId: customer.site.id, title: 'Portail' });
  await admin.patch(`/customers/${customer.id}`, { name: 'Carrosserie Zola' });
  await admin.patch(`/sites/${customer.site.id}`, { address: '3 impasse Mirabelle, Bondy' });
  expect(await idsOf({ q: 'zola mirabelle portail' })).toEqual([id]);
  await admin.patch(`/interventions/${id}`, { title: 'Verrière' });
  expect(await idsOf({ q: 'verriere' })).toEqual([id]);
  expect([...(await idsOf({ q: 'dumas' })), ...(await idsOf({ q: 'portail' }))]).toEqual([]);

  await inCompany(server.services, { companyId: firm.id }, ({ db, now }) =>
    db.updateTable('customers').set({ deletedAt: now }).where('id', '=', customer.id).execute(),
  );
  for (const q of ['zola', 'mirabelle', 'verriere']) expect(await idsOf({ q })).toEqual([]);
  expect(await idsOf({ q: number })).toEqual([id]);
});
