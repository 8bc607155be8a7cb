import { inZone } from '@aplomb/domain/time/calendar';
import type { Tenant } from './tenant';

/** The next `PREFIX-YYYY-NNNN`. The counter stays locked until commit, so numbers have no gaps. */
export async function nextNumber({ db, company, now }: Tenant, prefix: string): Promise<string> {
  const { year } = inZone(now, company.timeZone);
  const { last } = await db
    .insertInto('counters')
    .values({ prefix, year, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'prefix', 'year'])
        .doUpdateSet({ last: (eb) => eb('counters.last', '+', 1) }),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return `${prefix}-${year}-${String(last).padStart(4, '0')}`;
}
