import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick, yearly } from './define';

const flow = check(
  'flow',
  'Full flow with no backing up',
  'Écoulement à plein débit, sans refoulement',
);

export const drains = defineTrade('drains', {
  icon: 'waves',
  color: 'teal',
  skills: { jetting: both('High-pressure jetting', 'Hydrocurage') },
  checklists: {
    BLOCKAGE: {
      names: both('Clearing a drain', 'Débouchage'),
      items: [
        choice('cause', 'Cause of the blockage', 'Cause du bouchon', {
          grease: ['Grease', 'Graisses'],
          wipes: ['Wipes or an object', 'Lingettes ou objet'],
          scale: ['Scale', 'Tartre'],
          roots: ['Roots', 'Racines', 'fails'],
          collapse: ['Damaged pipe', 'Canalisation abîmée', 'fails'],
        }),
        reading('length_cleared', 'Length cleared', 'Longueur traitée', 'm'),
        flow,
        check(
          'traps',
          'Traps and covers refitted watertight',
          'Siphons et tampons reposés étanches',
        ),
        tick('disinfected', 'Area cleaned and disinfected', 'Zone nettoyée et désinfectée'),
      ],
    },
    'DRAIN-SURVEY': {
      names: both('Camera survey', 'Inspection caméra'),
      items: [
        choice('material', 'Pipe material', 'Matériau', {
          pvc: ['PVC', 'PVC'],
          iron: ['Cast iron', 'Fonte'],
          clay: ['Clay', 'Grès'],
          concrete: ['Concrete', 'Béton'],
        }),
        reading('drain_diameter', 'Diameter', 'Diamètre', 'mm'),
        reading('length_surveyed', 'Length surveyed', 'Longueur inspectée', 'm'),
        check('cracks', 'No crack or displaced joint', 'Ni fissure ni déboîtement'),
        check('roots', 'No roots', 'Aucune racine'),
        check('fall', 'Even fall, with no standing water', 'Pente régulière, sans flache'),
        note(
          'position',
          'Distance of each fault from the access',
          'Distance de chaque défaut depuis l’accès',
        ),
      ],
    },
    SUMP: {
      names: both('Trap or sump', 'Bac ou poste de relevage'),
      items: [
        reading('volume_removed', 'Volume removed', 'Volume pompé', 'L'),
        check('tank', 'Tank and cover are sound', 'Cuve et couvercle en bon état'),
        check('float', 'Float starts and stops the pump', 'Le flotteur démarre et arrête la pompe'),
        flow,
        note('waste_note', 'Waste transfer note number', 'Numéro du bordereau de déchets'),
      ],
    },
  },
  parts: [
    part('waste_trap', 'Waste trap', 'Siphon', '14.00'),
    part('pvc_pipe', 'PVC pipe, 100 mm', 'Tube PVC Ø 100', '9.80', 'm'),
    part('access_plug', 'Access plug', 'Tampon de visite', '7.50'),
    part('degreaser', 'Biological degreaser', 'Dégraissant biologique', '16.00', 'l'),
    part('jetter', 'Use of the jetter', 'Mise en œuvre de l’hydrocureuse', '120.00', 'flat'),
    part('survey_video', 'Survey recording', 'Enregistrement de l’inspection', '45.00', 'flat'),
    part('pump_float', 'Pump float switch', 'Flotteur de pompe', '39.00'),
  ],
  jobTypes: {
    unblocking: {
      names: both('Unblocking', 'Débouchage'),
      minutes: 60,
      checklist: 'BLOCKAGE',
      parts: ['waste_trap', 'degreaser'],
      phrases: [
        both('Cleared the blockage with a drain snake.', 'Bouchon dégagé au furet.'),
        both(
          'Ran water at full flow with no backing up.',
          'Essai à plein débit, sans refoulement.',
        ),
      ],
    },
    drain_jetting: {
      names: both('Jetting', 'Hydrocurage'),
      minutes: 120,
      skills: ['jetting'],
      checklist: 'BLOCKAGE',
      repeat: yearly,
      parts: ['jetter', 'access_plug'],
      phrases: [
        both('Jetted the drain as far as the manhole.', 'Canalisation curée jusqu’au regard.'),
        both('A camera survey is advised.', 'Une inspection caméra est conseillée.'),
      ],
    },
    camera_survey: {
      names: both('Camera survey', 'Inspection caméra'),
      minutes: 90,
      checklist: 'DRAIN-SURVEY',
      required: true,
      parts: ['survey_video'],
      phrases: [
        both(
          'The pipe is sound over the length surveyed.',
          'Canalisation en bon état sur la longueur inspectée.',
        ),
        both('Marked the fault’s position on the ground.', 'Position du défaut repérée au sol.'),
      ],
    },
    grease_trap: {
      names: both('Grease trap emptying', 'Vidange de bac à graisse'),
      minutes: 75,
      checklist: 'SUMP',
      repeat: { every: 2, unit: 'months' },
      parts: ['degreaser', 'disposal'],
      phrases: [
        both('Emptied, scraped and refilled the trap.', 'Bac vidangé, raclé et remis en eau.'),
        both('The trap was full: empty it more often.', 'Bac saturé : rapprocher les vidanges.'),
      ],
    },
    lift_pump: {
      names: both('Lift pump service', 'Entretien de pompe de relevage'),
      minutes: 90,
      checklist: 'SUMP',
      repeat: yearly,
      parts: ['pump_float', 'pvc_pipe'],
      phrases: [
        both('Cleaned the sump, pump and floats.', 'Cuve, pompe et flotteurs nettoyés.'),
        both('Ran a full cycle and tested the alarm.', 'Cycle complet et alarme testés.'),
      ],
    },
  },
});
