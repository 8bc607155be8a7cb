import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysWith } from '../client/src/offline/entry';
import { aacFrames, drawPhoto } from './support/fieldWork';
import { createFirm } from './support/firm';
import { handsetOf, mishaps } from './support/handset';
import { serverForSuite } from './support/suite';

const runs = Number(process.env.OUTBOX_RUNS ?? 20);
const seed = Number(process.env.OUTBOX_SEED ?? 622);

const server = await serverForSuite();
const firm = await createFirm(server);
const [technician, colleague] = [await firm.hire(), await firm.hire({ name: 'Malik Sorel' })];
const [customer, otherCustomer] = [
  await firm.addCustomer(),
  await firm.addCustomer({ name: 'Cabinet Aubry' }),
];
const file = await drawPhoto(40, 30);

/** A technician's visit: each step acts on what their screen shows, and notes what must survive. */
async function beginVisit() {
  await server.services.database.shared.query('delete from breaks');
  const { id } = await firm.book(technician, { siteId: customer.site.id });
  const path = `/interventions/${id}`;
  const phone = handsetOf(technician);
  const kept = {
    photos: new Map(),
    text: '',
    dictatedSec: 0,
    quantity: null,
    signatures: 0,
    moves: [],
    breaks: [],
    plan: {},
  };
  const [reportId, takeId, materialId] = [randomUUID(), randomUUID(), randomUUID()];
  let held = { jobs: [await technician.get(path)], breaks: [], conflicts: [], includes: [] };
  let openBreak = null;
  let count = 0;

  const shown = () => daysWith(held, phone.outbox().entries).jobs[0];
  const open = () =>
    !kept.moves.includes('completed') && shown()?.status.match(/scheduled|en_route|in_progress/);
  const whileOpen = (step) => () => open() && step();
  const latestPhoto = () => [...kept.photos.keys()].at(-1);

  const photo = async () =>
    kept.photos.set(await phone.record(shown(), { type: 'addPhoto', kind: 'after' }, { file }), '');
  const write = (text) =>
    phone.record(shown(), { type: 'writeReport', id: reportId, text: (kept.text = text) });
  const edit = async (changes, route = path, method = 'PATCH') => {
    if ((await firm.admin.send(method, route, changes)).status === 200)
      Object.assign(kept.plan, changes);
  };

  const steps = {
    photo: whileOpen(photo),
    type: whileOpen(() => write(`${kept.text}word${++count}`)),
    eraseText: whileOpen(() => write('')),
    dictate: whileOpen(() => {
      const take = { type: 'addRecording', id: takeId, text: '', durationSec: ++kept.dictatedSec };
      return phone.record(shown(), take, { file: aacFrames(take.durationSec) });
    }),
    caption: whileOpen(async () => {
      if (!latestPhoto()) return;
      kept.photos.set(latestPhoto(), `Caption ${++count}`);
      await phone.record(shown(), {
        type: 'captionPhoto',
        id: latestPhoto(),
        caption: `Caption ${count}`,
      });
    }),
    removePhoto: whileOpen(async () => {
      if (latestPhoto())
        kept.photos.delete(await phone.record(shown(), { type: 'removePhoto', id: latestPhoto() }));
    }),
    material: whileOpen(() => {
      kept.quantity = ++count;
      const input = {
        interventionId: id,
        id: materialId,
        names: { en: 'Joint', fr: 'Joint' },
        quantity: count,
        unit: 'piece',
      };
      return phone.record(shown(), { type: 'trade', write: { kind: 'saveMaterial', input } });
    }),
    advance: whileOpen(async () => {
      const status = ['en_route', 'in_progress', 'completed'][kept.moves.length];
      if (status === 'completed') {
        await photo();
        await write(`${kept.text}done`);
        await phone.record(shown(), { type: 'sign', signerName: 'Anne Morel' }, { file });
        kept.signatures++;
      }
      await phone.record(shown(), { type: 'move', status });
      kept.moves.push(status);
    }),
    pause: async () => {
      const breakId = await phone.record(
        null,
        openBreak ? { type: 'endBreak', id: openBreak } : { type: 'startBreak' },
      );
      if (!openBreak) kept.breaks.push(breakId);
      openBreak = openBreak ? null : breakId;
    },
    sync: phone.sync,
    restart: phone.restart,
    retry: phone.retryRefused,
    refresh: async () => {
      const includes = phone.outbox().entries.flatMap((entry) => (entry.delivered ? entry.id : []));
      const { status, body } = await technician.send('GET', path);
      held = { ...held, includes, jobs: status === 200 ? [body] : [] };
    },
    retitle: () => edit({ title: `Title ${++count}` }),
    reassign: () => edit({ technicianId: colleague.id }),
    changeCustomer: () => edit({ siteId: otherCustomer.site.id }),
    cancel: () => edit({ status: 'cancelled' }, `${path}/status`, 'POST'),
  };

  async function finish() {
    if (openBreak) await steps.pause();
    phone.trouble.length = 0;
    await phone.retryRefused();
    await phone.sync();
    expect(phone.waiting()).toEqual([]);
  }
  return { id, path, phone, kept, steps, finish };
}

async function expectAllKeptOnce({ id, path, kept }) {
  const job = await firm.admin.get(path);
  expect(job).toMatchObject(kept.plan);
  expect(job.photos.map((photo) => [photo.id, photo.caption]).sort()).toEqual(
    [...kept.photos].sort(),
  );
  for (const { fileKey } of job.photos)
    expect(await firm.admin.get(`/files/${fileKey}`)).toEqual(file);
  expect(job.reportEntries.flatMap(({ text }) => text ?? []).join('|')).toBe(kept.text);
  const sounds = job.reportEntries.flatMap(({ audioKey }) =>
    audioKey ? firm.admin.get(`/files/${audioKey}`) : [],
  );
  expect(await Promise.all(sounds)).toEqual(kept.dictatedSec ? [aacFrames(kept.dictatedSec)] : []);
  expect(job.materials.map(({ quantity }) => Number(quantity))).toEqual(
    kept.quantity ? [kept.quantity] : [],
  );

  const { items: events } = await firm.admin.get(`${path}/timeline`);
  const own = events.filter(({ userId }) => userId === technician.id);
  const moves = own.filter(({ type }) => type === 'status' || type === 'move_overruled');
  expect(moves.map(({ facts }) => facts.to)).toEqual(kept.moves);
  expect(own.filter(({ type }) => type === 'signed')).toHaveLength(kept.signatures);

  const texts = await firm.admin.get(`/notifications?interventionId=${id}&template=arrival`);
  // A change of customer may hold the text back.
  expect(kept.plan.siteId ? [0, 1] : [job.arrivedAt ? 1 : 0]).toContain(texts.items.length);
  const ended = await server.services.database.shared.query(
    'select from breaks where id = any($1) and "end" is not null',
    [kept.breaks],
  );
  expect(ended.rowCount).toBe(kept.breaks.length);
}

const among = (weight: number, ...names: string[]) => ({
  weight,
  arbitrary: fc.constantFrom(...names),
});
const step = fc.oneof(
  among(8, 'photo', 'type', 'eraseText', 'dictate', 'caption', 'removePhoto', 'material', 'pause'),
  among(3, 'advance'),
  among(6, 'sync'),
  among(3, 'restart', 'retry', 'refresh'),
  among(1, 'retitle', 'reassign', 'changeCustomer', 'cancel'),
);
const script = fc.array(step, { maxLength: 60, size: 'max' });
const trouble = fc.array(fc.option(fc.constantFrom(...mishaps), { freq: 2 }), {
  maxLength: 60,
  size: 'max',
});

test(
  'whatever befalls the phone and the plan, nothing is lost or doubled',
  { timeout: 60_000 + runs * 5000 },
  () =>
    fc.assert(
      fc.asyncProperty(script, trouble, async (names, mishapsAhead) => {
        const visit = await beginVisit();
        visit.phone.trouble.push(...mishapsAhead);
        for (const name of names) await visit.steps[name]();
        await visit.finish();
        await expectAllKeptOnce(visit);
      }),
      { numRuns: runs, seed },
    ),
);
