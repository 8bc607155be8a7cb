import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, sessionOf } from './app';

const blank = (value, names: string) =>
  Object.fromEntries(names.split(' ').map((name) => [name, value]));

function jobOf(technicianId: string, details) {
  const now = new Date().toISOString();
  const ids = blank(randomUUID(), 'id companyId customerId siteId');
  return {
    ...ids,
    ...blank('', 'description orderReference technicianName customerName siteAddress'),
    ...blank([], 'jobTypes requiredSkills photos reportEntries checklists materials'),
    ...blank([], 'equipment defects closedDefects'),
    ...blank(null, 'dueBy postponeReason cancelReason followsId enRouteAt arrivedAt'),
    ...blank(null, 'completedAt onSiteMin outcome reportPdfKey signature labour'),
    ...blank(now, 'plannedStart seenAt createdAt'),
    number: 'INT-2027-0142',
    title: 'Burst pipe',
    type: 'plumbing',
    priority: 'emergency',
    status: 'scheduled',
    technicianId,
    durationMin: 60,
    nonCompliant: false,
    version: 1,
    customer: { ...ids, name: 'Fournil des Lilas', ...blank(null, 'phone email language') },
    site: {
      ...ids,
      address: '14 rue Oberkampf',
      ...blank('', 'accessNotes contactName'),
      ...blank(null, 'lat lng precision gasMeterNumber contactPhone'),
    },
    ...details,
  };
}

/** Opens the app for a new technician with one job. `:id` in the path stands for that job. */
export function openField(
  path: string,
  { job: details = {}, breaks = [], answers: more = {} } = {},
) {
  const session = sessionOf('technician');
  session.user.id = randomUUID();
  const job = jobOf(session.user.id, details);
  const answers = {
    'GET /field/days': {
      lastDay: '2199-01-01',
      jobs: [job],
      breaks: breaks.map((span) => ({ ...span, id: randomUUID(), userId: session.user.id })),
      conflicts: [],
    },
    ...more,
  };
  const { calls } = openApp(path.replace(':id', job.id), { session, answers });
  return {
    job,
    answers,
    userId: session.user.id,
    sentTo: (name) => calls.filter((call) => call.name === name).map(({ sent }) => sent),
  };
}

export const patiently = { timeout: 10_000 };

/** A string outside <Text> is an error on a phone, and passes unseen in a browser. */
function looseStrings(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseStrings);
}

export async function shown(text) {
  const element = await screen.findByText(text, {}, patiently);
  expect([screen.toJSON()].flat().flatMap(looseStrings)).toEqual([]);
  return element;
}

export async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false }, patiently);
  await act(async () => void fireEvent.press(button));
}
