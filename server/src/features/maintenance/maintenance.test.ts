import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';
import { inCompany } from '../../db/tenant';
import { generateVisits } from './generate';

const server = await serverForSuite();

async function firmOn(day) {
  server.clock.set(`${day}T08:00:00Z`);
  const firm = await createFirm(server);
  const { site } = await firm.addCustomer();
  const transact = (work) => inCompany(server.services, { companyId: firm.id }, work);
  return {
    ...firm,
    site,
    plan: (details) =>
      firm.admin.post('/maintenance-plans', {
        siteId: site.id,
        jobType: 'building_round',
        every: 1,
        ...details,
      }),
    /** Runs the generator twice at once on a day, and lists every job. */
    async jobsOn(laterDay) {
      server.clock.set(`${laterDay}T08:00:00Z`);
      await Promise.all([generateVisits.run({ transact }), generateVisits.run({ transact })]);
      return transact(({ db }) =>
        db.selectFrom('interventions').selectAll().orderBy('dueBy').execute(),
      );
    },
  };
}

test('due visits wait in “To plan” with their equipment, and are never made twice', async () => {
  const { admin, site, plan, jobsOn } = await firmOn('2027-01-07');
  const boiler = await admin.post('/equipment', { siteId: site.id, kind: 'boiler' });
  expect(
    (await plan({ unit: 'months', startsOn: '2027-01-31', equipmentId: boiler.id })).nextDueOn,
  ).toBe('2027-01-31');
  const [visit] = (await admin.get('/to-plan')).items;
  expect(await admin.get(`/interventions/${visit.id}`)).toMatchObject({
    title: 'Building round',
    status: 'draft',
    equipment: [{ linked: true }],
  });
  await jobsOn('2027-02-01');
  expect((await jobsOn('2027-03-01')).map(({ dueBy }) => dueBy)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('Mondays at 15:00 stay at 15:00 across a clock change, until their technician leaves', async () => {
  const { admin, hire, plan, jobsOn } = await firmOn('2027-03-01');
  const lucie = await hire();
  await plan({ unit: 'weeks', startsOn: '2027-03-22', technicianId: lucie.id, time: '15:00' });
  expect(await jobsOn('2027-03-01')).toMatchObject([
    { status: 'scheduled', technicianId: lucie.id, plannedStart: '2027-03-22T14:00:00.000Z' },
    { status: 'scheduled', technicianId: lucie.id, plannedStart: '2027-03-29T13:00:00.000Z' },
  ]);
  await admin.patch(`/users/${lucie.id}`, { active: false });
  expect((await jobsOn('2027-03-08')).slice(2)).toMatchObject([
    { status: 'draft', dueBy: '2027-04-05', number: 'INT-2027-0003' },
  ]);
});

test('today’s visit is not booked at an hour already past', async () => {
  const { hire, plan, jobsOn } = await firmOn('2027-03-01');
  await plan({
    unit: 'years',
    startsOn: '2027-03-01',
    technicianId: (await hire()).id,
    time: '07:30',
  });
  expect(await jobsOn('2027-03-01')).toMatchObject([{ status: 'draft', dueBy: '2027-03-01' }]);
});

test('a paused plan makes nothing, and a faulty one is refused', async () => {
  const { admin, plan, jobsOn } = await firmOn('2027-01-07');
  const yearly = { unit: 'years', startsOn: '2027-06-01' };
  await expect(plan({ ...yearly, endsOn: '2027-05-01' })).rejects.toThrow('ends_before_start');
  await expect(plan({ ...yearly, time: '15:00' })).rejects.toThrow('half_booked');
  await expect(plan({ ...yearly, every: 0 })).rejects.toThrow('every: Enter 1 or more');
  await admin.patch(`/maintenance-plans/${(await plan(yearly)).id}`, { active: false });
  expect(await jobsOn('2027-05-20')).toEqual([]);
});
