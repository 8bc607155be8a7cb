import { expect, test } from 'vitest';
import { draft, issued, line } from '../../../../test/support/billing';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
server.clock.set('2031-03-10T09:00:00Z');
const firm = await createFirm(server);
const { admin } = firm;
const titlesFor = async (typed, person = admin) =>
  (await person.get(`/documents?q=${encodeURIComponent(typed)}`)).items.map(({ title }) => title);
const customerId = async (name) => (await firm.addCustomer({ name })).id;

await issued(firm, { customerId: await customerId('Hélène Lefèvre'), title: 'Chaudière' });
await issued(firm, { title: 'Roof', lines: [line(1, 1275, 20)] });
await issued(firm, { kind: 'quote', title: 'Lock', lines: [line(1, 10, 20)] });
const stranger = (await createFirm(server)).admin;

test.each([
  ['lefev HELENE', ['Chaudière']],
  ['chaud', ['Chaudière']],
  ['INV-2031-0002', ['Roof']],
  ['inv 2031', ['Roof', 'Chaudière']],
  ['2031-0001', ['Lock', 'Chaudière']],
  ['2', ['Roof']],
  ['153', ['Chaudière']],
  ['153.00', ['Chaudière']],
  ['1 530,00', ['Roof']],
  ["=153' & !", []],
])('%s finds %j, in its own company alone', async (typed, titles) => {
  expect(await titlesFor(typed)).toEqual(titles);
  expect(await titlesFor(typed, stranger)).toEqual([]);
});

test('the search follows an edit, a rename, a merge and an erasure', async () => {
  const id = await customerId('Quillard');
  await issued(firm, { customerId: id, title: 'Gutter' });
  const { id: draftId } = await draft(firm, { customerId: id, title: 'Shutter' });
  await admin.patch(`/documents/${draftId}`, { title: 'Blind', lines: [line(1, 70, 10)] });
  expect([await titlesFor('shutter'), await titlesFor('77')]).toEqual([[], ['Blind']]);

  await admin.patch(`/customers/${id}`, { name: 'Zimmer' });
  expect(await titlesFor('quillard')).toEqual(['Gutter']);
  expect(await titlesFor('zimmer')).toEqual(['Blind', 'Gutter']);

  const twinId = await customerId('Wexler');
  await admin.post(`/customers/${twinId}/merge`, { duplicateId: id });
  expect(await titlesFor('wexler')).toEqual(['Blind', 'Gutter']);

  await admin.delete(`/customers/${twinId}`);
  for (const typed of ['quillard', 'zimmer', 'wexler', 'gutter'])
    expect(await titlesFor(typed)).toEqual([]);
});
