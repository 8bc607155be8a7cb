import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { arrive } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const ines = await firm.hire();
const pipe = { code: 'copper_pipe', names: { en: 'Copper pipe' }, unit: 'm' };
const startJob = async () => `/interventions/${(await arrive(ines, await firm.book(ines))).id}`;

test('the office sets prices, and technicians get the list without them', async () => {
  expect(await admin.patch('/price-list/labour', { unitPrice: '62,5' })).toMatchObject({
    unitPrice: '62.50',
    unit: 'h',
    vatRate: 20,
  });
  await expect(admin.patch('/price-list/labour', { archived: true })).rejects.toThrow('fixed_rate');
  await admin.patch('/price-list/anode', { archived: true });

  const { items } = await ines.get('/parts');
  expect(new Set(items.flatMap(Object.keys))).toEqual(new Set(['code', 'names', 'trade', 'unit']));
  expect(items.filter(({ code }) => ['labour', 'anode', 'socket'].includes(code))).toMatchObject([
    { code: 'socket' },
  ]);
  expect((await ines.send('GET', '/price-list')).status).toBe(403);
});

test('a line is added, corrected and removed, and so is the labour', async () => {
  const job = await startJob();
  const line = `${job}/materials/${randomUUID()}`;
  await ines.put(line, { ...pipe, quantity: 2 });
  await ines.put(line, { ...pipe, quantity: '3,50' });
  await ines.put(`${job}/labour`, { minutes: 90 });
  for (const quantity of [0, -1, 'two', '1,2345'])
    await expect(ines.put(line, { ...pipe, quantity })).rejects.toThrow('quantity: ');
  expect(await ines.get(job)).toMatchObject({
    materials: [{ quantity: '3.5', unit: 'm' }],
    labour: { minutes: 90 },
  });

  await ines.delete(line);
  await ines.put(`${job}/labour`, { minutes: null });
  expect(await ines.get(job)).toMatchObject({ materials: [], labour: null });
});

test('someone taken off a job adds lines, but leaves a colleague’s alone', async () => {
  const job = await startJob();
  const malik = await firm.hire({ name: 'Malik Sorel' });
  await admin.patch(job, { technicianId: malik.id });
  const theirs = `${job}/materials/${randomUUID()}`;
  await malik.put(theirs, { ...pipe, quantity: 1 });
  await ines.put(`${job}/materials/${randomUUID()}`, { ...pipe, quantity: 2 });
  await expect(ines.put(theirs, { ...pipe, quantity: 9 })).rejects.toThrow('colleague_entry');
  await expect(ines.delete(theirs)).rejects.toThrow('colleague_entry');
  expect((await admin.get(job)).materials).toMatchObject([{ quantity: '1' }, { quantity: '2' }]);
});
