import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';
import type { Diff } from '../../db/tables';

// For queries on `intervention_events`: the personal values that are kept apart from it.
const kept = sql`from intervention_event_values
  where (intervention_id, event_id) = (intervention_events.intervention_id, intervention_events.id)`;

const technician = (side: 'before' | 'after'): RawBuilder<string | null> =>
  sql`(select name from users where id = (select (facts -> ${sql.lit(side)} ->> 'technicianId')::uuid))`;

export const eventNote: AliasedRawBuilder<string | null, 'note'> = sql<
  string | null
>`(select note ${kept})`.as('note');

/** Staff's names are looked up, not kept, so that none outlives its bearer's anonymisation. */
export const eventChanges: AliasedRawBuilder<Diff | null, 'changes'> = sql<Diff | null>`(
  select changes || case when facts -> 'fields' ? 'technicianId' then jsonb_build_object(
    'technicianName', jsonb_build_object('from', ${technician('before')}, 'to', ${technician('after')})
  ) else '{}' end ${kept}
)`.as('changes');
