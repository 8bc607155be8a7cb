import type { Page } from '@aplomb/domain/api/paging';
import type { ReadingSeries } from '@aplomb/domain/history/visit';
import { sql } from 'kysely';
import { wholeList } from '../../db/paging';
import type { Tenant } from '../../db/tenant';

type Measured = Pick<ReadingSeries, 'unit' | 'points'>;

export async function listReadings(
  { db }: Tenant,
  { id }: { id: string },
): Promise<Page<ReadingSeries>> {
  const { rows } = await sql<Measured & { question: Omit<ReadingSeries, keyof Measured> }>`
    select
      answer.unit,
      (array_agg(question order by answered_at desc))[1] as question,
      json_agg(json_build_object(
        'interventionId', intervention_id, 'at', iso(answered_at), 'value', answer.value,
        'withinLimits', coalesce(level, 'ok') = 'ok'
      ) order by answered_at) as points
    from job_equipment
    join job_checklists as sheet using (intervention_id)
    join checklist_answers as answer using (intervention_id, reference_code)
    join jsonb_array_elements(sheet.items) as question on question ->> 'code' = answer.code
    where equipment_id = ${id} and counts and answer.unit is not null
      and jsonb_typeof(answer.value) = 'number'
    group by answer.code, answer.unit
    order by count(*) desc, answer.code`.execute(db);
  return wholeList(rows.map(({ question, ...measured }) => ({ ...question, ...measured })));
}
