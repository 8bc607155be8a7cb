import type { Sent } from '@aplomb/domain/api/endpoint';
import { email, requiredText } from '@aplomb/domain/api/fields';
import type { BillingDocument } from '@aplomb/domain/billing/document';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { type Mailing, usualMessage } from '@aplomb/domain/billing/letters';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from '@/context/feedback';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { useFormats } from '@/i18n/useFormats';
import { changeDocument } from './documents';
import { useCurrentDay } from './useCurrentDay';

export interface StepProps {
  document: BillingDocument;
  onClose(): void;
}
type Values<Name extends keyof typeof documentEndpoints> = Sent<(typeof documentEndpoints)[Name]>;

export function useEmailForm(
  { document, onClose }: StepProps,
  mailing: Mailing,
): EntryForm<Values<'send'>> {
  const { zone } = useFormats();
  const endpoint = documentEndpoints[mailing];
  const initial: Values<'send'> = {
    id: document.id,
    to: document.delivery?.recipient ?? document.customerEmail ?? '',
    message: usualMessage(document, mailing, zone),
  };
  return useEntryForm({
    schema: endpoint.input.extend({ to: email }),
    initial,
    save: (input) => changeDocument(endpoint, input).then(onClose),
  });
}

export function usePaymentForm({ document: { id }, onClose }: StepProps): EntryForm<Values<'pay'>> {
  const { pay } = documentEndpoints;
  const initial: Values<'pay'> = { id, paidOn: useCurrentDay(), paymentMethod: 'transfer' };
  return useEntryForm({
    schema: pay.input,
    initial,
    save: (input) => changeDocument(pay, input).then(onClose),
  });
}

export function useVoidForm({
  document: { id },
  onClose,
}: StepProps): EntryForm<Required<Values<'void'>>> {
  return useEntryForm({
    schema: documentEndpoints.void.input.extend({ reason: requiredText(500) }),
    initial: { id, reason: '' },
    save: (input) => changeDocument(documentEndpoints.void, input).then(onClose),
  });
}

export function usePlanForm(
  { document: { id }, onClose }: StepProps,
  siteId: string,
): EntryForm<Values<'plan'>> {
  const { t } = useTranslation('billing');
  return useEntryForm({
    schema: documentEndpoints.plan.input,
    initial: { id, siteId, type: '' },
    save: async (input) => {
      const { interventionId, interventionNumber } = await changeDocument(
        documentEndpoints.plan,
        input,
      );
      onClose();
      toast(t('planned', { number: interventionNumber }), {
        action: { label: t('planNow'), run: () => router.push(`/planning?job=${interventionId}`) },
      });
    },
  });
}
