import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSessionState } from '@/context/session';
import { useNow } from '@/context/useNow';
import { startTracking, stopTracking } from '@/device/location';
import { choose, useChoices } from '@/offline/choices';
import { jobToShare, usePositionState } from '@/offline/positions';
import { useDaysOf } from './useFieldDays';

export function useIsSharing(userId: string): boolean {
  const { data: days } = useDaysOf(userId);
  const { sharesLocation, tappedJobIds = [] } = useChoices(userId);
  const zone = useSessionState(({ session, expired }) => !expired && session?.company.timeZone);
  const now = useNow();
  return Boolean(sharesLocation && days && zone && jobToShare(days, tappedJobIds, now, zone));
}

function track(inFront: boolean): void {
  if (!inFront) return;
  startTracking().catch(() => usePositionState.setState({ unavailable: true }));
}

/** Runs the device's location service exactly while sharing is called for. */
export function useTracking(userId: string): void {
  const sharing = useIsSharing(userId);
  const jobs = useDaysOf(userId).data?.jobs;
  const { tappedJobIds } = useChoices(userId);

  useEffect(() => {
    if (!sharing) return;
    track(focusManager.isFocused());
    // Tried again on each return, which may be from the settings.
    const unsubscribe = focusManager.subscribe(track);
    return () => {
      unsubscribe();
      void stopTracking();
      usePositionState.setState({ unavailable: false });
    };
  }, [sharing]);

  // A tap counts for one visit: a job that the office reopens must not start sharing again.
  useEffect(() => {
    if (!jobs || !tappedJobIds) return;
    const live = tappedJobIds.filter((id) =>
      jobs.some((job) => job.id === id && bookedStatuses.includes(job.status)),
    );
    if (live.length < tappedJobIds.length) choose(userId, { tappedJobIds: live });
  }, [userId, jobs, tappedJobIds]);
}
