import type { FieldJob } from '@aplomb/domain/field/days';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JobStatus } from '@/components/field/JobStatus';
import { EmergencyPill } from '@/components/interventions/StatusPill';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useFormats } from '@/i18n/useFormats';

interface JobRowsProps {
  title?: string;
  jobs: FieldJob[];
  /** Leads each row with its day rather than its hour. */
  dated?: boolean;
}

export function JobRows({ title, jobs, dated }: JobRowsProps): ReactNode {
  const router = useRouter();
  const { time, shortDay } = useFormats();
  const when = dated ? shortDay : time;
  if (jobs.length === 0) return null;
  return (
    <Column gap={10}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={job.title}
          detail={job.customerName}
          onPress={() => router.push(`/jobs/${job.id}`)}
          leading={
            <Row>
              <Text weight="bold" color="strong" align="center" style={styles.when}>
                {job.plannedStart ? when(job.plannedStart) : '–'}
              </Text>
              <TradeDisc type={job.type} size={34} />
            </Row>
          }
          trailing={
            <Column gap={4} align="flex-end">
              {job.priority === 'emergency' && job.status === 'scheduled' && <EmergencyPill />}
              <JobStatus job={job} />
            </Column>
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ when: { minWidth: 44 } });
