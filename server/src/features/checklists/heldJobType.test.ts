import { expect, test } from 'vitest';
import { addPhoto, addReport, moveTo, sign, workJob } from '../../../../test/support/fieldWork';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

test('a checklist made required meanwhile does not hold up work begun offline', async () => {
  const { admin, hire, book } = await createFirm(server);
  const technician = await hire();
  const toilet = { jobTypes: ['toilet'] };
  const [offline, online] = [await book(technician, toilet), await book(technician, toilet)];
  const at = server.clock.now();
  server.clock.advance(20);
  await admin.patch('/job-types/toilet', { checklistRequired: true });

  for (const status of ['en_route', 'in_progress'])
    await moveTo(technician, offline, status, { at });
  for (const capture of [addPhoto, addReport, sign]) await capture(technician, offline);
  expect((await moveTo(technician, offline, 'completed')).status).toBe('completed');
  await expect(workJob(technician, online)).rejects.toThrow('checklist item');
});
