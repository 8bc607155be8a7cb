import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { Form } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import type { FieldProps } from '@/components/shared/form/useField';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useSession } from '@/context/session';
import type { TermsValues } from '@/controllers/billing/useTermsForm';
import type { EntryForm } from '@/controllers/shared/useEntryForm';

export function TermsFields({ form }: { form: EntryForm<TermsValues> }): ReactNode {
  const { t } = useTranslation('billingTerms');
  const isFrench = useSession().company.country === 'FR';
  const vatExempt = useWatch({ control: form.control, name: 'vatExempt' });
  const field = (name: keyof TermsValues): FieldProps<TermsValues> => ({
    form,
    name,
    label: t(name),
  });
  return (
    <Form form={form}>
      <Columns min={380}>
        <Column>
          <Section title={t('legal')}>
            <Text variant="secondary">{t('hint')}</Text>
            <TextField {...field('address')} />
            <Columns min={140}>
              <TextField {...field('legalForm')} />
              <TextField {...field('shareCapital')} kind="decimal" suffix="€" />
            </Columns>
            <Columns min={180}>
              <TextField
                {...field('companyNumber')}
                label={t(isFrench ? 'siren' : 'companyNumber')}
              />
              <TextField {...field('tradeRegister')} />
            </Columns>
            <TextField {...field('vatNumber')} />
            <ToggleField {...field('vatExempt')} hint={t('vatExemptHint')} />
            {vatExempt && <TextField {...field('exemptMention')} />}
          </Section>
          <Section title={t('insurance')}>
            <TextField {...field('insurer')} />
            <Columns min={180}>
              <TextField {...field('insurancePolicy')} />
              <TextField {...field('insuredArea')} />
            </Columns>
          </Section>
        </Column>
        <Column>
          <Section title={t('terms')}>
            <Columns min={190}>
              <TextField {...field('paymentDays')} kind="integer" suffix={t('days')} />
              <TextField
                {...field('lateRate')}
                kind="decimal"
                suffix="%"
                hint={t('lateRateHint')}
              />
            </Columns>
            <Columns min={190}>
              <TextField {...field('quoteDays')} kind="integer" suffix={t('days')} />
              <TextField
                {...field('quoteFee')}
                kind="decimal"
                suffix="€"
                hint={t('quoteFeeHint')}
              />
            </Columns>
            <TextField {...field('paymentTerms')} multiline />
          </Section>
          <Section title={t('bank')}>
            <TextField {...field('iban')} />
            <TextField {...field('bic')} />
          </Section>
        </Column>
      </Columns>
    </Form>
  );
}
