import type { Page } from '@playwright/test';
import { phone } from '../support/chromium';
import { addPhoto, addReport, arrive, sign } from '../support/fieldWork';
import { button, expect, test } from './fixtures';
import { box, completeJob, openTab, shown } from './onSite';

const pressKey = (page: Page, item: string, name: string) =>
  page.getByRole('radiogroup', { name: item }).getByRole('radio', { name, exact: true }).click();

async function enter(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await box(page, name).fill(value);
    await box(page, name).blur();
  }
}

async function passEveryCheck(page: Page) {
  const keys = page.getByRole('radio', { name: 'OK', exact: true });
  await keys.first().waitFor();
  for (const key of await keys.all()) await key.click();
}

/** Opens the Checklist tab of a job that has its photo, report and signature. */
async function onSite(firm, open, details) {
  const technician = await firm.hire();
  const job = await arrive(technician, await firm.book(technician, { title: '', ...details }));
  await Promise.all([addPhoto(technician, job), addReport(technician, job), sign(technician, job)]);
  const page: Page = await open(technician, `/jobs/${job.id}?tab=checklist`, phone);
  const read = () => firm.admin.get(`/interventions/${job.id}`);
  const finish = async () => {
    await expect(page.getByText(/Still needed: \d/)).toBeHidden();
    await completeJob(page);
    await expect.poll(async () => (await read()).status, { timeout: 40_000 }).toBe('completed');
    return read();
  };
  return { page, read, finish };
}

test('Acceptance check 10: a gas inspection is refused until its not-ok item has a comment', async ({
  firm,
  open,
}) => {
  const { site } = await firm.addCustomer({}, { gasMeterNumber: 'G4-218400' });
  const { page, read, finish } = await onSite(firm, open, {
    siteId: site.id,
    type: 'gas',
    jobTypes: ['gas_meter_inspection'],
  });
  await shown(page, 'G4-218400');
  await shown(page, 'The default items are Aplomb’s own');
  await passEveryCheck(page);
  await enter(page, {
    'Meter reading': '12 480',
    'Height of the valve': '1,5',
    'Outlet pressure': 'high',
  });
  await shown(page, 'Enter a number, like 1.5 or 1,5.');
  await pressKey(page, 'Seals are intact', 'Not OK');
  await shown(page, '14 of 16');
  await page.reload();
  await expect(box(page, 'Outlet pressure')).toHaveValue('high');
  await enter(page, { 'Outlet pressure': '21' });

  await button(page, 'Save checklist').click();
  await shown(page, 'Seals are intact – A not-ok item needs a comment.');
  expect((await read()).nonCompliant).toBe(false);

  await enter(page, { 'Comment: Seals are intact': 'Outlet seal is cut.' });
  await pressKey(page, 'Severity', 'Fix soon');
  const { checklists, defects } = await finish();
  expect(checklists[0].outcome).toBe('non_compliant');
  expect(checklists[0].items.flatMap(({ value }) => value ?? [])).toEqual([12_480, 1.5, 21]);
  expect(defects).toMatchObject([{ comment: 'Outlet seal is cut.', severity: 'major' }]);
});

test('a boiler service at 50 ppm says what to do, alerts the office and warns the next visit', async ({
  firm,
  open,
}) => {
  const { page, finish } = await onSite(firm, open, {
    type: 'heating',
    jobTypes: ['boiler_service'],
  });
  await passEveryCheck(page);
  await enter(page, {
    'System pressure, cold': '1.2',
    'Flue temperature': '68',
    'Carbon monoxide in the room': '50',
  });
  await pressKey(page, 'Combustion efficiency', 'Not applicable');
  await page.getByRole('checkbox', { name: 'Advice on use given' }).check();
  await shown(page, 'Stop the appliance now');
  await expect
    .poll(async () => (await firm.admin.get('/inbox')).items.map(({ title }) => title))
    .toContain('Danger at Fournil des Lilas');
  const { siteId } = await finish();

  const next = await onSite(firm, open, {
    siteId,
    type: 'heating',
    jobTypes: ['heating_breakdown'],
  });
  await openTab(next.page, 'Photos');
  await next.page.getByText('See this site’s open defect').click();
  await shown(next.page, 'Last visit 50 ppm');
  await shown(next.page, 'Measured 50 ppm, expected < 10 ppm.');
  await button(next.page, 'Close defect').click();
  await enter(next.page, { 'What was done': 'Flue replaced.' });
  await button(next.page, 'Close defect').last().click();
  expect(await next.finish()).toMatchObject({
    defects: [],
    closedDefects: [{ closingNote: 'Flue replaced.' }],
  });
});

test('a two-trade job has both checklists, and both trades’ parts', async ({ firm, open }) => {
  const { page, finish } = await onSite(firm, open, {
    jobTypes: ['water_heater', 'appliance_wiring'],
  });
  await enter(page, { 'Static pressure': '3', 'Insulation resistance': '200' });
  await pressKey(page, 'Dielectric union is fitted', 'Not OK');
  await button(page, 'Complete').click();
  await shown(page, 'Still needed: a full answer to “Dielectric union is fitted”');
  await passEveryCheck(page);

  await button(page, 'Add equipment').click();
  await button(page, /^Kind/).click();
  await button(page, 'Water heater').click();
  await enter(page, { 'Serial number': 'A2701-40217' });
  await button(page, 'Save').click();

  await openTab(page, 'Materials');
  await button(page, 'Add Brass fitting').click();
  await button(page, 'One more: Brass fitting').click();
  await button(page, 'Add Cable, 3 × 2.5 mm²').click();
  await enter(page, { Quantity: '3,5' });
  await button(page, 'Save').click();
  await button(page, 'Free line').click();
  await enter(page, { Description: 'Wall bracket' });
  await button(page, 'Save').click();
  await button(page, 'Correct').click();
  await enter(page, { Hours: '2', Minutes: '15' });
  await button(page, 'Save').click();

  expect(await finish()).toMatchObject({
    checklists: [
      { referenceCode: 'WATER-HEATER' },
      { items: expect.arrayContaining([expect.objectContaining({ value: 200 })]) },
    ],
    materials: [
      { code: 'brass_fitting', quantity: '2' },
      { code: 'cable', quantity: '3.5' },
      { code: null, names: { en: 'Wall bracket' } },
    ],
    labour: { minutes: 135 },
    equipment: [{ kind: 'water_heater', serial: 'A2701-40217', linked: true }],
  });
});

test('an admin adds a trade with a reading, and a technician fills it in', async ({
  firm,
  open,
}) => {
  const office = await open(firm.admin, '/trades');
  await button(office, 'New trade').click();
  await enter(office, { 'Name in English': 'Pools', Code: 'gas' });
  await button(office, 'Save').click();
  await shown(office, 'This code is already used.');
  await enter(office, { Code: '' });
  await button(office, 'Save').click();
  await shown(office, 'No checklist yet');

  await button(office, 'New checklist').click();
  await button(office, /^Kind of answer/).click();
  await button(office, 'Reading').click();
  await enter(office, {
    'Name in English': 'Pool water',
    'Label in English': 'Chlorine',
    Unit: 'mg/L',
    Minimum: '1,5',
    Maximum: '0.3',
  });
  await button(office, 'Save').click();
  await shown(office, 'The maximum is below the minimum.');
  await enter(office, { Maximum: '3' });
  await shown(office, 'Expected 1.5 – 3 mg/L');
  await button(office, 'Add an item').click();
  await box(office, 'Label in English').last().fill('Filter is clean');
  await button(office, 'More actions').last().click();
  await button(office, 'Move up').click();
  await button(office, 'Save').click();

  await button(office, 'New job type').click();
  await enter(office, { 'Name in English': 'Water test' });
  await button(office, /^Checklist:/).click();
  await button(office, /^Pool water\s*Pools/).click();
  await button(office, 'Save').click();
  await shown(office, /^1 job type/);

  const { page, finish } = await onSite(firm, open, { type: 'pools', jobTypes: ['water_test'] });
  await passEveryCheck(page);
  await enter(page, { Chlorine: '2,2' });
  expect((await finish()).checklists).toMatchObject([
    {
      outcome: 'compliant',
      items: [{ code: 'filter_is_clean' }, { code: 'chlorine', value: 2.2 }],
    },
  ]);
});

test('a maintenance plan puts its first visit in “To plan”', async ({ firm, open }) => {
  await firm.addCustomer();
  const dueBy = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  const page = await open(firm.admin, '/trades?tab=plans');
  await button(page, 'New plan').click();
  await page.getByRole('searchbox').fill('fournil');
  await button(page, /Fournil des Lilas/).click();
  await button(page, /^Job type/).click();
  await button(page, /^Boiler service/).click();
  await page.getByLabel('First visit').fill(dueBy);
  await button(page, 'Save').click();
  await shown(page, 'Every year');
  await expect
    .poll(async () => (await firm.admin.get('/to-plan')).items)
    .toMatchObject([{ title: 'Boiler service', dueBy }]);
});
