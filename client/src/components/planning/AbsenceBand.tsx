import type { AbsenceWithJobs } from '@aplomb/domain/planning/endpoints';
import { addMinutes } from '@aplomb/domain/time/calendar';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { handOver, removeAbsence, unassign } from '@/controllers/planning/useAvailability';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';

interface AbsenceProps {
  absence: AbsenceWithJobs;
  show: Planning['show'];
}

function JobsToMove({ absence, show }: AbsenceProps): ReactNode {
  const { t } = useTranslation('planning');
  const { time, shortWeekday } = useFormats();
  const { jobsToMove, userId } = absence;
  return (
    <>
      <Text variant="label" color="orangeText">
        {t('jobsToMove', { count: jobsToMove.length })}
      </Text>
      {jobsToMove.map((job) => (
        <ListRow
          key={job.id}
          leading={<TradeDisc type={job.type} size={32} />}
          title={job.title}
          detail={`${shortWeekday(job.plannedStart)}, ${time(job.plannedStart)} · ${job.customerName}`}
          onPress={() =>
            show({ kind: 'edit', job, suggest: true, back: { kind: 'person', id: userId } })
          }
        />
      ))}
      <Row wrap>
        <Button grow look="navy" label={t('handOverAll')} onPress={() => handOver(absence)} />
        <Button grow look="white" label={t('sendToPlan')} onPress={() => unassign(jobsToMove)} />
      </Row>
      <Text variant="small" color="body">
        {t('moveHint')}
      </Text>
    </>
  );
}

export function AbsenceBand({ absence, show }: AbsenceProps): ReactNode {
  const { t } = useTranslation('planning');
  const { time, shortWeekday, dateTime } = useFormats();
  const { start, end } = absence;
  const hasJobs = absence.jobsToMove.length > 0;
  const wholeDays = time(start) === '00:00' && time(end) === '00:00';
  const ends = wholeDays
    ? new Set([start, addMinutes(end, -1)].map(shortWeekday))
    : [start, end].map(dateTime);
  return (
    <Band tint={hasJobs ? 'cream' : 'page'}>
      <Column grow gap={8}>
        <Row>
          <Column grow gap={0}>
            <Text variant="heading">{t(absence.kind)}</Text>
            <Text variant="secondary">{[...ends].join(' – ')}</Text>
          </Column>
          <Button
            round
            look="white"
            icon={Trash}
            label={t('removeAbsence')}
            onPress={() => removeAbsence(absence)}
          />
        </Row>
        {hasJobs && <JobsToMove absence={absence} show={show} />}
      </Column>
    </Band>
  );
}
