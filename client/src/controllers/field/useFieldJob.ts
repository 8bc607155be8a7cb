import { jobAfter } from '@aplomb/domain/field/apply';
import type { FieldJob } from '@aplomb/domain/field/days';
import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import { bookedStatuses } from '@aplomb/domain/interventions/status';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { describeFailure } from '@/api/failure';
import { type Remote, useRemote } from '@/api/queries';
import { useSession } from '@/context/session';
import { isShown, isWaiting } from '@/offline/entry';
import { useFieldDays, useOutboxEntries } from './useFieldDays';
import { useMarkSeen } from './useMarkSeen';

export interface OpenJob {
  id: string;
  remote: Remote<FieldJob>;
  /** This person may work on it now. */
  workable: boolean;
  /** It is no longer theirs to see. */
  withdrawn: boolean;
}

/** The job in the screen's address: from the cached days, or else from the server. */
export function useFieldJob(): OpenJob {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const days = useFieldDays();
  const entries = useOutboxEntries();
  const planned = days.data?.jobs.find((job) => job.id === id);
  const elsewhere = useRemote(
    interventionEndpoints.read,
    !planned && (days.data ?? days.error) ? { id } : null,
  );

  // A job withdrawn in mid-dictation stays on screen, so that the recording can still be saved.
  const [lastHeld, setLastHeld] = useState(planned);
  if (planned && (planned.id !== lastHeld?.id || planned.version !== lastHeld.version))
    setLastHeld(planned);

  const copy = elsewhere.data ?? (lastHeld?.id === id ? lastHeld : undefined);
  const job =
    planned ?? (copy && entries.filter(isWaiting).filter(isShown).reduce<FieldJob>(jobAfter, copy));
  const withdrawn = !planned && describeFailure(elsewhere.error).code === 'not_found';
  useMarkSeen(job && !withdrawn ? [job] : []);
  return {
    id,
    remote: { ...elsewhere, data: job },
    workable: planned?.technicianId === user.id && bookedStatuses.includes(planned.status),
    withdrawn,
  };
}
