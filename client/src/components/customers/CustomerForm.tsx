import { type Customer, customerKind } from '@aplomb/domain/customers/customer';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/addresses/AddressField';
import { SectionHeading } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { SegmentedField } from '@/components/shared/form/ChoiceFields';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { Column } from '@/components/shared/Stack';
import { languageOptions } from '@/constants/languages';
import { useCustomerForm } from '@/controllers/customers/useCustomerForm';
import { ContactFields } from './ContactFields';

interface CustomerFormProps {
  customer?: Customer;
  searched?: string;
  onClose(): void;
  /** Given the customer who was saved, or the one who turned out to exist. */
  onOpen?(id: string): void;
}

export function CustomerForm({
  customer,
  searched = '',
  onClose,
  onOpen,
}: CustomerFormProps): ReactNode {
  const { t } = useTranslation('customers');
  const leaveFor = (id: string): void => {
    onClose();
    onOpen?.(id);
  };
  const { form, pickPlace } = useCustomerForm(customer, searched, leaveFor);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const kinds = customerKind.options.map((value) => ({ value, label: t(value) }));
  const registered = kind === 'business' || Boolean(customer?.companyNumber || customer?.vatNumber);
  return (
    <FormSheet form={form} width={860} title={customer?.name ?? t('add')} onClose={onClose}>
      <Columns min={320} gap={24}>
        <Column gap={14}>
          <SectionHeading title={t('contactDetails')} />
          <SegmentedField form={form} name="kind" label={t('kind')} options={kinds} />
          <ContactFields control={form.control} onKnown={customer ? undefined : leaveFor} />
          <SelectField
            form={form}
            name="language"
            label={t('language')}
            options={[{ value: '', label: t('firmLanguage') }, ...languageOptions]}
          />
        </Column>
        <Column gap={14}>
          {!customer && (
            <>
              <SectionHeading title={t('firstSite')} />
              <AddressField
                form={form}
                name="site.address"
                label={t('address')}
                onPick={pickPlace}
              />
              <TextField
                form={form}
                name="site.accessNotes"
                label={t('accessNotes')}
                placeholder={t('accessHint')}
              />
            </>
          )}
          <SectionHeading title={t('billing')} />
          <AddressField
            form={form}
            name="billingAddress"
            label={t('billingAddress')}
            hint={customer ? undefined : t('billingHint')}
          />
          {registered && (
            <Columns min={150}>
              <TextField form={form} name="companyNumber" label={t('companyNumber')} />
              <TextField form={form} name="vatNumber" label={t('vatNumber')} />
            </Columns>
          )}
          <TextField form={form} name="notes" label={t('notes')} multiline />
        </Column>
      </Columns>
    </FormSheet>
  );
}
