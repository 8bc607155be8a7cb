import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteVisits } from '@/components/history/SiteVisits';
import { LoadedJob } from '@/components/job/LoadedJob';
import { Screen } from '@/components/shell/Screen';
import { useFieldJob } from '@/controllers/field/useFieldJob';

export function JobSiteHistory(): ReactNode {
  const { t } = useTranslation('history');
  const opened = useFieldJob();
  return (
    <Screen title={t('siteTitle')} back={`/jobs/${opened.id}`} maxWidth={720}>
      <LoadedJob opened={opened}>{(job) => <SiteVisits job={job} />}</LoadedJob>
    </Screen>
  );
}
