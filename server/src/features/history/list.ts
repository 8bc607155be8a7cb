import { can } from '@aplomb/domain/access/roles';
import { DEFAULT_PAGE_SIZE, type Page, type Paging } from '@aplomb/domain/api/paging';
import { readingsOf } from '@aplomb/domain/history/search';
import type { ListedJob, Selection } from '@aplomb/domain/history/selection';
import type { Db } from '../../db/connection';
import { readPage } from '../../db/paging';
import type { Acting } from '../../db/tenant';
import { type JobQuery, selectJobs } from '../interventions/queries';
import { addExcerpts } from './excerpts';
import { matching } from './search';
import { type Condition, selected } from './selection';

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
  { q, limit = DEFAULT_PAGE_SIZE, cursor, ...filters }: Selection & Paging,
): Promise<Page<ListedJob>> {
  const terms = readingsOf(q ?? '', acting.company.country).flat();
  const jobs = listedJobs(acting.db, await selected(acting, filters));
  // Filters and earlier pages use some of the matches up.
  const thinned = cursor || Object.keys(filters).length > 0;
  const { newest, all } = await matching(acting, q, thinned ? 3 * limit : limit + 1);
  let page = newest && (await newestFirst(jobs.where(newest), { limit, cursor }));
  if (!page?.nextCursor) page = await newestFirst(jobs.where(all), { limit, cursor });

  if (terms.length > 0) await addExcerpts(acting.db, page.items, terms);
  if (!can(acting.user, 'bill')) for (const job of page.items) job.invoiced = undefined;
  return page;
}
