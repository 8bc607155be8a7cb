import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import sharp from 'sharp';
import { phone } from '../support/chromium';
import { arrive, drawPhoto, moveTo } from '../support/fieldWork';
import { PASSWORD } from '../support/firm';
import { button, expect, test } from './fixtures';
import {
  box,
  completeJob,
  drawOnPad,
  driveAndArrive,
  openPad,
  openTab,
  pickPhoto,
  shown,
  typeReport,
} from './onSite';

// A try that falls just as the signal returns may fail, and the next is 10 seconds off.
const onceRetried = { timeout: 40_000 };
// An emergency stays on Today even if midnight passes during the test.
const today = { priority: 'emergency' };

/** Cuts the signal once the device holds the app, and a copy of the days with these words in it. */
async function loseSignal(page, ...held: string[]) {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  for (const words of held) await expect.poll(stored).toContain(words);
  await page.context().setOffline(true);
}

test('Acceptance check 7: a job done in airplane mode survives reloads, then syncs whole', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const job = await firm.book(technician, today);
  const read = () => firm.admin.get(`/interventions/${job.id}`);
  const page = await open(technician, '/today', phone);
  await shown(page, 'Burst pipe');
  await loseSignal(page, 'Burst pipe');
  await page.reload();

  await driveAndArrive(page);
  await button(page, 'Take a before photo').click();
  await button(page, 'Take the photo').click();
  await shown(page, '1 photo saved');
  await button(page, 'Take the photo').click();
  await shown(page, '2 photos saved');
  await button(page, 'Done').click();
  await pickPhoto(page, 'after', await drawPhoto(4000, 3000));

  await typeReport(page, 'Replaced the split joint.');
  await page.reload();
  await expect(box(page, 'What was done')).toHaveValue('Replaced the split joint.');
  await button(page, 'Dictate').click();
  await button(page, 'Record only').click();
  await shown(page, '7 changes are saved on this phone');
  await page.reload();
  await button(page, 'Dictate').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await button(page, 'Stop and save').click();
  await expect(button(page, 'Play the recording')).toHaveCount(2);

  await openPad(page);
  await page.reload();
  await expect(box(page, 'Signer’s name')).toHaveValue('Anne Morel');
  await button(page, 'Confirm the signature').click();
  await shown(page, 'Sign in the box before confirming.');
  await drawOnPad(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Confirm the signature').click();
  await page.setViewportSize(phone.viewport);
  await completeJob(page);
  await expect(page).toHaveURL(/today/);
  await page.reload();
  await shown(page, 'Completed');
  await shown(page, 'Pending sync');
  expect((await read()).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect(page.getByText('Pending sync')).toBeHidden(onceRetried);
  const { status, photos, reportEntries, signature } = await read();
  expect(status).toBe('completed');
  expect(photos.map(({ kind }) => kind)).toEqual(['before', 'before', 'after']);
  expect(reportEntries).toMatchObject([
    { text: 'Replaced the split joint.' },
    { text: null },
    { text: null },
  ]);

  const stored = async (key) => sharp(await firm.admin.get(`/files/${key}`));
  expect((await (await stored(photos[0].fileKey)).stats()).channels[1].mean).toBeGreaterThan(50);
  expect(await (await stored(photos[2].fileKey)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2048,
  });
  expect((await (await stored(signature.imageKey)).stats()).channels[3].max).toBe(255);
  for (const { audioKey } of reportEntries.slice(1)) {
    const seconds = await page.evaluate(async (key) => {
      const sound = await (await fetch(`/api/files/${key}`)).arrayBuffer();
      return (await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(sound)).duration;
    }, audioKey);
    expect(seconds).toBeGreaterThan(0);
  }
});

test('Acceptance check 6: Complete names what is missing', async ({ firm, open }) => {
  const technician = await firm.hire();
  const job = await arrive(technician, await firm.book(technician));
  const page = await open(technician, `/jobs/${job.id}`, phone);
  await typeReport(page, 'Done.');
  await shown(page, 'Still needed: an after photo, the signature');
  await button(page, 'Complete').click();
  await expect(page.getByRole('alert')).toContainText('an after photo');
  await expect(button(page, 'Take an after photo')).toBeVisible();
});

test('the week opens offline seven days later', async ({ firm, open }) => {
  const technician = await firm.hire();
  const day = addDays(dayOf(new Date().toISOString(), 'Europe/Paris'), 7);
  await firm.book(technician, {
    type: 'gas',
    title: 'Meter check',
    plannedStart: atTime(day, '10:00', 'Europe/Paris'),
  });
  const page = await open(technician, '/today', phone);
  await shown(page, 'Nothing planned yet');
  await loseSignal(page, 'Meter check', '/trades');
  await page.clock.install({ time: atTime(day, '08:00', 'Europe/Paris') });
  await page.goto('/');
  await shown(page, /^Gas · INT/);
  await page.getByText('Meter check').click();
  await openTab(page, 'Checklist');
  await shown(page, 'REAL0622');
  await page.goto('/my-map');
  await expect(button(page, /^Meter check, Fournil des Lilas/)).toBeVisible();
});

test('two tabs send once, and a refused photo waits for Retry', async ({ firm, open }) => {
  const technician = await firm.hire();
  const job = await arrive(technician, await firm.book(technician));
  const page = await open(technician, `/jobs/${job.id}`, { ...phone, serviceWorkers: 'block' });
  let uploads = 0;
  await page
    .context()
    .route('**/api/files', (route) =>
      ++uploads === 1
        ? route.fulfill({ status: 413, body: '<h1>Too large</h1>' })
        : route.continue(),
    );
  const second = await page.context().newPage();
  await second.goto('/sync');
  await shown(second, 'Everything is sent');

  await pickPhoto(page, 'after');
  await shown(page, '1 change could not be sent');
  await shown(second, 'The server finds this file too large.');
  await page.context().setOffline(true);
  await page.context().unroute('**/api/files');
  await button(second, 'Retry').click();
  await shown(page, '1 change is saved on this phone');
  page
    .context()
    .on('response', (response) => void (response.url().endsWith('/api/files') && uploads++));
  await page.context().setOffline(false);
  await expect(second.getByText('Everything is sent')).toBeVisible(onceRetried);
  expect([uploads, (await firm.admin.get(`/interventions/${job.id}`)).photos.length]).toEqual([
    2, 1,
  ]);
});

test('unsent work outlives the session, and waits for the same person', async ({ firm, open }) => {
  const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
  const job = await arrive(ines, await firm.book(ines));
  const entries = async () => (await firm.admin.get(`/interventions/${job.id}`)).reportEntries;
  const page = await open(ines, `/jobs/${job.id}`, phone);
  const signIn = async ({ user }) => {
    await page.reload();
    await button(page, /^Sign in again/).click();
    await page.getByLabel('Email').fill(user.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Sign in').click();
    await shown(page, user.name);
  };
  await shown(page, 'Burst pipe');
  await page.context().clearCookies();
  await typeReport(page, 'Joint replaced.');
  await shown(page, 'Sign in again');

  await signIn(malik);
  await shown(page, 'Nothing planned yet');
  await expect(button(page, 'Everything is sent')).toBeVisible();
  expect(await entries()).toEqual([]);

  await page.context().clearCookies();
  await signIn(ines);
  await expect.poll(entries).toMatchObject([{ text: 'Joint replaced.', authorId: ines.id }]);
});

test('a job cancelled under offline work shows both versions to both sides', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const job = await firm.book(technician, today);
  const page = await open(technician, '/today', phone);
  await shown(page, 'Burst pipe');
  await loseSignal(page, 'Burst pipe');
  await driveAndArrive(page);
  await moveTo(firm.admin, job, 'cancelled');
  await page.context().setOffline(false);

  await button(page, /^The office changed/).click(onceRetried);
  await expect(page.getByRole('dialog')).toContainText(
    /On your phone.*Scheduled.*Office’s version.*Cancelled/,
  );
  const office = await open(firm.admin, `/jobs/${job.id}`);
  await button(office, 'Keep the office’s plan').click();
  await expect(office.getByText('Work to review')).toBeHidden();
});

test('sharing starts on consent, texts on approach, and pauses for a break', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const { site } = await firm.addCustomer({}, { lat: 48.8633, lng: 2.3686 });
  const job = await firm.book(technician, { ...today, siteId: site.id });
  const geolocation = { latitude: site.lat, longitude: site.lng, accuracy: 15 };
  const page = await open(technician, '/today', {
    viewport: { width: 360, height: 640 },
    geolocation,
    permissions: ['geolocation'],
  });
  const action = await button(page, 'Start route').boundingBox();
  expect(action.y + action.height).toBeLessThan(
    (await page.getByRole('navigation').boundingBox()).y,
  );

  await button(page, 'Start route').click();
  await button(page, 'Share').click();
  await shown(page, 'Your position is shared');
  await expect
    .poll(async () => (await firm.admin.get('/notifications?template=arrival')).items)
    .toHaveLength(1);
  await button(page, 'Start break').click();
  await shown(page, 'Paused during your break');
  await button(page, 'End break').click();

  await page.getByRole('link', { name: 'Burst pipe' }).click();
  await button(page, 'Postpone').click();
  await button(page, 'Nobody home').click();
  await button(page.getByRole('dialog'), 'Postpone').click();
  await expect
    .poll(() => firm.admin.get(`/interventions/${job.id}`))
    .toMatchObject({ status: 'postponed', postponeReason: 'Nobody home' });
});
