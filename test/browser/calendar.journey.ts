import { desk, phone } from '../support/chromium';
import { at, block, centreOf, day, dragByMouse, holdByTouch, HOUR_PX } from './calendar';
import { button, expect, test } from './fixtures';

async function twoColumns(firm) {
  const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
  const job = await firm.book(ines, { plannedStart: at('09:00') });
  return {
    ines,
    malik,
    job,
    saved: (id = job.id) => expect.poll(() => firm.admin.get(`/interventions/${id}`)),
  };
}

test('a mouse moves, reassigns, undoes, resizes and plans from the tray', async ({
  firm,
  open,
}) => {
  const { ines, malik, saved } = await twoColumns(firm);
  const draft = await firm.book(null, { title: 'Cellar door' });
  const page = await open(firm.admin, `/planning?day=${day}`);
  const from = await centreOf(block(page, 'Burst pipe'));
  const { x } = await centreOf(block(page, 'Malik Sorel'));

  await dragByMouse(page, from, { x, y: from.y + 2.3 * HOUR_PX });
  await saved().toMatchObject({ technicianId: malik.id, plannedStart: at('11:15') });
  await button(page, 'Undo').click();
  await saved().toMatchObject({ technicianId: ines.id, plannedStart: at('09:00') });

  await expect(block(page, 'Burst pipe')).toContainText('09:00');
  await dragByMouse(page, { ...from, y: from.y + 30 }, { ...from, y: from.y + 1.5 * HOUR_PX });
  await saved().toMatchObject({ plannedStart: at('09:00'), durationMin: 120 });

  await dragByMouse(page, await centreOf(page.getByText('Cellar door')), from);
  await saved(draft.id).toMatchObject({ status: 'scheduled', plannedStart: at('09:30') });
  await expect(page.getByText('Inès Carré already has “Burst pipe” at 09:00.')).toBeVisible();
  const [left, right] = [
    await block(page, 'Burst pipe').boundingBox(),
    await block(page, 'Cellar door').boundingBox(),
  ];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
});

test('a finger drags after a long press, and a long press alone offers to postpone', async ({
  firm,
  open,
}) => {
  const { malik, saved } = await twoColumns(firm);
  const page = await open(firm.admin, `/planning?day=${day}`, phone);
  const from = await centreOf(block(page, 'Burst pipe'));
  const to = { x: (await centreOf(block(page, 'Malik Sorel'))).x, y: from.y + HOUR_PX };
  await holdByTouch(page, from, to);
  await saved().toMatchObject({ technicianId: malik.id, plannedStart: at('10:00') });

  await holdByTouch(page, to);
  await button(page, 'Postpone').click();
  await page.getByLabel('Reason').fill('Part on order');
  await button(page, 'Postpone').click();
  await expect(button(page, 'To plan (1)')).toBeVisible();
  await saved().toMatchObject({ status: 'postponed', postponeReason: 'Part on order' });
});

test('the keyboard moves a job, and a right click cancels it', async ({ firm, open }) => {
  const { malik, saved } = await twoColumns(firm);
  const page = await open(firm.admin, `/planning?day=${day}`);
  await block(page, 'Burst pipe').focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'ArrowDown', 'Shift+ArrowDown'])
    await page.keyboard.press(key);
  await saved().toMatchObject({
    technicianId: malik.id,
    plannedStart: at('09:30'),
    durationMin: 75,
  });

  await block(page, 'Burst pipe').click({ button: 'right' });
  await button(page, 'Cancel the job').click();
  await page.getByLabel('Reason').press('Enter');
  await expect(block(page, 'Burst pipe')).toBeHidden();
});

test('a move over a colleague’s unseen change springs back with the reason', async ({
  firm,
  open,
}) => {
  const { job, saved } = await twoColumns(firm);
  const page = await open(firm.admin, `/planning?day=${day}`, { ...desk, serviceWorkers: 'block' });
  await page.route('**/plan/moves', async (route) => {
    await firm.admin.patch(`/interventions/${job.id}`, { durationMin: 90 });
    await route.continue();
  });
  await block(page, 'Burst pipe').press('ArrowDown');
  await expect(page.getByText('Someone else has just changed this.')).toBeVisible();
  await expect(block(page, 'Burst pipe')).toContainText('09:00');
  await saved().toMatchObject({ plannedStart: at('09:00'), durationMin: 90 });
});

test('a browser in New York shows a Paris company the same plan, on a 25-hour day too', async ({
  firm,
  open,
}) => {
  const technician = await firm.hire();
  await firm.book(technician, {
    title: 'Night watch',
    plannedStart: '2030-10-26T23:00:00+02:00',
    durationMin: 300,
  });
  await firm.book(technician, { plannedStart: '2030-10-27T09:00:00+01:00' });
  const page = await open(firm.admin, '/planning?day=2030-10-27', {
    ...desk,
    timezoneId: 'America/New_York',
  });
  await expect(block(page, 'Burst pipe')).toContainText('09:00');
  await expect(page.getByText('02:00', { exact: true })).toHaveCount(2);
  await expect(page.getByText('5 h booked')).toBeVisible();

  const { x, y } = await centreOf(block(page, 'Burst pipe'));
  await page.mouse.click(x, y + 2.1 * HOUR_PX);
  await expect(page.getByLabel('Start')).toHaveValue('11:30');
  await expect(button(page, 'Technician: Inès Carré')).toBeVisible();
});

test('a calendar that loses the server says so, then catches up', async ({ firm, open }) => {
  const { malik } = await twoColumns(firm);
  const page = await open(firm.admin, '/more');
  await page.route('**/api/live', (route) => route.abort());
  await page.goto(`/planning?day=${day}`);
  await expect(page.getByText('This may be out of date')).toBeVisible();

  await firm.book(malik, { title: 'Cellar door', plannedStart: at('10:00') });
  await page.unrouteAll();
  await expect(block(page, 'Cellar door')).toBeVisible();
  await expect(page.getByText('This may be out of date')).toBeHidden();
});
