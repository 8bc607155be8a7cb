import type { FieldJob } from '@aplomb/domain/field/days';
import { outcomeNames, statusNames } from '@aplomb/domain/interventions/names';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Stack';
import { useFormats } from '@/i18n/useFormats';

/** How a visit ended, once it has. */
export function JobEnding({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('field');
  const { say, time, shortDay, duration } = useFormats();
  const { status, haltedAt, arrivedAt, completedAt, onSiteMin } = job;

  if (status === 'in_progress' && haltedAt)
    return <Notice icon={Hand} text={t('haltedAt', { time: time(haltedAt) })} />;
  if (status === 'cancelled' || status === 'postponed') {
    const reason = status === 'cancelled' ? job.cancelReason : job.postponeReason;
    return reason && <Notice title={say(statusNames[status])} text={reason} />;
  }
  return (
    completedAt && (
      <Section title={say(outcomeNames[job.outcome ?? 'resolved'])} aside={shortDay(completedAt)}>
        <Row>
          {arrivedAt && <Figure boxed value={time(arrivedAt)} label={t('arrivedAt')} />}
          <Figure boxed value={time(completedAt)} label={t('completedAt')} />
          {onSiteMin !== null && <Figure boxed value={duration(onSiteMin)} label={t('onSite')} />}
        </Row>
      </Section>
    )
  );
}
