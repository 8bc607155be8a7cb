import { jobIdOf, type LoggedAction } from '@aplomb/domain/field/actions';
import { daysAfter } from '@aplomb/domain/field/apply';
import type { FieldDays } from '@aplomb/domain/field/days';
import { supersedes, waitsFor } from '@aplomb/domain/field/ordering';

/** An action in the outbox. This is a stored format: later releases must still read it. */
export interface Entry extends LoggedAction {
  order: number;
  /** Names the job even after it has left the technician's days. */
  jobNumber?: string;
  /** Set when a photo, recording or signature is kept with it. */
  file?: { name: string; type: string };
  /** A dictation as far as it had got. If the app dies, this is what is sent. */
  unfinished?: boolean;
  /** Why the server refused it. It then waits for Retry or Discard. */
  refusal?: string;
  /** How many times the server failed on it. */
  faults?: number;
  delivered?: boolean;
}

export type NewEntry = Omit<Entry, 'order'>;

/** The server's copy, with the entries that had been delivered when it was asked for. */
export interface HeldDays extends FieldDays {
  includes: string[];
}

export const isWaiting = (entry: Entry): boolean => !entry.delivered;

export const KEPT_EVERY_MS = 2000;

/** Whether a longer copy of this dictation is still to be expected. */
export function isGrowing({ unfinished, at }: Entry): boolean {
  return Boolean(unfinished) && Math.abs(Date.now() - Date.parse(at)) < 3 * KEPT_EVERY_MS;
}

/** A refused capture stays in view; a refused status must not pass for true. */
export const isShown = ({ refusal, action }: Entry): boolean => !refusal || action.type !== 'move';

/** What a new entry makes needless, except what another entry still builds on. */
export function outdatedBy(added: Entry, entries: Entry[]): Entry[] {
  const outdated = entries.filter(({ action }) => supersedes(added.action, action));
  const staying = entries.filter((entry) => isWaiting(entry) && !outdated.includes(entry));
  return outdated.filter(
    (old) =>
      !staying.some(({ order, action }) => order > old.order && waitsFor(action, old.action)),
  );
}

export function daysWith(held: HeldDays, entries: Entry[]): FieldDays {
  const included = new Set(held.includes);
  return entries
    .filter((entry) => isShown(entry) && !included.has(entry.id))
    .reduce<FieldDays>(daysAfter, held);
}

/**
 * The delivered entries that have no more use. One outlives the first copy that includes it, in case
 * the app dies before that copy is on disk; a file stays as long as its job, to be shown offline.
 */
export function spentEntries(
  delivered: Entry[],
  previous: HeldDays | undefined,
  { jobs }: FieldDays,
): Entry[] {
  return delivered.filter(({ id, action, file }) => {
    const jobId = jobIdOf(action);
    const jobIsGone = jobId && !jobs.some((job) => job.id === jobId);
    return jobIsGone || (!file && previous?.includes.includes(id));
  });
}
