import {
  countDueEntries,
  qualificationEndpoints,
  vehicleEndpoints,
} from '@aplomb/domain/registers/endpoints';
import { type Route, route } from '../../http/route';
import type { Feature } from '../feature';
import { discardLooseCertificates, takeCertificate } from './certificates';
import { dueEntries, warnOfExpiries } from './due';
import { instrumentRoutes } from './instruments';
import { listQualifications, listVehicles, readEntry } from './queries';

const qualificationRoutes: Route[] = [
  route(qualificationEndpoints.list, listQualifications),
  route(qualificationEndpoints.read, (acting, input) =>
    readEntry(acting, listQualifications, input),
  ),
  route(qualificationEndpoints.create, async (acting, input) => {
    await takeCertificate(acting, input);
    const added = await acting.db
      .insertInto('welderQualifications')
      .values(input)
      .returning('id')
      .executeTakeFirstOrThrow();
    return readEntry(acting, listQualifications, added);
  }),
  route(qualificationEndpoints.update, async (acting, changes) => {
    await takeCertificate(acting, changes);
    await acting.db
      .updateTable('welderQualifications')
      .set(changes)
      .where('id', '=', changes.id)
      .execute();
    await discardLooseCertificates(acting);
    return readEntry(acting, listQualifications, changes);
  }),
  route(qualificationEndpoints.remove, async (acting, { id }) => {
    await readEntry(acting, listQualifications, { id });
    await acting.db.deleteFrom('welderQualifications').where('id', '=', id).execute();
    await discardLooseCertificates(acting);
    return {};
  }),
];

const vehicleRoutes: Route[] = [
  route(vehicleEndpoints.list, listVehicles),
  route(vehicleEndpoints.read, (acting, input) => readEntry(acting, listVehicles, input)),
  route(vehicleEndpoints.create, async (acting, input) => {
    const added = await acting.db
      .insertInto('vehicles')
      .values(input)
      .returning('id')
      .executeTakeFirstOrThrow();
    return readEntry(acting, listVehicles, added);
  }),
  route(vehicleEndpoints.update, async (acting, changes) => {
    await acting.db.updateTable('vehicles').set(changes).where('id', '=', changes.id).execute();
    return readEntry(acting, listVehicles, changes);
  }),
  route(vehicleEndpoints.remove, async (acting, { id }) => {
    await readEntry(acting, listVehicles, { id });
    await acting.db.deleteFrom('vehicles').where('id', '=', id).execute();
    return {};
  }),
];

export const registers: Feature = {
  routes: [
    ...qualificationRoutes,
    ...instrumentRoutes,
    ...vehicleRoutes,
    route(countDueEntries, async (acting) => ({ count: (await dueEntries(acting)).length })),
  ],
  tasks: [warnOfExpiries],
};
