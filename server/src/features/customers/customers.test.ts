import { expect, test } from 'vitest';
import { issued } from '../../../../test/support/billing';
import { workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { shared } = server.services.database;
const namesFound = async ({ admin }, q) =>
  (await admin.get(`/customers?q=${encodeURIComponent(q)}`)).items.map(({ name }) => name);

test('search is blind to case, accents and phone spelling, and stays in the company', async () => {
  const [firm, other] = [await createFirm(server), await createFirm(server)];
  const name = 'Zoé L’Œuvrard';
  const zoe = await firm.addCustomer(
    { name, phone: '0639981277', email: 'zo@courriel.example' },
    { address: '3 allée des Érables, Bondy' },
  );
  await firm.addCustomer({ name: 'étienne Roy', phone: '01 99 00 12 34' });
  await firm.addCustomer({ name: 'Fabre', phone: null });

  for (const q of [
    'ZOE',
    'oeuv zoé',
    'loeuvrard',
    '06.39.98.12.77',
    '+33 (0)6 39 98',
    '0033639981277',
    '06 39',
    'Zo@courriel',
    'erables',
  ])
    expect(await namesFound(firm, q), q).toEqual([name]);
  for (const q of ["' & !", '%', 'nobody']) expect(await namesFound(firm, q)).toEqual([]);
  expect(await namesFound(firm, '')).toEqual(['étienne Roy', 'Fabre', name]);
  expect(await namesFound(other, 'zoe')).toEqual([]);

  await firm.admin.delete(`/sites/${zoe.site.id}`);
  expect(await namesFound(firm, 'erables')).toEqual([]);
});

test('an unknown address saves with no position, and a pin holds until the address changes', async () => {
  const { admin, book } = await createFirm(server);
  await admin.post('/customers', { name: 'Peyrac', site: { address: 'Green barge' } });
  expect((await admin.get('/customers')).items).toMatchObject([{ hasUnplacedSite: true }]);
  const [site] = (await admin.get('/sites')).items;
  expect(site).toMatchObject({ lat: null, precision: null });

  const path = `/sites/${site.id}`;
  await admin.patch(path, { lat: 48.9, lng: 2.4 });
  expect(await admin.patch(path, { address: 'Green barge', accessNotes: 'Bell' })).toMatchObject({
    lat: 48.9,
    precision: 'manual',
  });
  expect(await admin.patch(path, { address: 'Bondy' })).toMatchObject({ precision: 'town' });
  await book(null, { siteId: site.id });
  expect((await admin.send('DELETE', path)).body.code).toBe('site_in_use');
});

test('a site sent back with another address does not keep the old one’s position', async () => {
  const { admin, addCustomer } = await createFirm(server);
  const { site } = await addCustomer();
  expect(site.precision).toBe('housenumber');
  expect(await admin.patch(`/sites/${site.id}`, { ...site, address: 'Nowhere' })).toMatchObject({
    lat: null,
    precision: null,
  });
});

test('a likely duplicate shares a name, a phone number or an email address', async () => {
  const { admin, addCustomer } = await createFirm(server);
  const { id, email } = await addCustomer({ name: 'Hélène Lefèvre' });
  const shares = async (typed) =>
    (await admin.get(`/customers/lookalikes?${new URLSearchParams(typed)}`)).items.map(
      (item) => item.shares,
    );
  expect(await shares({ name: 'Mme LEFEVRE, Helene' })).toEqual(['name']);
  expect(await shares({ phone: '+33639981234' })).toEqual(['phone']);
  expect(await shares({ email: email.toUpperCase() })).toEqual(['email']);
  expect(await shares({ name: 'Paul Lefèvre', phone: '06' })).toEqual([]);
  expect(await shares({ email, exceptId: id })).toEqual([]);
});

/** Searches every column of every table, so a new `customer_id` is covered by itself. */
async function tablesHolding(text) {
  const { rows } = await shared.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const found = await shared.query(`select from ${tablename} as whole where whole::text ~* $1`, [
      text,
    ]);
    if (found.rowCount) holding.push(tablename);
  }
  return holding;
}

test('a merge moves everything, and erasing the survivor reaches the duplicate’s data', async () => {
  const firm = await createFirm(server);
  const { admin } = firm;
  const technician = await firm.hire();
  const kept = await firm.addCustomer({ name: 'Anne Roy', phone: null, consentSms: false });
  const details = {
    name: 'Anne Quillfeather',
    phone: '0639987766',
    email: 'quillfeather@home.example',
    consentSms: true,
  };
  const { body: duplicate } = await admin.send('POST', '/customers', details, {
    'idempotency-key': 'once',
  });
  const { id: siteId } = await admin.post('/sites', { customerId: duplicate.id, address: 'Bondy' });
  await workJob(technician, await firm.book(technician, { siteId }));
  await firm.book(technician, { siteId, plannedStart: '2099-01-05T09:00:00Z' });
  await admin.post('/equipment', { siteId, kind: 'boiler' });
  await admin.post('/maintenance-plans', {
    siteId,
    jobType: 'building_round',
    every: 1,
    unit: 'years',
    startsOn: '2099-01-01',
  });
  await issued(firm, { customerId: duplicate.id });
  await server.settle(10);
  expect(await tablesHolding(duplicate.id)).toEqual(
    expect.arrayContaining([
      'announced_bookings',
      'document_wordings',
      'documents',
      'equipment',
      'maintenance_plans',
      'notifications',
      'reports',
      'stored_replies',
    ]),
  );

  expect(
    await admin.post(`/customers/${kept.id}/merge`, { duplicateId: duplicate.id }),
  ).toMatchObject({
    name: 'Anne Roy',
    email: kept.email,
    phone: '+33639987766',
    consentSmsAt: duplicate.consentSmsAt,
    notes: 'Anne Quillfeather · quillfeather@home.example',
  });
  expect(await tablesHolding(duplicate.id)).toEqual(['audit_events', 'audit_values']);
  expect(
    (await shared.query('select from audit_values where customer_id = $1', [duplicate.id]))
      .rowCount,
  ).toBe(0);
  expect((await admin.get(`/interventions?customerId=${kept.id}`)).items).toHaveLength(2);

  await admin.delete(`/customers/${kept.id}`);
  expect(await tablesHolding('quillfeather|639987766')).toEqual([]);
});

test('a merge lends no consent to another number, and refuses itself and strangers', async () => {
  const { admin, addCustomer } = await createFirm(server);
  const kept = await addCustomer({ consentSms: false });
  const merge = async ({ id }) =>
    (await admin.send('POST', `/customers/${kept.id}/merge`, { duplicateId: id })).body;
  expect(await merge(kept)).toMatchObject({ code: 'same_customer' });
  expect(await merge(await (await createFirm(server)).addCustomer())).toMatchObject({
    status: 404,
  });
  expect(await merge(await addCustomer({ phone: '0639980000' }))).toMatchObject({
    phone: kept.phone,
    consentSms: false,
  });
});
