import { dotted } from '../text/dotted';
import { both, type Language, type Localized } from '../text/localized';
import type { Equipment } from './equipment';

export const equipmentKinds = new Map<string, Localized>([
  ['boiler', both('Boiler', 'Chaudière')],
  ['water_heater', both('Water heater', 'Chauffe-eau')],
  ['water_softener', both('Water softener', 'Adoucisseur')],
  ['gas_meter', both('Gas meter', 'Compteur gaz')],
  ['heat_pump', both('Heat pump', 'Pompe à chaleur')],
  ['air_conditioner', both('Air conditioner', 'Climatiseur')],
  ['ventilation_unit', both('Ventilation unit', 'Caisson de VMC')],
  ['electrical_board', both('Electrical board', 'Tableau électrique')],
  ['car_charger', both('Car charger', 'Borne de recharge')],
  ['lift_pump', both('Lift pump', 'Pompe de relevage')],
  ['grease_trap', both('Grease trap', 'Bac à graisse')],
  ['door', both('Door or lock', 'Porte ou serrure')],
  ['shutter', both('Roller shutter', 'Volet ou rideau roulant')],
  ['smoke_alarm', both('Smoke alarm', 'Détecteur de fumée')],
  ['emergency_lighting', both('Emergency lighting', 'Éclairage de sécurité')],
]);

function equipmentKindName(kind: string, language: Language): string {
  return equipmentKinds.get(kind)?.[language] ?? kind;
}

/** “Boiler · Calora Condens 25” */
export function equipmentName(
  { kind, make, model }: Pick<Equipment, 'kind' | 'make' | 'model'>,
  language: Language,
): string {
  return dotted(equipmentKindName(kind, language), `${make} ${model}`.trim());
}
