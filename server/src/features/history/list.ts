import { can } from '@aplomb/domain/access/roles';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import { excerptOf, readingsOf } from '@aplomb/domain/history/search';
import type { ListedJob, Selection } from '@aplomb/domain/history/selection';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import { readPage } from '../../db/paging';
import type { Acting } from '../../db/tenant';
import { type JobQuery, selectJobs } from '../interventions/queries';
import { matching } from './search';
import { type Condition, selected } from './selection';

const passages = sql<
  string[]
>`(select to_json(passages) from job_search where intervention_id = interventions.id)`;

export function listedJobs(db: Db, condition: Condition): JobQuery<ListedJob> {
  return selectJobs(db).where(condition).$castTo<ListedJob>();
}

export function newestFirst<Item extends ListedJob>(
  jobs: JobQuery<Item>,
  paging: Paging,
): Promise<Page<Item>> {
  return readPage(jobs, paging, ['listedAt', 'id'], 'desc');
}

export async function listJobs(
  acting: Acting,
  { q, ...input }: Selection & Paging,
): Promise<Page<ListedJob>> {
  const terms = readingsOf(q ?? '', acting.company.country).flat();
  const jobs = listedJobs(acting.db, await selected(acting, input)).$if(terms.length > 0, (query) =>
    query.select(passages.as('passages')),
  );
  const { newest, all } = await matching(acting, q);
  let page = newest && (await newestFirst(jobs.where(newest), input));
  if (!page?.nextCursor) page = await newestFirst(jobs.where(all), input);
  for (const job of page.items) {
    if (job.passages) job.excerpt = excerptOf(job.passages, terms);
    if (!can(acting.user, 'bill')) job.invoiced = undefined;
  }
  return page;
}
