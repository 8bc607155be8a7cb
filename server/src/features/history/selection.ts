import { can } from '@aplomb/domain/access/roles';
import { problems } from '@aplomb/domain/api/problem';
import type { Selection } from '@aplomb/domain/history/selection';
import { daySpan } from '@aplomb/domain/time/calendar';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Acting } from '../../db/tenant';
import { awaitsInvoice } from '../billing/jobLink';
import { readableBy } from '../interventions/access';
import { matching } from './search';

export type Condition = Expression<SqlBool>;

const job = expressionBuilder<Tables, 'interventions'>();
const isDay = (dayOrInstant: string): boolean => !dayOrInstant.includes('T');

function inPeriod({ date, from, to }: Selection, zone: string): Condition[] {
  const since = (at: string): Condition =>
    job('listedAt', '>=', isDay(at) ? daySpan(at, zone).start : at);
  const until = (at: string): Condition =>
    isDay(at) ? job('listedAt', '<', daySpan(at, zone).end) : job('listedAt', '<=', at);
  return [
    ...(date ? [since(date), until(date), job('plannedStart', 'is not', null)] : []),
    ...(from ? [since(from)] : []),
    ...(to ? [until(to)] : []),
  ];
}

/** The condition on `interventions` for a selection, held to what this person may read. */
export async function selected(acting: Acting, selection: Selection): Promise<Condition> {
  const { q, equipmentId, toInvoice } = selection;
  const { customerId, siteId, technicianId, type, status, priority, outcome, nonCompliant } =
    selection;
  const conditions = [
    readableBy(acting),
    job.and({ customerId, siteId, technicianId, type, priority }),
    ...inPeriod(selection, acting.company.timeZone),
  ];
  // Written into the statement, so that a rare value gets a plan of its own, on a partial index.
  if (status) conditions.push(job('status', '=', sql.lit(status)));
  if (outcome) conditions.push(job('outcome', '=', sql.lit(outcome)));
  if (nonCompliant !== undefined) conditions.push(job('nonCompliant', '=', sql.lit(nonCompliant)));
  if (toInvoice) {
    if (!can(acting.user, 'bill')) throw problems.forbidden();
    conditions.push(awaitsInvoice);
  }
  if (equipmentId) {
    const links = job
      .selectFrom('jobEquipment')
      .select('interventionId')
      .where('equipmentId', '=', equipmentId);
    conditions.push(job('interventions.id', 'in', links));
  }
  if (q) conditions.push((await matching(acting, q)).all);
  return job.and(conditions);
}
