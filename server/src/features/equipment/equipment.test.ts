import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const { admin } = firm;
const ines = await firm.hire();

test('equipment added in the field belongs to the site and is linked to the job', async () => {
  const job = await firm.book(ines);
  const id = randomUUID();
  await ines.put(`/interventions/${job.id}/equipment/${id}`, {
    kind: 'boiler',
    serial: 'C1',
    fittedOn: '2024-03-01',
  });
  await expect(admin.patch(`/equipment/${id}`, { warrantyUntil: '2023-01-01' })).rejects.toThrow(
    'warranty_before_fitting',
  );
  expect((await admin.get(`/equipment?siteId=${job.siteId}`)).items).toMatchObject([
    { id, serial: 'C1' },
  ]);

  const next = await firm.book(ines, { siteId: job.siteId });
  expect((await ines.get(`/interventions/${job.id}`)).equipment).toMatchObject([
    { linked: true, fittedOn: '2024-03-01' },
  ]);
  expect((await ines.get(`/interventions/${next.id}`)).equipment).toMatchObject([
    { linked: false },
  ]);

  const elsewhere = `/interventions/${(await firm.book(ines)).id}/equipment/${id}`;
  await expect(ines.put(elsewhere, { kind: 'door' })).rejects.toThrow('not_found');
  await expect(ines.put(`${elsewhere}/link`, { linked: true })).rejects.toThrow('not_found');
});

test('the next technician at a site, of any trade, sees its defect and can close it', async () => {
  const gasJob = await firm.book(ines, { type: 'gas' });
  await ines.put(`/interventions/${gasJob.id}/checklists/REAL0622`, {
    items: [{ code: 'bonding', result: 'nok', comment: 'No clamp', severity: 'major' }],
  });
  const theo = await firm.hire({ name: 'Théo Vidal' });
  const job = `/interventions/${(await firm.book(theo, { type: 'electrical', siteId: gasJob.siteId })).id}`;
  const [defect] = (await theo.get(job)).defects;
  expect(defect).toMatchObject({ trade: 'gas', comment: 'No clamp', severity: 'major' });

  const elsewhere = await firm.book(theo);
  await expect(
    theo.post(`/interventions/${elsewhere.id}/defects/${defect.id}/close`, {}),
  ).rejects.toThrow('not_found');
  await theo.post(`${job}/defects/${defect.id}/close`, { note: 'Clamp fitted' });
  await admin.post(`/defects/${defect.id}/close`, { note: 'Too late' });
  expect(await theo.get(job)).toMatchObject({
    defects: [],
    closedDefects: [{ closingNote: 'Clamp fitted' }],
  });
  expect((await admin.get(`/defects?siteId=${gasJob.siteId}&open=true`)).items).toEqual([]);
  expect((await admin.get(`/interventions/${gasJob.id}`)).nonCompliant).toBe(true);
});
