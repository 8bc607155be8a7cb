import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { RecentVisitNotice } from '@/components/history/RecentVisitNotice';
import { ContactFields } from '@/components/customers/ContactFields';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { SelectField } from '@/components/shared/form/Select';
import { TextField } from '@/components/shared/form/TextField';
import { useField } from '@/components/shared/form/useField';
import { ListRow } from '@/components/shared/ListRow';
import { AddressField } from '@/components/addresses/AddressField';
import { useSession } from '@/context/session';
import { fieldForSearch } from '@/controllers/customers/useCustomerFinder';
import { NEW } from '@/controllers/interventions/jobValues';
import type { JobEditing } from '@/controllers/interventions/useJobEditor';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { CustomerFinder } from './CustomerFinder';

/** The customer and the site, each found or created in place. */
export function PlaceFields({ jobId, form, values, sites }: JobEditing): ReactNode {
  const { t } = useTranslation(['jobEditor', 'customers']);
  const formatPhone = usePhoneFormat();
  const { country } = useSession().company;
  const { error, onChange } = useField({ form, name: 'customerId' });
  const { customerId, siteId } = values;
  const customer = useRemote(
    customerEndpoints.read,
    customerId && customerId !== NEW ? { id: customerId } : null,
  ).data;

  const choose = (id: string | null): void => {
    onChange(id);
    form.setValue('siteId', id === NEW ? NEW : null);
  };
  const startNew = (typed: string): void => {
    form.setValue(fieldForSearch(typed, country), typed);
    choose(NEW);
  };
  if (!customerId)
    return <CustomerFinder error={error} onPick={({ id }) => choose(id)} onNew={startNew} />;

  const isNew = customerId === NEW;
  const siteOptions = [
    ...sites.map(({ id, address }) => ({ value: id, label: address })),
    { value: NEW, label: t('newSite') },
  ];
  const unplaced = sites.some(({ id, lat }) => id === siteId && lat === null);
  return (
    <>
      <ListRow
        ground="page"
        title={isNew ? t('newCustomer') : customer?.name}
        detail={customer?.phone && formatPhone(customer.phone)}
        leading={customer && <Avatar name={customer.name} />}
        trailing={
          <Button
            round
            look="soft"
            icon={X}
            label={t('changeCustomer')}
            onPress={() => choose(null)}
          />
        }
      />
      {isNew ? (
        <ContactFields control={form.control} onKnown={choose} />
      ) : (
        <SelectField
          form={form}
          name="siteId"
          label={t('site')}
          options={siteOptions}
          hint={unplaced ? t('unplaced') : undefined}
        />
      )}
      {siteId !== null && siteId !== NEW && (
        <RecentVisitNotice siteId={siteId} type={values.type} jobId={jobId} />
      )}
      {siteId === NEW && (
        <>
          <AddressField form={form} name="address" label={t('address')} />
          <TextField
            form={form}
            name="accessNotes"
            label={t('customers:accessNotes')}
            placeholder={t('customers:accessHint')}
          />
        </>
      )}
    </>
  );
}
