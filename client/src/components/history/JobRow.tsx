import type { ListedJob } from '@aplomb/domain/history/selection';
import { outcomeNames, priorityNames } from '@aplomb/domain/interventions/names';
import { dotted } from '@aplomb/domain/text/dotted';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '@/components/interventions/StatusPill';
import { Avatar } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useCan } from '@/context/session';
import { useFormats } from '@/i18n/useFormats';
import { Highlighted } from './Highlighted';

/** A job's status or, once it is completed, whatever was left wanting. */
export function JobStanding({
  job,
}: {
  job: Pick<ListedJob, 'status' | 'outcome' | 'nonCompliant'>;
}): ReactNode {
  const { t } = useTranslation();
  const { say } = useFormats();
  const { status, outcome, nonCompliant } = job;
  if (status === 'completed' && nonCompliant) return <Pill tone="red" label={t('nonCompliant')} />;
  if (outcome && outcome !== 'resolved')
    return <Pill tone="amber" label={say(outcomeNames[outcome])} />;
  return <StatusPill status={status} />;
}

export function GroupLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" style={styles.group}>
      {text}
    </Text>
  );
}

interface JobRowProps {
  job: ListedJob;
  /** The searched words, to mark. */
  terms?: string[];
  /** Sets the date and the status beside the words, rather than under them. */
  wide?: boolean;
  selected?: boolean;
  onPress(): void;
}

export function JobRow({ job, terms = [], wide, ...row }: JobRowProps): ReactNode {
  const { t } = useTranslation('history');
  const { shortDay, date, say } = useFormats();
  const office = useCan('seeAllJobs');
  const title = (
    <>
      <Highlighted text={job.title} terms={terms} />
      <Text>
        <Highlighted text={` · ${job.customerName}`} terms={terms} />
      </Text>
    </>
  );
  const detail = (
    <>
      {job.priority === 'emergency' && (
        <Text
          variant="inline"
          weight="semibold"
          color="danger"
        >{`${say(priorityNames.emergency)} · `}</Text>
      )}
      <Highlighted
        text={job.excerpt ?? dotted((wide || terms.length > 0) && job.number, job.siteAddress)}
        terms={terms}
      />
    </>
  );
  const disc = <TradeDisc type={job.type} size={36} />;
  if (!wide) {
    return (
      <ListRow {...row} title={title} detail={detail} leading={disc}>
        <Row style={styles.foot}>
          <Text grow variant="small" numberOfLines={1}>
            {dotted(date(job.listedAt), office && job.technicianName)}
          </Text>
          <JobStanding job={job} />
        </Row>
      </ListRow>
    );
  }
  return (
    <ListRow
      {...row}
      title={title}
      detail={detail}
      leading={
        <Row>
          <Text variant="secondary" style={styles.day}>
            {shortDay(job.listedAt)}
          </Text>
          {disc}
        </Row>
      }
      trailing={
        <Row>
          <JobStanding job={job} />
          <Column
            role="img"
            aria-label={job.technicianName ?? t('unassigned')}
            style={styles.person}
          >
            {job.technicianName && <Avatar name={job.technicianName} size={30} />}
          </Column>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4 },
  day: { minWidth: 52 },
  person: { width: 30 },
  foot: { marginTop: 3 },
});
