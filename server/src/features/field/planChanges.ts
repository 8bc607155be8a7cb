import { isDeepStrictEqual } from 'node:util';
import { can } from '@aplomb/domain/access/roles';
import { type Difference, planField } from '@aplomb/domain/field/conflict';
import type { TimelineEvent } from '@aplomb/domain/interventions/events';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { Diff } from '../../db/tables';
import type { Acting, Tenant } from '../../db/tenant';
import { eventChanges } from '../interventions/eventValues';

declare module '../../db/tenant' {
  interface Acting {
    /** The version of the job that the phone held, while an action from its outbox is applied. */
    heldVersion?: number;
  }
}

/** An event that raised the job's version by one. */
export type PlanChange = Extract<TimelineEvent, { type: 'changed' | 'status' }>;

export function planChangesOf({ db }: Tenant, interventionId: string): Promise<PlanChange[]> {
  return db
    .selectFrom('interventionEvents')
    .selectAll()
    .select(eventChanges)
    .where('interventionId', '=', interventionId)
    .where('type', 'in', ['changed', 'status'])
    .orderBy('seq')
    .$castTo<PlanChange>()
    .execute();
}

export function changesAddressee(change: PlanChange): boolean {
  return (
    change.type === 'changed' &&
    change.facts.fields.some((field) => field === 'customerId' || field === 'siteId')
  );
}

/** The job's site before these changes, if any of them moved it. */
export function siteBefore(changes: PlanChange[]): string | undefined {
  return changes
    .flatMap((change) => (change.type === 'changed' ? change.facts.formerSiteId : []))
    .find(Boolean);
}

export function withdraws({ facts }: PlanChange, userId: string): boolean {
  return facts.before.technicianId === userId && facts.after.technicianId !== userId;
}

/** The changes that others had made to a job, unknown to the person who acted on it at `at`. */
export function unseenChanges(
  { user, heldVersion, now }: Acting,
  job: Intervention,
  changes: PlanChange[],
  at: string = now,
): PlanChange[] {
  const wasUnseen = (change: PlanChange, index: number): boolean => {
    const versionAfter = job.version - (changes.length - 1 - index);
    if (heldVersion !== undefined && versionAfter > heldVersion) return true;
    // Nobody knowingly works on a job that was taken from them.
    const cancels = change.type === 'status' && change.facts.to === 'cancelled';
    if (cancels && job.status === 'cancelled')
      return job.technicianId === user.id || !can(user, 'plan');
    if (withdraws(change, user.id) && job.technicianId !== user.id) return true;
    return heldVersion === undefined && changesAddressee(change) && change.receivedAt > at;
  };
  return changes.filter((change, index) => change.userId !== user.id && wasUnseen(change, index));
}

function diffOf(change: PlanChange): Diff {
  if (change.type === 'changed') return change.changes ?? {};
  const { from, to, before, after } = change.facts;
  return {
    status: { from, to },
    plannedStart: { from: before.plannedStart, to: after.plannedStart },
  };
}

/** The plan before the first of these changes and after the last, where the two differ. */
export function differencesIn(changes: PlanChange[]): Difference[] {
  const diffs = changes.map(diffOf);
  return planField.options.flatMap((field) => {
    const steps = diffs.flatMap((diff) => diff[field] ?? []);
    const [held, office] = [steps[0]?.from, steps.at(-1)?.to];
    return isDeepStrictEqual(held, office) ? [] : [{ field, held, office } as Difference];
  });
}
