import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick } from './define';

const pane = [
  reading('pane_width', 'Width', 'Largeur', 'mm'),
  reading('pane_height', 'Height', 'Hauteur', 'mm'),
  choice('glass', 'Kind of glass', 'Type de vitrage', {
    single: ['Single', 'Simple'],
    double: ['Double', 'Double'],
    laminated: ['Laminated', 'Feuilleté'],
    toughened: ['Toughened', 'Trempé'],
  }),
  note('make_up', 'Make-up, such as 4/16/4', 'Composition, par exemple 4/16/4'),
  tick('glass_cleared', 'Broken glass taken away', 'Bris de verre évacués'),
];
const claim = note('claim', 'Insurance claim number', 'Numéro de sinistre');

export const glazing = defineTrade('glazing', {
  icon: 'window',
  color: 'indigo',
  checklists: {
    BOARDING: {
      names: both('Boarding up', 'Fermeture provisoire'),
      items: [
        ...pane,
        check('secure', 'Opening is secure and weatherproof', 'Baie fermée et hors d’eau'),
        claim,
      ],
    },
    PANE: {
      names: both('Glazing', 'Vitrage'),
      items: [
        ...pane,
        check(
          'bedded',
          'Pane is packed and sealed all round',
          'Vitrage calé et étanché sur son pourtour',
        ),
        check('flawless', 'No scratch or chip', 'Ni rayure ni éclat'),
        claim,
      ],
    },
    JOINERY: {
      names: both('Door or window', 'Porte ou fenêtre'),
      items: [
        check('swings', 'Opens and closes without rubbing', 'Ouvre et ferme sans frotter'),
        check(
          'hardware',
          'Handle and locking points work',
          'Poignée et points de fermeture en état',
        ),
        check('weatherseals', 'Seals touch all round', 'Joints en appui sur tout le pourtour'),
        check('weep_holes', 'Drain holes are clear', 'Trous de drainage dégagés'),
        check('frame', 'Frame is free of rot and warping', 'Dormant sain et non déformé'),
      ],
    },
  },
  parts: [
    part('single_glass', 'Clear glass, 4 mm', 'Verre clair 4 mm', '58.00', 'm2'),
    part('double_glazing', 'Double glazing, 4/16/4', 'Double vitrage 4/16/4', '125.00', 'm2'),
    part('laminated_glass', 'Laminated glass, 44.2', 'Verre feuilleté 44.2', '160.00', 'm2'),
    part('board', 'Boarding panel', 'Panneau de fermeture', '24.00', 'm2'),
    part('glazing_sealant', 'Glazing sealant', 'Mastic de vitrage', '9.50'),
    part('weatherseal', 'Weather seal', 'Joint de menuiserie', '3.40', 'm'),
    part('espagnolette', 'Window locking bar', 'Crémone', '48.00'),
  ],
  jobTypes: {
    boarding_up: {
      names: both('Boarding up', 'Fermeture provisoire'),
      minutes: 60,
      checklist: 'BOARDING',
      parts: ['board', 'disposal'],
      phrases: [
        both(
          'Cleared the broken glass and boarded the opening.',
          'Bris de verre retirés et baie fermée par un panneau.',
        ),
        both('Measured for the new pane.', 'Cotes prises pour le nouveau vitrage.'),
      ],
    },
    pane_replacement: {
      names: both('Pane replacement', 'Remplacement de vitrage'),
      minutes: 90,
      checklist: 'PANE',
      parts: ['double_glazing', 'single_glass', 'glazing_sealant'],
      phrases: [
        both('Replaced the pane like for like.', 'Vitrage remplacé à l’identique.'),
        both(
          'Leave the sealant for 24 hours before cleaning.',
          'Attendre 24 heures avant de nettoyer le joint.',
        ),
      ],
    },
    shop_window: {
      names: both('Shop window replacement', 'Remplacement de vitrine'),
      minutes: 240,
      checklist: 'PANE',
      parts: ['laminated_glass', 'glazing_sealant', 'disposal'],
      phrases: [
        both(
          'Took down the boarding and fitted laminated glass.',
          'Fermeture provisoire déposée, verre feuilleté posé.',
        ),
        both(
          'Refitted the beads and sealed the pane.',
          'Parcloses reposées et étanchéité refaite.',
        ),
      ],
    },
    joinery_adjustment: {
      names: both('Door or window adjustment', 'Réglage de porte ou fenêtre'),
      minutes: 45,
      checklist: 'JOINERY',
      parts: ['weatherseal', 'espagnolette'],
      phrases: [
        both(
          'Adjusted the hinges and oiled the fittings.',
          'Paumelles réglées et ferrures graissées.',
        ),
        both('Replaced the worn seals.', 'Joints usés remplacés.'),
      ],
    },
  },
});
