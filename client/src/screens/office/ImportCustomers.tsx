import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnMatching } from '@/components/customers/import/ColumnMatching';
import { ImportSample } from '@/components/customers/import/ImportSample';
import { ImportSummary } from '@/components/customers/import/ImportSummary';
import { ImportWelcome } from '@/components/customers/import/ImportWelcome';
import { RowProblems } from '@/components/customers/import/RowProblems';
import { Skeleton } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useImport } from '@/controllers/customers/useImport';

export function ImportCustomers(): ReactNode {
  const { t } = useTranslation('customerImport');
  const importing = useImport();
  const { file, report, reading, status } = importing;
  const previewing = status === 'idle' || status === 'error';
  return (
    <Screen title={t('title')} back="/customers" maxWidth={820}>
      {file ? <ImportSummary {...importing} /> : <ImportWelcome onChoose={importing.choose} />}
      {reading && !report && <Skeleton />}
      {report && <RowProblems problems={report.problems} />}
      {report && previewing && (
        <ColumnMatching columns={report.columns} onMatch={importing.match} />
      )}
      {report && previewing && <ImportSample sample={report.sample} />}
    </Screen>
  );
}
