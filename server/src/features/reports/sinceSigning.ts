import type { JobRecord } from '@aplomb/domain/interventions/record';
import { answerKey, LABOUR_KEY, type SinceSigning } from '@aplomb/domain/reports/voice';
import { sql } from 'kysely';
import type { Tenant } from '../../db/tenant';

const removable = ['photo', 'report_entry', 'material'];

/** What became of one row, in order. An answer also has the codes of its list and its item. */
interface Fate {
  entity: string;
  entityId: string;
  actions: string[];
  item: [string, string] | null;
}

function keyOf({ entity, entityId, item }: Fate): string {
  if (item) return answerKey(...item);
  return entity === 'labour' ? LABOUR_KEY : entityId;
}

/** A device can claim any time, but the audit log has the order in which things really came. */
export async function sinceSigning(
  { db }: Tenant,
  job: JobRecord,
): Promise<SinceSigning | undefined> {
  if (!job.signature) return undefined;
  const { rows } = await sql<Fate>`
    select entity, entity_id, array_agg(action order by seq) as actions,
      (select array[reference_code, code] from checklist_answers where id = entity_id and counts) as item
    from audit_values, lateral (select * from audit_events where id = event_id limit 1) as event
    where intervention_id = ${job.id}
      and seq > (select min(seq) from audit_events where entity_id = ${job.signature.id} and entity = 'signature')
    group by entity, entity_id`.execute(db);
  const wasSignedFor = ({ actions }: Fate): boolean => actions[0] !== 'create';
  const isGone = ({ entity, actions }: Fate): boolean =>
    removable.includes(entity) && actions.at(-1) === 'delete';
  return {
    marks: new Map(rows.map((row) => [keyOf(row), wasSignedFor(row) ? 'changed' : 'added'])),
    removed: rows.filter((row) => wasSignedFor(row) && isGone(row)).length,
  };
}
