import { type Break, spanTaken } from '@aplomb/domain/presence/breaks';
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

export async function breaksTaken(
  tenant: Tenant,
  userId: string | null,
  span: Span,
): Promise<Span[]> {
  return (await breaksWithin(tenant, span))
    .filter((pause) => pause.userId === userId)
    .map((pause) => spanTaken(pause, span.end, tenant.company.timeZone));
}
