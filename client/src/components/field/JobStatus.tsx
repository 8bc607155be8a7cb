import type { FieldJob } from '@aplomb/domain/field/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/interventions/StatusPill';
import { Pill } from '@/components/shared/Pill';
import { useIsPending } from '@/controllers/field/useSyncStatus';

/** One or two pills, which the parent lays out. */
export function JobStatus({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation(['field', 'sync']);
  const pending = useIsPending(job.id);
  const halted = job.status === 'in_progress' && job.haltedAt;
  return (
    <>
      {halted ? <Pill tone="red" label={t('halted')} /> : <StatusPill status={job.status} />}
      {pending && <Pill tone="amber" label={t('sync:pending')} />}
    </>
  );
}
