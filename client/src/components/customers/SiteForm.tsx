import type { Site } from '@aplomb/domain/customers/site';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/addresses/AddressField';
import { Columns } from '@/components/shared/Columns';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { useSiteForm } from '@/controllers/customers/useSiteForm';

interface SiteFormProps {
  customerId: string;
  site?: Site;
  onClose(): void;
  onSaved?(id: string): void;
}

export function SiteForm({ customerId, site, onClose, onSaved }: SiteFormProps): ReactNode {
  const { t } = useTranslation('customers');
  const { form, pickPlace } = useSiteForm(customerId, site, (id) => {
    onClose();
    onSaved?.(id);
  });
  return (
    <FormSheet form={form} width={600} title={t(site ? 'editSite' : 'addSite')} onClose={onClose}>
      <AddressField form={form} name="address" label={t('address')} onPick={pickPlace} />
      <TextField
        form={form}
        name="accessNotes"
        label={t('accessNotes')}
        placeholder={t('accessHint')}
        multiline
      />
      <Columns min={200}>
        <TextField
          form={form}
          name="contactName"
          label={t('contactName')}
          hint={t('contactHint')}
        />
        <TextField
          form={form}
          name="contactPhone"
          kind="phone"
          autoComplete="off"
          label={t('contactPhone')}
        />
      </Columns>
      <TextField form={form} name="gasMeterNumber" label={t('gasMeterNumber')} />
    </FormSheet>
  );
}
