import type { Place } from '@aplomb/domain/addresses/place';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { newSite, type Site } from '@aplomb/domain/customers/site';
import { useState } from 'react';
import { change } from '@/api/queries';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { newId } from '@/device/ids';
import { usePickedPlace } from './usePickedPlace';

type SiteValues = Pick<
  Site,
  'customerId' | 'address' | 'accessNotes' | 'gasMeterNumber' | 'contactName' | 'contactPhone'
>;

// The old position is never sent back, or a new address would keep it.
const typedSite = newSite.omit({ lat: true, lng: true, precision: true });
const blank = {
  address: '',
  accessNotes: '',
  gasMeterNumber: '',
  contactName: '',
  contactPhone: '',
};

export function useSiteForm(
  customerId: string,
  site: Site | undefined,
  onSaved: (id: string) => void,
): { form: EntryForm<SiteValues>; pickPlace(place: Place): void } {
  const [id] = useState(() => site?.id ?? newId());
  const { remember, positionAt } = usePickedPlace();
  const initial: SiteValues = site ?? { ...blank, customerId };
  const form = useEntryForm({
    schema: typedSite,
    initial,
    save: async (typed) => {
      const details = { ...typed, ...positionAt(typed.address), id };
      await change(site ? siteEndpoints.update : siteEndpoints.create, details);
      onSaved(id);
    },
  });
  return { form, pickPlace: (place) => remember(form.getValues('address'), place) };
}
