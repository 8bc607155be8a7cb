import type { Break } from '@aplomb/domain/presence/breaks';
import { addMinutes, type Span } from '@aplomb/domain/time/calendar';
import type { Tenant } from '../../db/tenant';

const LONGEST_DAY_MIN = 25 * 60;

/** Everyone's breaks that may touch the span. No break outlasts its day, which bounds the scan. */
export function breaksWithin({ db }: Tenant, span: Span): Promise<Break[]> {
  return db
    .selectFrom('breaks')
    .select(['id', 'userId', 'start', 'end'])
    .where('start', '>', addMinutes(span.start, -LONGEST_DAY_MIN))
    .where('start', '<', span.end)
    .orderBy('start')
    .execute();
}
