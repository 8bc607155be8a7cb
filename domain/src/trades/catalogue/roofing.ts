import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick, yearly } from './define';

const atHeight = [
  choice('access', 'Means of access', 'Moyen d’accès', {
    ladder: ['Ladder', 'Échelle'],
    hatch: ['Roof hatch', 'Trappe de toit'],
    scaffold: ['Scaffold', 'Échafaudage'],
    platform: ['Platform', 'Nacelle'],
  }),
  {
    ...check(
      'fall_protection',
      'Fall protection is in place',
      'Protection contre les chutes en place',
    ),
    dangerAdvice: both(
      'Do not go up. Keep people clear of the area below and call the office.',
      'Ne montez pas. Balisez la zone en contrebas et appelez le bureau.',
    ),
  },
];
const area = reading('area', 'Area treated', 'Surface traitée', 'm²');

export const roofing = defineTrade('roofing', {
  icon: 'house',
  color: 'brick',
  checklists: {
    ROOF: {
      names: both('Roof', 'Toiture'),
      items: [
        ...atHeight,
        check(
          'covering',
          'Tiles, slates or zinc are sound',
          'Tuiles, ardoises ou zinc en bon état',
        ),
        check('flashings', 'Ridge and flashings are watertight', 'Faîtage et solins étanches'),
        reading('timber_moisture', 'Moisture in the timbers', 'Humidité de la charpente', '%', {
          max: 20,
        }),
        area,
        check('hose_test', 'No water enters under a hose test', 'Aucune infiltration à l’arrosage'),
      ],
    },
    GUTTER: {
      names: both('Gutters', 'Gouttières'),
      items: [
        ...atHeight,
        reading('gutter_length', 'Length cleared', 'Longueur nettoyée', 'm'),
        check('brackets', 'Brackets and joints hold', 'Crochets et jonctions en bon état'),
        check('downpipes', 'Downpipes run freely', 'Les descentes s’écoulent bien'),
      ],
    },
    WALL: {
      names: both('Walls and finishes', 'Murs et finitions'),
      items: [
        tick('protected', 'Floors and furniture covered', 'Sols et mobilier protégés'),
        reading('wall_moisture', 'Moisture in the wall', 'Humidité du support', '%', { max: 5 }),
        check(
          'substrate',
          'Surface is sound, with no moving crack',
          'Support sain, sans fissure évolutive',
        ),
        area,
        check('finish', 'Finish is even', 'Finition régulière'),
        note('product', 'Product and colour used', 'Produit et teinte utilisés'),
      ],
    },
  },
  parts: [
    part('roof_tile', 'Clay tile', 'Tuile en terre cuite', '3.20'),
    part('slate', 'Slate and hook', 'Ardoise et crochet', '3.80'),
    part('flashing', 'Flashing strip', 'Bande de solin', '18.00', 'm'),
    part('zinc_gutter', 'Zinc gutter', 'Gouttière zinc', '22.00', 'm'),
    part('leaf_guard', 'Leaf guard', 'Crapaudine', '6.00'),
    part('mortar', 'Repair mortar', 'Mortier de réparation', '1.40', 'kg'),
    part('filler', 'Finishing plaster', 'Enduit de finition', '2.60', 'kg'),
    part('plasterboard', 'Plasterboard', 'Plaque de plâtre', '7.50', 'm2'),
    part('paint', 'Acrylic paint', 'Peinture acrylique', '14.00', 'l'),
  ],
  jobTypes: {
    roof_leak: {
      names: both('Roof leak', 'Fuite en toiture'),
      minutes: 120,
      checklist: 'ROOF',
      parts: ['roof_tile', 'slate', 'flashing'],
      phrases: [
        both(
          'Replaced the broken tiles and remade the flashing.',
          'Tuiles cassées remplacées et solin repris.',
        ),
        both(
          'Sheeted the roof until the final repair.',
          'Toiture bâchée dans l’attente de la réparation.',
        ),
      ],
    },
    gutter: {
      names: both('Gutter clearing and repair', 'Entretien de gouttières'),
      minutes: 90,
      checklist: 'GUTTER',
      repeat: yearly,
      parts: ['zinc_gutter', 'leaf_guard'],
      phrases: [
        both(
          'Cleared the gutters and flushed the downpipes.',
          'Gouttières nettoyées et descentes rincées.',
        ),
        both('Resealed a leaking joint.', 'Jonction fuyarde reprise.'),
      ],
    },
    masonry: {
      names: both('Masonry repair', 'Reprise de maçonnerie'),
      minutes: 180,
      checklist: 'WALL',
      parts: ['mortar', 'disposal'],
      phrases: [
        both(
          'Removed loose material and made good with mortar.',
          'Parties non adhérentes purgées et reprises au mortier.',
        ),
        both('The crack should be watched.', 'La fissure est à surveiller.'),
      ],
    },
    plastering: {
      names: both('Plaster repair', 'Reprise de plâtre'),
      minutes: 150,
      checklist: 'WALL',
      parts: ['plasterboard', 'filler'],
      phrases: [
        both(
          'Filled, skimmed and sanded, ready to paint.',
          'Rebouché, enduit et poncé, prêt à peindre.',
        ),
        both(
          'The wall must dry before it is painted.',
          'Le support doit sécher avant la mise en peinture.',
        ),
      ],
    },
    painting: {
      names: both('Painting', 'Peinture'),
      minutes: 240,
      checklist: 'WALL',
      parts: ['paint', 'filler'],
      phrases: [
        both(
          'Applied a primer and two top coats.',
          'Une couche d’impression et deux de finition appliquées.',
        ),
        both('Air the room for 24 hours.', 'Aérer la pièce pendant 24 heures.'),
      ],
    },
  },
});
