import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { RETURN_DAYS } from '@aplomb/domain/history/selection';
import { dotted } from '@aplomb/domain/text/dotted';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Notice } from '@/components/shared/Notice';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';

/** Tells whoever books a site that the firm has just been there, above all for the same trade. */
export function RecentVisitNotice({ siteId, type }: { siteId: string; type: string }): ReactNode {
  const { t } = useTranslation('history');
  const { zone, shortDay } = useFormats();
  const from = addDays(dayOf(useNow(), zone), -RETURN_DAYS);
  const visits = useRemote(historyEndpoints.list, { siteId, from, status: 'completed' }).data
    ?.items;
  const sameTrade = visits?.find((visit) => visit.type === type);
  const visit = sameTrade ?? visits?.[0];
  if (!visit) return null;
  return (
    <Notice
      tone={sameTrade ? 'amber' : 'blue'}
      icon={HistoryIcon}
      title={t(sameTrade ? 'returnVisit' : 'recentVisit', { days: RETURN_DAYS })}
      text={dotted(
        shortDay(visit.completedAt ?? visit.listedAt),
        visit.title,
        visit.technicianName,
        visit.number,
      )}
    />
  );
}
