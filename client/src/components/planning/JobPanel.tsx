import type { JobRecord } from '@aplomb/domain/interventions/record';
import { spanOf } from '@aplomb/domain/planning/plan';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobBand } from '@/components/interventions/JobBand';
import { EmergencyPill, StatusPill } from '@/components/interventions/StatusPill';
import { ActionList, ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Divider } from '@/components/shared/Card';
import { Fact } from '@/components/shared/Facts';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { useNow } from '@/context/useNow';
import { useWindowSize } from '@/context/useWindowSize';
import type { Advice } from '@/controllers/planning/useAdvice';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { Consequences } from './Consequences';
import { JobBackground } from './JobBackground';
import { SuggestionList } from './SuggestionList';
import { useJobMenu } from './useJobMenu';

interface AssignmentProps {
  job: JobRecord;
  advice: Advice;
  planning: Planning;
}

function Assignment({ job, advice, planning }: AssignmentProps): ReactNode {
  const { t } = useTranslation('planning');
  const { time, weekday } = useFormats();
  const { moves, remedy, choose } = planning.selected;
  const { plannedStart } = advice.need;
  const person = advice.crew.find(({ id }) => id === moves[0]?.slot.technicianId);
  return (
    <>
      <Row>
        <Column grow>
          <Fact label={t('when')} value={`${weekday(plannedStart)}, ${time(plannedStart)}`} />
        </Column>
        <Button
          round
          look="soft"
          icon={Pencil}
          label={t('otherTime')}
          onPress={() => planning.show({ kind: 'edit', job, suggest: true })}
        />
      </Row>
      <SuggestionList advice={advice} chosenId={person?.id} choose={choose} />
      {person && (
        <Consequences advice={advice} technicianId={person.id} remedy={remedy} choose={choose} />
      )}
      {person && (
        <Button
          label={t('assign', { name: person.name.split(' ')[0], time: time(plannedStart) })}
          onPress={planning.assignSelected}
        />
      )}
    </>
  );
}

function Booking({ job }: { job: JobRecord }): ReactNode {
  const { t } = useTranslation('planning');
  const { time, shortWeekday, ago } = useFormats();
  const now = useNow();
  const span = job.plannedStart && spanOf({ ...job, plannedStart: job.plannedStart });
  const seen = job.seenAt ? t('seenAt', { when: ago(job.seenAt, now) }) : t('notSeen');
  return (
    <>
      <Fact
        label={t('when')}
        value={span && `${shortWeekday(span.start)}, ${time(span.start)} – ${time(span.end)}`}
      />
      <Fact
        label={t('technician')}
        value={job.technicianName}
        detail={job.status === 'scheduled' ? seen : null}
      />
    </>
  );
}

/** The selected job: who could take it if it waits, or its booking and what can be done with it. */
export function JobPanel({ planning }: { planning: Planning }): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { ago, duration } = useFormats();
  const formatPhone = usePhoneFormat();
  const { desk } = useWindowSize();
  const now = useNow();
  const menuOf = useJobMenu(planning.show);
  const { record, advice } = planning.selected;
  return (
    <Loaded remote={record} rows={3}>
      {(job) => (
        <Column>
          <Row gap={6}>
            {job.priority === 'emergency' && advice ? (
              <EmergencyPill />
            ) : (
              <StatusPill status={job.status} />
            )}
            <Text grow variant="small">
              {advice ? t('logged', { when: ago(job.createdAt, now) }) : job.number}
            </Text>
            {advice && <ActionMenu look="quiet" actions={menuOf(job)} />}
            {desk && (
              <Button
                round
                look="quiet"
                icon={X}
                label={t('common:close')}
                onPress={() => planning.setAddress({ job: undefined })}
              />
            )}
          </Row>
          <JobBand job={job} detail={`${job.customerName} · ${duration(job.durationMin)}`} />
          <JobBackground job={job} />
          <Fact
            label={t('where')}
            value={job.siteAddress}
            detail={job.customer.phone && formatPhone(job.customer.phone)}
          />
          {advice ? (
            <Loaded remote={advice} rows={2}>
              {(ready) => <Assignment job={job} advice={ready} planning={planning} />}
            </Loaded>
          ) : (
            <>
              <Booking job={job} />
              <Divider />
              <ActionList actions={menuOf(job)} />
              {desk && job.status === 'scheduled' && <Text variant="small">{t('keysHint')}</Text>}
            </>
          )}
        </Column>
      )}
    </Loaded>
  );
}
