import type { ProblemBody } from '@aplomb/domain/api/problem';
import { jobIdOf } from '@aplomb/domain/field/actions';
import { waitsFor } from '@aplomb/domain/field/ordering';
import { type Entry, isGrowing, isWaiting } from './entry';
import type { Outbox } from './outbox';

/** The way to the server. Repeating either call for the same entry changes nothing there. */
export interface Courier {
  upload(file: NonNullable<Entry['file']>, onProgress: (share: number) => void): Promise<string>;
  deliver(entry: Entry): Promise<void>;
  describe(error: unknown): ProblemBody;
}

/** After this many server faults an entry lets the others pass, and goes on being tried. */
export const FAULTS_BEFORE_YIELDING = 3;
const PASSING_STATUSES = [401, 408, 429];

type Turn = 'settled' | 'set_aside' | 'stop';

const mayGo = (entry: Entry): boolean => !entry.refusal && !isGrowing(entry);

function isRefusal({ status, code }: ProblemBody): boolean {
  // A 4xx that is not our server's own comes from a captive portal or a proxy.
  return (
    status >= 400 && status < 500 && !PASSING_STATUSES.includes(status) && code !== 'unreachable'
  );
}

async function afterFailure(outbox: Outbox, entry: Entry, failure: ProblemBody): Promise<Turn> {
  if (failure.code === 'erased') {
    const jobId = jobIdOf(entry.action);
    await outbox.remove(({ id, action }) => (jobId ? jobIdOf(action) === jobId : id === entry.id));
    return 'settled';
  }
  // The reply was lost so long ago that the server no longer remembers giving it.
  if (failure.code === 'already_exists') {
    await outbox.amend(entry.id, { delivered: true });
    return 'settled';
  }
  if (isRefusal(failure)) {
    await outbox.amend(entry.id, { refusal: failure.detail });
    return 'set_aside';
  }
  if (failure.status !== 500) return 'stop';
  const faults = (entry.faults ?? 0) + 1;
  await outbox.amend(entry.id, { faults });
  return faults < FAULTS_BEFORE_YIELDING ? 'stop' : 'set_aside';
}

/** The entry as it now stands, with its file uploaded. Nothing if it has gone meanwhile. */
async function withFileUp(
  outbox: Outbox,
  courier: Courier,
  { id, file, fileKey }: Entry,
): Promise<Entry | undefined> {
  const report = (share: number): void => outbox.state.setState({ sending: { id, share } });
  report(fileKey ? 1 : 0);
  if (!file || fileKey) return outbox.shelf.get(id);
  return outbox.amend(id, { fileKey: await courier.upload(file, report) });
}

async function sendOne(
  outbox: Outbox,
  courier: Courier,
  entry: Entry,
  following: Entry | undefined,
): Promise<Turn> {
  let headStart: Promise<unknown> | undefined;
  try {
    const ready = await withFileUp(outbox, courier, entry);
    // The next file goes up while this answer is awaited. If it fails, its own turn finds out why.
    if (following?.file && mayGo(following))
      headStart = withFileUp(outbox, courier, following).catch(() => undefined);
    if (ready) await courier.deliver(ready);
    await outbox.amend(entry.id, { delivered: true });
    return 'settled';
  } catch (error) {
    return await afterFailure(outbox, entry, courier.describe(error));
  } finally {
    await headStart;
    outbox.state.setState({ sending: null });
  }
}

async function sendInOrder(outbox: Outbox, courier: Courier): Promise<void> {
  await outbox.reload();
  const tried = new Set<string>();
  const setAside: Entry[] = [];
  const next = (): Entry | undefined =>
    outbox.entries.find((entry) => isWaiting(entry) && !tried.has(entry.id));

  for (let entry = next(); entry; entry = next()) {
    const { id, action } = entry;
    tried.add(id);
    const held = !mayGo(entry) || setAside.some((earlier) => waitsFor(action, earlier.action));
    const turn = held ? 'set_aside' : await sendOne(outbox, courier, entry, next());
    outbox.state.setState({ stalled: turn === 'stop' });
    if (turn === 'stop') return;
    if (turn === 'set_aside') setAside.push(entry);
  }
}

/** Gives a function that sends all that can go now. However many call it, one sends at a time. */
export function createSender(outbox: Outbox, courier: Courier): () => Promise<void> {
  let queued: Promise<void> | null = null;
  return () =>
    (queued ??= outbox.shelf.inTurn('send', () => {
      queued = null;
      return sendInOrder(outbox, courier);
    }));
}
