import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found, problems } from '@aplomb/domain/api/problem';
import type { Customer } from '@aplomb/domain/customers/customer';
import type { Site } from '@aplomb/domain/customers/site';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';

export async function readCustomer({ db }: Tenant, id: string): Promise<Customer> {
  return found(
    await db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

/** The customer that a write is about. The lock makes an erasure wait, so that it misses nothing. */
export async function holdCustomer({ db }: Tenant, id: string): Promise<Customer> {
  const customer = found(
    await db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', id)
      .forKeyShare()
      .executeTakeFirst(),
  );
  if (customer.deletedAt) throw problems.erased();
  return customer;
}

export async function readSite({ db }: Tenant, id: string): Promise<Site> {
  return found(await db.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst());
}

export function listSites(
  { db }: Tenant,
  { customerId, ...paging }: Paging & { customerId?: string },
): Promise<Page<Site>> {
  const sites = db.selectFrom('sites').selectAll();
  return readPage(customerId ? sites.where('customerId', '=', customerId) : sites, paging, [
    'address',
    'id',
  ]);
}
