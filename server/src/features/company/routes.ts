import { companyEndpoints } from '@aplomb/domain/company/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readCompany } from './queries';

export const company: Feature = {
  routes: [
    route(companyEndpoints.read, readCompany),
    route(companyEndpoints.update, (acting, changes) =>
      acting.db
        .updateTable('companies')
        .set({ name: acting.company.name, ...changes })
        .returningAll()
        .executeTakeFirstOrThrow(),
    ),
  ],
};
