import { expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { follow } from '../support/live';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite({ backgroundWork: true });

test('Acceptance check 4: an assigned technician receives a push within one minute', async () => {
  const firm = await createFirm(server);
  const [technician, colleague, planner] = [
    await firm.hire(),
    await firm.hire(),
    await firm.hire({ role: 'planner' }),
  ];
  const stranger = (await createFirm(server)).admin;
  const job = await firm.book(null);
  const [own, colleagues, strangers] = await Promise.all(
    [technician, colleague, stranger].map((person) => follow(server, person)),
  );

  await planner.patch(`/interventions/${job.id}`, { technicianId: technician.id });

  await expect
    .poll(() => server.sent.pushes, { timeout: 59_000 })
    .toMatchObject([{ userId: technician.id, title: 'New job · Burst pipe' }]);
  expect((await technician.get('/inbox')).items).toMatchObject([{ link: `/jobs/${job.id}` }]);
  await expect.poll(() => own.text, { timeout: 10_000 }).toMatch(/interventions.*inbox/s);
  expect(colleagues.text + strangers.text).not.toContain('topic');
});
