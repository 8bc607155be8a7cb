import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { SegmentedField } from '@/components/shared/form/ChoiceFields';
import { Form, FormFailure } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import { languageOptions } from '@/constants/languages';
import { useCompanyForm } from '@/controllers/company/useCompanySettings';
import { RegionFields } from './RegionFields';

export function CompanyDetails(): ReactNode {
  const { t } = useTranslation(['company', 'common']);
  const form = useCompanyForm();
  return (
    <Section title={t('details')}>
      <Form form={form}>
        <Columns>
          <TextField form={form} name="name" label={t('name')} />
          <TextField form={form} name="vatNumber" label={t('vatNumber')} />
        </Columns>
        <TextField form={form} name="address" label={t('address')} />
        <Columns>
          <TextField form={form} name="phone" kind="phone" label={t('phone')} />
          <TextField
            form={form}
            name="email"
            kind="email"
            label={t('email')}
            hint={t('emailHint')}
          />
        </Columns>
        <RegionFields form={form} countryName="country" zoneName="timeZone" />
        <SegmentedField
          form={form}
          name="language"
          label={t('language')}
          hint={t('languageHint')}
          options={languageOptions}
        />
        <FormFailure form={form} />
        <Button label={t('common:save')} busy={form.busy} onPress={form.submit} />
      </Form>
    </Section>
  );
}
