import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { AuditEvent, AuditFilters } from '@aplomb/domain/audit/endpoints';
import { daySpan } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The column that names each table's rows. */
const namedBy = {
  users: 'name',
  companies: 'name',
  customers: 'name',
  sites: 'address',
  interventions: 'number',
  documents: 'number',
  equipment: 'kind',
  instruments: 'name',
  vehicles: 'plate',
  welderQualifications: 'process',
};

async function namesOf({ db }: Tenant, ids: string[]): Promise<Map<string, string>> {
  const lookUps = Object.entries(namedBy).map(
    ([table, column]) =>
      sql`select id, ${sql.ref(column)} as name from ${sql.table(table)} where id = any(wanted)`,
  );
  const { rows } = await sql<{ id: string; name: string }>`
    select id, name from (select ${ids}::uuid[] as wanted) as given,
    lateral (${sql.join(lookUps, sql` union all `)}) as named where name is not null`.execute(db);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

const idsIn = (value: object): string[] => [...new Set(JSON.stringify(value).match(UUID))];
const fieldName = (column: string): string =>
  column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());

export async function readAuditLog(
  tenant: Tenant,
  { limit, cursor, date, from = date, to = date, ...filters }: AuditFilters & Paging,
): Promise<Page<AuditEvent>> {
  const zone = tenant.company.timeZone;
  let events = tenant.db
    .selectFrom('auditEvents')
    .where((eb) => eb.and(filters))
    .leftJoin('auditValues', 'eventId', 'id')
    .selectAll('auditEvents')
    .select(['diff', 'interventionId', 'customerId']);
  if (from) events = events.where('at', '>=', daySpan(from, zone).start);
  if (to) events = events.where('at', '<', daySpan(to, zone).end);

  const page = await readPage(events, { limit, cursor }, ['at', 'seq'], 'desc');
  const known = await namesOf(tenant, idsIn(page.items));
  const namesIn = (values: object): AuditEvent['names'] => {
    const ids = idsIn(values);
    return Object.fromEntries([...known].filter(([id]) => ids.includes(id)));
  };
  const items = page.items.map(({ diff, ...event }) => ({
    ...event,
    diff:
      diff &&
      Object.fromEntries(
        Object.entries(diff).map(([column, change]) => [fieldName(column), change]),
      ),
    subject:
      [event.entityId, event.interventionId, event.customerId]
        .map((id) => id && known.get(id))
        .find(Boolean) ?? null,
    names: namesIn([event.userId, diff]),
  }));
  return { ...page, items };
}
