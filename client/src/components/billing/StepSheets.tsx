import { paymentMethod } from '@aplomb/domain/billing/document';
import type { Mailing } from '@aplomb/domain/billing/letters';
import { methodNames } from '@aplomb/domain/billing/names';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { MomentField } from '@/components/shared/form/MomentField';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { describeFailure } from '@/api/failure';
import {
  type StepProps,
  useEmailForm,
  usePaymentForm,
  usePlanForm,
  useVoidForm,
} from '@/controllers/billing/useStepForms';
import { useFormats } from '@/i18n/useFormats';

export function EmailSheet({ mailing, ...step }: StepProps & { mailing: Mailing }): ReactNode {
  const { t } = useTranslation('billing');
  const form = useEmailForm(step, mailing);
  return (
    <FormSheet form={form} title={t(mailing)} submitLabel={t('sendNow')} onClose={step.onClose}>
      <TextField form={form} name="to" kind="email" autoComplete="off" label={t('to')} />
      <TextField
        multiline
        numberOfLines={9}
        form={form}
        name="message"
        label={t('message')}
        hint={t('attached', { number: step.document.number })}
      />
    </FormSheet>
  );
}

export function PaymentSheet(step: StepProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const form = usePaymentForm(step);
  const methods = paymentMethod.options.map((value) => ({ value, label: say(methodNames[value]) }));
  return (
    <FormSheet form={form} title={t('pay')} onClose={step.onClose}>
      <Columns>
        <MomentField form={form} name="paidOn" mode="date" label={t('paidOn')} />
        <SelectField
          form={form}
          name="paymentMethod"
          label={t('paymentMethod')}
          options={methods}
        />
      </Columns>
    </FormSheet>
  );
}

export function VoidSheet(step: StepProps): ReactNode {
  const { t } = useTranslation('billing');
  const { money } = useFormats();
  const form = useVoidForm(step);
  return (
    <FormSheet
      form={form}
      title={t('voidInvoice')}
      submitLabel={t('voidNow')}
      submitLook="danger"
      onClose={step.onClose}
    >
      <Notice text={t('voidHint', { total: money(step.document.totalIncVat) })} />
      <TextField autoFocus form={form} name="reason" label={t('reason')} hint={t('reasonHint')} />
    </FormSheet>
  );
}

function PlanForm({ sites, ...step }: StepProps & { sites: Site[] }): ReactNode {
  const { t } = useTranslation('billing');
  const { tradeOptions } = useTrades();
  const likely = sites.find(({ address }) => sites.length === 1 || address === step.document.place);
  const form = usePlanForm(step, likely?.id ?? '');
  return (
    <FormSheet form={form} title={t('plan')} submitLabel={t('plan')} onClose={step.onClose}>
      <Text variant="secondary">{t('planHint')}</Text>
      <SelectField
        form={form}
        name="siteId"
        label={t('site')}
        hint={sites.length === 0 ? t('noSite') : undefined}
        options={sites.map(({ id, address }) => ({ value: id, label: address }))}
      />
      <SelectField form={form} name="type" label={t('trade')} options={tradeOptions} />
    </FormSheet>
  );
}

export function PlanSheet(step: StepProps): ReactNode {
  const { data, error } = useRemote(siteEndpoints.list, {
    customerId: step.document.customerId,
    limit: 500,
  });
  if (data) return <PlanForm {...step} sites={data.items} />;
  return error && <Notice tone="red" text={describeFailure(error).detail} />;
}
