import { useChunk } from '@/api/chunks';
import type { Remote } from '@/api/queries';
import type * as calendar from './calendar';

const load = (): Promise<typeof calendar> => import('./calendar');

/** The calendar's gesture libraries are large, and no other screen needs them. */
export function useCalendarChunk(): Remote<typeof calendar> {
  return useChunk('calendar', load);
}
