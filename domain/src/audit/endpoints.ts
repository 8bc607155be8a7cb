import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { code, day, id, out } from '../api/fields';
import { pageOf, paging } from '../api/paging';

const auditEvent = z.object({
  id: out.id,
  companyId: out.id,
  /** Null for what the server did by itself, or a customer through a link. */
  userId: out.id.nullable(),
  action: z.string(),
  entity: z.string(),
  entityId: out.id.nullable(),
  /** Null for an act that changed no row, and once the values are erased. */
  diff: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })).nullable(),
  /** What the event is about, in words: a name, an address or a number. */
  subject: z.string().nullable(),
  /** Today's name for each id that the event holds. */
  names: z.record(z.string(), z.string()),
  at: out.instant,
});
export type AuditEvent = z.infer<typeof auditEvent>;

const auditFilters = z
  .object({ userId: id, entity: code, entityId: id, action: code, date: day, from: day, to: day })
  .partial();
export type AuditFilters = z.infer<typeof auditFilters>;

export const listAuditEvents = endpoint('get', '/audit-events', {
  summary: 'List the audit log, newest first',
  permission: 'seeAudit',
  input: auditFilters.extend(paging.shape),
  output: pageOf(auditEvent),
});
