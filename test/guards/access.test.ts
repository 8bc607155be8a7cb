import { randomUUID } from 'node:crypto';
import { can } from '@aplomb/domain/access/roles';
import { describe, expect, test } from 'vitest';
import { callerFor } from '../support/caller';
import { serverForSuite } from '../support/suite';
import { endpoints, idFieldsOf, sampleInput, send } from './requests';
import { buildWorld } from './world';

const server = await serverForSuite();
const SECRET = 'Confidential';
const [ours, theirs] = [await buildWorld(server, 'Ours'), await buildWorld(server, SECRET)];
const staff = [ours.technician, await ours.hire({ role: 'planner' }), ours.admin];
const guarded = endpoints.filter(({ permission }) => permission !== 'public');
// Signing out would end the walk, and the live stream never ends; both have tests of their own.
const walked = guarded.filter(({ path }) => path !== '/auth/logout' && path !== '/live');
const theirLog = async () => (await theirs.admin.get('/audit-events?limit=1')).items;

test('Acceptance check 11: a record of another company gives an empty result', async () => {
  const { status, body } = await ours.admin.send('GET', `/customers/${theirs.ids.customer}`);
  expect(status).toBe(404);
  expect(body).toEqual((await ours.admin.send('GET', `/customers/${randomUUID()}`)).body);
  expect((await ours.admin.get(`/interventions?customerId=${theirs.ids.customer}`)).items).toEqual(
    [],
  );
});

test('only signing in, health and the description are public', () => {
  const open = endpoints.filter((endpoint) => !guarded.includes(endpoint)).map(({ path }) => path);
  expect(open.filter((path) => !path.startsWith('/auth/'))).toEqual(['/health', '/openapi.json']);
});

test.each(guarded)('$name turns away nobody', async (endpoint) => {
  expect(
    (
      await send(
        callerFor(server.url),
        endpoint,
        sampleInput(endpoint, (kind) => ours.ids[kind]),
      )
    ).status,
  ).toBe(401);
});

describe.each(walked)('$name', (endpoint) => {
  test('follows the role table', async () => {
    for (const person of staff) {
      const { status, body } = await send(
        person,
        endpoint,
        sampleInput(endpoint, () => randomUUID()),
      );
      expect(status === 403, person.user.role).toBe(!can(person.user, endpoint.permission));
      expect(['invalid_input', 'server_fault'], body.detail).not.toContain(body.code);
    }
  });

  test.each([['every id', undefined], ...idFieldsOf(endpoint).map((field) => [field, field])])(
    'tells nothing of another company, given its %s',
    async (_name, field) => {
      const logBefore = await theirLog();
      const ask = (idOf) =>
        send(
          ours.admin,
          endpoint,
          sampleInput(
            endpoint,
            (kind, top) => (top === field || !field ? idOf(kind) : ours.ids[kind]),
            field,
          ),
        );
      const [foreign, unknown] = [
        await ask((kind) => theirs.ids[kind]),
        await ask(() => randomUUID()),
      ];

      if (field)
        expect([foreign.status, foreign.body.detail]).toEqual([
          unknown.status,
          unknown.body.detail,
        ]);
      expect(
        Buffer.isBuffer(foreign.body) ? foreign.body.toString() : JSON.stringify(foreign.body),
      ).not.toMatch(new RegExp(SECRET, 'i'));
      expect(await theirLog()).toEqual(logBefore);
    },
  );
});

test('everyone was still signed in at the end of the walk', async () => {
  for (const person of staff) expect((await person.get('/session')).user.id).toBe(person.id);
});
