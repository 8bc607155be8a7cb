import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { invoiceJob, openDocument } from '@/controllers/billing/documents';
import { DocumentRow } from './DocumentRow';

export function InvoiceJobButton({ job }: { job: Intervention }): ReactNode {
  const { t } = useTranslation('billing');
  if (job.status !== 'completed' || job.invoiced || job.noCharge) return null;
  return (
    <Button
      look="navy"
      icon={ReceiptEuro}
      label={t('invoiceJob')}
      onPress={() => invoiceJob(job)}
    />
  );
}

/** A job's quote, invoices and credit notes, once it has any. */
export function JobBilling({ job }: { job: Intervention }): ReactNode {
  const { t } = useTranslation('billing');
  const documents = useRemote(documentEndpoints.list, { interventionId: job.id }).data?.items ?? [];
  if (documents.length === 0) return null;
  return (
    <Section flush title={t('documents')}>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} onPress={() => openDocument(document)} />
      ))}
    </Section>
  );
}
