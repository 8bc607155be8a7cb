import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import { useCallOff } from '@/controllers/interventions/useCallOff';

interface CallOffProps {
  job: Pick<Intervention, 'id' | 'title' | 'plannedStart'>;
  onClose(): void;
}

export function PostponeJobSheet({ job, onClose }: CallOffProps): ReactNode {
  const { t } = useTranslation(['planning', 'jobEditor']);
  const form = useCallOff(job, 'postponed', onClose);
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t('postponeTitle', { title: job.title })}
      submitLabel={t('postpone')}
    >
      <TextField form={form} name="postponeReason" label={t('reason')} autoFocus />
      <Columns min={140}>
        <MomentField form={form} name="day" mode="date" label={t('newDate')} />
        <MomentField form={form} name="plannedStart" mode="time" label={t('jobEditor:start')} />
      </Columns>
      <Text variant="secondary">{t('noDateHint')}</Text>
    </FormSheet>
  );
}

export function CancelJobSheet({ job, onClose }: CallOffProps): ReactNode {
  const { t } = useTranslation('planning');
  const form = useCallOff(job, 'cancelled', onClose);
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t('cancelTitle', { title: job.title })}
      submitLabel={t('cancelJob')}
      submitLook="danger"
    >
      <Text>{t('cancelHint')}</Text>
      <TextField form={form} name="cancelReason" label={t('reason')} autoFocus />
    </FormSheet>
  );
}
