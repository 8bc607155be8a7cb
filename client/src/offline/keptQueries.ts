import type { Page } from '@aplomb/domain/api/paging';
import type { FieldJob } from '@aplomb/domain/field/days';
import type { SiteVisit } from '@aplomb/domain/history/visit';
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/api/queries';
import { fieldCatalogueQueries } from '@/api/trades';
import { latestVisitsQuery } from '@/api/visits';

const PHOTOS_A_SITE = 6;

function visitQueries(jobs: FieldJob[]): { queryKey: QueryKey }[] {
  const visited = jobs.filter(({ lastVisit }) => lastVisit).map(({ siteId }) => siteId);
  return [...new Set(visited)].map(latestVisitsQuery);
}

/** What is fetched ahead and kept on the device with the technician's days. Each is a `queryOf`. */
export function keptQueries(jobs: FieldJob[]): { queryKey: QueryKey }[] {
  return [...fieldCatalogueQueries, ...visitQueries(jobs)];
}

/** The latest photos of each site's kept visits. */
export function keptPhotoKeys(jobs: FieldJob[]): string[] {
  return visitQueries(jobs)
    .map(({ queryKey }) => queryClient.getQueryData<Page<SiteVisit>>(queryKey)?.items ?? [])
    .flatMap((visits) => visits.flatMap(({ photos }) => photos).slice(0, PHOTOS_A_SITE))
    .map(({ fileKey }) => fileKey);
}
