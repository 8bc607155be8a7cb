import { kindNames } from '@aplomb/domain/billing/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentView } from '@/components/billing/DocumentView';
import { DraftEditor } from '@/components/billing/editor/DraftEditor';
import { ErrorState, Skeleton } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useDocumentPage } from '@/controllers/billing/useDocumentPage';
import { useFormats } from '@/i18n/useFormats';

export function BillingDocument(): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const { issued, draft, failed } = useDocumentPage();
  if (draft) return <DraftEditor {...draft} />;
  const waiting = failed ? (
    <ErrorState error={failed.error} retry={failed.refetch} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen
      title={issued ? say(kindNames[issued.kind]) : t('title')}
      back="/billing"
      maxWidth={820}
    >
      {issued ? <DocumentView document={issued} /> : waiting}
    </Screen>
  );
}
