import type { NewCompany } from '@aplomb/domain/company/company';
import type { Tenant } from '../../db/tenant';
import { keepOnlyTrades } from '../trades/edit';

const frenchSpeaking = ['FR', 'BE', 'LU', 'MC'];

/** Creates the transaction's company, with all that a new workspace starts with. */
export async function foundCompany(
  empty: Tenant,
  { trades, ...details }: NewCompany,
): Promise<Tenant> {
  const language = details.language ?? (frenchSpeaking.includes(details.country) ? 'fr' : 'en');
  const company = await empty.db
    .insertInto('companies')
    .values({ ...details, language })
    .returningAll()
    .executeTakeFirstOrThrow();
  const tenant = { ...empty, company };
  if (trades) await keepOnlyTrades(tenant, trades);
  return tenant;
}
