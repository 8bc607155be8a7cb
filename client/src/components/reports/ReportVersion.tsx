import { type Report, reportFileName } from '@aplomb/domain/reports/report';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { buildAgain } from '@/controllers/reports/sending';
import { useFormats } from '@/i18n/useFormats';
import { DeliveryRow } from './DeliveryRow';
import { ReportFileButtons } from './ReportFileButtons';
import { SendMenu } from './SendMenu';

const stateTones = { building: 'amber', built: 'green', failed: 'red', replaced: 'grey' } as const;

interface ReportVersionProps {
  report: Report;
  jobNumber: string;
  replaced: boolean;
}

export function ReportVersion({ report, jobNumber, replaced }: ReportVersionProps): ReactNode {
  const { t } = useTranslation('reports');
  const formats = useFormats();
  const { version, pdfKey, deliveries } = report;
  const state = replaced ? 'replaced' : report.status;
  const hadNowhereToGo = state === 'built' && !report.customerEmail && deliveries.length === 0;
  return (
    <Column>
      <Row gap={12}>
        <IconDisc icon={FileText} fill={replaced ? colors.muted : colors.navy} />
        <Column grow gap={1}>
          <Text variant="strong">{t('version', { version })}</Text>

          <Text variant="secondary">{formats.dateTime(report.createdAt)}</Text>
          <Text variant="small" selectable>
            {t('code', { code: report.code })}
          </Text>
        </Column>
        <Pill tone={stateTones[state]} label={t(state)} />
      </Row>
      {report.status === 'failed' && (
        <Notice tone="red" title={t('buildFailed')} text={report.error ?? ''}>
          <Button look="white" label={t('buildAgain')} onPress={() => buildAgain(report)} />
        </Notice>
      )}
      {hadNowhereToGo && <Notice text={t('noEmail')} />}
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
      {pdfKey && (
        <Row wrap>
          <ReportFileButtons fileKey={pdfKey} fileName={reportFileName(jobNumber, version)} />
          {!replaced && <SendMenu report={report} />}
        </Row>
      )}
    </Column>
  );
}
