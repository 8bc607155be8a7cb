import { both } from '../../text/localized';
import { check, defineTrade, note, part, reading, tick, yearly } from './define';

const logbook = tick('logbook', 'Safety logbook filled in', 'Registre de sécurité rempli');

export const maintenance = defineTrade('maintenance', {
  icon: 'building',
  color: 'green',
  checklists: {
    ROUND: {
      names: both('Building round', 'Ronde technique'),
      items: [
        check(
          'entrance',
          'Entrance door and intercom work',
          'Porte d’entrée et interphone en état',
        ),
        check('lighting', 'Shared lighting works', 'Éclairage des parties communes en état'),
        check('escape_routes', 'Escape routes are clear', 'Issues et dégagements libres'),
        check(
          'extinguishers',
          'Extinguishers are in place and in date',
          'Extincteurs en place et vérifiés',
        ),
        check(
          'handrails',
          'Stairs and handrails are sound',
          'Escaliers et garde-corps en bon état',
        ),
        check('plant_rooms', 'Cellars and plant rooms are dry', 'Caves et locaux techniques secs'),
        reading('water_index', 'Water meter reading', 'Index du compteur d’eau', 'm³'),
      ],
    },
    'SMOKE-ALARM': {
      names: both('Smoke alarms', 'Détecteurs de fumée'),
      items: [
        reading('alarms_tested', 'Alarms tested', 'Détecteurs testés', '', { min: 1 }),
        check(
          'position',
          'Each is well placed and firmly fixed',
          'Chacun est bien placé et bien fixé',
        ),
        check('sounds', 'Each sounds when tested', 'Chacun sonne au test'),
        check('in_date', 'None is past its replacement date', 'Aucun n’a dépassé sa date limite'),
        note('next_due', 'Next replacement due', 'Prochain remplacement à prévoir'),
      ],
    },
    'EXIT-LIGHT': {
      names: both('Emergency lighting', 'Éclairage de sécurité'),
      items: [
        reading('lights_tested', 'Units tested', 'Blocs testés', '', { min: 1 }),
        check(
          'lights_up',
          'Each lights when the power is cut',
          'Chacun s’allume à la coupure du secteur',
        ),
        reading('autonomy', 'Shortest battery life', 'Autonomie la plus faible', 'min', {
          min: 60,
        }),
        check(
          'signs',
          'Signs are legible and point the right way',
          'Pictogrammes lisibles et bien orientés',
        ),
        logbook,
      ],
    },
    'FIRE-DOOR': {
      names: both('Fire doors', 'Portes coupe-feu'),
      items: [
        check(
          'self_closing',
          'Each closes fully by itself',
          'Chacune se referme seule, complètement',
        ),
        check('fire_seals', 'Seals are unbroken', 'Joints intumescents continus'),
        check(
          'panic_bars',
          'Panic bars open at a push',
          'Les barres antipanique ouvrent d’une poussée',
        ),
        check('unwedged', 'None is wedged or blocked', 'Aucune n’est calée ni encombrée'),
        logbook,
      ],
    },
  },
  parts: [
    part('led_lamp', 'LED lamp', 'Lampe LED', '6.50'),
    part('smoke_alarm', 'Smoke alarm', 'Détecteur de fumée', '22.00'),
    part('battery', 'Battery, 9 V', 'Pile 9 V', '4.00'),
    part('exit_light', 'Emergency light', 'Bloc d’éclairage de sécurité', '62.00'),
    part('door_closer', 'Door closer', 'Ferme-porte', '78.00'),
  ],
  jobTypes: {
    building_round: {
      names: both('Building round', 'Ronde technique'),
      minutes: 60,
      checklist: 'ROUND',
      required: true,
      repeat: { every: 1, unit: 'months' },
      parts: ['led_lamp', 'sundries'],
      phrases: [
        both(
          'Walked the shared areas: nothing to report.',
          'Ronde des parties communes : rien à signaler.',
        ),
        both('Replaced the failed lamps.', 'Lampes hors service remplacées.'),
      ],
    },
    smoke_alarms: {
      names: both('Smoke alarm check', 'Contrôle des détecteurs de fumée'),
      minutes: 30,
      checklist: 'SMOKE-ALARM',
      required: true,
      repeat: yearly,
      parts: ['smoke_alarm', 'battery'],
      phrases: [
        both('Dusted and tested every alarm.', 'Tous les détecteurs dépoussiérés et testés.'),
        both('Replaced the batteries.', 'Piles remplacées.'),
      ],
    },
    emergency_lighting: {
      names: both('Emergency lighting test', 'Essai de l’éclairage de sécurité'),
      minutes: 90,
      checklist: 'EXIT-LIGHT',
      required: true,
      repeat: { every: 6, unit: 'months' },
      parts: ['exit_light'],
      phrases: [
        both(
          'Ran every unit on its battery for an hour.',
          'Autonomie d’une heure testée sur chaque bloc.',
        ),
        both('Replaced the units that failed.', 'Blocs défaillants remplacés.'),
      ],
    },
    fire_doors: {
      names: both('Fire door check', 'Contrôle des portes coupe-feu'),
      minutes: 45,
      checklist: 'FIRE-DOOR',
      required: true,
      repeat: yearly,
      parts: ['door_closer'],
      phrases: [
        both(
          'Tested each door and adjusted its closer.',
          'Chaque porte essayée et son ferme-porte réglé.',
        ),
        both(
          'Fire doors must not be wedged open.',
          'Les portes coupe-feu ne doivent pas être calées.',
        ),
      ],
    },
  },
});
