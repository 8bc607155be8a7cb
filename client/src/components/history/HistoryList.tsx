import type { ListedJob } from '@aplomb/domain/history/selection';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { LongList } from '@/components/shared/LongList';
import { EmptyState } from '@/components/shared/States';
import type { History } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';
import { GroupLabel, JobRow } from './JobRow';

interface HistoryListProps {
  history: History;
  wide: boolean;
  selectedId?: string;
  onOpen(id: string): void;
}

/** Jobs by month, without end. Its children scroll away above them. */
export function HistoryList({
  history,
  wide,
  selectedId,
  onOpen,
  children,
}: PropsWithChildren<HistoryListProps>): ReactNode {
  const { t } = useTranslation('history');
  const { month } = useFormats();
  const { list, search, subject, selection, filter, clear, hidesComing } = history;
  const row = (job: ListedJob, previous?: ListedJob): ReactElement => (
    <>
      {month(job.listedAt) !== (previous && month(previous.listedAt)) && (
        <GroupLabel text={month(job.listedAt)} />
      )}
      <JobRow
        job={job}
        terms={search.terms}
        wide={wide}
        selected={job.id === selectedId}
        onPress={() => onOpen(job.id)}
      />
    </>
  );
  const empty = clear ? (
    <EmptyState icon={SearchX} title={t('noMatch')} hint={t('noMatchHint')}>
      <Button look="outline" label={t('clearFilters')} onPress={clear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={HistoryIcon}
      title={t('none')}
      hint={t(subject.technicianId ? 'noneOfMineHint' : 'noneHint')}
    />
  );
  const header = (
    <>
      {children}
      {hidesComing && (
        <Button
          look="link"
          icon={CalendarDays}
          label={t('showComing')}
          onPress={() => filter({ period: 'all' })}
        />
      )}
    </>
  );
  // The key takes a new selection back to the top.
  return (
    <LongList
      key={JSON.stringify(selection)}
      list={list}
      renderItem={row}
      empty={empty}
      header={header}
    />
  );
}
