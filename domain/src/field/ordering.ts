import type { GivenAnswer } from '../checklists/checklist';
import { type FieldAction, jobIdOf } from './actions';

const kindOf = (action: FieldAction): string =>
  action.type === 'trade' ? action.write.kind : action.type;

function answersIn(action: FieldAction): GivenAnswer[] {
  return action.type === 'trade' && action.write.kind === 'saveChecklist'
    ? action.write.input.items
    : [];
}

/** What an action is about, within its job: a capture, a line, a checklist's items, the status. */
function subjectsOf(action: FieldAction): string[] {
  const target = action.type === 'trade' ? action.write.input : action;
  if ('id' in target) return [target.id];
  if (!('referenceCode' in target)) return [kindOf(action)];
  const items = target.items.map(({ code }) => `${target.referenceCode}/${code}`);
  return target.instrumentId === undefined ? items : [...items, target.referenceCode];
}

/** Whether `later` must wait while `earlier` has not reached the server. */
export function waitsFor(later: FieldAction, earlier: FieldAction): boolean {
  if (jobIdOf(later) !== jobIdOf(earlier)) return false;
  if (later.type === 'move' && later.status === 'completed') return true;
  // One break runs at a time, so each follows the last.
  if (later.type.endsWith('Break')) return earlier.type.endsWith('Break');
  const needed = [...subjectsOf(later), ...answersIn(later).map(({ photoId }) => photoId)];
  return subjectsOf(earlier).some((subject) => needed.includes(subject));
}

/** Whether `later` says all that `earlier` said, which then need not be sent. */
export function supersedes(later: FieldAction, earlier: FieldAction): boolean {
  if (jobIdOf(later) !== jobIdOf(earlier)) return false;
  if (later.type === 'move' && earlier.type === 'move') return later.status === earlier.status;
  const covered = subjectsOf(earlier).every((subject) => subjectsOf(later).includes(subject));
  // A recording brings its words with it.
  const saysAll = later.type === 'addRecording' || kindOf(later).startsWith('remove');
  return covered && (saysAll || kindOf(later) === kindOf(earlier));
}
