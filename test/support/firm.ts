import { randomUUID } from 'node:crypto';
import { URI } from 'otpauth';
import { callerFor } from './caller';
import { oberkampf } from './fakeGeocoder';

export const PASSWORD = 'a long test password';

export const freshEmail = (prefix = 'person') =>
  `${prefix}-${randomUUID().slice(0, 8)}@firm.example`;

interface Reachable {
  url: string;
  clock?: { now(): string };
}

export function codeFor(otpauthUri: string, server: Reachable) {
  return URI.parse(otpauthUri).generate({
    timestamp: server.clock ? Date.parse(server.clock.now()) : Date.now(),
  });
}

async function finishSignIn(server: Reachable, step) {
  const { challenge, otpauthUri } = step;
  const { token, user } = challenge
    ? await callerFor(server.url).post('/auth/totp', {
        challenge,
        code: codeFor(otpauthUri, server),
      })
    : step;
  return { ...callerFor(server.url, token), id: user.id, user, otpauthUri };
}

export type Person = Awaited<ReturnType<typeof finishSignIn>>;

export const newFirm = (company = {}) => ({
  name: 'Claire Roux',
  email: freshEmail('admin'),
  password: PASSWORD,
  company: {
    name: 'Ateliers Roux',
    country: 'FR',
    vatNumber: 'FR00000000000',
    timeZone: 'Europe/Paris',
    language: 'en',
    ...company,
  },
});

/** A new company with a signed-in admin, made through the public API. */
export async function createFirm(server: Reachable, company = {}) {
  const nobody = callerFor(server.url);
  const admin = await finishSignIn(server, await nobody.post('/auth/signup', newFirm(company)));

  async function hire({ name = 'Inès Carré', role = 'technician', ...rest } = {}) {
    const { inviteUrl } = await admin.post('/users', {
      email: freshEmail(role),
      role,
      skills: ['plumbing'],
      ...rest,
    });
    return finishSignIn(
      server,
      await nobody.post('/auth/accept-invite', {
        token: inviteUrl.split('/').at(-1),
        name,
        password: PASSWORD,
      }),
    );
  }

  async function addCustomer(details = {}, siteDetails = {}) {
    const customer = await admin.post('/customers', {
      name: 'Fournil des Lilas',
      email: freshEmail('customer'),
      phone: '06 39 98 12 34',
      consentSms: true,
      ...details,
    });
    const site = await admin.post('/sites', {
      customerId: customer.id,
      address: oberkampf.label,
      ...siteDetails,
    });
    return { ...customer, site };
  }

  /** Books a plumbing job that starts now, at a new customer's unless `siteId` is given. */
  async function book(technician: { id: string } | null, details: Record<string, unknown> = {}) {
    const siteId = details.siteId ?? (await addCustomer()).site.id;
    const plannedStart = server.clock?.now() ?? new Date().toISOString();
    return admin.post('/interventions', {
      siteId,
      type: 'plumbing',
      title: 'Burst pipe',
      technicianId: technician?.id,
      plannedStart,
      durationMin: 60,
      ...details,
    });
  }

  return { id: admin.user.companyId, admin, hire, addCustomer, book };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;
