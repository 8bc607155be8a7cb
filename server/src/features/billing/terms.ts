import { type Terms, type TermsChanges, usualTerms } from '@aplomb/domain/billing/terms';
import type { Tenant } from '../../db/tenant';

export async function readTerms({ db, company }: Tenant): Promise<Terms> {
  return (
    (await db.selectFrom('billingTerms').selectAll().executeTakeFirst()) ?? usualTerms(company)
  );
}

export function changeTerms({ db, company }: Tenant, changes: TermsChanges): Promise<Terms> {
  return db
    .insertInto('billingTerms')
    .values({ ...usualTerms(company), ...changes })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ companyId: company.id, ...changes }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
