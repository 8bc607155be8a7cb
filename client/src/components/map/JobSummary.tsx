import type { PinnedJob } from '@aplomb/domain/planning/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobBand } from '@/components/interventions/JobBand';
import { EmergencyPill, StatusPill } from '@/components/interventions/StatusPill';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Column, Row } from '@/components/shared/Stack';
import { useFormats } from '@/i18n/useFormats';

export function JobSummary({ job, onOpen }: { job: PinnedJob; onOpen(): void }): ReactNode {
  const { t } = useTranslation(['planning', 'map']);
  const { time, duration } = useFormats();
  return (
    <Column>
      <JobBand job={job} detail={job.customerName} />
      <Row>
        <StatusPill status={job.status} />
        {job.priority === 'emergency' && <EmergencyPill />}
      </Row>
      <Fact label={t('where')} value={job.siteAddress} />
      <Columns min={110}>
        <Fact
          label={t('when')}
          value={job.plannedStart && `${time(job.plannedStart)} · ${duration(job.durationMin)}`}
        />
        <Fact label={t('technician')} value={job.technicianName} />
      </Columns>
      <Button label={t('map:openJob')} onPress={onOpen} />
    </Column>
  );
}
