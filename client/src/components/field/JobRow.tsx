import type { FieldJob } from '@aplomb/domain/field/days';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmergencyPill } from '@/components/interventions/StatusPill';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useFormats } from '@/i18n/useFormats';
import { JobStatus } from './JobStatus';

interface JobRowProps {
  job: FieldJob;
  detail: string;
  /** Leads with its day rather than its hour. */
  dated?: boolean;
  /** Leaves the title the whole line, and sets the status under it. */
  narrow: boolean;
}

/** A job in one of the technician's lists, which opens it. */
export function JobRow({ job, detail, dated, narrow }: JobRowProps): ReactNode {
  const router = useRouter();
  const { time, shortDay } = useFormats();
  const when = dated ? shortDay : time;
  const Lead = narrow ? Column : Row;
  const row = {
    title: job.title,
    onPress: () => router.push(`/jobs/${job.id}`),
    leading: (
      <Lead align="center" gap={narrow ? 2 : 8}>
        <Text weight="bold" color="strong" align="center" style={styles.when}>
          {job.plannedStart ? when(job.plannedStart) : '–'}
        </Text>
        <TradeDisc type={job.type} size={narrow ? 30 : 34} />
      </Lead>
    ),
  };
  const pills = (
    <Row wrap gap={4} style={styles.pills}>
      {job.priority === 'emergency' && job.status === 'scheduled' && <EmergencyPill />}
      <JobStatus job={job} />
    </Row>
  );
  if (!narrow) return <ListRow {...row} detail={detail} trailing={pills} />;
  return (
    <ListRow {...row}>
      <Row wrap gap={4}>
        <Text variant="secondary" numberOfLines={2} style={styles.detail}>
          {detail}
        </Text>
        {pills}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  when: { minWidth: 44 },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  pills: { maxWidth: '100%' },
});
