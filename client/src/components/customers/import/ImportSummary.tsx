import { namesCustomers } from '@aplomb/domain/customers/columns';
import type { ImportReport } from '@aplomb/domain/customers/import';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/failure';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Band, Card } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Figure } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';
import type { Importing } from '@/controllers/customers/useImport';
import { useFormats } from '@/i18n/useFormats';

function NextMove({
  report,
  status,
  progress,
  reading,
  start,
}: Importing & { report: ImportReport }): ReactNode {
  const { t } = useTranslation('customerImport');
  const router = useRouter();
  if (status === 'pending')
    return (
      <Column gap={4}>
        <Text variant="strong">{t('importing')}</Text>
        <ProgressBar label={t('importing')} share={Math.max(progress, 0.05)} />
      </Column>
    );
  if (status === 'success')
    return (
      <>
        <Notice tone="green" icon={CircleCheck} title={t('done')} text={t('doneHint')} />
        <Button
          look="navy"
          label={t('seeCustomers')}
          onPress={() => router.dismissTo('/customers')}
        />
      </>
    );
  if (!namesCustomers(report.columns.map(({ field }) => field)))
    return <Notice text={t('needsName')} />;
  if (report.created + report.sitesCreated === 0)
    return !reading && <Notice tone="blue" text={t('nothingNew')} />;
  const label = report.created > 0 ? t('run', { count: report.created }) : t('runSites');
  return <Button icon={Upload} label={label} busy={reading} onPress={start} />;
}

export function ImportSummary(importing: Importing): ReactNode {
  const { t } = useTranslation('customerImport');
  const { number } = useFormats();
  const { phone } = useWindowSize();
  const { file, report, reading, status, error, choose } = importing;
  return (
    <Card>
      <Band>
        <IconDisc icon={FileSpreadsheet} size={44} />
        <Column grow gap={0}>
          <Text variant="heading" numberOfLines={2}>
            {file?.name}
          </Text>
          <Text variant="secondary">
            {reading ? t('reading') : report && t('rows', { count: report.rows })}
          </Text>
        </Column>
        <Button
          round={phone}
          look="white"
          icon={FolderOpen}
          label={t('chooseAnother')}
          disabled={status === 'pending'}
          onPress={choose}
        />
      </Band>
      {error && (
        <Notice
          tone="red"
          title={status === 'error' ? t('interrupted') : undefined}
          text={describeFailure(error).detail}
        />
      )}
      {report && (
        <>
          <Columns min={260} gap={8}>
            <Row>
              <Figure boxed value={number(report.created)} label={t('created')} />
              <Figure boxed value={number(report.sitesCreated)} label={t('sites')} />
            </Row>
            <Row>
              <Figure boxed value={number(report.skipped - report.refused)} label={t('known')} />
              <Figure boxed value={number(report.refused)} label={t('refused')} />
            </Row>
          </Columns>
          <NextMove {...importing} report={report} />
        </>
      )}
    </Card>
  );
}
