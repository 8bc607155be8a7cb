import { LABOUR_CODE, TRAVEL_CODE } from '../../materials/priceList';
import { airConditioning } from './airConditioning';
import { type Entries, part } from './define';
import { drains } from './drains';
import { electrical } from './electrical';
import { gas } from './gas';
import { glazing } from './glazing';
import { heating } from './heating';
import { homeServices } from './homeServices';
import { locksmith } from './locksmith';
import { maintenance } from './maintenance';
import { plumbing } from './plumbing';
import { roofing } from './roofing';
import { troubleshooting } from './troubleshooting';
import { ventilation } from './ventilation';

const sheets = [
  plumbing,
  gas,
  drains,
  electrical,
  heating,
  airConditioning,
  ventilation,
  locksmith,
  glazing,
  roofing,
  troubleshooting,
  maintenance,
  homeServices,
];

/** What every firm starts with. Jobs refer to these codes, so none is ever renamed or removed. */
export const builtIn: Entries = {
  trades: sheets.flatMap(({ trades }) => trades),
  jobTypes: sheets.flatMap(({ jobTypes }) => jobTypes),
  checklists: sheets.flatMap(({ checklists }) => checklists),
  prices: [
    part(LABOUR_CODE, 'Labour', 'Main-d’œuvre', '55.00', 'h'),
    part(TRAVEL_CODE, 'Travel', 'Déplacement', '35.00', 'flat'),
    part('sundries', 'Small supplies', 'Petites fournitures', '8.00', 'flat'),
    part('disposal', 'Waste disposal', 'Évacuation des déchets', '25.00', 'flat'),
    ...sheets.flatMap(({ prices }) => prices),
  ],
};
