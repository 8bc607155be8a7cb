import { can } from '@aplomb/domain/access/roles';
import { problems } from '@aplomb/domain/api/problem';
import type { PlanField } from '@aplomb/domain/field/conflict';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { checkStillOpen } from '@aplomb/domain/trades/author';
import type { Acting } from '../../db/tenant';
import { holdCustomer, readSite } from '../customers/queries';
import { noteConflict } from '../field/conflicts';
import {
  changesAddressee,
  differencesIn,
  planChangesOf,
  siteBefore,
  unseenChanges,
  withdraws,
} from '../field/planChanges';
import type { StoredConflict } from '../field/tables';
import { holdJob } from '../interventions/queries';

interface Crossing {
  conflict: StoredConflict;
  unseen: PlanField[];
  /** Where the author was sent, if the office has changed the site since. */
  formerSiteId?: string;
}

/** Where a capture was made, which the job's own site may no longer be. */
export type Visited = Pick<Intervention, 'siteId' | 'siteAddress' | 'customerName'>;

/** Lets in the office and anyone who was ever sent to the job, and notes what they did not know. */
export async function admitWork(
  acting: Acting,
  job: Intervention,
  at?: string,
): Promise<Crossing | null> {
  const { user } = acting;
  const changes = await planChangesOf(acting, job.id);
  const withdrawn =
    job.technicianId !== user.id && changes.some((change) => withdraws(change, user.id));
  if (job.technicianId !== user.id && !withdrawn && !can(user, 'plan')) throw problems.notFound();

  const missed = unseenChanges(acting, job, changes, at);
  const unseen = differencesIn(missed).map(({ field }) => field);
  // Two people, or two customers, may bear one name.
  const crossed =
    unseen.length > 0 || missed.some((change) => withdrawn || changesAddressee(change));
  if (!crossed) return null;
  const conflict = await noteConflict(acting, job, missed);
  return { conflict, unseen, formerSiteId: siteBefore(missed) };
}

async function holdFormerSite(acting: Acting, siteId: string): Promise<Visited> {
  const site = await readSite(acting, siteId);
  const customer = await holdCustomer(acting, site.customerId);
  return { siteId, siteAddress: site.address, customerName: customer.name };
}

/** The one door for everything captured on site: photos, words, readings, materials, signature. */
export async function holdJobForCapture(
  acting: Acting,
  id: string,
  at?: string,
): Promise<{ job: Intervention; visited: Visited }> {
  const job = await holdJob(acting, id);
  const crossing = await admitWork(acting, job, at);
  const late = crossing !== null || (acting.heldVersion ?? job.version) < job.version;
  if (job.status === 'completed' && !late) throw jobProblems.closed(job.status);
  const elsewhere = crossing?.formerSiteId;
  return { job, visited: elsewhere ? await holdFormerSite(acting, elsewhere) : job };
}

/** Stricter than adding: nobody changes or removes what they themselves completed a job with. */
export async function holdJobForCorrection(acting: Acting, id: string): Promise<Intervention> {
  const job = await holdJob(acting, id);
  const crossing = await admitWork(acting, job);
  if (!crossing?.unseen.includes('status')) checkStillOpen(job, acting);
  return job;
}
