import { addDays, atTime, dayOf } from '@aplomb/domain/time/calendar';
import { inCompany } from '@aplomb/server/db/tenant';
import { createJob } from '@aplomb/server/features/interventions/create';
import type { Services } from '@aplomb/server/services/services';

export function fillPlan(services: Services, companyId: string): Promise<void> {
  return inCompany(services, { companyId }, async (tenant) => {
    const { db, now, company } = tenant;
    if (
      await db
        .selectFrom('interventions')
        .select('id')
        .where('plannedStart', '>', now)
        .executeTakeFirst()
    )
      return;
    const sites = await db.selectFrom('sites').select('id').execute();
    const crew = await db
      .selectFrom('users')
      .select(['id', 'skills'])
      .where('worksInField', '=', true)
      .execute();
    let turn = 0;
    for (const ahead of [0, 1, 2]) {
      for (const { id, skills } of crew) {
        for (const time of ['08:30', '11:00', '14:00', '16:00']) {
          const trades = skills.filter((skill) => skill !== 'welding');
          const plannedStart = atTime(
            addDays(dayOf(now, company.timeZone), ahead),
            time,
            company.timeZone,
          );
          await createJob(tenant, {
            siteId: sites[turn % sites.length]?.id ?? '',
            type: trades[turn++ % trades.length] ?? '',
            technicianId: id,
            plannedStart,
            durationMin: 90,
          });
        }
      }
    }
  });
}
