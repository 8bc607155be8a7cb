import { QueryClient, useQuery } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import type { Remote } from './queries';

// Apart from the server's data, which a sign-out or an erasure clears.
const chunks = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 'static', gcTime: Infinity, networkMode: 'always', retry: 1 },
  },
});

/** Code fetched when first needed. A retry reloads the app, since an upgrade renames chunks. */
export function useChunk<Module>(name: string, load: () => Promise<Module>): Remote<Module> {
  const { data, error } = useQuery({ queryKey: [name], queryFn: load }, chunks);
  return { data, error, refetch: () => reloadAppAsync() };
}
