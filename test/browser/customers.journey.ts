import { button, expect, test } from './fixtures';

test('a new customer is placed from their address, then pointed out as a duplicate', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/customers');
  await button(page, 'New customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Noémie Garnier');
  await page.getByLabel('Address', { exact: true }).fill('12 avenue de Belfort, 93140 Bondy');
  await button(page, 'Save').click();
  await expect(button(page, 'Move the pin')).toBeVisible();
  const [site] = (await firm.admin.get('/sites')).items;
  expect(site).toMatchObject({ lat: expect.closeTo(48.9, 1), lng: expect.closeTo(2.48, 1) });

  await button(page, 'New customer').click();
  await page.getByLabel('Name', { exact: true }).fill('GARNIER Noemie');
  await button(page, 'Use this customer').click();
  await expect(page).toHaveURL(new RegExp(site.customerId));
});

test('a site that could not be placed gets its pin by hand', async ({ firm, open }) => {
  const { id, site } = await firm.addCustomer({}, { address: 'Zzyzx barge' });
  const page = await open(firm.admin, `/customers/${id}`);
  await expect(page.getByText('Not on the map')).toBeVisible();
  await button(page, 'Place the pin').click();
  await page.getByLabel('Go to a town or a street').fill('Nantes');
  await expect(page.getByText(/The map shows .*Nantes/)).toBeVisible();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(map.getByText('Nantes').first()).toBeVisible();
  await map.click();
  await button(page, 'Save').click();
  await expect(page.getByText('Placed by hand')).toBeVisible();
  expect(await firm.admin.get(`/sites/${site.id}`)).toMatchObject({
    lat: expect.closeTo(47.22, 1),
    precision: 'manual',
  });
});

test('two customers are merged with their history', async ({ firm, open }) => {
  const kept = await firm.addCustomer({ name: 'Hélène Lefèvre' });
  const duplicate = await firm.addCustomer({ name: 'Mme Lefevre' }, { address: '93140 Bondy' });
  await firm.book(null, { siteId: duplicate.site.id });
  const page = await open(firm.admin, `/customers/${duplicate.id}`);
  await button(page, 'Compare and merge').click();
  await button(page, 'Keep the other record').click();
  await button(page, 'Merge').click();
  await button(page, 'Merge for good').click();
  await expect(page).toHaveURL(new RegExp(kept.id));
  await expect(button(page, /Burst pipe/)).toBeVisible();
  expect((await firm.admin.get('/customers')).items).toMatchObject([{ id: kept.id, siteCount: 2 }]);
});

test('a spreadsheet is previewed, matched and imported', async ({ firm, open }) => {
  const page = await open(firm.admin, '/customers');
  await button(page, 'Import a spreadsheet').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from('Nom;Joindre au;Ville\nChloé Roy;639985501;Laon\n;;Lille\n', 'latin1');
  await (await chooser).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByText('This row has no name.')).toBeVisible();
  await page.getByLabel('Joindre au').click();
  await page.getByText('Mobile', { exact: true }).click();
  await expect(page.getByText('06 39 98 55 01')).toBeVisible();
  await button(page, 'Import 1 customer').click();
  await button(page, 'See the customers').click();
  await expect(button(page, /Chloé Roy.*06 39 98 55 01/)).toBeVisible();
});
