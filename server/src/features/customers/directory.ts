import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { Likeness, ListedCustomer, Lookalike } from '@aplomb/domain/customers/customer';
import { readPhone } from '@aplomb/domain/customers/phone';
import { customerReadings } from '@aplomb/domain/customers/search';
import { sql } from 'kysely';
import { readPage, wholeList } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { lookUpWords } from '../../db/wordSearch';

const MOST_LOOKALIKES = 3;
const customerWords = { table: 'customer_search', key: 'customer_id' };

/** These customers, in this order. `offset 0` keeps each a look-up by key, whatever the plan. */
async function listed(
  { db }: Tenant,
  ids: string[],
  wanted: string | null = null,
): Promise<ListedCustomer[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<ListedCustomer>`
    select customer.*, places.*, case when site_count = 1 then first_address when site_count > 1 then (
      select address from sites where customer_id = customer.id
      order by search_words(address) @@ ${wanted}::tsquery desc, address limit 1
    ) end as site_address
    from unnest((select ${ids}::uuid[])) with ordinality as page (id, position),
    lateral (select * from customers where id = page.id offset 0) as customer,
    lateral (
      select count(*) as site_count, min(address) as first_address, count(*) filter (
        where lat is null and (select site_id from sites_to_place where site_id = sites.id) is null
      ) > 0 as has_unplaced_site
      from sites where customer_id = customer.id
    ) as places
    order by position`.execute(db);
  return rows;
}

export async function listCustomers(
  tenant: Tenant,
  { q, ...paging }: Paging & { q?: string },
): Promise<Page<ListedCustomer>> {
  const { db, company } = tenant;
  const found = q
    ? await lookUpWords(db, customerWords, customerReadings(q, company.country))
    : null;
  let names = db.selectFrom('customerSearch').select(['sortName', 'customerId']);
  if (found?.ids)
    names = names.where(sql<boolean>`customer_id = any((select ${found.ids}::uuid[])::uuid[])`);
  else if (found) names = names.where(sql<boolean>`(select words @@ ${found.wanted}::tsquery)`);

  const { items, nextCursor } = await readPage(names, paging, ['sortName', 'customerId']);
  return {
    items: await listed(
      tenant,
      items.map(({ customerId }) => customerId),
      found?.wanted,
    ),
    nextCursor,
  };
}

export async function listLookalikes(
  tenant: Tenant,
  { name = '', email = '', phone = '', exceptId }: Likeness,
): Promise<Page<Lookalike>> {
  const { rows } = await sql<Pick<Lookalike, 'id' | 'shares'>>`
    select id, max(shares) as shares from (
      select id, 'phone' as shares from customers where phone = ${readPhone(phone, tenant.company.country)}
      union all select id, 'email' from customers where email = ${email.toLowerCase()}
      union all select customer_id, 'name' from customer_search
      where name_words <> '' and name_words = (select name_words(${name}))
    ) as alike
    where id is distinct from ${exceptId ?? null}
    group by id order by count(*) desc, id limit ${sql.lit(MOST_LOOKALIKES)}`.execute(tenant.db);
  const shared = new Map(rows.map(({ id, shares }) => [id, shares]));
  const customers = await listed(tenant, [...shared.keys()]);
  return wholeList(
    customers.map((customer) => ({ ...customer, shares: shared.get(customer.id) ?? 'name' })),
  );
}
