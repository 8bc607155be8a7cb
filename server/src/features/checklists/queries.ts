import { found } from '@aplomb/domain/api/problem';
import {
  type ChecklistItem,
  type InstrumentChoice,
  itemAnswer,
} from '@aplomb/domain/checklists/checklist';
import { sql } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Acting, Tenant } from '../../db/tenant';

const choiceColumns = ['id', 'name', 'serial', 'lastCalibration', 'nextCalibration'] as const;

export function listInstruments({ db }: Tenant): Promise<InstrumentChoice[]> {
  return db
    .selectFrom('instruments')
    .where('retired', '=', false)
    .select(choiceColumns)
    .orderBy('name')
    .execute();
}

/** A retired one too: a phone may have named it before hearing of that. */
export async function readInstrument({ db }: Tenant, id: string): Promise<InstrumentChoice> {
  return found(
    await db
      .selectFrom('instruments')
      .select(choiceColumns)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

/** Makes the stored answers to these items match the items: the one that counts, and colleagues'. */
export async function storeAnswers(
  { db, user }: Acting,
  visit: { interventionId: string; siteId: string },
  referenceCode: string,
  items: ChecklistItem[],
): Promise<void> {
  const rows = items.flatMap((item) =>
    [item, ...item.otherAnswers].map((answer) => ({
      ...itemAnswer.parse(answer),
      ...visit,
      referenceCode,
      code: item.code,
      counts: answer === item,
      value: answer.value === null ? null : JSON.stringify(answer.value),
      unit: typeof answer.value === 'number' ? (item.unit ?? '') : null,
    })),
  );
  if (rows.length === 0) return;

  const replaced = [...itemAnswer.keyof().options, 'counts', 'unit'];
  const kept = await db
    .insertInto('checklistAnswers')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'interventionId', 'referenceCode', 'code', 'authorId'])
        .doUpdateSet({
          ...Object.fromEntries(replaced.map((column) => [column, sql.ref(`excluded.${column}`)])),
          // A colleague's answer stays at the site where they gave it.
          siteId: sql`case excluded.author_id when ${user.id} then excluded.site_id
            else checklist_answers.site_id end`,
        }),
    )
    .returning('id')
    .execute();
  await db
    .deleteFrom('checklistAnswers')
    .where('interventionId', '=', visit.interventionId)
    .where('referenceCode', '=', referenceCode)
    .where('code', '=', anyOf(items.map(({ code }) => code)))
    .where((eb) => eb.not(eb('id', '=', anyOf(kept.map(({ id }) => id)))))
    .execute();
}
