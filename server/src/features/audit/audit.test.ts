import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { admin, hire, addCustomer } = await createFirm(server);

test('a change is logged with its author and both values, and found by user, entity and date', async () => {
  const planner = await hire({ role: 'planner', name: 'Hugo Marchand' });
  const { id } = await addCustomer();
  await planner.patch(`/customers/${id}`, { name: 'Fournil Morel' });

  const { items } = await admin.get(
    `/audit-events?entity=customer&userId=${planner.id}&from=2020-01-01`,
  );
  expect(items).toMatchObject([
    {
      action: 'update',
      entityId: id,
      subject: 'Fournil Morel',
      names: { [planner.id]: 'Hugo Marchand' },
    },
  ]);
  expect(items[0].diff).toEqual({ name: { from: 'Fournil des Lilas', to: 'Fournil Morel' } });
  expect((await admin.get('/audit-events?to=2020-01-01')).items).toEqual([]);
});

test('the log holds sign-ins and no secret', async () => {
  const { items } = await admin.get('/audit-events?limit=500');
  expect(items.map(({ action }) => action)).toContain('sign_in');
  expect(JSON.stringify(items)).not.toMatch(/argon2|totpSecret|recovery|\/invite\//i);
});

test.each([
  `update audit_events set action = 'x'`,
  'delete from audit_events',
  'truncate audit_events cascade',
])('the database refuses “%s”, even to its owner', async (statement) => {
  await expect(server.services.database.shared.query(statement)).rejects.toThrow('append-only');
});
