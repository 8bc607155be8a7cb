import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import type { Tenant } from '@aplomb/server/db/tenant';
import { warnOfExpiries } from '@aplomb/server/features/registers/due';
import { enqueue } from '@aplomb/server/queue/task';

const instruments: [name: string, serial: string, daysLeft: number][] = [
  ['Insulation tester', 'IT-0457', -6],
  ['Flue gas analyser', 'FA-3301', 10],
  ['Pressure gauge', 'PG-2210', 158],
  ['Gas leak detector', 'GD-1184', 231],
  ['Refrigerant scale', 'RS-0062', 302],
];

const qualifications: [process: string, standard: string, daysLeft: number][] = [
  ['Polyethylene electrofusion', 'ATG B.527-9', 24],
  ['Copper brazing', 'ATG B.540-9', 512],
  ['Oxy-acetylene welding, steel', 'EN ISO 9606-1', 730],
];

export async function seedRegisters(tenant: Tenant): Promise<void> {
  const { db, now, company } = tenant;
  const inDays = (days: number): string => addDays(dayOf(now, company.timeZone), days);

  for (const [name, serial, daysLeft] of instruments) {
    const { id } = await db
      .insertInto('instruments')
      .values({
        name,
        serial,
        lastCalibration: inDays(daysLeft - 365),
        nextCalibration: inDays(daysLeft),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const yearly = [0, 365, 730].map((ago) => ({
      instrumentId: id,
      calibratedOn: inDays(daysLeft - ago - 365),
      validUntil: inDays(daysLeft - ago),
    }));
    await db.insertInto('calibrations').values(yearly).execute();
  }

  const crew = await db
    .selectFrom('users')
    .select(['id', 'skills'])
    .where('worksInField', '=', true)
    .execute();
  for (const [turn, { id, skills }] of crew.entries()) {
    const model = turn % 2 ? 'Electric van' : 'Long panel van';
    await db
      .insertInto('vehicles')
      .values({
        plate: `ZZ-${204 + turn * 117}-AR`,
        model,
        assignedUserId: id,
        nextInspection: inDays(19 + turn * 97),
        mileage: 84_210 - turn * 11_930,
      })
      .execute();
    if (!skills.includes('welding')) continue;
    await db
      .insertInto('welderQualifications')
      .values(
        qualifications.map(([process, standard, daysLeft]) => ({
          userId: id,
          process,
          standard,
          validUntil: inDays(daysLeft),
        })),
      )
      .execute();
  }
  await enqueue(tenant, warnOfExpiries, null);
}
