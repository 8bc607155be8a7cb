import { expect, test } from 'vitest';
import { moveTo, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const technician = await firm.hire();
const { site } = await firm.addCustomer();
const pools = { code: 'pools', names: { en: 'Pools' }, icon: 'waves', color: '#0369A1' };
const tradeCodes = async (person) => (await person.get('/trades')).items.map(({ code }) => code);

test('trades are listed in the caller’s language', async () => {
  const { body } = await technician.send('GET', '/trades', undefined, { 'accept-language': 'fr' });
  expect(body.items).toHaveLength(13);
  expect([body.items[0].name, body.items[0].jobTypes[0].name]).toEqual([
    'Plomberie',
    'Recherche de fuite',
  ]);
});

test('a firm has only the trades that it chose or added, and keeps at least one', async () => {
  const other = await createFirm(server, { trades: ['electrical'] });
  await expect(other.book(null)).rejects.toThrow('out_of_use');
  await expect(other.admin.patch('/trades/electrical', { active: false })).rejects.toThrow(
    'last_trade',
  );
  expect(await other.admin.post('/trades', pools)).toMatchObject({
    names: { fr: 'Pools' },
    skills: [{ code: 'pools' }],
  });
  expect(await tradeCodes(other.admin)).toEqual(['electrical', 'pools']);
  expect(await tradeCodes(admin)).toHaveLength(13);
  await expect(createFirm(server, { trades: ['alchemy'] })).rejects.toThrow('unknown_code');
});

test('job types from two trades add up, and each brings its checklist', async () => {
  const job = await admin.post('/interventions', {
    siteId: site.id,
    type: 'plumbing',
    jobTypes: ['water_heater', 'appliance_wiring'],
  });
  expect(await admin.get(`/interventions/${job.id}`)).toMatchObject({
    title: 'Water heater replacement + Appliance wiring',
    requiredSkills: ['plumbing', 'electrical'],
    durationMin: 195,
    checklists: [{ referenceCode: 'WATER-HEATER' }, { referenceCode: 'CIRCUIT' }],
  });
});

test('a job type added later brings its skills and time, and an archived one cannot be added', async () => {
  const booking = { jobTypes: ['water_heater'], durationMin: undefined };
  const usual = `/interventions/${(await firm.book(null, { ...booking, title: '' })).id}`;
  const named = `/interventions/${(await firm.book(null, booking)).id}`;
  const jobTypes = ['water_heater', 'appliance_wiring', 'appliance_wiring'];
  expect(await admin.patch(usual, { jobTypes })).toMatchObject({
    title: 'Water heater replacement + Appliance wiring',
    jobTypes: ['water_heater', 'appliance_wiring'],
    requiredSkills: ['plumbing', 'electrical'],
    durationMin: 195,
  });
  expect(await admin.patch(named, { jobTypes, durationMin: 120 })).toMatchObject({
    title: 'Burst pipe',
    durationMin: 120,
  });

  await admin.patch('/job-types/gutter', { archived: true });
  await expect(admin.patch(usual, { jobTypes: ['gutter'] })).rejects.toThrow('out_of_use');
});

test('a skill added by hand outlasts a change of work, and the former work’s does not', async () => {
  const job = await firm.book(null, {
    jobTypes: ['water_heater'],
    requiredSkills: ['plumbing', 'welding'],
  });
  const other = { type: 'electrical', jobTypes: ['appliance_wiring'] };
  expect((await admin.patch(`/interventions/${job.id}`, other)).requiredSkills).toEqual([
    'electrical',
    'welding',
  ]);
});

test('an unknown trade or job type is refused, on a new job or an edit', async () => {
  await expect(firm.book(null, { type: 'alchemy' })).rejects.toThrow('422');
  const job = await firm.book(null);
  await expect(admin.patch(`/interventions/${job.id}`, { jobTypes: ['gold'] })).rejects.toThrow(
    'unknown_code',
  );
});

test('a code is used once, a skill in use stays, and only admins edit', async () => {
  const { body } = await admin.send('POST', '/trades', { ...pools, code: 'gas' });
  expect(body.fields).toEqual({ code: 'This code is already used.' });
  await expect(admin.patch('/trades/gas', { skills: [] })).rejects.toThrow('skill_in_use');
  expect((await technician.send('POST', '/trades', pools)).status).toBe(403);
});

test('an unresolved outcome drafts one follow-up, even of a job type since archived', async () => {
  const job = await firm.book(technician, { jobTypes: ['toilet'] });
  await admin.patch('/job-types/toilet', { archived: true });
  await expect(firm.book(null, { jobTypes: ['toilet'] })).rejects.toThrow('out_of_use');

  await workJob(technician, job, { outcome: 'part_needed' });
  await moveTo(admin, job, 'in_progress');
  await moveTo(technician, job, 'completed', { outcome: 'quote_needed' });
  await workJob(technician, await firm.book(technician));
  const followUps = (await admin.get('/to-plan')).items.filter(({ followsId }) => followsId);
  expect(followUps).toMatchObject([
    { followsId: job.id, status: 'draft', siteId: job.siteId, jobTypes: ['toilet'] },
  ]);
});
