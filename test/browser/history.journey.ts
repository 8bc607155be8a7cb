import { phone } from '../support/chromium';
import { addPhoto, addReport, arrive, halt, moveTo, sign, workJob } from '../support/fieldWork';
import { readPdf } from '../support/pdf';
import { button, expect, test } from './fixtures';
import { tabTo } from './keyboard';

const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Two seconds of silence, as an 8 kHz WAV file. */
const recording = Buffer.concat([
  Buffer.from('UklGRqQ+AABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YYA+AAA=', 'base64'),
  Buffer.alloc(16_000, 128),
]);

const keptOnDevice = (page, database: string, store: string) =>
  page.evaluate(
    async ({ database, store }) => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      // Opening one that the app has yet to make would make it, with no store.
      if (!(await indexedDB.databases()).some(({ name }) => name === database)) return [];
      const opened = await done(indexedDB.open(database));
      return (await done(opened.transaction(store).objectStore(store).getAll())).map(String);
    },
    { database, store },
  );

test('by keyboard, one word of a report finds an old job, its recording, photos and PDF', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const job = await firm.book(technician, { title: 'Frozen pipe', plannedStart: inDays(-700) });
  await arrive(technician, job);
  for (const kind of ['before', 'after']) await addPhoto(technician, job, kind);
  await addReport(technician, job, 'Tuyau fendu par le gel derrière la chaudière.');
  await technician.post(`/interventions/${job.id}/report-entries`, {
    audioKey: await technician.upload(recording),
  });
  await sign(technician, job);
  await moveTo(technician, job, 'completed');
  await firm.book(null, { title: 'Dripping tap' });

  const page = await open(firm.admin, '/history');
  await expect(button(page, /Dripping tap/)).toBeVisible();
  await tabTo(page.getByRole('searchbox'), 'chaudiere');
  await expect(page).toHaveURL(/q=chaudiere/);
  await expect(button(page, /Dripping tap/)).toBeHidden();
  await page.reload();
  await expect(button(page, /Frozen pipe/).getByTestId('match')).toHaveText('chaudière');

  await tabTo(button(page, /^Play/));
  await expect(page.getByRole('progressbar', { name: /^Dictated/ })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );

  await tabTo(button(page, /^Before photo/));
  await tabTo(button(page, 'Compare before and after'));
  const comparison = page.getByRole('dialog', { name: 'Before and after' });
  for (const name of [/^Before photo/, /^After photo/])
    await expect(comparison.getByAltText(name)).toHaveJSProperty('naturalWidth', 1100);
  await page.keyboard.press('Escape');

  const opened = page
    .context()
    .waitForEvent('request', (request) => /\/files\/[\w-]+$/.test(request.url()));
  await tabTo(button(page, 'Report PDF'));
  const pdf = await page.request.get((await opened).url());
  expect((await readPdf(await pdf.body())).text).toContain('fendu par le gel');
});

test('a job postponed twice, reassigned, completed, reopened and completed again tells its story', async ({
  firm,
  open,
}) => {
  const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
  const job = await firm.book(ines);
  await moveTo(ines, job, 'postponed', { postponeReason: 'Nobody home' });
  await moveTo(firm.admin, job, 'scheduled', { plannedStart: inDays(1) });
  await moveTo(firm.admin, job, 'postponed', {
    postponeReason: 'Part on order',
    plannedStart: inDays(2),
  });
  await firm.admin.patch(`/interventions/${job.id}`, { technicianId: malik.id, durationMin: 90 });
  await workJob(malik, job);

  const page = await open(firm.admin, `/history/${job.id}`);
  await expect(button(page, 'Report PDF')).toBeVisible();
  await button(page, 'More actions').first().click();
  await button(page, 'Reopen').click();
  await expect(page.getByText(`Reopen ${job.number}?`)).toBeVisible();
  await button(page, 'Reopen').click();
  const timeline = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
  await expect(timeline.filter({ hasText: 'reopened' })).toBeVisible();
  await halt(malik, job, 'No water');
  await expect(page.getByText('Malik Sorel cannot go on: No water')).toBeVisible();
  await moveTo(malik, job, 'completed');
  await expect(page.getByText('Malik Sorel cannot go on: No water')).toBeHidden();

  await expect(timeline).toContainText([
    /Claire Roux logged the job.*Assigned to Inès Carré/,
    /Inès Carré postponed it“Nobody home”/,
    /Claire Roux scheduled it/,
    /Claire Roux postponed it“Part on order”Start: .+ → .+/,
    /reassigned it to Malik Sorel.*Inès Carré → Malik Sorel.*1 h → 1 h 30/,
    /Malik Sorel arrived/,
    /Signed by Anne Morel/,
    /Malik Sorel completed it/,
    /version 1/,
    /Claire Roux reopened it/,
    /Malik Sorel completed it/,
    /version 2/,
  ]);

  await button(page, 'New note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('No charge for the second visit.');
  await button(page, 'Add the note').click();
  await expect(timeline.filter({ hasText: 'Claire Roux added an internal note' })).toBeVisible();
  await button(page, 'More actions').first().click();
  await button(page, 'Plan a follow-up').click();
  await expect(page.getByText('1 visit here in the last 30 days')).toBeVisible();
  await button(page, /^Save/).click();
  await expect(page.getByText('Leads to')).toBeVisible();
});

test('a technician has the site’s earlier visits and their photos offline, until it is erased', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const earlier = await firm.book(technician, { title: 'Water heater', plannedStart: inDays(-60) });
  await workJob(technician, earlier, { text: 'The stopcock is behind the oven.' });
  const job = await firm.book(technician, { siteId: earlier.siteId });

  const page = await open(technician, `/jobs/${job.id}`, phone);
  await page.getByRole('link', { name: /Last visit/ }).click();
  await expect(page.getByRole('link', { name: /Water heater/ })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const keptPhotos = () => keptOnDevice(page, 'aplomb-files', 'files');
  await expect.poll(keptPhotos).toHaveLength(1);
  await expect
    .poll(async () => String(await keptOnDevice(page, 'aplomb-cache', 'values')))
    .toContain('/visits');
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('searchbox').fill('stopc');
  await expect(page.getByTestId('match')).toHaveText('stopcock');

  const lastPhotosWidth = () =>
    page
      .getByRole('img', { name: /^After photo/ })
      .last()
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(lastPhotosWidth).toBe(420);
  await button(page, /^After photo/).click();
  await expect(button(page, 'Close')).toBeVisible();
  await expect.poll(lastPhotosWidth).toBe(420);

  await firm.admin.delete(`/customers/${job.customerId}`);
  await page.context().setOffline(false);
  await expect.poll(keptPhotos).toHaveLength(0);
});
