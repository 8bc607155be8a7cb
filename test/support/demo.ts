import { atTime, dayOf } from '@aplomb/domain/time/calendar';
import { TOTP } from 'otpauth';
import { DEMO_PASSWORD, DEMO_TOTP_SECRET } from '../../dev/demo/firms';
import { seedDemo } from '../../dev/demo/seed';
import { callerFor } from './caller';
import { startServer } from './server';

/** A server that holds the demo at mid-morning, with each role signed in, and their screens. */
export async function startDemo() {
  const server = await startServer({ realGeocoder: true });
  server.clock.set(atTime(dayOf(server.clock.now(), 'Europe/Paris'), '11:10', 'Europe/Paris'));
  await seedDemo(server.services);

  async function signIn(login: string) {
    const nobody = callerFor(server.url);
    const { challenge, token } = await nobody.post('/auth/login', {
      email: `${login}@ateliers-roux.example`,
      password: DEMO_PASSWORD,
    });
    const code = new TOTP({ secret: DEMO_TOTP_SECRET }).generate({
      timestamp: Date.parse(server.clock.now()),
    });
    return callerFor(
      server.url,
      token ?? (await nobody.post('/auth/totp', { challenge, code })).token,
    );
  }
  const [admin, planner, technician] = await Promise.all(['claire', 'hugo', 'ines'].map(signIn));

  const first = async (path) => (await admin.get(path)).items[0];
  const customer = await first('/customers?q=fournil');
  const site = await first(`/sites?customerId=${customer.id}`);
  const equipment = await first(`/equipment?siteId=${site.id}`);
  const [done, invoice, user] = await Promise.all(
    ['/interventions?status=completed', '/documents?kind=invoice&status=paid', '/users'].map(first),
  );
  const job = (await technician.get('/field/days')).jobs.find(
    ({ status }) => status !== 'completed',
  );

  const screens = {
    nobody: ['/sign-in', '/setup', '/forgot-password', '/reset/link', '/nowhere'],
    admin: [
      '/planning',
      '/planning?view=week',
      '/map',
      '/history',
      `/history/${done.id}`,
      `/history/site/${site.id}`,
      `/history/equipment/${equipment.id}`,
      '/customers',
      `/customers/${customer.id}`,
      '/customers/import',
      '/customers/reviews',
      '/billing',
      `/billing/${invoice.id}`,
      '/billing/new',
      '/messages',
      '/trades',
      '/team',
      `/team/${user.id}`,
      '/registers',
      '/audit',
      '/settings',
      '/settings/report',
      '/settings/billing',
      `/settings/data?customer=${customer.id}`,
      '/more',
      '/inbox',
    ],
    // Only those that differ from the admin's.
    planner: [`/history/${done.id}`, '/team', `/team/${user.id}`, '/more'],
    technician: [
      '/today',
      `/jobs/${job.id}`,
      `/jobs/${job.id}/site`,
      `/jobs/${job.id}/sign`,
      '/my-map',
      '/my-history',
      '/sync',
      '/profile',
    ],
  };
  return { server, people: { nobody: null, admin, planner, technician }, screens };
}

export async function openScreen(page, path: string, { loaded = true } = {}) {
  await page.goto(path);
  await page.getByRole('main').waitFor();
  if (!loaded) return;
  // Twice, since a list that has loaded may open its first record.
  for (let round = 0; round < 2; round++) {
    await page.waitForTimeout(150);
    await page
      .getByRole('progressbar', { name: /Loading|Chargement/ })
      .first()
      .waitFor({ state: 'detached' });
  }
}
