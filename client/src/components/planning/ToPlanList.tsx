import type { WaitingJob } from '@aplomb/domain/planning/endpoints';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Column } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { colors } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';
import { followsDrag, useDrag } from './calendar/drag';
import { useCalendarChunk } from './useCalendarChunk';
import { WhyWaiting } from './WhyWaiting';

function WaitingRow({ job, planning }: { job: WaitingJob; planning: Planning }): ReactNode {
  const { duration } = useFormats();
  const { desk } = useWindowSize();
  const DragSource = useCalendarChunk().data?.DragSource;
  const held = useDrag((drag) => drag.grip?.job.id === job.id);
  const select = (): void => {
    if (followsDrag()) return;
    planning.show(null);
    planning.setAddress({ job: job.id });
  };
  const note = job.status === 'postponed' ? job.postponeReason : duration(job.durationMin);
  const row = (
    <ListRow
      ground="page"
      selected={held || planning.address.job === job.id}
      onPress={select}
      leading={<TradeDisc type={job.type} size={34} />}
      title={job.title}
      detail={`${job.customerName} · ${note}`}
      trailing={desk && <GripVertical size={16} color={colors.muted} />}
    >
      <WhyWaiting job={job} today={planning.today} />
    </ListRow>
  );
  if (!desk || !DragSource) return row;
  return (
    <DragSource
      gripAt={() => ({ job, offsetMs: 0, resizing: false })}
      onDrop={planning.drop}
      onHold={() => planning.show({ kind: 'menu', job })}
    >
      <View collapsable={false}>{row}</View>
    </DragSource>
  );
}

export function ToPlanList({ planning }: { planning: Planning }): ReactNode {
  const { t } = useTranslation(['planning', 'shell']);
  const { toPlan } = planning;
  return (
    <Loaded remote={toPlan} rows={3}>
      {(jobs) => (
        <Column gap={8}>
          {jobs.length === 0 && (
            <EmptyState icon={CalendarCheck} title={t('allPlanned')} hint={t('allPlannedHint')} />
          )}
          {jobs.map((job) => (
            <WaitingRow key={job.id} job={job} planning={planning} />
          ))}
          {toPlan.hasMore && (
            <Button look="link" label={t('shell:more')} onPress={toPlan.loadMore} />
          )}
        </Column>
      )}
    </Loaded>
  );
}
