import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick, yearly } from './define';

const split = reading('air_split', 'Air temperature difference', 'Écart reprise-soufflage', '°C', {
  min: 8,
});
const condensate = check(
  'condensate',
  'Condensate drains freely',
  'Les condensats s’évacuent bien',
);
const tight = check(
  'refrigerant_tight',
  'No refrigerant leak detected',
  'Aucune fuite de fluide détectée',
);
const refrigerant = choice('refrigerant', 'Refrigerant', 'Fluide frigorigène', {
  r32: ['R32', 'R32'],
  r410a: ['R410A', 'R410A'],
  r290: ['R290', 'R290'],
  other: ['Other', 'Autre'],
});
const form = note('cerfa', 'Number of form Cerfa 15497', 'Numéro de la fiche Cerfa 15497');

export const airConditioning = defineTrade('air_conditioning', {
  icon: 'snowflake',
  color: 'blue',
  skills: { refrigerants: both('Refrigerant handling', 'Fluides frigorigènes') },
  checklists: {
    'AC-SERVICE': {
      names: both('Air conditioner or heat pump', 'Climatiseur ou pompe à chaleur'),
      items: [
        tick('filters', 'Filters and coils cleaned', 'Filtres et échangeurs nettoyés'),
        condensate,
        check(
          'outdoor_unit',
          'Outdoor unit is clear and firmly fixed',
          'Unité extérieure dégagée et bien fixée',
        ),
        check('lagging', 'Pipe insulation is sound', 'Calorifuge des liaisons en bon état'),
        check('terminals', 'Electrical terminals are tight', 'Connexions électriques serrées'),
        split,
        reading('running_current', 'Running current', 'Intensité absorbée', 'A'),
      ],
    },
    REFRIGERANT: {
      names: both('Refrigerant circuit', 'Circuit frigorifique'),
      items: [
        refrigerant,
        reading('nominal_charge', 'Charge on the plate', 'Charge indiquée sur la plaque', 'kg'),
        tight,
        reading('refrigerant_recovered', 'Recovered', 'Quantité récupérée', 'kg'),
        reading('refrigerant_added', 'Added', 'Quantité chargée', 'kg'),
        form,
      ],
    },
    'AC-START': {
      names: both('Commissioning', 'Mise en service'),
      items: [
        check('nitrogen', 'Pressure holds under nitrogen', 'Pression stable sous azote'),
        reading('vacuum', 'Vacuum reached', 'Vide atteint', 'mbar', { max: 2.7 }),
        refrigerant,
        tight,
        condensate,
        split,
        form,
      ],
    },
  },
  parts: [
    part('r32', 'Refrigerant R32', 'Fluide R32', '65.00', 'kg'),
    part('nitrogen', 'Nitrogen test', 'Épreuve à l’azote', '30.00', 'flat'),
    part('coil_cleaner', 'Coil cleaner', 'Nettoyant pour échangeur', '18.00', 'l'),
    part('ac_filter', 'Indoor unit filter', 'Filtre d’unité intérieure', '22.00'),
    part('condensate_pump', 'Condensate pump', 'Pompe à condensats', '95.00'),
    part('line_set', 'Insulated line set', 'Liaison frigorifique isolée', '19.00', 'm'),
    part('glycol', 'Glycol', 'Glycol', '7.00', 'l'),
  ],
  jobTypes: {
    ac_service: {
      names: both('Air conditioner service', 'Entretien de climatiseur'),
      minutes: 75,
      checklist: 'AC-SERVICE',
      required: true,
      repeat: { every: 2, unit: 'years' },
      parts: ['coil_cleaner', 'ac_filter', 'condensate_pump'],
      phrases: [
        both(
          'Cleaned and disinfected the filters, coils and tray.',
          'Filtres, échangeurs et bac nettoyés et désinfectés.',
        ),
        both('Tested in cooling and in heating.', 'Essais faits en froid et en chaud.'),
      ],
    },
    heat_pump_service: {
      names: both('Heat pump service', 'Entretien de pompe à chaleur'),
      minutes: 90,
      checklist: 'AC-SERVICE',
      required: true,
      repeat: { every: 2, unit: 'years' },
      parts: ['coil_cleaner', 'glycol'],
      phrases: [
        both(
          'Cleaned the outdoor unit and the water filter.',
          'Unité extérieure et filtre à tamis nettoyés.',
        ),
        both('Adjusted the heating curve.', 'Loi d’eau ajustée.'),
      ],
    },
    refrigerant_leak_check: {
      names: both('Refrigerant leak check', 'Contrôle d’étanchéité frigorifique'),
      minutes: 60,
      skills: ['refrigerants'],
      checklist: 'REFRIGERANT',
      required: true,
      repeat: yearly,
      parts: ['nitrogen'],
      phrases: [
        both('Checked every joint with the detector.', 'Tous les raccords contrôlés au détecteur.'),
        both('Renewed the inspection label.', 'Vignette de contrôle renouvelée.'),
      ],
    },
    ac_commissioning: {
      names: both('Commissioning', 'Mise en service'),
      minutes: 150,
      skills: ['refrigerants'],
      checklist: 'AC-START',
      required: true,
      parts: ['nitrogen', 'line_set', 'r32'],
      phrases: [
        both(
          'Pressure-tested, evacuated and started the system.',
          'Épreuve, tirage au vide et mise en route faits.',
        ),
        both('Showed the customer the controls.', 'Commandes expliquées au client.'),
      ],
    },
    refrigerant_recharge: {
      names: both('Leak repair and recharge', 'Réparation de fuite et recharge'),
      minutes: 150,
      skills: ['refrigerants'],
      checklist: 'REFRIGERANT',
      required: true,
      parts: ['r32', 'nitrogen'],
      phrases: [
        both(
          'Recovered the refrigerant and repaired the leak.',
          'Fluide récupéré et fuite réparée.',
        ),
        both(
          'Weighed in the charge shown on the plate.',
          'Charge refaite à la balance, selon la plaque.',
        ),
      ],
    },
  },
});
