import { expect, test } from 'vitest';
import { addPhoto, addReport, arrive, moveTo, sign } from '../support/fieldWork';
import { createFirm } from '../support/firm';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const technician = await firm.hire();

test('Acceptance check 5: starting work queues one text, and doing so again queues none', async () => {
  const job = await firm.book(technician);
  const texts = async () =>
    (await firm.admin.get(`/notifications?interventionId=${job.id}&channel=sms`)).items;
  await moveTo(technician, job, 'en_route');
  expect(await texts()).toEqual([]);

  await moveTo(technician, job, 'in_progress');
  const queued = await texts();
  expect(queued).toMatchObject([
    { recipient: '+33639981234', summary: 'Ateliers Roux: your technician, Inès, has arrived.' },
  ]);
  await moveTo(technician, job, 'in_progress');
  expect(await texts()).toEqual(queued);
});

test('Acceptance check 6: the server refuses a completion with no after photo, and names it', async () => {
  const job = await arrive(technician, await firm.book(technician));
  await addPhoto(technician, job, 'before');
  await addReport(technician, job);
  await sign(technician, job);
  const { status, body } = await technician.send('POST', `/interventions/${job.id}/status`, {
    status: 'completed',
  });
  expect([status, body.detail]).toEqual([422, 'Still needed: an after photo']);
});
