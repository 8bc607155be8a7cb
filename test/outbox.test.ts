import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { aacFrames, arrive, drawPhoto } from './support/fieldWork';
import { createFirm } from './support/firm';
import { handsetOf } from './support/handset';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const firm = await createFirm(server);
const technician = await firm.hire();
const file = await drawPhoto(40, 30);
const photo = { type: 'addPhoto', kind: 'after' };
const startedJob = async () => arrive(technician, await firm.book(technician));
const read = (job) => firm.admin.get(`/interventions/${job.id}`);

test('a refused photo stays, says why, and holds up its job’s completion alone', async () => {
  const [job, next] = [await startedJob(), await firm.book(technician)];
  const phone = handsetOf(technician);
  await phone.record(job, photo, { file: Buffer.from('not a picture') });
  await phone.record(job, photo, { file });
  await phone.record(job, { type: 'writeReport', text: 'Joint replaced.' });
  await phone.record(job, { type: 'sign', signerName: 'Anne Morel' }, { file });
  await phone.record(job, { type: 'move', status: 'completed' });
  await phone.record(next, { type: 'move', status: 'en_route' });
  await phone.sync();

  const [refused, ...held] = phone.waiting();
  expect(refused.refusal).toMatch(/JPEG/);
  expect(phone.files.has(refused.file.name)).toBe(true);
  expect(held.map(({ action }) => action.status)).toEqual(['completed']);
  expect(await read(job)).toMatchObject({
    status: 'in_progress',
    photos: [{ kind: 'after' }],
    signature: { signerName: 'Anne Morel' },
  });
  expect((await read(next)).status).toBe('en_route');

  await phone.outbox().remove(({ id }) => id === refused.id);
  await phone.sync();
  expect((await read(job)).status).toBe('completed');
});

test('an entry that the server keeps failing on lets the others pass', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  await phone.record(job, photo, { file });
  await phone.record(job, { type: 'writeReport', text: 'Joint replaced.' });
  phone.trouble.push(500, 500, 500);
  await phone.sync();
  await phone.sync();
  expect(phone.waiting()).toHaveLength(2);
  await phone.sync();
  expect(phone.waiting().map(({ action }) => action.type)).toEqual(['addPhoto']);
  await phone.sync();
  expect(phone.waiting()).toEqual([]);
});

test('a file that has gone up is not sent again after a restart', async () => {
  const job = await startedJob();
  const send = vi.fn(technician.send);
  const phone = handsetOf({ ...technician, send });
  await phone.record(job, photo, { file });
  phone.trouble.push(null, 'request lost');
  await phone.sync();
  await phone.restart();
  await Promise.all([phone.sync(), phone.sync()]);
  expect(send.mock.calls.map(([, path]) => path)).toEqual(['/files', '/field/actions']);
});

test('a full disk is an error, and leaves the earlier text as it was', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  const id = await phone.record(job, { type: 'writeReport', text: 'Joint' });
  vi.spyOn(phone.outbox().shelf, 'put').mockRejectedValue(new Error('ENOSPC'));
  await expect(
    phone.record(job, { type: 'writeReport', id, text: 'Joint replaced' }),
  ).rejects.toMatchObject({ code: 'device_full' });
  await expect(phone.record(job, photo, { file })).rejects.toMatchObject({ code: 'device_full' });
  await phone.restart();
  expect(phone.waiting().map(({ action }) => action.text)).toEqual(['Joint']);
  expect(phone.files.size).toBe(0);
});

test('behind a slow disk, the next write holds the newest words', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  const put = vi.spyOn(phone.outbox().shelf, 'put');
  const id = randomUUID();
  const type = (text) => phone.record(job, { type: 'writeReport', id, text });
  const meanwhile = [];
  put.mockImplementationOnce(async () => void meanwhile.push(...['Jo', 'Joi', 'Joint'].map(type)));
  await type('J');
  await Promise.all(meanwhile);

  expect(put.mock.calls.map(([{ action }]) => action.text)).toEqual(['J', 'Joint']);
  await phone.restart();
  expect(phone.waiting().map(({ action }) => action.text)).toEqual(['Joint']);
});

test('a dictation is sent once it stops growing, and a longer copy still replaces it', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  const id = randomUUID();
  const keep = (durationSec, text, more = {}) =>
    phone.record(
      job,
      { type: 'addRecording', id, text, durationSec },
      { file: aacFrames(durationSec), ...more },
    );
  const entries = () => phone.sync().then(async () => (await read(job)).reportEntries);

  await phone.record(job, { type: 'writeReport', id, text: 'Joint' }, { unfinished: true });
  await keep(4, 'Joint', { unfinished: true });
  expect([await entries(), phone.waiting().length]).toEqual([[], 1]);

  const aMinuteAgo = new Date(Date.now() - 60_000).toISOString();
  await keep(6, 'Joint replaced', { unfinished: true, at: aMinuteAgo });
  const [cutShort] = await entries();
  expect(cutShort).toMatchObject({ text: 'Joint replaced', durationSec: 6 });

  await keep(9, 'Joint replaced. No leak.');
  const whole = await entries();
  expect(whole).toMatchObject([{ text: 'Joint replaced. No leak.', durationSec: 9 }]);
  expect(await firm.admin.get(`/files/${whole[0].audioKey}`)).toEqual(aacFrames(9));
  expect((await firm.admin.send('GET', `/files/${cutShort.audioKey}`)).status).toBe(404);
});

test('correcting new equipment does not drop the entry that its link builds on', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  const piece = { interventionId: job.id, id: randomUUID() };
  const write = (kind, input) =>
    phone.record(job, { type: 'trade', write: { kind, input: { ...piece, ...input } } });
  await write('saveEquipment', { kind: 'boiler' });
  await write('linkEquipment', { linked: false });
  await write('saveEquipment', { kind: 'boiler', serial: 'A1' });
  await phone.sync();
  expect(phone.waiting()).toEqual([]);
  expect((await read(job)).equipment).toMatchObject([{ serial: 'A1' }]);
});

test('one person’s work is never taken under another’s token', async () => {
  const job = await firm.book(technician);
  const phone = handsetOf({ ...firm.admin, id: technician.id });
  await phone.record(job, { type: 'move', status: 'en_route' });
  await phone.sync();
  expect(phone.waiting().map(({ refusal }) => refusal)).toEqual([undefined]);
  expect((await read(job)).status).toBe('scheduled');
});

test('work for an erased customer is deleted from the phone, and leaves the days', async () => {
  const job = await startedJob();
  const phone = handsetOf(technician);
  await phone.record(job, { type: 'writeReport', text: 'Joint replaced.' });
  await phone.record(job, photo, { file });
  await server.services.database.shared.query(
    'update customers set deleted_at = now() where id = $1',
    [job.customerId],
  );
  await phone.sync();
  expect([phone.outbox().entries, phone.files.size]).toEqual([[], 0]);
  expect((await technician.get('/field/days')).jobs.map(({ id }) => id)).not.toContain(job.id);
});
