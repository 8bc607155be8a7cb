import { awaitedStatuses } from '@aplomb/domain/billing/standing';
import { type Holdings, privacyEndpoints } from '@aplomb/domain/privacy/endpoints';
import { dayOf } from '@aplomb/domain/time/calendar';
import { found } from '@aplomb/domain/api/problem';
import { sql } from 'kysely';
import { auditAct } from '../../db/audit';
import type { Tenant } from '../../db/tenant';
import { route, slowRoute } from '../../http/route';
import { awaitsInvoice } from '../billing/jobLink';
import { readCustomer } from '../customers/queries';
import type { Feature } from '../feature';
import { anonymiseUser, deleteTraces } from './anonymiseUser';
import { archive } from './archive';
import { rowsAbout } from './customerRows';
import { eraseCustomer } from './eraseCustomer';

async function countHoldings({ db }: Tenant, { id }: { id: string }): Promise<Holdings> {
  const { rows } = await sql<Holdings>`
    with jobs as (select * from interventions where customer_id = ${id}),
      invoices as (select status from documents where customer_id = ${id} and kind = 'invoice')
    select
      (select count(*) from sites where customer_id = customers.id) as sites,
      (select count(*) from jobs) as jobs,
      (select count(*) from jobs where status not in ('completed', 'cancelled')) as open_jobs,
      (select count(*) from jobs where ${awaitsInvoice}) as unbilled_jobs,
      (select count(*) from files where intervention_id in (select id from jobs)) as files,
      (select count(*) from invoices where status <> 'draft') as invoices,
      (select count(*) from invoices where status = any(${awaitedStatuses})) as unpaid_invoices
    from customers where id = ${id}`.execute(db);
  return found(rows[0]);
}

export const privacy: Feature = {
  routes: [
    route(privacyEndpoints.holdings, countHoldings),
    route(privacyEndpoints.eraseCustomer, eraseCustomer),
    route(privacyEndpoints.anonymiseUser, anonymiseUser),
    slowRoute(privacyEndpoints.exportCustomer, (visit, { id }) =>
      visit.transact(async (acting) => {
        const { name } = await readCustomer(acting, id);
        await auditAct(acting, 'export', 'customer', id);
        return archive(visit, `${name}.zip`, rowsAbout(id));
      }),
    ),
    slowRoute(privacyEndpoints.exportCompany, (visit) =>
      visit.transact(async (acting) => {
        const { company, now } = acting;
        await auditAct(acting, 'export', 'company', company.id);
        return archive(
          visit,
          `${company.name} ${dayOf(now, company.timeZone)}.zip`,
          () => sql`true`,
        );
      }),
    ),
  ],
  tasks: [deleteTraces],
};
