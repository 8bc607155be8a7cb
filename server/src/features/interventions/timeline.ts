import type { Page, Paging } from '@aplomb/domain/api/paging';
import { problems } from '@aplomb/domain/api/problem';
import type { TimelineEvent } from '@aplomb/domain/interventions/events';
import { readPage } from '../../db/paging';
import type { Acting } from '../../db/tenant';
import { mayReadJob } from './access';

export async function readTimeline(
  acting: Acting,
  { id, ...paging }: Paging & { id: string },
): Promise<Page<TimelineEvent>> {
  if (!(await mayReadJob(acting, id))) throw problems.notFound();
  const events = acting.db
    .selectFrom('interventionEvents as event')
    .leftJoin('interventionEventValues as kept', (join) =>
      join.on('kept.interventionId', '=', id).onRef('kept.eventId', '=', 'event.id'),
    )
    .leftJoin('users', 'users.id', 'event.userId')
    .selectAll('event')
    .select(['kept.note', 'kept.changes', 'users.name as userName'])
    .where('event.interventionId', '=', id)
    .$castTo<TimelineEvent>();
  return readPage(events, { limit: 500, ...paging }, ['event.at', 'event.seq']);
}
