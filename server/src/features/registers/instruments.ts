import { fieldProblem } from '@aplomb/domain/api/problem';
import { instrumentEndpoints } from '@aplomb/domain/registers/endpoints';
import type { Instrument, NewInstrument } from '@aplomb/domain/registers/entries';
import { both } from '@aplomb/domain/text/localized';
import { readPage } from '../../db/paging';
import type { Tenant } from '../../db/tenant';
import { type Route, route } from '../../http/route';
import { selectJobs } from '../interventions/queries';
import { listInstruments, readEntry } from './queries';

function checkDates({ lastCalibration, nextCalibration }: NewInstrument): void {
  if (nextCalibration >= lastCalibration) return;
  throw fieldProblem(
    'calibration_order',
    'nextCalibration',
    both(
      'The next calibration must follow the last.',
      'Le prochain étalonnage doit suivre le dernier.',
    ),
  );
}

/** A later date adds to the instrument's calibrations. An earlier one corrects the latest. */
async function keepCalibration(tenant: Tenant, { id }: { id: string }): Promise<Instrument> {
  const { db } = tenant;
  const instrument = await readEntry(tenant, listInstruments, { id });
  const { lastCalibration: calibratedOn, nextCalibration: validUntil } = instrument;
  await db
    .deleteFrom('calibrations')
    .where('instrumentId', '=', id)
    .where('calibratedOn', '>', calibratedOn)
    .where(
      'calibratedOn',
      '=',
      db
        .selectFrom('calibrations')
        .select((eb) => eb.fn.max('calibratedOn').as('latest'))
        .where('instrumentId', '=', id),
    )
    .execute();
  await db
    .insertInto('calibrations')
    .values({ instrumentId: id, calibratedOn, validUntil })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'instrumentId', 'calibratedOn']).doUpdateSet({ validUntil }),
    )
    .execute();
  return instrument;
}

export const instrumentRoutes: Route[] = [
  route(instrumentEndpoints.list, listInstruments),
  route(instrumentEndpoints.read, (acting, input) => readEntry(acting, listInstruments, input)),
  route(instrumentEndpoints.create, async (acting, input) => {
    checkDates(input);
    return keepCalibration(
      acting,
      await acting.db
        .insertInto('instruments')
        .values(input)
        .returning('id')
        .executeTakeFirstOrThrow(),
    );
  }),
  route(instrumentEndpoints.update, async (acting, changes) => {
    checkDates({ ...(await readEntry(acting, listInstruments, changes)), ...changes });
    await acting.db.updateTable('instruments').set(changes).where('id', '=', changes.id).execute();
    return keepCalibration(acting, changes);
  }),
  route(instrumentEndpoints.calibrations, ({ db }, { id, ...paging }) =>
    readPage(
      db.selectFrom('calibrations').selectAll().where('instrumentId', '=', id),
      paging,
      ['calibratedOn'],
      'desc',
    ),
  ),
  route(instrumentEndpoints.jobs, ({ db }, { id, ...paging }) => {
    const uses = db
      .selectFrom('jobChecklists')
      .select('interventionId')
      .where('instrumentId', '=', id);
    return readPage(selectJobs(db).where('id', 'in', uses), paging, ['createdAt', 'id'], 'desc');
  }),
];
