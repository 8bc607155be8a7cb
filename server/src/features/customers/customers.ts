import type { Customer, CustomerChanges, NewCustomer } from '@aplomb/domain/customers/customer';
import { storedPhone } from '@aplomb/domain/customers/phone';
import type { Tenant } from '../../db/tenant';
import { holdCustomer } from './queries';
import { createSite } from './sites';

export async function createCustomer(
  tenant: Tenant,
  { site, ...details }: NewCustomer,
): Promise<Customer> {
  const phone = storedPhone(details.phone, tenant.company.country);
  const consentSmsAt = details.consentSms ? tenant.now : null;
  const customer = await tenant.db
    .insertInto('customers')
    .values({ ...details, phone, consentSmsAt })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (site) await createSite(tenant, { ...site, customerId: customer.id });
  return customer;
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
