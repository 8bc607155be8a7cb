import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteVisits } from '@/components/history/SiteVisits';
import { Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useFieldJob } from '@/controllers/field/useFieldJob';

export function JobSiteHistory(): ReactNode {
  const { t } = useTranslation('history');
  const { id, remote } = useFieldJob();
  return (
    <Screen title={t('siteTitle')} back={`/jobs/${id}`} maxWidth={720}>
      <Loaded remote={remote}>{(job) => <SiteVisits job={job} />}</Loaded>
    </Screen>
  );
}
