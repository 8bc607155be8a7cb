import type { Story } from '@aplomb/domain/history/story';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { outcomeNames, statusNames } from '@aplomb/domain/interventions/names';
import { dotted } from '@aplomb/domain/text/dotted';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioPlayer } from '@/components/captures/AudioPlayer';
import { HaltNotice } from '@/components/interventions/HaltNotice';
import { JobBand } from '@/components/interventions/JobBand';
import { EmergencyPill, StatusPill, statusTones } from '@/components/interventions/StatusPill';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';
import { useElapsed } from '@/controllers/history/useElapsed';
import { useFormats } from '@/i18n/useFormats';
import { Gallery } from '../Gallery';
import { Highlighted } from '../Highlighted';
import { RecordActions } from './RecordActions';
import { StatusTrack } from './StatusTrack';

function Flags({ story: { job, erased } }: { story: Story }): ReactNode {
  const { t } = useTranslation(['common', 'billing']);
  const { say } = useFormats();
  const emergency = job.priority === 'emergency';
  const wanting = job.outcome !== 'resolved' && job.outcome;
  const free = job.noCharge && !job.invoiced && !erased;
  if (!emergency && !wanting && !free && !job.nonCompliant) return null;
  return (
    <Row wrap>
      {emergency && <EmergencyPill />}
      {job.nonCompliant && <Pill tone="red" label={t('nonCompliant')} />}
      {wanting && <Pill tone="amber" label={say(outcomeNames[wanting])} />}
      {free && <Pill tone="grey" label={t('billing:noCharge')} />}
    </Row>
  );
}

function Durations({
  job: { createdAt, enRouteAt, arrivedAt, onSiteMin },
}: {
  job: Intervention;
}): ReactNode {
  const { t } = useTranslation('record');
  const elapsed = useElapsed();
  if (!arrivedAt) return null;
  return (
    <Row align="stretch">
      <Figure
        boxed
        label={t('callToArrival')}
        value={elapsed(minutesBetween(createdAt, arrivedAt))}
      />
      <Figure
        boxed
        label={t('travel')}
        value={elapsed(enRouteAt ? minutesBetween(enRouteAt, arrivedAt) : null)}
      />
      <Figure boxed label={t('onSite')} value={elapsed(onSiteMin)} />
    </Row>
  );
}

/** What answers a customer on the phone: when it was, the photos, and what was said. */
export function RecordSummary({ story, terms }: { story: Story; terms: string[] }): ReactNode {
  const { t } = useTranslation('record');
  const { say, date } = useFormats();
  const { phone } = useWindowSize();
  const { job } = story;
  const { status } = job;
  const reason = status === 'cancelled' ? job.cancelReason : job.postponeReason;
  return (
    <Card gap={14}>
      <JobBand
        job={job}
        detail={`${job.customerName}\n${dotted(!phone && job.number, date(job.plannedStart ?? job.createdAt))}`}
      >
        <StatusPill status={status} />
      </JobBand>
      <Flags story={story} />
      {story.erased ? <Notice tone="grey" text={t('erased')} /> : <RecordActions story={story} />}
      {(status === 'cancelled' || status === 'postponed') && (
        <Notice
          tone={statusTones[status]}
          title={say(statusNames[status])}
          text={reason || t('noReason')}
        />
      )}
      <HaltNotice job={job} timeline={story.timeline} />
      <StatusTrack job={job} />
      <Durations job={job} />
      <Gallery photos={job.photos} signature={job.signature} />
      {job.reportEntries.map((entry) => (
        <Fragment key={entry.id}>
          {entry.text !== null && (
            <Text selectable>
              <Highlighted text={entry.text} terms={terms} />
            </Text>
          )}
          {entry.audioKey !== null && <AudioPlayer entry={entry} />}
        </Fragment>
      ))}
    </Card>
  );
}
