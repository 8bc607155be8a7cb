import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Section } from '@/components/shared/Card';
import { openDocument } from '@/controllers/billing/documents';
import { DocumentRow } from './DocumentRow';

/** A job's quote, invoices and credit notes. */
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
