import { countMatches, excerptOf } from '@aplomb/domain/history/search';
import type { ListedJob } from '@aplomb/domain/history/selection';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';

async function passagesOf(db: Db, jobs: ListedJob[]): Promise<Map<string, string[]>> {
  if (jobs.length === 0) return new Map();
  const { rows } = await sql<{ id: string; passages: string[] }>`
    select intervention_id as id, to_json(passages) as passages from job_search
    where intervention_id = any((select ${jobs.map(({ id }) => id)}::uuid[])::uuid[])`.execute(db);
  return new Map(rows.map(({ id, passages }) => [id, passages]));
}

/** A job that was found by who and where has only its address to quote, so no more of it is read. */
export async function addExcerpts(db: Db, jobs: ListedJob[], terms: string[]): Promise<void> {
  const foundOtherwise = jobs.filter(
    (job) => countMatches(`${job.customerName} ${job.siteAddress}`, terms) < terms.length,
  );
  const passages = await passagesOf(db, foundOtherwise);
  for (const job of jobs) job.excerpt = excerptOf(passages.get(job.id) ?? [job.siteAddress], terms);
}
