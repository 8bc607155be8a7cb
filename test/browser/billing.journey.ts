import AxeBuilder from '@axe-core/playwright';
import { issued } from '../support/billing';
import { phone } from '../support/chromium';
import { workJob } from '../support/fieldWork';
import { readPdf } from '../support/pdf';
import { button, expect, test } from './fixtures';
import { tabTo } from './keyboard';
import { firmAtMidday } from './midday';

const box = (within, name) => within.getByRole('textbox', { name, exact: true });
const lineOf = (page, rank) => page.getByRole('group', { name: `Line ${rank}` });
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

async function issue(page) {
  await button(page, 'Issue').click();
  await inDialog(page, 'Issue').click();
}

test('a completed job becomes an emailed, paid invoice', async ({ server, open }) => {
  const firm = await firmAtMidday(server);
  const technician = await firm.hire();
  const customer = await firm.addCustomer({ email: null });
  const job = await firm.book(technician, { siteId: customer.site.id });
  await firm.admin.patch('/price-list/labour', { unitPrice: 55, vatRate: 10 });
  await firm.admin.patch('/price-list/travel', { unitPrice: 35, vatRate: 10 });
  await technician.put(`/interventions/${job.id}/labour`, { minutes: 90 });
  await technician.put(`/interventions/${job.id}/materials/${crypto.randomUUID()}`, {
    names: { en: 'Valve', fr: 'Vanne' },
    quantity: 2,
    unit: 'piece',
  });
  await workJob(technician, job);

  const page = await open(firm.admin, `/history/${job.id}`);
  await button(page, 'Invoice this job').click();
  await expect(page.getByText('1 line is priced at zero.')).toBeVisible();
  await expect(page.getByText(/Your SIREN/)).toBeVisible();
  await box(lineOf(page, 3), 'Unit price').fill('12,40');
  await box(lineOf(page, 3), 'VAT').press('Enter');
  for (const [name, typed] of [
    ['Description', 'Copper pipe'],
    ['Quantity', '3,5'],
    ['Unit price', '8.20'],
    ['VAT', '110'],
  ]) {
    await expect(box(lineOf(page, 4), name)).toBeFocused();
    await box(lineOf(page, 4), name).fill(typed);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Save draft').click();
  await expect(lineOf(page, 4).getByText('The limit is 100.')).toBeVisible();
  await box(lineOf(page, 4), 'VAT').fill('10');
  // A detour by the settings loses neither the way back nor the unsaved lines.
  await button(page, 'Open settings').click();
  await expect(box(page, 'IBAN')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('€188.10')).toBeVisible();
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);
  await issue(page);

  const to = 'accounts@fournil.example';
  await button(page, 'Send by email').click();
  await button(page, 'Send').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await box(page, 'To').fill(to);
  await box(page, 'Message').fill('Thank you for the coffee.');
  await button(page, 'Send').click();
  await expect(page.getByText(`Emailed to ${to}`)).toBeVisible();
  const email = server.sent.emails.find(({ recipient }) => recipient === to);
  expect(email.text).toContain('Thank you for the coffee.');
  expect((await readPdf(email.attachments[0].content)).text).toContain('€188.10');

  await button(page, 'Mark paid').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/· Bank transfer/)).toBeVisible();
  await page.goto('/billing?tab=jobs');
  await expect(button(page, /Paid this month €188\.10/i)).toBeVisible();
  await expect(page.getByText('Nothing to invoice')).toBeVisible();
});

test('an invoice is written and issued by keyboard alone, then voided and corrected', async ({
  firm,
  open,
}) => {
  await firm.addCustomer();
  const page = await open(firm.admin, '/billing');
  await tabTo(button(page, 'New invoice'));
  await expect(page.getByLabel('Name, phone or address')).toBeFocused();
  await page.keyboard.type('fournil\n');
  await expect(box(page, 'Place of work')).toHaveValue(/Oberkampf/);
  await tabTo(box(page, 'Description'), 'Labour\n');
  await tabTo(box(page, 'Unit price'), '50');
  await tabTo(button(page, 'Issue'));
  await tabTo(button(page.getByRole('dialog', { name: 'Issue for €60.00?' }), 'Issue'));

  await tabTo(button(page, 'More actions'));
  await tabTo(inDialog(page, 'Void the invoice'));
  await expect(box(page, 'Reason')).toBeFocused();
  await page.keyboard.type('Wrong price\n');
  await expect(button(page, /^Credit note · CRN-\d{4}-0001/)).toBeVisible();
  await tabTo(button(page, 'Draft a corrected copy'));
  await expect(box(page, 'Unit price')).toHaveValue('50.00');
});

test('an invoice marked paid by mistake is overdue again, and is chased', async ({
  server,
  firm,
  open,
}) => {
  server.clock.advance(-40 * 24 * 60);
  const { id, number, customerEmail } = await issued(firm).finally(server.clock.reset);
  await firm.admin.post(`/documents/${id}/pay`);

  const page = await open(firm.admin, '/billing');
  await button(page, 'More actions').click();
  await button(page, 'Mark unpaid').click();
  await button(page.getByRole('dialog', { name: 'Mark unpaid' }), 'Mark unpaid').click();
  await expect(button(page, /^Overdue €153\.00/i)).toBeVisible();
  await button(page, 'Send a reminder').click();
  await button(page, 'Send').click();
  await expect(page.getByText(`Emailed to ${customerEmail}`)).toBeVisible();
  expect(server.sent.emails.filter(({ recipient }) => recipient === customerEmail)).toMatchObject([
    { subject: `Reminder · Invoice ${number}`, attachments: [{ filename: `${number}.pdf` }] },
  ]);
});

test('a quote written on a phone is previewed, issued once online, made a job and converted', async ({
  firm,
  open,
}) => {
  await firm.addCustomer();
  const page = await open(firm.admin, '/billing?tab=quotes', phone);
  await button(page, 'New quote').click();
  await page.getByRole('searchbox').fill('Fournil');
  await button(page, /Fournil des Lilas/).click();
  await button(page, 'From the price list').click();
  await button(page, /^Labour/).click();
  await button(page, 'Preview').click();
  await expect(page.getByRole('img', { name: /page 1/i }).first()).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL(/billing\/[\da-f-]{36}$/);

  await page.context().setOffline(true);
  await button(page, 'Issue').click();
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible();
  await page.context().setOffline(false);
  await issue(page);
  await button(page, 'Mark accepted').click();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await button(page, 'Make it a job').click();
  await button(page, /^Trade/).click();
  await button(page, 'Plumbing').click();
  await inDialog(page, 'Make it a job').click();
  await expect(button(page, /^INT-\d{4}-0001/)).toBeVisible();
  await button(page, 'Convert to invoice').click();
  await expect(box(page, 'Description')).toHaveValue(/^Labour/);
  await box(page, 'Title').fill('Second thoughts');
  await button(page, 'Delete the draft').click();
  await inDialog(page, 'Delete the draft').click();
  await expect(page.getByText('No invoices yet')).toBeVisible();
});
