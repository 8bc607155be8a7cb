import type { Conflict } from '@aplomb/domain/field/conflict';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { both, type Localized } from '@aplomb/domain/text/localized';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Acting, Tenant } from '../../db/tenant';
import { recordEvent } from '../interventions/events';
import { notifyStaff, OFFICE } from '../notifications/staff';
import { changesAddressee, differencesIn, type PlanChange, planChangesOf } from './planChanges';
import type { StoredConflict } from './tables';

type ConflictQuery = SelectQueryBuilder<Tables, 'conflicts', object>;

export function awaitingReview({ db }: Tenant, interventionId: string): ConflictQuery {
  return db
    .selectFrom('conflicts')
    .where('interventionId', '=', interventionId)
    .where('reviewedAt', 'is', null);
}

export function conflictsHoldingMessages(
  tenant: Tenant,
  interventionId: string,
): Promise<StoredConflict[]> {
  return awaitingReview(tenant, interventionId)
    .selectAll()
    .where('holdsMessages', '=', true)
    .execute();
}

/** Work done for one customer must not be told to another: the office looks first. */
export async function customerMessagesHeld(
  tenant: Tenant,
  interventionId: string,
): Promise<boolean> {
  return (await conflictsHoldingMessages(tenant, interventionId)).length > 0;
}

export async function withBothVersions(tenant: Tenant, query: ConflictQuery): Promise<Conflict[]> {
  const rows = await query
    .innerJoin('users', 'users.id', 'conflicts.technicianId')
    .innerJoin('interventions', 'interventions.id', 'conflicts.interventionId')
    .innerJoin('customers', 'customers.id', 'interventions.customerId')
    .selectAll('conflicts')
    .select(['users.name as technicianName', 'interventions.number'])
    .where('customers.deletedAt', 'is', null)
    .orderBy('conflicts.createdAt')
    .execute();
  const conflicts = [];
  for (const row of rows) {
    const changes = await planChangesOf(tenant, row.interventionId);
    const unseen = changes.filter(({ id }) => row.unseenEventIds.includes(id));
    conflicts.push({ ...row, differences: differencesIn(unseen) });
  }
  return conflicts;
}

export function askOfficeToLook(
  acting: Acting,
  job: Intervention,
  onceKey: string,
  body: Localized,
): Promise<void> {
  return notifyStaff(acting, OFFICE, {
    template: 'conflict',
    title: both(`${job.number} needs a review`, `${job.number} est à vérifier`),
    body,
    link: `/history/${job.id}`,
    interventionId: job.id,
    namedUserId: acting.user.id,
    onceKey,
  });
}

/** Whatever is new in a conflict, both sides are shown it again. */
export function updateConflict(
  { db }: Tenant,
  id: string,
  news: Partial<StoredConflict>,
): Promise<StoredConflict> {
  return db
    .updateTable('conflicts')
    .set({ ...news, reviewedAt: null, acknowledgedAt: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function latestOwnConflict(
  { db, user }: Acting,
  job: Intervention,
): Promise<StoredConflict | undefined> {
  return db
    .selectFrom('conflicts')
    .selectAll()
    .where('interventionId', '=', job.id)
    .where('technicianId', '=', user.id)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

/** Opens a conflict, or finds the one that this visit's earlier actions opened. */
export async function noteConflict(
  acting: Acting,
  job: Intervention,
  unseen: PlanChange[],
): Promise<StoredConflict> {
  const { db, user } = acting;
  const latest = await latestOwnConflict(acting, job);
  const news = unseen.filter(({ id }) => !latest?.unseenEventIds.includes(id));
  if (latest && news.length === 0) return latest;

  const sameVisit = latest && (!latest.reviewedAt || news.length < unseen.length) ? latest : null;
  const facts = {
    unseenEventIds: [...(sameVisit?.unseenEventIds ?? []), ...news.map(({ id }) => id)],
    holdsMessages: Boolean(sameVisit?.holdsMessages) || news.some(changesAddressee),
  };
  const conflict = sameVisit
    ? await updateConflict(acting, sameVisit.id, facts)
    : await db
        .insertInto('conflicts')
        .values({ ...facts, interventionId: job.id })
        .returningAll()
        .executeTakeFirstOrThrow();

  const fields = differencesIn(news).map(({ field }) => field);
  await recordEvent(acting, job, { type: 'conflict', facts: { fields } });
  await askOfficeToLook(
    acting,
    job,
    `conflict:${conflict.id}:${facts.unseenEventIds.length}`,
    both(
      `${user.name} worked on this job without knowing that the office had changed it.`,
      `${user.name} a travaillé sur cette intervention sans savoir que le bureau l’avait modifiée.`,
    ),
  );
  return conflict;
}
