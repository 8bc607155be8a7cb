import { type RawBuilder, sql } from 'kysely';
import type { RowChoice } from './archive';

/** These are about the staff, even where they name a job. */
const ofTheStaff = ['audit_values', 'inbox_items', 'location_fixes'];

// Ids are listed first: after an `or`, `in` would read the whole table.
export function atSitesOf(customerId: string): RawBuilder<boolean> {
  return sql`site_id = any(array(select id from sites where customer_id = ${customerId}))`;
}

/** A job may have been another customer's, whose name, findings and messages are not this one's to read. */
export function rowsAbout(id: string): RowChoice {
  const onTheirJobs = sql`intervention_id = any(array(select id from interventions where customer_id = ${id}))`;
  const particular: Record<string, RawBuilder<unknown>> = {
    customers: sql`id = ${id}`,
    files: sql`(customer_id = ${id} or ${onTheirJobs}) and not exists (
      select from reports
      where reports.intervention_id = each_row.intervention_id and reports.customer_id <> ${id}
        and each_row.id in (pdf_key, field_copy_key)
    )`,
    intervention_event_values: sql`${onTheirJobs} and ${atSitesOf(id)} and changes -> 'customerName' is null`,
  };
  return ({ name, columns }) => {
    if (ofTheStaff.includes(name)) return null;
    if (particular[name]) return particular[name];
    if (columns.includes('customer_id')) return sql`customer_id = ${id}`;
    if (columns.includes('site_id')) return atSitesOf(id);
    return columns.includes('intervention_id') ? onTheirJobs : null;
  };
}
