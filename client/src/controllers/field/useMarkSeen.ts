import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { planningEndpoints } from '@aplomb/domain/planning/endpoints';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/api/http';
import { useSession } from '@/context/session';
import { useSyncStatus } from './useSyncStatus';

/** Tells the office that these assignments are before the technician's eyes. */
export function useMarkSeen(jobs: Intervention[]): void {
  const { user } = useSession();
  const { offline } = useSyncStatus();
  const onScreen = useIsFocused();
  const unseen = jobs
    .filter(
      (job) => !job.seenAt && job.technicianId === user.id && bookedStatuses.includes(job.status),
    )
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!unseen || offline || !onScreen) return;
    const tell = (inFront: boolean): void => {
      if (!inFront) return;
      for (const id of unseen.split(','))
        call(planningEndpoints.markSeen, { id }).catch(() => undefined);
    };
    tell(focusManager.isFocused());
    return focusManager.subscribe(tell);
  }, [unseen, offline, onScreen]);
}
