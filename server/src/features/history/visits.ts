import type { Page, Paging } from '@aplomb/domain/api/paging';
import type { Selection } from '@aplomb/domain/history/selection';
import type { SiteVisit } from '@aplomb/domain/history/visit';
import { sql } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Acting } from '../../db/tenant';
import { listedJobs, newestFirst } from './list';
import { selected } from './selection';

export const reportText = sql<string>`(
  select coalesce(string_agg(text, chr(10) order by created_at), '')
  from report_entries where intervention_id = interventions.id
)`.as('report');

const hasOpenDefect = sql<boolean>`(
  select count(*) > 0 from defects where intervention_id = interventions.id and closed_at is null
)`.as('hasOpenDefect');

/** A selection's jobs, each with what was written, used and photographed. */
export async function readVisits(
  acting: Acting,
  selection: Selection,
  paging: Paging,
): Promise<Page<SiteVisit>> {
  const { db } = acting;
  const jobs = listedJobs(db, await selected(acting, selection)).select([
    reportText,
    hasOpenDefect,
  ]);
  const { items, nextCursor } = await newestFirst(jobs, paging);
  const ids = anyOf(items.map(({ id }) => id));
  const photos = await db
    .selectFrom('photos')
    .selectAll()
    .where('interventionId', '=', ids)
    .orderBy('takenAt')
    .execute();
  const materials = await db
    .selectFrom('materials')
    .selectAll()
    .where('interventionId', '=', ids)
    .orderBy('createdAt')
    .execute();
  return {
    nextCursor,
    items: items.map((job) => ({
      ...job,
      photos: photos.filter(({ interventionId }) => interventionId === job.id),
      materials: materials.filter(({ interventionId }) => interventionId === job.id),
    })),
  };
}
