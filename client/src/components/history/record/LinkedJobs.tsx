import type { Story } from '@aplomb/domain/history/story';
import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Card';
import { GroupLabel, JobRow } from '../JobRow';

export function LinkedJobs({ story: { job, related } }: { story: Story }): ReactNode {
  const { t } = useTranslation('record');
  const router = useRouter();
  if (related.length === 0) return null;
  return (
    <Section flush title={t('related')}>
      {related.map((other) => (
        <Fragment key={other.id}>
          <GroupLabel text={t(other.id === job.followsId ? 'comesAfter' : 'leadsTo')} />
          <JobRow job={other} onPress={() => router.push(`/history/${other.id}`)} />
        </Fragment>
      ))}
    </Section>
  );
}
