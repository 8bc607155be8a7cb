import { customerEndpoints, siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { change } from '@/api/queries';
import type { EntryForm } from '../shared/useEntryForm';
import { type JobEntry, type JobValues, NEW } from './jobValues';

/** Creates what was typed in place. Each id goes back in the form, so a second try adds no copy. */
export async function placeOf(
  entry: JobEntry,
  setValue: EntryForm<JobValues>['setValue'],
): Promise<Pick<JobEntry, 'customerId' | 'siteId'>> {
  const { name = '', address = '', phone, email, consentSms, accessNotes } = entry;
  let { customerId, siteId } = entry;
  if (customerId === NEW) {
    customerId = (
      await change(customerEndpoints.create, {
        name,
        phone,
        email,
        consentSms,
        billingAddress: address,
      })
    ).id;
    setValue('customerId', customerId);
  }
  if (siteId === NEW) {
    siteId = (await change(siteEndpoints.create, { customerId, address, accessNotes })).id;
    setValue('siteId', siteId);
  }
  return { customerId, siteId };
}
