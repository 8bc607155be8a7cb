import { found } from '@aplomb/domain/api/problem';
import { inZone, toDay } from '@aplomb/domain/time/calendar';
import type { Tenant } from '@aplomb/server/db/tenant';
import { createEquipment } from '@aplomb/server/features/equipment/equipment';
import { roux } from './firms';

type Entry = [
  customer: string,
  kind: string,
  make: string,
  model: string,
  location: string,
  ageInMonths: number,
];

// Every make is invented.
const entries: Entry[] = [
  ['Fournil des Lilas', 'water_heater', 'Aquilon', 'Stéa 150', 'Behind the oven', 14],
  ['Fournil des Lilas', 'boiler', 'Calora', 'Condens 25', 'Back room', 58],
  ['Fournil des Lilas', 'electrical_board', 'Voltéo', 'T39', 'Shop entrance', 96],
  ['Hôtel du Canal', 'boiler', 'Calora', 'Pro 70', 'Boiler room', 41],
  ['Hôtel du Canal', 'air_conditioner', 'Boréal', 'Multi 4', 'Roof terrace', 20],
  ['Hôtel du Canal', 'emergency_lighting', 'Lumis', 'Évac 45', 'Stairs and corridors', 33],
  ['Résidence Voltaire', 'gas_meter', 'Métris', 'G16', 'Courtyard cabinet', 110],
  ['Résidence Voltaire', 'lift_pump', 'Hydrane', 'R200', 'Second basement', 27],
  ['Cabinet Aubry', 'boiler', 'Thermys', 'Duo 24', 'Kitchen', 75],
  ['Crèche Parmentier', 'ventilation_unit', 'Zéphyr', 'DF 450', 'Loft', 18],
  ['SCI Bastille', 'door', 'Bastion', 'Trois Points', 'Street door', 9],
  ['Librairie Amelot', 'shutter', 'Rollis', 'M40', 'Shop front', 64],
  ['Clinique Bel-Air', 'heat_pump', 'Boréal', 'Aéro 16', 'Rear yard', 11],
  ['Brasserie Ledru', 'grease_trap', 'Hydrane', 'BG 500', 'Cellar', 47],
  ['Hélène Lefèvre', 'boiler', 'Thermys', 'Éco 20', 'Bathroom cupboard', 131],
  ['Karim Benali', 'water_heater', 'Aquilon', 'Plat 80', 'Hall cupboard', 5],
];

const WARRANTY_YEARS = 2;

export async function siteIdOf({ db }: Tenant, customer: string): Promise<string> {
  const site = await db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .select('sites.id')
    .where('customers.name', '=', customer)
    .executeTakeFirst();
  return found(site).id;
}

export async function seedEquipment(tenant: Tenant): Promise<void> {
  if (tenant.company.id !== roux.id) return;
  for (const [index, [customer, kind, make, model, location, months]] of entries.entries()) {
    const fitted = inZone(tenant.now, tenant.company.timeZone).minus({ months, days: index * 3 });
    await createEquipment(tenant, {
      siteId: await siteIdOf(tenant, customer),
      kind,
      make,
      model,
      location,
      serial: `${make[0]}${fitted.toFormat('yyMM')}-${40_217 + index * 613}`,
      fittedOn: toDay(fitted),
      warrantyUntil: toDay(fitted.plus({ years: WARRANTY_YEARS })),
    });
  }
}
