import type { Sent } from '@aplomb/domain/api/endpoint';
import { type Company, companyChanges } from '@aplomb/domain/company/company';
import { companyEndpoints } from '@aplomb/domain/company/endpoints';
import { change } from '@/api/queries';
import { refreshSession } from '@/api/session';
import { toast } from '@/context/feedback';
import { useSession } from '@/context/session';
import { i18n } from '@/i18n';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export async function updateCompany(changes: Sent<typeof companyEndpoints.update>): Promise<void> {
  await change(companyEndpoints.update, changes);
  await refreshSession();
  toast(i18n.t('saved'));
}

export function useCompanyForm(): EntryForm<Company> {
  const schema = companyChanges.omit({ requireSignature: true, shareSiteHistory: true });
  const { company } = useSession();
  const form = useEntryForm({ schema, initial: company, save: updateCompany });
  useLeaveGuard(form, company, '/settings');
  return form;
}
