import type { InstrumentChoice } from '@aplomb/domain/checklists/checklist';
import type { Tenant } from '../../db/tenant';

interface Qualification {
  process: string;
  standard: string;
  validUntil: string;
}

/** The welding qualifications that someone held on a day. */
export function qualificationsOn(
  { db }: Tenant,
  userId: string,
  day: string,
): Promise<Qualification[]> {
  return db
    .selectFrom('welderQualifications')
    .select(['process', 'standard', 'validUntil'])
    .where('userId', '=', userId)
    .where('validUntil', '>=', day)
    .orderBy('process')
    .execute();
}

/** An instrument with the calibration in force on a day, or else as the technician named it. */
export async function instrumentOn(
  { db }: Tenant,
  named: InstrumentChoice,
  day: string,
): Promise<InstrumentChoice> {
  const calibration = await db
    .selectFrom('calibrations')
    .select(['calibratedOn as lastCalibration', 'validUntil as nextCalibration'])
    .where('instrumentId', '=', named.id)
    .where('calibratedOn', '<=', day)
    .orderBy('calibratedOn', 'desc')
    .executeTakeFirst();
  return { ...named, ...calibration };
}
