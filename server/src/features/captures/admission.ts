import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import type { Acting } from '../../db/tenant';
import { holdOwnJob } from '../interventions/access';

/** The one door for everything captured on site: photos, words, readings, materials, signature. */
export async function holdJobForCapture(acting: Acting, id: string): Promise<Intervention> {
  const job = await holdOwnJob(acting, id);
  if (job.status === 'completed') throw jobProblems.closed(job.status);
  return job;
}
