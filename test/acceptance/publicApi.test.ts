import { expect, test } from 'vitest';
import { arrive } from '../support/fieldWork';
import { createFirm } from '../support/firm';
import { serverForSuite } from '../support/suite';

// What another program relies on, knowing only the documented fields.
const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const technician = await firm.hire();
const { id: customerId, site } = await firm.addCustomer();

test.each(
  Object.entries({
    '/customers': {
      name: 'Roy',
      email: 'roy@home.example',
      phone: '+33639980001',
      billingAddress: 'Laon',
      consentSms: true,
    },
    '/sites': {
      customerId,
      address: 'Barge',
      lat: 47.2,
      lng: -1.5,
      accessNotes: '',
      gasMeterNumber: null,
    },
    '/users': {
      email: 'awa@firm.example',
      role: 'technician',
      skills: ['gas'],
      homeLat: 48,
      homeLng: 2,
    },
    '/instruments': {
      name: 'Gauge',
      serial: 'G-1',
      lastCalibration: '2026-01-05',
      nextCalibration: '2027-01-05',
    },
    '/vehicles': {
      plate: 'AB-123-CD',
      assignedUserId: null,
      nextInspection: '2028-05-01',
      mileage: 1200,
    },
    '/welder-qualifications': {
      userId: technician.id,
      process: 'TIG',
      standard: 'ISO 9606',
      validUntil: '2029-01-01',
      certificateKey: null,
    },
    '/interventions': {
      customerId,
      siteId: site.id,
      technicianId: null,
      type: 'gas',
      requiredSkills: ['gas'],
      priority: 'normal',
      plannedStart: '2027-02-01T08:00:00.000Z',
      durationMin: 45,
      description: 'Smell of gas',
    },
    '/documents': {
      customerId,
      interventionId: null,
      kind: 'quote',
      lines: [{ desc: 'Valve', qty: 2, unitPrice: '50.00', vatRate: 20 }],
    },
  }),
)('%s keeps what it is given, and takes its own answer back', async (path, fields) => {
  const given = { ...fields, id: crypto.randomUUID() };
  const kept = { ...given, companyId: firm.id };
  expect(await admin.post(path, given)).toMatchObject(kept);
  const record = await admin.get(`${path}/${given.id}`);
  expect(record).toMatchObject(kept);
  expect(await admin.patch(`${path}/${given.id}`, record)).toMatchObject(kept);
});

test.each(['2027-02-01T09:00+01:00', '2027-02-01T09:00:00+0100', '2027-02-01T08:00:00.000000Z'])(
  '%s is read as an instant',
  async (plannedStart) => {
    expect((await firm.book(null, { plannedStart })).plannedStart).toBe('2027-02-01T08:00:00.000Z');
  },
);

test('an empty filter is no filter', async () => {
  const { id, siteId } = await firm.book(null);
  const page = await admin.get(`/interventions?date=&q=&status=&cursor=&siteId=${siteId}`);
  expect(page).toMatchObject({ items: [{ id }], nextCursor: null });
});

test('a status in an edit is refused unless it follows from the plan', async () => {
  const path = `/interventions/${(await firm.book(null)).id}`;
  await expect(admin.patch(path, { status: 'cancelled' })).rejects.toThrow('status_not_editable');
  const booking = { technicianId: technician.id, status: 'scheduled' };
  expect(await admin.patch(path, booking)).toMatchObject(booking);
});

test('a gas job lists its checklist’s items, and the answered checklist names its job', async () => {
  const job = await arrive(technician, await firm.book(technician, { type: 'gas' }));
  const path = `/interventions/${job.id}`;
  const [blank] = (await technician.get(path)).checklists;
  const items = blank.items.map(({ code, label }) => ({ code, label, result: 'ok' }));
  expect(await technician.put(`${path}/checklists/REAL0622`, { items })).toMatchObject({
    id: expect.any(String),
    interventionId: job.id,
    referenceCode: 'REAL0622',
    outcome: 'compliant',
    items,
  });
});
