import { addMinutes, dayOf } from '@aplomb/domain/time/calendar';
import { TOTP } from 'otpauth';
import sharp from 'sharp';
import { phone } from '../support/chromium';
import { drawPhoto } from '../support/fieldWork';
import { PASSWORD } from '../support/firm';
import { readPdf } from '../support/pdf';
import { startProcess } from '../support/processes';
import { surroundings } from '../support/surroundings';
import { button, expect, test } from './fixtures';
import { completeJob, drawOnPad, driveAndArrive, openPad, pickPhoto, typeReport } from './onSite';

/** The company takes the browser's zone. Near midnight, its job would land on tomorrow's calendar. */
function zoneWithAnHourLeft() {
  const now = new Date().toISOString();
  return ['Europe/Paris', 'Europe/Sofia'].find(
    (zone) => dayOf(now, zone) === dayOf(addMinutes(now, 60), zone),
  );
}

// This journey runs on the production build, with no stand-in but a local SMTP server.
let around, production, office;
test.describe.configure({ mode: 'serial' });
test.beforeAll(async ({ browser }) => {
  around = await surroundings();
  production = await startProcess('server/dist/main.js', around.environment);
  office = await browser.newPage({
    baseURL: production.url,
    locale: 'en-GB',
    timezoneId: zoneWithAnHourLeft(),
    viewport: { width: 1440, height: 900 },
  });
});
test.afterAll(async () => {
  await office.close();
  expect(await production.stop()).toBe(0);
  await around.clear();
});

async function emailTo(recipient: string, subject: RegExp) {
  const find = () =>
    around.sent.emails.find(
      (email) => email.recipient === recipient && subject.test(email.subject),
    );
  await expect.poll(find, { timeout: 60_000 }).toBeDefined();
  return find();
}

const fill = (page, label: string, value: string) =>
  page.getByLabel(label, { exact: true }).fill(value);

test('Acceptance check 1: a new admin is alone on Team, with an empty calendar', async () => {
  await office.goto('/');
  await button(office, 'Set up your company').click();
  await fill(office, 'Company name', 'Plomberie Morel');
  await fill(office, 'VAT number', 'FR00000000000');
  await fill(office, 'Your name', 'Claire Roux');
  await fill(office, 'Email', 'claire@morel.example');
  await fill(office, 'Password', PASSWORD);
  await button(office, 'Create the workspace').click();

  await expect(office.getByRole('img', { name: /QR code/ })).toBeVisible();
  const secret = (await office.getByTestId('authenticator-key').innerText()).replaceAll(' ', '');
  await fill(office, 'Authenticator code', new TOTP({ secret }).generate());
  await office.keyboard.press('Enter');

  await expect(office).toHaveURL(/team/);
  await expect(button(office.getByRole('main'), /Active$/)).toHaveText([/Claire Roux/]);
  await button(office, 'Show the codes').click();
  await button(office, 'I have saved them').click();
  await office.getByRole('link', { name: 'Planning' }).click();
  await expect(office.getByText('The calendar is empty')).toBeVisible();
});

test('the core job: invite, book by suggestion, complete on a phone, and the customer gets the PDF', async ({
  browser,
}) => {
  await button(office, 'Go to Team').click();
  await button(office, 'Invite someone').click();
  await fill(office, 'Email', 'ines@morel.example');
  await office.getByRole('checkbox', { name: 'Plumbing' }).click();
  await fill(office, 'Home base', '93000 Bobigny');
  await button(office, 'Send the invitation').click();
  await button(office, 'Done').click();

  const field = await browser.newPage({ ...phone, locale: 'en-GB' });
  await field.goto(/http\S+/.exec((await emailTo('ines@morel.example', /^Join/)).text)[0]);
  await fill(field, 'Your name', 'Inès Carré');
  await fill(field, 'Password', PASSWORD);
  await button(field, 'Join the team').click();
  await expect(field).toHaveURL(/today/);

  await office.getByRole('link', { name: 'Planning' }).click();
  await button(office, 'New intervention').click();
  await button(office, 'New customer').click();
  await fill(office, 'Name', 'Hélène Lefèvre');
  await fill(office, 'Email', 'helene@courriel.example');
  await fill(office, 'Address', '12 avenue de Belfort, 93140 Bondy');
  await button(office, /Bondy/).click();
  await button(office, /^Type of work/).click();
  await button(office, 'Leak repair Plumbing').click();
  await office.getByRole('radio', { name: 'Emergency' }).click();
  await button(office, 'Suggest technician').click();
  await button(office, /^Inès Carré.*home base.* [23](\.\d)? km$/).click();
  await button(office, 'Save and assign').click();

  await driveAndArrive(field);
  const heldSideways = await sharp(await drawPhoto())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await pickPhoto(field, 'before', heldSideways);
  await pickPhoto(field, 'after');
  await typeReport(field, 'Remade the joint.');
  await openPad(field);
  await drawOnPad(field);
  await button(field, 'Confirm the signature').click();
  await completeJob(field);
  await expect(button(office, /^Leak repair, Hélène Lefèvre.*Completed/)).toBeAttached();

  const pdf = await readPdf(
    (await emailTo('helene@courriel.example', /report/)).attachments[0].content,
  );
  for (const words of ['Hélène Lefèvre', '12 avenue de Belfort', 'Remade the joint.', 'Anne Morel'])
    expect(pdf.text).toContain(words);
  const [before, after, signature] = (
    await Promise.all(pdf.pages.map((page) => page.pixels()))
  ).flat();
  for (const { width, height, data } of [before, after]) {
    const skyIsUp = data[2] > 200 && data.at(-2) < 120;
    expect({ wide: width > height, skyIsUp }).toEqual({ wide: true, skyIsUp: true });
  }
  expect(new Set(signature.data).size).toBeGreaterThan(2);
  await field.close();
});
