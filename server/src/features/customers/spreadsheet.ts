import type { Download } from '@aplomb/domain/api/endpoint';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import { valueNames } from '@aplomb/domain/audit/names';
import { columnTitles as titles } from '@aplomb/domain/customers/columns';
import type { Customer } from '@aplomb/domain/customers/customer';
import { displayPhone } from '@aplomb/domain/customers/phone';
import type { Site } from '@aplomb/domain/customers/site';
import { dayOf } from '@aplomb/domain/time/calendar';
import { auditAct } from '../../db/audit';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import { type CsvColumn, csvDownload } from '../../http/csv';
import type { Visit } from '../../http/route';
import { listCustomers } from './directory';

type Line = Customer & { site?: Site };

function columnsFor({ company, language }: Tenant): CsvColumn<Line>[] {
  const spelled = (phone?: string | null): string =>
    phone ? displayPhone(phone, company.country) : '';
  return [
    [titles.name, (line) => line.name],
    [titles.kind, (line) => valueNames[line.kind]?.[language]],
    [titles.phone, (line) => spelled(line.phone)],
    [titles.email, (line) => line.email],
    [titles.billingAddress, (line) => line.billingAddress],
    [titles.companyNumber, (line) => line.companyNumber],
    [titles.vatNumber, (line) => line.vatNumber],
    [titles.language, (line) => line.language],
    [titles.consentSmsAt, (line) => line.consentSmsAt],
    [titles.notes, (line) => line.notes],
    [titles.address, ({ site }) => site?.address],
    [titles.accessNotes, ({ site }) => site?.accessNotes],
    [titles.gasMeterNumber, ({ site }) => site?.gasMeterNumber],
    [titles.contactName, ({ site }) => site?.contactName],
    [titles.contactPhone, ({ site }) => spelled(site?.contactPhone)],
    [titles.lat, ({ site }) => site?.lat],
    [titles.lng, ({ site }) => site?.lng],
    [titles.precision, ({ site }) => site?.precision],
    [titles.reference, (line) => line.id],
  ];
}

async function readLines(tenant: Tenant, paging: Paging): Promise<Page<Line>> {
  const { items, nextCursor } = await listCustomers(tenant, paging);
  const sites = await tenant.db
    .selectFrom('sites')
    .selectAll()
    .where('customerId', '=', anyOf(items.map(({ id }) => id)))
    .orderBy('address')
    .execute();
  const lines = items.flatMap((customer): Line[] => {
    const own = sites.filter(({ customerId }) => customerId === customer.id);
    return own.length > 0 ? own.map((site) => ({ ...customer, site })) : [customer];
  });
  return { items: lines, nextCursor };
}

export function exportCustomers(visit: Visit): Promise<Download> {
  return visit.transact(async (acting) => {
    await auditAct(acting, 'export', 'customer');
    return csvDownload<Line>({
      language: acting.language,
      fileName: `customers-${dayOf(acting.now, acting.company.timeZone)}.csv`,
      columns: columnsFor(acting),
      read: (paging) => visit.transact((reader) => readLines(reader, paging)),
    });
  });
}
