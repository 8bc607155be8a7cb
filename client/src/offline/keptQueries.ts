import type { FieldJob } from '@aplomb/domain/field/days';
import type { QueryKey } from '@tanstack/react-query';
import { fieldCatalogueQueries } from '@/api/trades';
import { latestVisitsQuery } from '@/api/visits';

/** What is fetched ahead and kept on the device with the technician's days. Each is a `queryOf`. */
export function keptQueries(jobs: FieldJob[]): { queryKey: QueryKey }[] {
  const visitedSites = new Set(
    jobs.filter(({ lastVisit }) => lastVisit).map(({ siteId }) => siteId),
  );
  return [...fieldCatalogueQueries, ...[...visitedSites].map(latestVisitsQuery)];
}
