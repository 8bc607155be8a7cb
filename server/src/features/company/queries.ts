import type { Company } from '@aplomb/domain/company/company';
import type { Tenant } from '../../db/tenant';

export function readCompany({ db }: Tenant): Promise<Company> {
  return db.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
}
