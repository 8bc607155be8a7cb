import { billingEndpoints, documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { kindNames } from '@aplomb/domain/billing/names';
import { priceEndpoints } from '@aplomb/domain/materials/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { DocumentView } from '@/components/billing/DocumentView';
import { DraftEditor } from '@/components/billing/editor/DraftEditor';
import { ErrorState, Skeleton } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import type { DraftSeed } from '@/controllers/billing/draftValues';
import { UNSAVED } from '@/controllers/billing/navigation';
import { useFormats } from '@/i18n/useFormats';

export function BillingDocument(): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const { id, kind, customerId } = useLocalSearchParams<{
    id: string;
    kind?: string;
    customerId?: string;
  }>();
  const saved = useRemote(documentEndpoints.read, id === UNSAVED ? null : { id });
  const terms = useRemote(billingEndpoints.terms, {});
  const prices = useRemote(priceEndpoints.list, {});

  const document = saved.data;
  if (document && document.status !== 'draft') {
    return (
      <Screen title={say(kindNames[document.kind])} back="/billing" maxWidth={820}>
        <DocumentView document={document} />
      </Screen>
    );
  }
  const fresh: DraftSeed = { kind: kind === 'quote' ? 'quote' : 'invoice', customerId };
  const seed = id === UNSAVED ? fresh : document;
  if (seed && terms.data && prices.data)
    return <DraftEditor seed={seed} terms={terms.data} prices={prices.data.items} />;

  const failed = [saved, terms, prices].find(({ error }) => error);
  return (
    <Screen title={t('title')} back="/billing" maxWidth={820}>
      {failed ? <ErrorState error={failed.error} retry={failed.refetch} /> : <Skeleton />}
    </Screen>
  );
}
