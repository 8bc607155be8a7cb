import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick } from './define';

const provedDead = tick(
  'proved_dead',
  'Isolated and proved dead before work',
  'Consignation et absence de tension vérifiée',
);
const voltage = reading('voltage', 'Supply voltage', 'Tension d’alimentation', 'V', {
  min: 207,
  max: 253,
});
const earth = reading('earth', 'Earth resistance', 'Résistance de terre', 'Ω', { max: 100 });
const continuity = reading(
  'continuity',
  'Protective conductor',
  'Continuité du conducteur de protection',
  'Ω',
  { max: 2, maxExcluded: true },
);
const insulation = reading('insulation', 'Insulation resistance', 'Résistance d’isolement', 'MΩ', {
  min: 0.5,
});
const tripCurrent = reading(
  'rcd_current',
  '30 mA device trips at',
  'Seuil du différentiel 30 mA',
  'mA',
  { min: 15, max: 30 },
);
const tripTime = reading('rcd_time', 'Tripping time', 'Temps de déclenchement', 'ms', { max: 300 });
const rating = check('rating', 'Breakers match the cable sizes', 'Calibres adaptés aux sections');
const liveParts = {
  ...check('live_parts', 'No live part can be touched', 'Aucune partie sous tension accessible'),
  dangerAdvice: both(
    'Switch off and lock the circuit, label it and tell the occupant not to use it.',
    'Coupez et condamnez le circuit, étiquetez-le et demandez à l’occupant de ne pas l’utiliser.',
  ),
};

export const electrical = defineTrade('electrical', {
  icon: 'zap',
  color: 'brown',
  skills: { ev_charging: both('Car chargers', 'Bornes de recharge') },
  checklists: {
    'ELEC-FAULT': {
      names: both('Electrical fault', 'Panne électrique'),
      items: [
        provedDead,
        choice('fault', 'Kind of fault', 'Nature du défaut', {
          short: ['Short circuit', 'Court-circuit'],
          leakage: ['Earth leakage', 'Défaut d’isolement'],
          overload: ['Overload', 'Surcharge'],
          loose: ['Loose connection', 'Connexion desserrée'],
          appliance: ['Faulty appliance', 'Appareil défectueux'],
        }),
        note('circuit', 'Circuit concerned', 'Circuit concerné'),
        voltage,
        insulation,
        liveParts,
      ],
    },
    CIRCUIT: {
      names: both('Circuit tests', 'Essais du circuit'),
      items: [
        provedDead,
        rating,
        continuity,
        insulation,
        check(
          'rcd_button',
          '30 mA device trips on its test button',
          'Le différentiel 30 mA déclenche au bouton test',
        ),
      ],
    },
    'ELEC-SAFETY': {
      names: both('Electrical safety', 'Sécurité électrique'),
      items: [
        check('main_switch', 'Main switch is easy to reach', 'Coupure générale accessible'),
        voltage,
        earth,
        continuity,
        insulation,
        tripCurrent,
        tripTime,
        rating,
        check(
          'bathroom',
          'Bathroom is bonded, its zones respected',
          'Salle d’eau : liaison et volumes respectés',
        ),
        liveParts,
        check('labels', 'Circuits are labelled', 'Circuits repérés'),
      ],
    },
    CHARGER: {
      names: both('Car charger', 'Borne de recharge'),
      items: [
        check(
          'own_circuit',
          'Charger has its own circuit and 30 mA device',
          'Circuit et différentiel 30 mA dédiés',
        ),
        rating,
        earth,
        tripCurrent,
        reading('charging_current', 'Charging current set', 'Intensité de charge réglée', 'A', {
          min: 6,
          max: 32,
        }),
        check(
          'test_charge',
          'Test charge starts and stops',
          'La charge d’essai démarre et s’arrête',
        ),
      ],
    },
  },
  parts: [
    part('breaker', 'Circuit breaker, 16 or 20 A', 'Disjoncteur 16 ou 20 A', '12.50'),
    part('rcd', '30 mA residual current device', 'Interrupteur différentiel 30 mA', '58.00'),
    part('consumer_unit', 'Board, 3 rows', 'Tableau 3 rangées', '96.00'),
    part('cable', 'Cable, 3 × 2.5 mm²', 'Câble 3G2,5', '1.90', 'm'),
    part('heavy_cable', 'Cable, 3 × 10 mm²', 'Câble 3G10', '7.40', 'm'),
    part('trunking', 'Trunking', 'Moulure', '3.20', 'm'),
    part('socket', 'Socket outlet', 'Prise de courant', '9.50'),
    part('contactor', 'Off-peak contactor', 'Contacteur heures creuses', '46.00'),
    part('wall_charger', 'Wall charger, 7.4 kW', 'Borne murale 7,4 kW', '690.00'),
  ],
  jobTypes: {
    electrical_fault: {
      names: both('Fault finding', 'Recherche de panne'),
      minutes: 60,
      checklist: 'ELEC-FAULT',
      parts: ['breaker', 'socket'],
      phrases: [
        both(
          'Traced the fault circuit by circuit and repaired it.',
          'Défaut localisé circuit par circuit, puis réparé.',
        ),
        both(
          'The faulty circuit stays off; the rest is back on.',
          'Le circuit en défaut reste coupé, le reste est rétabli.',
        ),
      ],
    },
    board_replacement: {
      names: both('Board replacement', 'Remplacement de tableau'),
      minutes: 300,
      checklist: 'ELEC-SAFETY',
      required: true,
      parts: ['consumer_unit', 'rcd', 'breaker'],
      phrases: [
        both(
          'Replaced the board and labelled every circuit.',
          'Tableau remplacé et circuits repérés.',
        ),
        both(
          'Every circuit now has 30 mA protection.',
          'Tous les circuits sont protégés en 30 mA.',
        ),
      ],
    },
    new_circuit: {
      names: both('New circuit or socket', 'Ajout de circuit ou de prise'),
      minutes: 120,
      checklist: 'CIRCUIT',
      parts: ['cable', 'trunking', 'breaker', 'socket'],
      phrases: [
        both('Ran a new circuit from the board.', 'Nouveau circuit tiré depuis le tableau.'),
        both(
          'Tested the circuit before switching it on.',
          'Circuit contrôlé avant la mise sous tension.',
        ),
      ],
    },
    appliance_wiring: {
      names: both('Appliance wiring', 'Raccordement d’appareil'),
      minutes: 45,
      checklist: 'CIRCUIT',
      parts: ['cable', 'breaker', 'contactor'],
      phrases: [
        both('Wired the appliance to its own circuit.', 'Appareil raccordé sur un circuit dédié.'),
        both('Tested the off-peak contactor.', 'Contacteur heures creuses testé.'),
      ],
    },
    electrical_safety_check: {
      names: both('Electrical safety check', 'Contrôle de sécurité électrique'),
      minutes: 90,
      checklist: 'ELEC-SAFETY',
      required: true,
      repeat: { every: 3, unit: 'years' },
      parts: ['rcd', 'sundries'],
      phrases: [
        both(
          'Tested the earth and protections, and tightened the board.',
          'Terre et protections contrôlées, tableau resserré.',
        ),
        both(
          'Press each test button once a month.',
          'Actionner chaque bouton test une fois par mois.',
        ),
      ],
    },
    car_charger: {
      names: both('Car charger fitting', 'Pose de borne de recharge'),
      minutes: 240,
      skills: ['ev_charging'],
      checklist: 'CHARGER',
      required: true,
      parts: ['wall_charger', 'heavy_cable', 'rcd'],
      phrases: [
        both('Fitted the charger on its own circuit.', 'Borne posée sur un circuit dédié.'),
        both('Ran a test charge with the customer.', 'Charge d’essai faite avec le client.'),
      ],
    },
  },
});
