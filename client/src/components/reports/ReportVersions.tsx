import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { reportEndpoints } from '@aplomb/domain/reports/endpoints';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Divider, Section } from '@/components/shared/Card';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { ReportVersion } from './ReportVersion';

/** For the office: every version of a job's report, and where each was sent. */
export function ReportVersions({
  job,
}: {
  job: Pick<Intervention, 'id' | 'number' | 'status'>;
}): ReactNode {
  const { t } = useTranslation('reports');
  const versions = useRemote(reportEndpoints.list, { id: job.id });
  return (
    <Section title={t('report')}>
      <Loaded remote={versions} rows={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="secondary">{t(job.status === 'completed' ? 'noReport' : 'notYet')}</Text>
          ) : (
            items.map((report, index) => (
              <Fragment key={report.id}>
                {index > 0 && <Divider />}
                <ReportVersion report={report} jobNumber={job.number} replaced={index > 0} />
              </Fragment>
            ))
          )
        }
      </Loaded>
    </Section>
  );
}
