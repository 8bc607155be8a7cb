import { randomUUID } from 'node:crypto';
import { loggedAction } from '@aplomb/domain/field/actions';
import { Outbox } from '../../client/src/offline/outbox';
import { createSender } from '../../client/src/offline/sender';
import { localTurns } from '../../client/src/offline/turns';
import { fileForm } from './caller';
import type { Person } from './firm';

export const mishaps = ['request lost', 'reply lost', 'killed', 401, 413, 500] as const;

/** The app's own outbox and sender, on a disk in memory and a link that can be made to fail. */
export function handsetOf(person: Person) {
  const disk = new Map<string, string>();
  const files = new Map<string, Buffer>();
  const camera = new Map<string, Buffer>();
  /** What happens to the coming requests, in order. A gap lets one through. */
  const trouble: ((typeof mishaps)[number] | null)[] = [];

  function launch() {
    let killed = false;
    const whileAlive =
      (write) =>
      async (...values) => {
        if (killed) throw new Error('killed');
        write(...values);
      };
    const outbox = new Outbox({
      list: async () => [...disk.values()].sort().map((stored) => JSON.parse(stored)),
      get: async (id) => (disk.has(id) ? JSON.parse(disk.get(id)) : undefined),
      put: whileAlive((entry) => disk.set(entry.id, JSON.stringify(entry))),
      remove: whileAlive((id) => disk.delete(id)),
      keepFile: whileAlive((name, uri) => files.set(name, camera.get(uri))),
      removeFile: whileAlive((name) => files.delete(name)),
      inTurn: localTurns(),
    });

    async function post(path: string, body: unknown, key: string) {
      const mishap = trouble.shift();
      if (typeof mishap === 'number') throw { status: mishap, code: 'injected', detail: 'Refused' };
      const lost = { status: 0, code: 'unreachable' };
      if (mishap === 'request lost') throw lost;
      const response = await person.send('POST', path, body, { 'idempotency-key': key });
      killed ||= mishap === 'killed';
      if (mishap) throw lost;
      if (response.status >= 400) throw response.body;
      return response.body;
    }

    const send = createSender(outbox, {
      upload: async ({ name }) => (await post('/files', fileForm(files.get(name)), name)).fileKey,
      deliver: (entry) => post('/field/actions', entry, entry.id),
      describe: (failure) => failure,
    });
    return { outbox, send, isKilled: () => killed };
  }

  let app = launch();
  const restart = () => {
    app = launch();
    return app.outbox.reload();
  };
  const waiting = () => app.outbox.entries.filter(({ delivered }) => !delivered);

  return {
    trouble,
    files,
    restart,
    waiting,
    outbox: () => app.outbox,
    /** Logs an action on a job as the phone holds it, and returns the action's id. */
    async record(
      job,
      action,
      { file = undefined, unfinished = undefined, at = new Date().toISOString() } = {},
    ) {
      const id = randomUUID();
      const full = { id: randomUUID(), ...(job && { interventionId: job.id }), ...action };
      const logged = loggedAction.parse({
        id,
        authorId: person.id,
        at,
        heldVersion: job?.version,
        action: full,
      });
      camera.set(id, file);
      const kept = file && { name: `${id}.file`, type: '' };
      await app.outbox.add({ ...logged, unfinished, file: kept }, id);
      return full.id;
    },
    async sync() {
      await app.send().catch((error) => {
        if (!app.isKilled()) throw error;
      });
      if (app.isKilled()) await restart();
    },
    async retryRefused() {
      for (const { id, refusal } of waiting()) if (refusal) await app.outbox.clearRefusal(id);
    },
  };
}
