import { reviewEndpoints } from '@aplomb/domain/reviews/endpoints';
import type { JobReview } from '@aplomb/domain/reviews/review';
import { openBrowserAsync } from 'expo-web-browser';
import { call } from '@/api/http';
import { type Remote, useRemote } from '@/api/queries';
import { useCan } from '@/context/session';

export function useJobReview(id: string): {
  allowed: boolean;
  standing: Remote<JobReview>;
  openPage(): Promise<unknown>;
} {
  const allowed = useCan('manageCustomers');
  return {
    allowed,
    standing: useRemote(reviewEndpoints.ofJob, allowed ? { id } : null),
    openPage: async () => openBrowserAsync((await call(reviewEndpoints.link, { id })).url),
  };
}
