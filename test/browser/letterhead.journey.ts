import { drawPhoto } from '../support/fieldWork';
import { button, expect, test } from './fixtures';

test('an admin changes the letterhead, and the preview follows before it is saved', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/settings/report');
  const preview = () => page.getByAltText('Specimen report, page 1').last().getAttribute('src');
  const plain = await preview();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (
    await chooser
  ).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto(300, 100) });
  await expect(button(page, 'Remove the logo')).toBeVisible();
  await expect.poll(async () => (await preview()) === plain).toBe(false);

  await page.getByLabel('Colour code').fill('teal');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a colour code')).toBeVisible();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('switch', { name: 'Materials' }).press('Space');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await firm.admin.get('/letterhead')).toMatchObject({
    logoKey: expect.any(String),
    accent: '#0F766E',
    hiddenSections: ['materials'],
  });
});

test('the browser’s Back asks before losing a change, and staying keeps the address', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/settings');
  await button(page, /^Letterhead and report/).click();
  await page.getByRole('radio', { name: 'Teal' }).click();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/settings/report');
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeHidden();
  await expect(page).toHaveURL('/settings');
});
