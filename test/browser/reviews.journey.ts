import AxeBuilder from '@axe-core/playwright';
import { phone } from '../support/chromium';
import { workJob } from '../support/fieldWork';
import { reportEmails } from '../support/reports';
import { button, expect, test } from './fixtures';

test('a customer leaves a review with no JavaScript, and the office sees it arrive', async ({
  server,
  firm,
  open,
}) => {
  const technician = await firm.hire();
  const customer = await firm.addCustomer();
  await workJob(technician, await firm.book(technician, { siteId: customer.site.id }));
  await expect.poll(() => reportEmails(server, customer.email)).toHaveLength(1);
  const [link] = reportEmails(server, customer.email)[0].text.match(/http\S+\/review\/\S+/);

  const office = await open(firm.admin, '/customers/reviews');
  await expect(office.getByText('No reviews yet')).toBeVisible();
  const { violations } = await new AxeBuilder({ page: await open(null, link, phone) }).analyze();
  expect(violations).toEqual([]);

  const page = await open(null, link, { ...phone, javaScriptEnabled: false });
  await page.getByLabel('4 stars').check();
  await page.getByLabel('Your comment').fill('Quick, and très <b>soigné</b>.');
  await button(page, 'Send my review').click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();

  await expect(office.getByText('Quick, and très <b>soigné</b>.')).toBeVisible();
  await button(office, /Inès Carré 1 review 4\.0/).click();
  await expect(office).toHaveURL(new RegExp(`technicianId=${technician.id}`));
});
