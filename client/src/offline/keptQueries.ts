import type { FieldJob } from '@aplomb/domain/field/days';
import type { QueryKey } from '@tanstack/react-query';
import { fieldCatalogueQueries } from '@/api/trades';

/** What is fetched ahead and kept on the device with the technician's days. Each is a `queryOf`. */
export function keptQueries(_jobs: FieldJob[]): { queryKey: QueryKey }[] {
  return [...fieldCatalogueQueries];
}
