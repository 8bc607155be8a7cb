import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick } from './define';

const pressure = reading('water_pressure', 'Static pressure', 'Pression statique', 'bar', {
  min: 1,
  max: 4,
});
const watertight = check('watertight', 'No leak under pressure', 'Aucune fuite sous pression');
const stopcock = check('stopcock', 'Stopcock closes fully', 'Le robinet d’arrêt ferme bien');

export const plumbing = defineTrade('plumbing', {
  icon: 'droplets',
  color: 'navy',
  skills: { leak_detection: both('Leak detection', 'Recherche de fuite') },
  checklists: {
    LEAK: {
      names: both('Water leak', 'Fuite d’eau'),
      items: [
        choice('source', 'Source of the leak', 'Origine de la fuite', {
          supply: ['Supply pipe', 'Alimentation'],
          waste: ['Waste pipe', 'Évacuation'],
          seal: ['Seal or fitting', 'Joint ou raccord'],
          outside: ['Outside the premises', 'Hors du logement'],
          unknown: ['Not found', 'Non localisée', 'fails'],
        }),
        stopcock,
        pressure,
        reading('water_index', 'Water meter reading', 'Index du compteur d’eau', 'm³'),
        check(
          'meter_still',
          'Meter stays still with taps closed',
          'Compteur immobile, robinets fermés',
        ),
        note('damage', 'Damage seen, for the insurer', 'Dommages constatés, pour l’assureur'),
      ],
    },
    SANITARY: {
      names: both('Taps and sanitary ware', 'Robinetterie et sanitaires'),
      items: [
        stopcock,
        watertight,
        check('fixing', 'Fixings are firm', 'Fixations solides'),
        check('drains_freely', 'Water drains freely', 'L’eau s’évacue bien'),
        check('sealant', 'Sealant is unbroken', 'Joint silicone continu'),
      ],
    },
    'WATER-HEATER': {
      names: both('Water heater', 'Chauffe-eau'),
      items: [
        check(
          'fixing',
          'Wall and fixings carry the full tank',
          'Support et fixations adaptés au ballon plein',
        ),
        check(
          'safety_valve',
          'Safety valve works and drains away',
          'Groupe de sécurité manœuvré et raccordé',
        ),
        check('dielectric', 'Dielectric union is fitted', 'Raccord diélectrique posé'),
        watertight,
        pressure,
        reading(
          'washroom_water',
          'Hot water at a washroom tap',
          'Eau chaude en salle d’eau',
          '°C',
          { max: 50 },
        ),
        reading('kitchen_water', 'Hot water at other taps', 'Eau chaude aux autres points', '°C', {
          max: 60,
        }),
        tick(
          'filled_first',
          'Tank filled before power was restored',
          'Ballon rempli avant la mise sous tension',
        ),
      ],
    },
  },
  parts: [
    part('copper_pipe', 'Copper pipe, 14 mm', 'Tube cuivre Ø 14', '8.20', 'm'),
    part('multilayer_pipe', 'Multilayer pipe, 16 mm', 'Tube multicouche Ø 16', '2.90', 'm'),
    part('brass_fitting', 'Brass fitting', 'Raccord laiton', '4.60'),
    part('ball_valve', 'Quarter-turn valve', 'Vanne quart de tour', '12.40'),
    part('flexible_hose', 'Braided tap hose', 'Flexible sanitaire', '6.50'),
    part('mixer_tap', 'Mixer tap', 'Mitigeur', '79.00'),
    part('tap_cartridge', 'Ceramic cartridge', 'Cartouche céramique', '24.00'),
    part('flush_valve', 'Dual-flush valve', 'Mécanisme double chasse', '32.00'),
    part('float_valve', 'Float valve', 'Robinet flotteur', '18.00'),
    part('water_heater_150', 'Water heater, 150 L', 'Chauffe-eau 150 L', '420.00'),
    part('safety_group', 'Safety valve and trap', 'Groupe de sécurité et siphon', '34.00'),
    part('anode', 'Anode and flange gasket', 'Anode et joint de bride', '38.00'),
    part('tracing_dye', 'Tracing dye', 'Colorant de traçage', '9.00'),
  ],
  jobTypes: {
    leak_search: {
      names: both('Leak search', 'Recherche de fuite'),
      minutes: 90,
      skills: ['leak_detection'],
      checklist: 'LEAK',
      parts: ['tracing_dye'],
      phrases: [
        both('Leak located without opening the wall.', 'Fuite localisée sans destruction.'),
        both(
          'Supply shut off until the repair.',
          'Alimentation coupée dans l’attente de la réparation.',
        ),
      ],
    },
    leak_repair: {
      names: both('Leak repair', 'Réparation de fuite'),
      minutes: 60,
      checklist: 'LEAK',
      parts: ['copper_pipe', 'multilayer_pipe', 'brass_fitting', 'ball_valve'],
      phrases: [
        both(
          'Cut out and replaced the damaged length of pipe.',
          'Tronçon endommagé déposé et remplacé.',
        ),
        both('Remade the leaking joint.', 'Raccord fuyard refait.'),
        both(
          'Water back on, and no leak under pressure.',
          'Remise en eau, aucune fuite sous pression.',
        ),
      ],
    },
    tap: {
      names: both('Tap repair or replacement', 'Robinet à réparer ou remplacer'),
      minutes: 45,
      checklist: 'SANITARY',
      parts: ['mixer_tap', 'tap_cartridge', 'flexible_hose'],
      phrases: [
        both('Fitted a new mixer tap and hoses.', 'Mitigeur et flexibles remplacés.'),
        both(
          'Changed the cartridge and descaled the aerator.',
          'Cartouche changée et mousseur détartré.',
        ),
      ],
    },
    toilet: {
      names: both('Toilet repair', 'Réparation de WC'),
      minutes: 60,
      checklist: 'SANITARY',
      parts: ['flush_valve', 'float_valve', 'flexible_hose'],
      phrases: [
        both(
          'Replaced the flush valve and set the water level.',
          'Mécanisme remplacé et niveau d’eau réglé.',
        ),
        both(
          'Flushed several times: the cistern fills and stops.',
          'Plusieurs chasses d’essai : le remplissage s’arrête bien.',
        ),
      ],
    },
    water_heater: {
      names: both('Water heater replacement', 'Remplacement de chauffe-eau'),
      minutes: 150,
      checklist: 'WATER-HEATER',
      parts: ['water_heater_150', 'safety_group', 'brass_fitting', 'disposal'],
      phrases: [
        both('Drained the old tank and took it away.', 'Ancien ballon vidangé et évacué.'),
        both(
          'Fitted the new heater with a new safety valve.',
          'Chauffe-eau posé avec un groupe de sécurité neuf.',
        ),
        both(
          'Work the safety valve once a month.',
          'Manœuvrer le groupe de sécurité une fois par mois.',
        ),
      ],
    },
    water_heater_descaling: {
      names: both('Water heater descaling', 'Détartrage de chauffe-eau'),
      minutes: 120,
      checklist: 'WATER-HEATER',
      parts: ['anode', 'safety_group'],
      repeat: { every: 2, unit: 'years' },
      phrases: [
        both('Descaled the tank and the element.', 'Cuve et résistance détartrées.'),
        both('Replaced the anode and the flange gasket.', 'Anode et joint de bride remplacés.'),
      ],
    },
  },
});
