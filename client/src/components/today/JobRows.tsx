import type { FieldJob } from '@aplomb/domain/field/days';
import type { ReactNode } from 'react';
import { JobRow } from '@/components/field/JobRow';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';

interface JobRowsProps {
  title?: string;
  jobs: FieldJob[];
  dated?: boolean;
}

export function JobRows({ title, jobs, dated }: JobRowsProps): ReactNode {
  const { phone } = useWindowSize();
  if (jobs.length === 0) return null;
  return (
    <Column gap={10}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} detail={job.customerName} dated={dated} narrow={phone} />
      ))}
    </Column>
  );
}
