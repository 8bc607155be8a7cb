import { pathParameters } from '@aplomb/domain/api/endpoint';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { endpoints, sampleInput, send } from './requests';
import { buildWorld } from './world';

const server = await serverForSuite();
const { admin, ids } = await buildWorld(server, 'Ours');
const seed = Number(process.env.SEED ?? 2027);

const deeplyNested = JSON.parse(`${'['.repeat(400)}${']'.repeat(400)}`);
const hostile = [
  'a\0b',
  '\ud800',
  '',
  1e308,
  -1,
  2 ** 31,
  '9'.repeat(400),
  '2027-02-30',
  '0000-00-00T99:99:99Z',
  '9999-12-31',
  `'"\\%_:*&|!(`,
  '__proto__',
  null,
  deeplyNested,
  { en: '\0' },
];

test.each(endpoints.filter(({ path }) => path !== '/auth/logout' && path !== '/live'))(
  '$name never answers 500',
  async (endpoint) => {
    const sound = sampleInput(endpoint, (kind) => ids[kind]);
    for (const [turn, field] of Object.keys(endpoint.schema.properties ?? {}).entries()) {
      const values = [
        ...hostile,
        ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: seed + turn, numRuns: 3 }),
      ];
      const answers = await Promise.all(
        values.map((value) => send(admin, endpoint, { ...sound, [field]: value })),
      );
      expect(
        values.filter((_, index) => answers[index].status >= 500),
        field,
      ).toEqual([]);
    }
  },
);

test.each(endpoints.filter(({ path }) => /:(id|key|interventionId)\b/.test(path)))(
  '$name knows no record by a malformed id',
  async (endpoint) => {
    const malformed = Object.fromEntries(pathParameters(endpoint).map((name) => [name, '123']));
    const input = { ...sampleInput(endpoint, (kind) => ids[kind]), ...malformed };
    expect((await send(admin, endpoint, input)).body.code).toBe('not_found');
  },
);

const post = (body, headers = {}) =>
  fetch(`${server.url}/api/customers`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
const bearer = { authorization: `Bearer ${admin.token}` };

test('a broken, bottomless or oversized body is refused in words', async () => {
  expect((await post('{"name":', bearer)).status).toBe(422);
  expect((await post(`{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, bearer)).status).toBe(
    422,
  );
  expect(
    await (await post(JSON.stringify({ name: 'x'.repeat(2 ** 21) }), bearer)).json(),
  ).toMatchObject({ status: 413, detail: 'The limit is 1 MB.' });
});

test('the cookie alone cannot write, as a cross-site request would need it to', async () => {
  const cookie = `aplomb_session=${admin.token}`;
  expect((await post('{"name":"A"}', { cookie })).status).toBe(401);
  const { status, headers } = await post('{"name":"A"}', { cookie, 'x-requested-with': 'aplomb' });
  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the OpenAPI file describes every endpoint', async () => {
  const { paths } = await admin.get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
});
