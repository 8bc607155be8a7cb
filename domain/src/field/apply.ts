import type { ReportEntry } from '../interventions/captures';
import { effectOfMove, mayMove } from '../interventions/status';
import { applyTradeWrite } from '../trades/writes';
import { jobIdOf, type LoggedAction } from './actions';
import type { FieldDays, FieldJob } from './days';

interface Identified {
  id: string;
}

const without = <Item extends Identified>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);

const including = <Item extends Identified>(items: Item[], added: Item): Item[] =>
  items.some(({ id }) => id === added.id) ? items : [...items, added];

const changing = <Item extends Identified>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] => items.map((item) => (item.id === id ? { ...item, ...changes } : item));

function withWords(entries: ReportEntry[], written: ReportEntry): ReportEntry[] {
  const { id, text, audioKey, durationSec } = written;
  const changes = audioKey ? { text, audioKey, durationSec } : { text };
  const updated = changing(including(entries, written), id, changes);
  return updated.filter((entry) => entry.text ?? entry.audioKey);
}

function effectOnJob(job: FieldJob, logged: LoggedAction): Partial<FieldJob> {
  const { action, at, authorId, fileKey = logged.id } = logged;
  const user = { id: authorId, role: 'technician' } as const;
  const origin = { interventionId: job.id, authorId };
  switch (action.type) {
    case 'move':
      return mayMove(user, job.status, action.status)
        ? { ...effectOfMove(job, action, at), haltedAt: null }
        : {};
    case 'halt':
      return job.status === 'in_progress' ? { haltedAt: at } : {};
    case 'addPhoto': {
      const { id, kind, lat = null, lng = null } = action;
      const photo = { ...origin, id, kind, lat, lng, fileKey, caption: '', takenAt: at };
      return { photos: including(job.photos, photo) };
    }
    case 'captionPhoto':
      return { photos: changing(job.photos, action.id, { caption: action.caption }) };
    case 'removePhoto':
      return { photos: without(job.photos, action.id) };
    case 'addRecording':
    case 'writeReport': {
      const sound =
        action.type === 'addRecording'
          ? { audioKey: fileKey, durationSec: action.durationSec }
          : { audioKey: null, durationSec: null };
      const words = { id: action.id, text: action.text || null, createdAt: at };
      return { reportEntries: withWords(job.reportEntries, { ...origin, ...sound, ...words }) };
    }
    case 'removeReport':
      return { reportEntries: without(job.reportEntries, action.id) };
    case 'sign': {
      const { id, signerName } = action;
      return { signature: { ...origin, id, signerName, imageKey: fileKey, signedAt: at } };
    }
    case 'trade':
      return applyTradeWrite(job, action.write, { user, at });
    default:
      return {};
  }
}

export function jobAfter(job: FieldJob, logged: LoggedAction): FieldJob {
  return jobIdOf(logged.action) === job.id ? { ...job, ...effectOnJob(job, logged) } : job;
}

/** The days as an action leaves them. It does no harm to a copy that already holds the action. */
export function daysAfter(days: FieldDays, logged: LoggedAction): FieldDays {
  const { action, at, authorId } = logged;
  switch (action.type) {
    case 'startBreak': {
      const started = { id: action.id, userId: authorId, start: at, end: null };
      return { ...days, breaks: including(days.breaks, started) };
    }
    case 'endBreak':
      return { ...days, breaks: changing(days.breaks, action.id, { end: at }) };
    case 'acknowledgeConflict':
      return { ...days, conflicts: without(days.conflicts, action.id) };
    default:
      return { ...days, jobs: days.jobs.map((job) => jobAfter(job, logged)) };
  }
}
