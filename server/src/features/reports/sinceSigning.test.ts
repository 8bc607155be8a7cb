import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addPhoto,
  addReport,
  arrive,
  drawPhoto,
  moveTo,
  sign,
} from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { reportOf } from '../../../../test/support/reports';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const technician = await firm.hire();

async function finish(job) {
  await moveTo(technician, job, 'completed');
  await server.settle();
  return reportOf(firm.admin, job);
}

test('what comes after the signature is marked, even if it claims an earlier time', async () => {
  const job = await firm.book(technician);
  await arrive(technician, job);
  await addReport(technician, job, 'Seen by the customer.');
  await sign(technician, job);
  server.clock.advance(1);
  await addReport(technician, job, 'Written in the van.');
  const fileKey = await technician.upload(await drawPhoto(120, 90));
  await technician.post(`/interventions/${job.id}/photos`, {
    kind: 'after',
    fileKey,
    caption: 'Backdated',
    takenAt: job.createdAt,
  });
  const { text } = await finish(job);
  expect(text).toContain('Seen by the customer. Written in the van. Added after the signature');
  expect(text).toContain('Backdated Added after the signature');
});

test('answers, labour and removals that follow the signature are told, whatever time they claim', async () => {
  const job = await arrive(technician, await firm.book(technician, { type: 'gas' }));
  const at = job.createdAt;
  const put = (part, body) => technician.put(`/interventions/${job.id}/${part}`, { ...body, at });
  const [signedFor, slip] = [`materials/${randomUUID()}`, `materials/${randomUUID()}`];
  const gasket = { names: { en: 'Gasket' }, quantity: 1, unit: 'piece' };
  await put(signedFor, gasket);
  await put('checklists/REAL0622', {
    items: [
      { code: 'outlet_pressure', value: 21 },
      { code: 'seals', result: 'ok' },
    ],
  });
  await addPhoto(technician, job, 'after', await drawPhoto(120, 90));
  await addReport(technician, job);
  await sign(technician, job);

  await put('checklists/REAL0622', { items: [{ code: 'seals', result: 'nok', comment: 'Cut.' }] });
  await put('labour', { minutes: 150 });
  await put(slip, gasket);
  for (const line of [signedFor, slip]) await technician.delete(`/interventions/${job.id}/${line}`);
  const { text } = await finish(job);
  expect(text).toMatch(/Cut\. Failed check: [^·]+ · Changed after the signature/);
  expect(text).toContain('Cut. Changed after the signature');
  expect(text).toContain('2 h 30 Added after the signature');
  expect(text).toContain('Items removed after the signature: 1');
  expect(text.match(/after the signature/g)).toHaveLength(4);
});
