import type { Customer } from '@aplomb/domain/customers/customer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { languageOptions } from '@/constants/languages';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

export function CustomerFacts({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers');
  const formats = useFormats();
  const formatPhone = usePhoneFormat();
  const { phone, email, consentSmsAt, companyNumber, vatNumber } = customer;
  const language = languageOptions.find(({ value }) => value === customer.language);
  return (
    <>
      {Boolean(phone ?? email) && (
        <Columns min={220}>
          {phone && <Fact label={t('phone')} value={formatPhone(phone)} />}
          {email && <Fact label={t('email')} value={email} />}
        </Columns>
      )}
      <Columns min={140}>
        <Fact
          label={t('texts')}
          value={
            consentSmsAt ? t('consentedOn', { date: formats.date(consentSmsAt) }) : t('noConsent')
          }
        />
        <Fact label={t('language')} value={language?.label ?? t('firmLanguage')} />
      </Columns>
      {Boolean(companyNumber || vatNumber) && (
        <Columns min={140}>
          {companyNumber !== '' && <Fact label={t('companyNumber')} value={companyNumber} />}
          {vatNumber !== '' && <Fact label={t('vatNumber')} value={vatNumber} />}
        </Columns>
      )}
      <Fact label={t('billingAddress')} value={customer.billingAddress} />
      <Fact label={t('notes')} value={customer.notes} />
    </>
  );
}
