import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { codeFor, PASSWORD } from '../support/firm';
import { button, expect, test } from './fixtures';

async function enterPassword(page, { user }, password = PASSWORD) {
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

test('Acceptance check 2: a wrong code is refused and audited', async ({ server, firm, open }) => {
  const page = await open(null, '/planning');
  await enterPassword(page, firm.admin);
  const nextCode = codeFor(firm.admin.otpauthUri, {
    ...server,
    clock: { now: () => new Date(Date.now() + 30_000).toISOString() },
  });
  await page
    .getByLabel('Authenticator code')
    .fill(String((Number(nextCode) + 1) % 1e6).padStart(6, '0'));
  await button(page, 'Verify').click();
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or was already used.');
  expect((await page.request.get('/api/session')).status()).toBe(401);

  await page.getByLabel('Authenticator code').fill(nextCode);
  await button(page, 'Verify').click();
  await expect(page).toHaveURL(/planning/);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(button(page, /^Sign-in refused · User · Claire Roux/)).toBeVisible();
});

test('too many wrong passwords show a countdown', async ({ firm, open }) => {
  const technician = await firm.hire();
  for (let tries = 0; tries < 8; tries++)
    await technician.send('POST', '/auth/login', {
      email: technician.user.email,
      password: 'wrong',
    });
  const page = await open(null, '/sign-in');
  await enterPassword(page, technician);
  const notice = page.getByText(/^Too many tries\. Try again in 1\d:\d\d\.$/);
  await expect(notice).not.toHaveText(await notice.innerText());
});

test('Acceptance check 12: an instrument due in 10 days is flagged amber', async ({
  server,
  firm,
  open,
}) => {
  const today = dayOf(server.clock.now(), 'Europe/Paris');
  const page = await open(firm.admin, '/registers');
  await button(page, 'Add an instrument').first().click();
  await page.getByLabel('Name').fill('Flue gas analyser');
  await page.getByLabel('Serial number').fill('FA-3301');
  await page.getByLabel('Last calibration').fill(addDays(today, -355));
  await page.getByLabel('Next calibration').fill(addDays(today, 10));
  await button(page, 'Save').click();

  const flag = button(page, /^Flue gas analyser/).getByText(/^Due in (9|10) days$/);
  await expect(flag.locator('..')).toHaveCSS('background-color', 'rgb(254, 243, 199)');
  await expect(page.getByRole('link', { name: 'Registers' })).toHaveText('Registers1');
});

test('a tab left open across an upgrade gets the new scripts on Try again', async ({
  firm,
  open,
}) => {
  const page = await open(null, '/sign-in', { serviceWorkers: 'block' });
  await expect(button(page, 'Sign in')).toBeVisible();
  let outdated = true;
  page.on('request', (request) => (outdated &&= !request.isNavigationRequest()));
  await page.route('**/*.js', (route) =>
    outdated ? route.fulfill({ status: 404 }) : route.continue(),
  );

  await enterPassword(page, await firm.hire());
  await button(page, 'Try again').click();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
});
