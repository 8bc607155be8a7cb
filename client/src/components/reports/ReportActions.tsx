import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { reportFileName } from '@aplomb/domain/reports/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Card';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { ReportFileButtons } from './ReportFileButtons';

/** A completed job's report, to open, print or share. It shows nothing before then. */
export function ReportActions({
  job,
}: {
  job: Pick<Intervention, 'number' | 'status' | 'reportPdfKey'>;
}): ReactNode {
  const { t } = useTranslation('reports');
  if (job.status !== 'completed') return null;
  return (
    <Section title={t('report')}>
      {job.reportPdfKey ? (
        <Row wrap>
          <ReportFileButtons fileKey={job.reportPdfKey} fileName={reportFileName(job.number)} />
        </Row>
      ) : (
        <Text variant="secondary">{t('preparing')}</Text>
      )}
    </Section>
  );
}
