import type { Page, Paging } from '@aplomb/domain/api/paging';
import { found } from '@aplomb/domain/api/problem';
import type { Instrument, Qualification, Vehicle } from '@aplomb/domain/registers/entries';
import { type Expiry, expiryOf } from '@aplomb/domain/registers/expiry';
import { dayOf } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';

type Selection = Paging & { id?: string };
type Register<Entry> = (tenant: Tenant, selection: Selection) => Promise<Page<Entry>>;

const nameOf = (column: string) =>
  sql<string>`(select name from users where users.id = ${sql.ref(column)})`.as('userName');

function flagged<Entry>(
  { now, company }: Tenant,
  page: Page<Entry>,
  lastDay: (entry: Entry) => string,
): Page<Entry & Expiry> {
  const today = dayOf(now, company.timeZone);
  return {
    ...page,
    items: page.items.map((entry) => ({ ...entry, ...expiryOf(lastDay(entry), today) })),
  };
}

export const listQualifications: Register<Qualification> = async (tenant, { id, ...paging }) => {
  const entries = tenant.db
    .selectFrom('welderQualifications')
    .selectAll()
    .select(nameOf('userId'))
    .where((eb) => eb.and({ id }));
  return flagged(
    tenant,
    await readPage(entries, paging, ['validUntil', 'id']),
    (entry) => entry.validUntil,
  );
};

export const listInstruments: Register<Instrument> = async (tenant, { id, ...paging }) => {
  const entries = tenant.db
    .selectFrom('instruments')
    .selectAll()
    .where((eb) => eb.and({ id }));
  return flagged(
    tenant,
    await readPage(entries, paging, ['retired', 'nextCalibration', 'id']),
    (entry) => entry.nextCalibration,
  );
};

export const listVehicles: Register<Vehicle> = async (tenant, { id, ...paging }) => {
  const entries = tenant.db
    .selectFrom('vehicles')
    .selectAll()
    .select(nameOf('assignedUserId'))
    .where((eb) => eb.and({ id }));
  return flagged(
    tenant,
    await readPage(entries, paging, ['nextInspection', 'id']),
    (entry) => entry.nextInspection,
  );
};

export async function readEntry<Entry>(
  tenant: Tenant,
  register: Register<Entry>,
  { id }: { id: string },
): Promise<Entry> {
  return found((await register(tenant, { id })).items[0]);
}
