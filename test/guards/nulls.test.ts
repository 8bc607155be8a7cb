import { hasJsonBody } from '@aplomb/domain/api/endpoint';
import { expect, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { endpoints, sampleInput, send } from './requests';
import { buildWorld } from './world';

const server = await serverForSuite();
const { admin, ids } = await buildWorld(server, 'Ours');

const listed = (path: string) => async () => (await admin.get(path)).items[0];
const read = (path: string) => () => admin.get(path);
const recordFor = {
  '/me': async () => (await admin.get('/session')).user,
  '/company': read('/company'),
  '/company/customer-messages': read('/company/customer-messages'),
  '/billing/settings': read('/billing/settings'),
  '/letterhead': read('/letterhead'),
  '/users/:id': read(`/users/${ids.user}`),
  '/customers/:id': read(`/customers/${ids.customer}`),
  '/sites/:id': read(`/sites/${ids.site}`),
  '/equipment/:id': read(`/equipment/${ids.equipment}`),
  '/interventions/:id': read(`/interventions/${ids.intervention}`),
  '/documents/:id': read(`/documents/${ids.document}`),
  '/maintenance-plans/:id': listed('/maintenance-plans'),
  '/welder-qualifications/:id': listed('/welder-qualifications'),
  '/instruments/:id': listed('/instruments'),
  '/vehicles/:id': listed('/vehicles'),
  '/checklists/:referenceCode': listed('/checklists'),
  '/price-list/:code': listed('/price-list'),
  '/trades/:code': listed('/trades'),
  '/job-types/:code': async () => (await listed('/trades')()).jobTypes[0],
};

test.each(Object.keys(recordFor))('PATCH %s takes back its record as it was read', async (path) => {
  const endpoint = endpoints.find(({ name }) => name === `PATCH ${path}`);
  const record = await recordFor[path]();
  const { status, body } = await send(admin, endpoint, record);
  expect(status, body.detail).toBe(200);
  expect({ ...(await recordFor[path]()), version: 0 }).toEqual({ ...record, version: 0 });
});

test.each(
  endpoints.filter((it) => hasJsonBody(it) && it.method !== 'patch' && it.path !== '/auth/logout'),
)('$name takes null for every optional field', async (endpoint) => {
  const nulls = Object.keys(endpoint.schema.properties ?? {}).map((field) => [field, null]);
  const { body } = await send(admin, endpoint, {
    ...Object.fromEntries(nulls),
    ...sampleInput(endpoint, (kind) => ids[kind]),
  });
  expect(['invalid_input', 'server_fault'], body.detail).not.toContain(body.code);
});

test('in an update, null empties a text or a list, and is refused for what cannot be empty', async () => {
  const { id } = await admin.post('/customers', {
    name: 'Roy',
    notes: 'Pays late',
    site: { address: '1 rue Haute', accessNotes: null },
  });
  expect((await admin.patch(`/customers/${id}`, { notes: null })).notes).toBe('');
  expect((await admin.patch(`/users/${ids.user}`, { skills: null })).skills).toEqual([]);
  const { body } = await admin.send('PATCH', `/customers/${id}`, { name: null });
  expect(body.fields).toEqual({ name: 'This is required.' });
});
