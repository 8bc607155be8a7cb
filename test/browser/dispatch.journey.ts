import { addMinutes } from '@aplomb/domain/time/calendar';
import { phone } from '../support/chromium';
import { oberkampf } from '../support/fakeGeocoder';
import { addReport, arrive, halt, moveTo, workJob } from '../support/fieldWork';
import { at, block, day } from './calendar';
import { button, expect, test } from './fixtures';
import { tabTo } from './keyboard';
import { firmAtMidday } from './midday';

const pin = { lat: oberkampf.lat, lng: oberkampf.lng };
const homeAt = (km) => ({ homeLat: pin.lat + km / 111.195, homeLng: pin.lng });
const suggestions = (page) => page.getByRole('group', { name: 'Suggested technicians' });

/** By keyboard alone, and with no pause for the search's answer. */
async function startBooking(page) {
  await tabTo(button(page, 'New intervention'));
  await expect(page.getByLabel('Name, phone or address')).toBeFocused();
  await page.keyboard.type('fournil\n');
  await expect(button(page, /^Site: 14/)).toBeVisible();
  await tabTo(button(page, /^Type of work/));
  await expect(page.getByRole('searchbox', { name: 'Search' })).toBeFocused();
  await page.keyboard.type('leak repair\n');
  await expect(button(page, /^Type of work/)).toBeFocused();
}

test('Acceptance check 3: the technician at 2 km is suggested before the one at 10 km', async ({
  firm,
  open,
}) => {
  await firm.hire({ name: 'Awa Diallo', ...homeAt(10) });
  await firm.hire({ name: 'Paul Renard', ...homeAt(2) });
  await firm.hire({ name: 'Théo Vidal', skills: ['electrical'], ...homeAt(1) });
  await firm.addCustomer({}, pin);
  const page = await open(firm.admin, `/planning?day=${day}`);
  await startBooking(page);
  await tabTo(button(page, 'Suggest technician'));

  const offers = suggestions(page).getByRole('button', { name: /km/ });
  await expect(offers).toHaveText([/Paul Renard.*home base.*2 km/, /Awa Diallo.*10 km/]);
  await expect(suggestions(page)).toContainText('Théo Vidal (missing skill: Plumbing)');
  await tabTo(offers.first());
  await tabTo(button(page, 'Save and assign'));
  await expect(block(page, 'Leak repair')).toContainText('09:00');
  await expect(button(page, 'New intervention')).toBeFocused();
});

test('an emergency shifts the job it displaces, and reaches the technician’s open screen', async ({
  server,
  open,
}) => {
  const firm = await firmAtMidday(server);
  const technician = await firm.hire();
  const routine = await firm.book(technician, {
    title: 'Leaking tap',
    plannedStart: addMinutes(server.clock.now(), 30),
  });
  const emergency = await firm.book(null, { priority: 'emergency' });
  const field = await open(technician, '/inbox', phone);
  await expect(field.getByText('New job · Leaking tap').first()).toBeVisible();

  const page = await open(firm.admin, '/planning');
  await page.getByText('Burst pipe').click();
  await expect(page.getByText(/Leaking tap · \d\d:\d\d → \d\d:\d\d/)).toBeVisible();
  await button(page, /^Assign to Inès/).click();

  await button(field, /^Emergency · Burst pipe/).click();
  await expect(field).toHaveURL(new RegExp(`/jobs/${emergency.id}`));
  const startOf = async ({ id }) => (await firm.admin.get(`/interventions/${id}`)).plannedStart;
  expect(await startOf(routine)).toBe(addMinutes(await startOf(emergency), 60));
});

test('an emergency over work in progress warns, and an open break refuses', async ({
  server,
  open,
}) => {
  const firm = await firmAtMidday(server);
  const technician = await firm.hire();
  await arrive(technician, await firm.book(technician));
  // An emergency starts now, whichever day the calendar shows.
  const page = await open(firm.admin, `/planning?day=${day}`);
  await startBooking(page);
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await button(page, 'Suggest technician').click();
  await button(suggestions(page), /Inès Carré/).click();
  await expect(page.getByText('which Inès Carré has in progress')).toBeVisible();

  await technician.post('/breaks', { start: server.clock.now() });
  await button(page, 'Save and assign').click();
  await expect(page.getByText('Check the fields marked in red.')).toBeVisible();
  await expect(page.getByText('Inès Carré is on a break.').first()).toBeVisible();
});

test('an absence lists the jobs to move, and sends them to be planned', async ({ firm, open }) => {
  await firm.book(await firm.hire(), { plannedStart: at('09:00') });
  const page = await open(firm.admin, `/planning?day=${day}`);
  await block(page, 'Inès Carré').click();
  await button(page, 'Record an absence').click();
  await button(page, 'Save').click();
  // Each job opens on its suggestions, and leads back to the list.
  await button(page.getByRole('dialog'), /^Burst pipe/).click();
  await expect(suggestions(page)).toContainText('Inès Carré (absent)');
  await button(page, 'Cancel').click();
  await expect(page.getByText('1 job to move')).toBeVisible();
  await button(page, 'Give to free colleagues').click();
  await expect(page.getByText('No colleague with the skills is free')).toBeVisible();
  await button(page, 'Send all to “To plan”').click();
  await expect(page.getByText('1 job to move')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(block(page, 'Burst pipe')).toBeHidden();

  await button(page, /^Burst pipe.*, 09:00$/).click();
  await expect(suggestions(page)).toContainText('Next free slots');
});

test('work done offline on a reassigned job is accepted, and its follow-up is quoted', async ({
  firm,
  open,
}) => {
  const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
  const { siteId } = await workJob(malik, await firm.book(malik, { title: 'First leak' }));
  const job = await firm.book(ines, { siteId, plannedStart: at('09:00') });
  await firm.admin.patch(`/interventions/${job.id}`, { technicianId: malik.id });
  for (const action of [
    { type: 'move', status: 'en_route' },
    { type: 'move', status: 'in_progress' },
    { type: 'writeReport', text: 'The whole riser must go.' },
    { type: 'move', status: 'completed', outcome: 'quote_needed' },
  ]) {
    const id = crypto.randomUUID();
    const logged = { id, authorId: ines.id, at: job.createdAt, heldVersion: job.version };
    await ines.post('/field/actions', {
      ...logged,
      action: { id, interventionId: job.id, ...action },
    });
  }

  const page = await open(firm.admin, `/planning?day=${day}&job=${job.id}`);
  await button(page, 'Review the work').click();
  await button(page, 'Accept the work as done').click();
  await button(page.getByRole('dialog'), 'Accept the work as done').click();
  await button(page, 'Book its follow-up').click();
  await expect(button(page, /^Burst pipe.*Quote needed$/)).toBeVisible();
  await expect(button(page, 'Earlier visit: Inès Carré The whole riser must go.')).toBeVisible();
  await button(page, 'Choose another time').click();
  await expect(page.getByRole('dialog')).toContainText(
    /2 visits here.*Inès Carré · Quote needed.*Malik Sorel · Resolved/s,
  );
  await page.keyboard.press('Escape');

  await button(page, 'Write a quote').click();
  await page.getByRole('textbox', { name: 'Description' }).fill('New riser');
  await page.getByRole('textbox', { name: 'Unit price' }).fill('900');
  await button(page, 'Save draft').click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Burst pipe.*Quote · Draft$/)).toBeVisible();
});

test('the live map clusters jobs and people, and shows who is located and who is not', async ({
  server,
  open,
}) => {
  const firm = await firmAtMidday(server);
  const [ines, malik] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
  const siteAt = async (lat) => (await firm.addCustomer({}, { ...pin, lat })).site.id;
  const job = await firm.book(ines, { siteId: await siteAt(48.86) });
  const next = await firm.book(malik, { title: 'Leaking tap', siteId: await siteAt(48.8604) });
  const setOff = async (person, { id }, lat) => {
    await moveTo(person, { id }, 'en_route');
    await person.post('/location-fixes', { interventionId: id, ...pin, lat, accuracyM: 10 });
  };
  await setOff(ines, job, 48.84);

  const page = await open(firm.admin, '/map');
  await expect(button(page, 'Inès Carré, just now')).toBeVisible();
  await expect(button(page, /^Malik Sorel/)).toContainText('Position unavailable');
  await expect(page.getByText('Vincennes')).toBeVisible();
  await setOff(malik, next, 48.8404);
  await button(page, '2 technicians here').click();
  await expect(button(page, 'Malik Sorel, just now')).toBeVisible();
  await button(page, 'Show everything').click();
  await button(page, '2 jobs here').click();
  await button(page, /^Leaking tap/).click();
  await expect(button(page, 'Open the job')).toBeVisible();
});

test('the calendar marks a stopped job, and work that awaits review until it is reviewed', async ({
  firm,
  open,
}) => {
  const [malik, awa] = [
    await firm.hire({ name: 'Malik Sorel' }),
    await firm.hire({ name: 'Awa Diallo' }),
  ];
  const stopped = await arrive(
    malik,
    await firm.book(malik, { title: 'No water', plannedStart: at('09:00') }),
  );
  const crossed = await firm.book(malik, { title: 'Cold radiator', plannedStart: at('11:00') });
  const page = await open(firm.admin, `/planning?day=${day}`);
  await expect(block(page, 'No water')).toContainText('In progress');

  await halt(malik, stopped, 'The cellar is locked');
  await expect(block(page, 'No water')).toContainText('Stopped');

  await firm.admin.patch(`/interventions/${crossed.id}`, { technicianId: awa.id });
  await addReport(malik, crossed);
  await expect(block(page, 'Cold radiator')).toContainText('To review');
  const [conflict] = (await firm.admin.get(`/interventions/${crossed.id}/conflicts`)).items;
  await firm.admin.post(`/conflicts/${conflict.id}/review`, { decision: 'keep_plan' });
  await expect(block(page, 'Cold radiator')).toContainText('Scheduled');
});
