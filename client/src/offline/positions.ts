import { jobIdOf } from '@aplomb/domain/field/actions';
import type { FieldDays, FieldJob } from '@aplomb/domain/field/days';
import { runningBreak } from '@aplomb/domain/presence/breaks';
import { presenceEndpoints } from '@aplomb/domain/presence/endpoints';
import { allowsSharing, type Position } from '@aplomb/domain/presence/sharing';
import { create } from 'zustand';
import { call } from '@/api/http';
import { restoredSession } from '@/api/session';
import { openCache } from './cache';
import { choicesOf } from './choices';
import { daysWith, isWaiting } from './entry';
import { fieldKitOf } from './fieldKit';

/** `unavailable` means that the device would not give a position. */
export const usePositionState = create<{ latest: Position | null; unavailable: boolean }>(() => ({
  latest: null,
  unavailable: false,
}));

export function jobToShare(
  days: FieldDays,
  tappedJobIds: string[],
  now: string,
  zone: string,
): FieldJob | undefined {
  if (runningBreak(days.breaks, now, zone)) return undefined;
  return tappedJobIds
    .map((id) => days.jobs.find((job) => job.id === id))
    .find((job) => job && allowsSharing(job, now));
}

/**
 * Sends a fix if sharing is still called for, and says whether it is. It needs no screen, since a
 * phone also calls it in the background. A fix that does not get through is dropped.
 */
export async function sharePosition(position: Position): Promise<boolean> {
  const session = await restoredSession();
  if (!session) return false;
  const { user, company } = session;
  const { outbox, heldDays, send } = fieldKitOf(user.id);
  await Promise.all([openCache(user.id), outbox.reload()]);
  const { sharesLocation, tappedJobIds = [] } = await choicesOf(user.id);
  const held = heldDays();
  const now = new Date().toISOString();
  const job =
    held && jobToShare(daysWith(held, outbox.entries), tappedJobIds, now, company.timeZone);
  if (!sharesLocation || !job) return false;

  usePositionState.setState({ latest: position, unavailable: false });
  const moveWaits = outbox.entries
    .filter(isWaiting)
    .some(({ action }) => action.type === 'move' && jobIdOf(action) === job.id);
  if (moveWaits) await send();
  await call(presenceEndpoints.addFix, { ...position, interventionId: job.id }).catch(
    () => undefined,
  );
  return true;
}
