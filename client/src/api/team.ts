import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import type { User } from '@aplomb/domain/team/user';
import { useRemote } from './queries';

/** Everyone in the company, for pickers. Empty while loading. */
export function useTeam(): User[] {
  return useRemote(teamEndpoints.list, { limit: 500 }).data?.items ?? [];
}
