import { both } from '../../text/localized';
import { check, defineTrade, part, reading, tick, yearly } from './define';

const flows = [
  reading('kitchen_flow', 'Kitchen air flow', 'Débit en cuisine', 'm³/h', { min: 45 }),
  reading('bathroom_flow', 'Bathroom air flow', 'Débit en salle de bains', 'm³/h', { min: 15 }),
  reading('toilet_flow', 'Toilet air flow', 'Débit aux WC', 'm³/h', { min: 15 }),
];
const inlets = check('inlets', 'Air inlets are clear', 'Entrées d’air dégagées');

export const ventilation = defineTrade('ventilation', {
  icon: 'fan',
  color: 'cyan',
  checklists: {
    VENTILATION: {
      names: both('Mechanical ventilation', 'Ventilation mécanique'),
      items: [
        tick('cleaned', 'Fan and vents cleaned', 'Turbine et bouches nettoyées'),
        check('fan', 'Fan runs with no noise or vibration', 'Moteur sans bruit ni vibration'),
        check('ducts', 'Ducts are joined and not crushed', 'Gaines raccordées et non écrasées'),
        inlets,
        ...flows,
      ],
    },
    'AIR-FLOW': {
      names: both('Air flows', 'Débits d’air'),
      items: [
        ...flows,
        inlets,
        check('undercuts', 'Air passes under the doors', 'Portes détalonnées'),
        reading('humidity', 'Indoor humidity', 'Humidité intérieure', '%', { min: 30, max: 65 }),
        check('mould', 'No mould or condensation', 'Ni moisissure ni condensation'),
      ],
    },
  },
  parts: [
    part('extract_unit', 'Extract unit', 'Caisson de VMC', '165.00'),
    part('extract_vent', 'Extract vent', 'Bouche d’extraction', '26.00'),
    part('air_inlet', 'Window air inlet', 'Entrée d’air', '14.00'),
    part('duct', 'Insulated duct, 125 mm', 'Gaine isolée Ø 125', '6.80', 'm'),
    part('filter_set', 'Heat recovery filter set', 'Jeu de filtres double flux', '48.00'),
  ],
  jobTypes: {
    ventilation_service: {
      names: both('Ventilation service', 'Entretien de VMC'),
      minutes: 60,
      checklist: 'VENTILATION',
      required: true,
      repeat: yearly,
      parts: ['filter_set', 'extract_vent'],
      phrases: [
        both(
          'Cleaned the fan, vents and air inlets.',
          'Turbine, bouches et entrées d’air nettoyées.',
        ),
        both('Never block the air inlets.', 'Ne jamais obstruer les entrées d’air.'),
      ],
    },
    fan_replacement: {
      names: both('Fan replacement', 'Remplacement de caisson'),
      minutes: 120,
      checklist: 'VENTILATION',
      parts: ['extract_unit', 'duct'],
      phrases: [
        both(
          'Replaced the unit and reconnected the ducts.',
          'Caisson remplacé et gaines raccordées.',
        ),
        both('Checked the draw at every vent.', 'Aspiration vérifiée à chaque bouche.'),
      ],
    },
    duct_cleaning: {
      names: both('Duct cleaning', 'Nettoyage de gaines'),
      minutes: 150,
      checklist: 'VENTILATION',
      repeat: { every: 3, unit: 'years' },
      parts: ['duct', 'sundries'],
      phrases: [
        both('Brushed and vacuumed the ducts.', 'Gaines brossées et aspirées.'),
        both('Replaced a crushed length of duct.', 'Tronçon de gaine écrasé remplacé.'),
      ],
    },
    air_flow_survey: {
      names: both('Air flow survey', 'Mesure des débits'),
      minutes: 60,
      checklist: 'AIR-FLOW',
      required: true,
      parts: ['extract_vent', 'air_inlet'],
      phrases: [
        both(
          'Measured and balanced the flow in each room.',
          'Débits mesurés et équilibrés dans chaque pièce.',
        ),
        both('More air inlets are needed.', 'Des entrées d’air sont à ajouter.'),
      ],
    },
  },
});
