import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { minutesOnSite } from '@aplomb/domain/interventions/timeOnSite';
import { spanTaken } from '@aplomb/domain/presence/breaks';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { useFieldDays } from './useFieldDays';

/** The minutes since the technician arrived, less their breaks. A reopened job keeps its total. */
export function useTimeOnSite({ arrivedAt, onSiteMin }: Intervention): number {
  const { timeZone } = useSession().company;
  const now = useNow();
  const breaks = useFieldDays().data?.breaks ?? [];
  if (onSiteMin !== null) return onSiteMin;
  return minutesOnSite(
    [{ start: arrivedAt ?? now, end: now }],
    breaks.map((pause) => spanTaken(pause, now, timeZone)),
  );
}
