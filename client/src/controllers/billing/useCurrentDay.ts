import { dayOf } from '@aplomb/domain/time/calendar';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';

export function useCurrentDay(): string {
  return dayOf(useNow(), useSession().company.timeZone);
}
