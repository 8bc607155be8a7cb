import { expect, test } from 'vitest';
import { arrive } from '../support/fieldWork';
import { createFirm } from '../support/firm';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

test('Acceptance check 10: a gas checklist with a not-ok item and no comment is refused', async () => {
  const firm = await createFirm(server);
  const technician = await firm.hire();
  const job = await firm.book(technician, { type: 'gas' });
  await arrive(technician, job);
  const read = () => technician.get(`/interventions/${job.id}`);
  const [blank] = (await read()).checklists;
  expect(blank).toMatchObject({ referenceCode: 'REAL0622', outcome: null });
  expect(blank.items[0]).toMatchObject({
    code: 'identity',
    label: 'Meter number matches the site’s',
    result: null,
  });

  const save = (comment) =>
    technician.send('PUT', `/interventions/${job.id}/checklists/REAL0622`, {
      items: blank.items.map(({ code }, index) =>
        index === 2 ? { code, result: 'nok', comment } : { code, result: 'ok' },
      ),
    });
  for (const comment of [undefined, null, '', '  ']) {
    const { status, body } = await save(comment);
    expect([status, body.code, Object.keys(body.fields)]).toEqual([
      422,
      'comment_needed',
      ['items.2.comment'],
    ]);
  }
  expect((await read()).checklists).toEqual([blank]);

  expect((await save('The door hangs off.')).body).toMatchObject({
    outcome: 'non_compliant',
    completedAt: expect.any(String),
  });
  expect((await read()).nonCompliant).toBe(true);
});
