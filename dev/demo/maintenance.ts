import { found } from '@aplomb/domain/api/problem';
import { addDays, dayOf, mondayOf } from '@aplomb/domain/time/calendar';
import type { Tenant } from '@aplomb/server/db/tenant';
import { equipmentAt } from '@aplomb/server/features/equipment/equipment';
import { createPlan } from '@aplomb/server/features/maintenance/plans';
import { readCatalogue } from '@aplomb/server/features/trades/catalogue';
import { siteIdOf } from './equipment';
import { roux } from './firms';

interface Entry {
  customer: string;
  jobType: string;
  /** Counted from next Monday. */ inDays: number;
  kind?: string;
  technician?: string;
  time?: string;
}

const entries: Entry[] = [
  {
    customer: 'Résidence Voltaire',
    jobType: 'gas_meter_inspection',
    inDays: 120,
    kind: 'gas_meter',
  },
  { customer: 'Clinique Bel-Air', jobType: 'heat_pump_service', inDays: 86, kind: 'heat_pump' },
  { customer: 'Fournil des Lilas', jobType: 'boiler_service', inDays: 63, kind: 'boiler' },
  {
    customer: 'Hôtel du Canal',
    jobType: 'emergency_lighting',
    inDays: 44,
    kind: 'emergency_lighting',
  },
  { customer: 'Brasserie Ledru', jobType: 'grease_trap', inDays: 15, kind: 'grease_trap' },
  { customer: 'Hélène Lefèvre', jobType: 'boiler_service', inDays: 9, kind: 'boiler' },
  {
    customer: 'Syndic Nation',
    jobType: 'building_round',
    inDays: 36,
    technician: 'Lucie Garnier',
    time: '08:00',
  },
];

export async function seedMaintenance(tenant: Tenant): Promise<void> {
  if (tenant.company.id !== roux.id) return;
  const { jobTypes } = await readCatalogue(tenant);
  const staff = await tenant.db.selectFrom('users').select(['id', 'name']).execute();
  const monday = addDays(mondayOf(dayOf(tenant.now, tenant.company.timeZone)), 7);
  for (const { customer, jobType, inDays, kind, technician, time } of entries) {
    const siteId = await siteIdOf(tenant, customer);
    await createPlan(tenant, {
      ...found(jobTypes.get(jobType)?.repeat),
      siteId,
      jobType,
      time,
      startsOn: addDays(monday, inDays),
      equipmentId: (await equipmentAt(tenant, siteId)).find((piece) => piece.kind === kind)?.id,
      technicianId: staff.find(({ name }) => name === technician)?.id,
    });
  }
}
