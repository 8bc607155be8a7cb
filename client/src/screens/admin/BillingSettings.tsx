import { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import type { Terms } from '@aplomb/domain/billing/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { TermsFields } from '@/components/billing/TermsFields';
import { Button } from '@/components/shared/Button';
import { FormFailure } from '@/components/shared/form/Form';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useTermsForm } from '@/controllers/billing/useTermsForm';

const frame = { back: '/settings', maxWidth: 1180 } as const;

function Editor({ saved }: { saved: Terms }): ReactNode {
  const { t } = useTranslation(['billingTerms', 'common']);
  const { phone } = useWindowSize();
  const form = useTermsForm(saved);
  const save = (
    <Button large={phone} busy={form.busy} label={t('common:save')} onPress={form.submit} />
  );
  return (
    <Screen
      {...frame}
      title={t('title')}
      actions={!phone && save}
      dock={
        <Column>
          <FormFailure form={form} />
          {phone && save}
        </Column>
      }
    >
      <TermsFields form={form} />
    </Screen>
  );
}

export function BillingSettings(): ReactNode {
  const { t } = useTranslation('billingTerms');
  const terms = useRemote(billingEndpoints.terms, {});
  if (terms.data) return <Editor saved={terms.data} />;
  return (
    <Screen {...frame} title={t('title')}>
      <Loaded remote={terms}>{() => null}</Loaded>
    </Screen>
  );
}
