import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick } from './define';

const leftSafe = {
  ...check('left_safe', 'Premises are left safe', 'Lieux laissés en sécurité'),
  dangerAdvice: both(
    'Keep people away, cut off the supply if you safely can, and call the office.',
    'Éloignez les occupants, coupez l’alimentation si c’est sans risque et appelez le bureau.',
  ),
};
const nextTrade = note('next_trade', 'Trade needed next', 'Corps de métier à prévoir');

export const troubleshooting = defineTrade('troubleshooting', {
  icon: 'wrench',
  color: 'violet',
  checklists: {
    DIAGNOSIS: {
      names: both('Diagnosis', 'Diagnostic'),
      items: [
        note('symptom', 'Symptom seen', 'Symptôme constaté'),
        note('cause', 'Cause', 'Cause'),
        check('works', 'Works normally on leaving', 'Fonctionnement normal au départ'),
        leftSafe,
        nextTrade,
      ],
    },
    'MAKE-SAFE': {
      names: both('Making safe', 'Mise en sécurité'),
      items: [
        choice('cut_off', 'Supply cut off', 'Alimentation coupée', {
          water: ['Water', 'Eau'],
          power: ['Electricity', 'Électricité'],
          gas: ['Gas', 'Gaz'],
          several: ['Several', 'Plusieurs'],
          none: ['None', 'Aucune'],
        }),
        check('neighbours', 'Neighbouring premises are unharmed', 'Locaux voisins non touchés'),
        leftSafe,
        tick('occupant_told', 'Occupant told what not to use', 'Consignes données à l’occupant'),
        nextTrade,
      ],
    },
    SURVEY: {
      names: both('Survey', 'Relevé'),
      items: [
        note('work_wanted', 'Work wanted', 'Travaux souhaités'),
        note('measurements', 'Measurements', 'Métrés'),
        check('access', 'Access and parking suit the work', 'Accès et stationnement adaptés'),
        check('utilities', 'Water and power are available', 'Eau et électricité disponibles'),
        reading('hours_estimated', 'Estimated labour', 'Main-d’œuvre estimée', 'h'),
      ],
    },
  },
  parts: [
    part('fixings', 'Screws and plugs', 'Vis et chevilles', '5.00', 'flat'),
    part('silicone', 'Silicone sealant', 'Mastic silicone', '8.50'),
    part('tarpaulin', 'Tarpaulin', 'Bâche', '2.50', 'm2'),
    part('barrier_tape', 'Barrier tape', 'Ruban de balisage', '0.30', 'm'),
    part('survey_fee', 'Survey', 'Visite technique', '49.00', 'flat'),
  ],
  jobTypes: {
    diagnosis: {
      names: both('Diagnosis', 'Diagnostic'),
      minutes: 45,
      checklist: 'DIAGNOSIS',
      parts: ['sundries'],
      phrases: [
        both(
          'Found the cause and explained it to the customer.',
          'Cause identifiée et expliquée au client.',
        ),
        both(
          'The fault did not occur during the visit.',
          'Le défaut ne s’est pas produit pendant la visite.',
        ),
      ],
    },
    small_repair: {
      names: both('Small repair', 'Petite réparation'),
      minutes: 60,
      checklist: 'DIAGNOSIS',
      parts: ['fixings', 'silicone'],
      phrases: [
        both('Repaired on the spot and tested.', 'Réparé sur place et testé.'),
        both('A part must be ordered to finish.', 'Une pièce est à commander pour terminer.'),
      ],
    },
    making_safe: {
      names: both('Making safe', 'Mise en sécurité'),
      minutes: 60,
      checklist: 'MAKE-SAFE',
      parts: ['tarpaulin', 'barrier_tape'],
      phrases: [
        both(
          'Cut off the supply and cordoned off the area.',
          'Alimentation coupée et zone balisée.',
        ),
        both('A lasting repair is still needed.', 'Une réparation définitive reste à faire.'),
      ],
    },
    quote_survey: {
      names: both('Survey for a quote', 'Visite pour devis'),
      minutes: 45,
      checklist: 'SURVEY',
      parts: ['survey_fee'],
      phrases: [
        both('Took measurements and photos.', 'Métrés et photos réalisés.'),
        both('A quote will follow.', 'Un devis suivra.'),
      ],
    },
  },
});
