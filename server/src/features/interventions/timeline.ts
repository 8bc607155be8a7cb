import { can } from '@aplomb/domain/access/roles';
import type { Page, Paging } from '@aplomb/domain/api/paging';
import { problems } from '@aplomb/domain/api/problem';
import type { EventType, TimelineEvent } from '@aplomb/domain/interventions/events';
import { type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import type { Acting } from '../../db/tenant';
import { mayReadJob } from './access';
import { eventChanges, eventNote } from './eventValues';

// Technicians are shown what these three lists name, so a new kind of event starts as the office's.
const fieldEvents: EventType[] = [
  'created',
  'changed',
  'status',
  'seen',
  'photo_added',
  'photo_removed',
  'report_added',
  'report_removed',
  'signed',
  'halted',
  'arrival_text_skipped',
  'conflict',
  'move_overruled',
  'conflict_reviewed',
  'checklist_saved',
  'danger_found',
  'material_changed',
  'labour_corrected',
  'equipment_changed',
  'defect_closed',
  'report_built',
];
const fieldMessages = ['arrival', 'report'];
const fieldChanges = ['title', 'type', 'jobTypes', 'priority', 'plannedStart', 'durationMin'];

function selectEvents(
  { db, user }: Acting,
  id: string,
): SelectQueryBuilder<Tables, 'interventionEvents', TimelineEvent> {
  const booked = sql`(coalesce(facts -> 'after', facts -> 'booking') ->> 'technicianId')::uuid`;
  const events = db
    .selectFrom('interventionEvents')
    .selectAll()
    .select([
      eventNote,
      eventChanges,
      sql`(select name from users where id = user_id)`.as('userName'),
      sql`(select name from users where id = (select ${booked}))`.as('technicianName'),
    ])
    .where('interventionId', '=', id)
    .$castTo<TimelineEvent>();
  if (can(user, 'seeAllJobs')) return events;
  return events.where(sql<boolean>`(
    type = any(${fieldEvents}) or type = 'message' and facts ->> 'template' = any(${fieldMessages})
  )`);
}

function shownTo({ user }: Acting, event: TimelineEvent): TimelineEvent {
  if (can(user, 'seeAllJobs')) return event;
  const changes = Object.entries(event.changes ?? {}).filter(([field]) =>
    fieldChanges.includes(field),
  );
  return {
    ...event,
    note: event.type === 'message' ? null : event.note,
    changes: event.changes && Object.fromEntries(changes),
  };
}

export async function readTimeline(
  acting: Acting,
  { id, ...paging }: Paging & { id: string },
): Promise<Page<TimelineEvent>> {
  if (!(await mayReadJob(acting, id))) throw problems.notFound();
  const page = await readPage(selectEvents(acting, id), { limit: 500, ...paging }, ['at', 'seq']);
  return { ...page, items: page.items.map((event) => shownTo(acting, event)) };
}

/** For a job that the person is already known to be allowed to read. */
export async function wholeTimeline(acting: Acting, id: string): Promise<TimelineEvent[]> {
  const events = await selectEvents(acting, id).orderBy('at').orderBy('seq').execute();
  return events.map((event) => shownTo(acting, event));
}
