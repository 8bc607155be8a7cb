import type { Page } from '@aplomb/domain/api/paging';
import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import type { SiteVisit } from '@aplomb/domain/history/visit';
import type { UseQueryOptions } from '@tanstack/react-query';
import { queryOf } from './queries';

const KEPT_VISITS = 10;

/** A site's latest visits, as the device keeps them for use offline. */
export function latestVisitsQuery(siteId: string): UseQueryOptions<Page<SiteVisit>> {
  return queryOf(historyEndpoints.visits, { id: siteId, limit: KEPT_VISITS });
}
