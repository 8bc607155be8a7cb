import type { Customer } from '@aplomb/domain/customers/customer';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/shared/Columns';
import { ToggleField } from '@/components/shared/form/ChoiceFields';
import { TextField } from '@/components/shared/form/TextField';
import { Lookalikes } from './Lookalikes';

type Contact = Pick<Customer, 'name' | 'phone' | 'email' | 'consentSms'>;

interface ContactFieldsProps<Values extends Contact> {
  control: Control<Values>;
  /** Given for a new customer, who may turn out to be known already. */
  onKnown?(id: string): void;
}

export function ContactFields<Values extends Contact>({
  control,
  onKnown,
}: ContactFieldsProps<Values>): ReactNode {
  const { t } = useTranslation('customers');
  // react-hook-form has no type for the control of a form with at least these fields.
  const form = { control: control as unknown as Control<Contact> };
  const [name, phone, email] = useWatch({ ...form, name: ['name', 'phone', 'email'] });
  return (
    <>
      <TextField form={form} name="name" label={t('name')} autoFocus={Boolean(onKnown)} />
      <Columns min={170}>
        <TextField form={form} name="phone" kind="phone" autoComplete="off" label={t('phone')} />
        <TextField form={form} name="email" kind="email" autoComplete="off" label={t('email')} />
      </Columns>
      {onKnown && (
        <Lookalikes name={name} phone={phone} email={email} onPick={({ id }) => onKnown(id)} />
      )}
      <ToggleField form={form} name="consentSms" label={t('consentSms')} hint={t('consentHint')} />
    </>
  );
}
