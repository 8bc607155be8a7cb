import { kindNames, standingName } from '@aplomb/domain/billing/names';
import { outcomeNames } from '@aplomb/domain/interventions/names';
import type { WaitingJob } from '@aplomb/domain/planning/endpoints';
import { dotted } from '@aplomb/domain/text/dotted';
import { dayOf } from '@aplomb/domain/time/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyPill, StatusPill } from '@/components/interventions/StatusPill';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

function Origin({
  job: { quoteStatus, followedOutcome, followsId },
}: {
  job: WaitingJob;
}): ReactNode {
  const { t } = useTranslation('planning');
  const { say } = useFormats();
  if (quoteStatus) {
    const label = dotted(say(kindNames.quote), say(standingName('quote', quoteStatus)));
    return <Pill tone={quoteStatus === 'accepted' ? 'green' : 'violet'} label={label} />;
  }
  if (followedOutcome && followedOutcome !== 'resolved')
    return <Pill tone="violet" label={say(outcomeNames[followedOutcome])} />;
  return followsId && <Pill tone="violet" label={t('followUp')} />;
}

/** Why a job is in “To plan”, and how pressing it is. */
export function WhyWaiting({ job, today }: { job: WaitingJob; today: string }): ReactNode {
  const { t } = useTranslation('planning');
  const { shortDay, shortWeekday, time, zone } = useFormats();
  const { priority, status, plannedStart, dueBy } = job;
  const toneOf = (day: string): Tone => (day <= today ? 'red' : 'blue');
  return (
    <Row wrap gap={4}>
      {priority === 'emergency' && <EmergencyPill />}
      {status === 'postponed' && <StatusPill status={status} />}
      <Origin job={job} />
      {plannedStart && priority === 'normal' && (
        <Pill
          tone={toneOf(dayOf(plannedStart, zone))}
          label={`${shortWeekday(plannedStart)}, ${time(plannedStart)}`}
        />
      )}
      {dueBy && <Pill tone={toneOf(dueBy)} label={t('dueBy', { day: shortDay(dueBy) })} />}
    </Row>
  );
}
