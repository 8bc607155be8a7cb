import { jobIdOf } from '@aplomb/domain/field/actions';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSessionState } from '@/context/session';
import { type Entry, isWaiting } from '@/offline/entry';
import { FAULTS_BEFORE_YIELDING } from '@/offline/sender';
import { useFieldKit, useOutboxEntries } from './useFieldDays';

interface SyncStatus {
  waiting: Entry[];
  /** Refused, or failed on again and again. */
  stuck: Entry[];
  offline: boolean;
  /** The device holds a copy of the days. */
  held: boolean;
  expired: boolean;
}

export function useSyncStatus(): SyncStatus {
  const { outbox, daysQuery } = useFieldKit();
  const waiting = useOutboxEntries().filter(isWaiting);
  const stalled = useStore(outbox.state, (state) => state.stalled);
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const { data, failureCount } = useQuery({ ...daysQuery, enabled: false });
  return {
    waiting,
    stuck: waiting.filter(({ refusal, faults = 0 }) => refusal || faults >= FAULTS_BEFORE_YIELDING),
    offline: !online || failureCount > 0 || (stalled && waiting.length > 0),
    held: data !== undefined,
    expired: useSessionState((state) => state.expired),
  };
}

export function useIsPending(jobId: string): boolean {
  return useOutboxEntries().some((entry) => isWaiting(entry) && jobIdOf(entry.action) === jobId);
}
