import type { Place } from '@aplomb/domain/addresses/place';
import { type Customer, newCustomer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import type { Language } from '@aplomb/domain/text/localized';
import { useState } from 'react';
import { change } from '@/api/queries';
import { useSession } from '@/context/session';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { newId } from '@/device/ids';
import { fieldForSearch } from './useCustomerFinder';
import { usePickedPlace } from './usePickedPlace';

type Details = Omit<
  Customer,
  'id' | 'companyId' | 'language' | 'consentSmsAt' | 'createdAt' | 'deletedAt'
>;

interface CustomerValues extends Details {
  /** Empty for the firm's. */
  language: Language | '';
  site: Pick<Site, 'address' | 'accessNotes'>;
}

const newcomer: CustomerValues = {
  kind: 'private',
  name: '',
  phone: '',
  email: '',
  billingAddress: '',
  companyNumber: '',
  vatNumber: '',
  language: '',
  consentSms: false,
  notes: '',
  site: { address: '', accessNotes: '' },
};

/** Edits a customer, or with none adds one, starting from what was searched for. */
export function useCustomerForm(
  customer: Customer | undefined,
  searched: string,
  onSaved: (id: string) => void,
): { form: EntryForm<CustomerValues>; pickPlace(place: Place): void } {
  const { country } = useSession().company;
  const [id] = useState(() => customer?.id ?? newId());
  const { remember, positionAt } = usePickedPlace();
  const initial: CustomerValues = customer
    ? { ...newcomer, ...customer, language: customer.language ?? '' }
    : { ...newcomer, [fieldForSearch(searched, country)]: searched };
  const form = useEntryForm({
    schema: newCustomer,
    initial,
    toInput: ({ language, site, ...details }) => ({
      ...details,
      language: language || null,
      site: (site.address + site.accessNotes).trim() ? site : undefined,
    }),
    save: async ({ site, ...details }) => {
      if (customer) await change(customerEndpoints.update, { ...details, id });
      else
        await change(customerEndpoints.create, {
          ...details,
          id,
          billingAddress: details.billingAddress || site?.address,
          site: site && { ...site, ...positionAt(site.address) },
        });
      onSaved(id);
    },
  });
  return { form, pickPlace: (place) => remember(form.getValues('site.address'), place) };
}
