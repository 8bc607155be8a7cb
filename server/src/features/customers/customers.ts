import type { Customer, CustomerChanges, NewCustomer } from '@aplomb/domain/customers/customer';
import { storedPhone } from '@aplomb/domain/customers/phone';
import type { Tenant } from '../../db/tenant';
import { holdCustomer } from './queries';

export function createCustomer(
  { db, company, now }: Tenant,
  customer: NewCustomer,
): Promise<Customer> {
  const phone = storedPhone(customer.phone, company.country);
  const consentSmsAt = customer.consentSms ? now : null;
  return db
    .insertInto('customers')
    .values({ ...customer, phone, consentSmsAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateCustomer(
  tenant: Tenant,
  { id, ...changes }: CustomerChanges,
): Promise<Customer> {
  const before = await holdCustomer(tenant, id);
  const phone = storedPhone(changes.phone, tenant.company.country);
  const consents = changes.consentSms ?? before.consentSms;
  const consentSmsAt = consents ? (before.consentSmsAt ?? tenant.now) : null;
  return tenant.db
    .updateTable('customers')
    .set({ ...changes, phone, consentSmsAt })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
