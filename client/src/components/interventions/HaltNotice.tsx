import type { TimelineEvent } from '@aplomb/domain/interventions/events';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';

/** A job that its technician cannot go on with stays in progress until the office decides. */
export function HaltNotice({
  job,
  timeline,
}: {
  job: Intervention;
  timeline: TimelineEvent[];
}): ReactNode {
  const { t } = useTranslation('record');
  const last = timeline.findLast(({ type }) => type === 'halted' || type === 'status');
  if (last?.type !== 'halted' || last.userId !== job.technicianId || job.status !== 'in_progress')
    return null;
  return (
    <Notice
      icon={Hand}
      title={t('halted', { name: last.userName, reason: last.note })}
      text={t('haltedHint')}
    />
  );
}
