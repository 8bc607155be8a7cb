import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, tick } from './define';

const lockedUp = check(
  'locked_up',
  'Home locked and keys returned',
  'Logement fermé et clés rendues',
);
const nextTime = note('next_time', 'To do next time', 'À faire la prochaine fois');

export const homeServices = defineTrade('home_services', {
  icon: 'sparkles',
  color: 'magenta',
  skills: { gardening: both('Gardening', 'Jardinage') },
  checklists: {
    CLEANING: {
      names: both('Cleaning', 'Ménage'),
      items: [
        tick('kitchen', 'Kitchen cleaned', 'Cuisine nettoyée'),
        tick('bathroom', 'Bathroom and toilet cleaned', 'Salle de bains et WC nettoyés'),
        tick('dusting', 'Surfaces dusted', 'Poussières faites'),
        tick('floors', 'Floors vacuumed and washed', 'Sols aspirés et lavés'),
        { ...tick('windows', 'Windows cleaned', 'Vitres faites'), optional: true },
        { ...tick('ironing', 'Ironing done', 'Repassage fait'), optional: true },
        check('no_breakage', 'Nothing broken or damaged', 'Ni casse ni dégât'),
        lockedUp,
        nextTime,
      ],
    },
    GARDEN: {
      names: both('Garden', 'Jardin'),
      items: [
        tick('lawn', 'Lawn mown and edged', 'Pelouse tondue, bordures faites'),
        tick('hedges', 'Hedges and shrubs trimmed', 'Haies et arbustes taillés'),
        tick('weeding', 'Beds and paths weeded', 'Massifs et allées désherbés'),
        choice('green_waste', 'Green waste', 'Déchets verts', {
          removed: ['Taken away', 'Évacués'],
          composted: ['Composted', 'Compostés'],
          bagged: ['Left in bags', 'Laissés en sacs'],
        }),
        check(
          'trees',
          'No branch or fence about to fall',
          'Ni branche ni clôture menaçant de tomber',
        ),
        nextTime,
      ],
    },
    HANDYWORK: {
      names: both('Small jobs', 'Petit bricolage'),
      items: [
        note('tasks', 'Tasks done', 'Tâches réalisées'),
        check(
          'hidden_services',
          'No pipe or cable where holes were drilled',
          'Ni tuyau ni câble aux points de perçage',
        ),
        check('level', 'Everything is level and firm', 'Tout est de niveau et bien fixé'),
        check('anchored', 'Tall furniture is fixed to the wall', 'Meubles hauts fixés au mur'),
        tick('tidied', 'Packaging and dust cleared', 'Emballages et poussière enlevés'),
      ],
    },
  },
  parts: [
    part('cleaning_products', 'Cleaning products', 'Produits d’entretien', '4.00', 'flat'),
    part('descaler', 'Limescale remover', 'Détartrant', '6.00', 'l'),
    part('garden_bag', 'Green waste bag', 'Sac à déchets verts', '1.50'),
    part('mulch', 'Mulch', 'Paillage', '0.25', 'l'),
    part('wall_anchor', 'Wall anchor kit', 'Kit de fixation murale', '6.50'),
  ],
  jobTypes: {
    home_cleaning: {
      names: both('Regular cleaning', 'Ménage régulier'),
      minutes: 120,
      checklist: 'CLEANING',
      repeat: { every: 1, unit: 'weeks' },
      parts: ['cleaning_products'],
      phrases: [
        both('Cleaned every room as agreed.', 'Ménage fait dans toutes les pièces, comme convenu.'),
        both('Some products are running low.', 'Certains produits sont à racheter.'),
      ],
    },
    deep_cleaning: {
      names: both('Deep cleaning', 'Grand ménage'),
      minutes: 300,
      checklist: 'CLEANING',
      parts: ['cleaning_products', 'descaler'],
      phrases: [
        both(
          'Cleaned inside the oven, fridge and cupboards.',
          'Intérieur du four, du réfrigérateur et des placards nettoyé.',
        ),
        both(
          'Some old stains could not be removed.',
          'Certaines taches anciennes n’ont pas pu être enlevées.',
        ),
      ],
    },
    garden_upkeep: {
      names: both('Garden upkeep', 'Entretien du jardin'),
      minutes: 150,
      skills: ['gardening'],
      checklist: 'GARDEN',
      repeat: { every: 2, unit: 'weeks' },
      parts: ['garden_bag', 'mulch', 'disposal'],
      phrases: [
        both('Mowed, trimmed and swept the paths.', 'Tonte, taille et balayage des allées faits.'),
        both('The ground was too wet to mow.', 'Terrain trop humide pour tondre.'),
      ],
    },
    odd_jobs: {
      names: both('Small jobs', 'Petit bricolage'),
      minutes: 90,
      checklist: 'HANDYWORK',
      parts: ['wall_anchor', 'sundries'],
      phrases: [
        both(
          'Did every job on the customer’s list.',
          'Tous les travaux de la liste ont été faits.',
        ),
        both('One job needs a specialist.', 'L’un des travaux demande un spécialiste.'),
      ],
    },
    furniture_assembly: {
      names: both('Furniture assembly', 'Montage de meubles'),
      minutes: 120,
      checklist: 'HANDYWORK',
      parts: ['wall_anchor', 'disposal'],
      phrases: [
        both(
          'Assembled, levelled and fixed to the wall.',
          'Meuble monté, mis de niveau et fixé au mur.',
        ),
        both('A part was missing from the box.', 'Une pièce manquait dans le colis.'),
      ],
    },
  },
});
