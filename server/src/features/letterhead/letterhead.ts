import {
  type Letterhead,
  type LetterheadChanges,
  plainLetterhead,
} from '@aplomb/domain/reports/letterhead';
import type { Acting, Tenant } from '../../db/tenant';
import { attachFile } from '../files/access';

export async function readLetterhead({ db }: Tenant): Promise<Letterhead> {
  return (await db.selectFrom('letterheads').selectAll().executeTakeFirst()) ?? plainLetterhead;
}

export async function changeLetterhead(
  acting: Acting,
  changes: LetterheadChanges,
): Promise<Letterhead> {
  if (changes.logoKey)
    await attachFile(acting, changes.logoKey, ['image'], { audience: 'company' });
  return acting.db
    .insertInto('letterheads')
    .values({ ...plainLetterhead, ...changes })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ companyId: acting.company.id, ...changes }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
