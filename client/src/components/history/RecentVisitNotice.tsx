import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { type ListedJob, RETURN_DAYS } from '@aplomb/domain/history/selection';
import { outcomeNames, statusNames } from '@aplomb/domain/interventions/names';
import { isClosed } from '@aplomb/domain/interventions/status';
import { dotted } from '@aplomb/domain/text/dotted';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Notice } from '@/components/shared/Notice';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';

interface RecentVisitProps {
  siteId: string;
  /** The trade and the id of the job being booked. */
  type: string;
  jobId: string;
}

/** Tells whoever books a site that the firm has just been there, or is already due to go. */
export function RecentVisitNotice({ siteId, type, jobId }: RecentVisitProps): ReactNode {
  const { t } = useTranslation('history');
  const { zone, shortDay, say } = useFormats();
  const since = addDays(dayOf(useNow(), zone), -RETURN_DAYS);
  const jobs = useRemote(historyEndpoints.list, { siteId }).data?.items ?? [];
  const visits = jobs.filter(({ completedAt }) => completedAt && dayOf(completedAt, zone) >= since);
  const open = jobs.filter(({ id, status }) => id !== jobId && !isClosed(status));

  const sameTrade = (listed: ListedJob[]): boolean => listed.some((job) => job.type === type);
  const lineOf = ({
    completedAt,
    plannedStart,
    title,
    technicianName,
    outcome,
    status,
  }: ListedJob): string => {
    const when = completedAt ?? plannedStart;
    const state = outcome ? outcomeNames[outcome] : statusNames[status];
    return dotted(when && shortDay(when), title, technicianName, say(state));
  };
  return (
    <>
      {visits.length > 0 && (
        <Notice
          tone={sameTrade(visits) ? 'amber' : 'blue'}
          icon={HistoryIcon}
          title={t('recentVisits', { count: visits.length, days: RETURN_DAYS })}
          text={visits.map(lineOf).join('\n')}
        />
      )}
      {open.length > 0 && (
        <Notice
          tone={sameTrade(open) ? 'amber' : 'blue'}
          icon={CalendarClock}
          title={t('openHere', { count: open.length })}
          text={open.map(lineOf).join('\n')}
        />
      )}
    </>
  );
}
