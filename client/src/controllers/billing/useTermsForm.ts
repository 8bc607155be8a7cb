import { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import { type Terms, termsChanges } from '@aplomb/domain/billing/terms';
import { type Company, companyChanges } from '@aplomb/domain/company/company';
import { asTyped } from '@aplomb/domain/text/decimal';
import { change } from '@/api/queries';
import { useSession } from '@/context/session';
import { updateCompany } from '@/controllers/company/useCompanySettings';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { useLeaveGuard } from '@/controllers/shared/useLeaveGuard';
import { useFormats } from '@/i18n/useFormats';

export type TermsValues = Terms & Pick<Company, 'address' | 'vatNumber'>;

const schema = termsChanges.extend(companyChanges.pick({ address: true, vatNumber: true }).shape);

export function useTermsForm(terms: Terms): EntryForm<TermsValues> {
  const { company } = useSession();
  const { language } = useFormats();
  const initial: TermsValues = {
    ...terms,
    address: company.address,
    vatNumber: company.vatNumber,
    shareCapital: asTyped(terms.shareCapital, language),
    lateRate: asTyped(terms.lateRate, language),
    quoteFee: asTyped(terms.quoteFee, language),
  };
  const form = useEntryForm({
    schema,
    initial,
    save: async ({ address, vatNumber, ...changes }) => {
      await change(billingEndpoints.changeTerms, changes);
      await updateCompany({ address, vatNumber });
    },
  });
  useLeaveGuard(form, initial, '/settings/billing');
  return form;
}
