import type { PlannedJob } from '@aplomb/domain/planning/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Segmented } from '@/components/shared/Segmented';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import type { Advice, Remedy } from '@/controllers/planning/useAdvice';
import type { Choice } from '@/controllers/planning/useSelectedJob';
import { useFormats } from '@/i18n/useFormats';

interface ConsequencesProps {
  advice: Advice;
  technicianId: string;
  remedy: Remedy;
  choose(choice: Choice): void;
}

/** What booking this person would mean, shown before it is saved. */
export function Consequences({
  advice,
  technicianId,
  remedy,
  choose,
}: ConsequencesProps): ReactNode {
  const { t } = useTranslation('planning');
  const { say, time } = useFormats();
  const { refusal, warnings } = advice.judge(technicianId);
  if (refusal) return <Notice tone="red" text={say(refusal.text)} />;

  const displaced = advice.displaced(technicianId);
  const moves = advice.movesFor(technicianId, remedy);
  const affected = [...new Set([...displaced, ...moves.map(({ job }) => job as PlannedJob)])];
  const fate = (job: PlannedJob): string => {
    const slot = moves.find((move) => move.job.id === job.id)?.slot;
    if (!slot)
      return remedy === 'handOver'
        ? t('nobodyToTake')
        : t('stays', { time: time(job.plannedStart) });
    const taker = advice.crew.find(({ id }) => id === slot.technicianId);
    return `${time(job.plannedStart)} → ${remedy === 'shift' ? time(slot.plannedStart) : taker?.name}`;
  };
  const remedies = [
    { value: 'shift' as const, label: t('shift') },
    { value: 'handOver' as const, label: t('handOver') },
    { value: 'leave' as const, label: t('leaveAlone') },
  ];

  return (
    <>
      {warnings
        .filter(({ code }) => code !== 'overlap' || displaced.length === 0)
        .map(({ text }, index) => (
          <Notice key={index} text={say(text)} />
        ))}
      {displaced.length > 0 && (
        <Band tint="cream">
          <Column grow gap={8}>
            <Text variant="label">{t('displaces')}</Text>
            {affected.map((job) => (
              <Text key={job.id} variant="secondary" color="body">
                <Text variant="inline" weight="bold">
                  {job.title}
                </Text>{' '}
                · {fate(job)}
              </Text>
            ))}
            <Segmented
              label={t('displaces')}
              options={remedies}
              value={remedy}
              onChange={(picked) => choose({ remedy: picked })}
            />
          </Column>
        </Band>
      )}
    </>
  );
}
