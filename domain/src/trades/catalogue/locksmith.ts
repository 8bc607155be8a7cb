import { both } from '../../text/localized';
import { check, choice, defineTrade, note, part, reading, tick } from './define';

const locks = check(
  'locks',
  'Door closes and locks from both sides',
  'La porte ferme et se verrouille des deux côtés',
);
const keys = reading('keys', 'Keys handed over', 'Clés remises', '');

export const locksmith = defineTrade('locksmith', {
  icon: 'key',
  color: 'slate',
  checklists: {
    OPENING: {
      names: both('Door opening', 'Ouverture de porte'),
      items: [
        choice('proof', 'Proof of occupancy seen', 'Justificatif d’occupation vu', {
          identity: ['ID at this address', 'Pièce d’identité à l’adresse'],
          lease: ['Lease or bill', 'Bail ou facture'],
          witness: ['Caretaker or agent', 'Gardien ou syndic'],
          none: ['None', 'Aucun', 'fails'],
        }),
        tick('price_agreed', 'Price agreed before starting', 'Prix accepté avant de commencer'),
        choice('method', 'Method', 'Méthode', {
          slip: ['Latch slipped', 'À la radio'],
          picking: ['Picking', 'Crochetage'],
          drilling: ['Drilling', 'Perçage'],
        }),
        check('undamaged', 'Door and frame are undamaged', 'Porte et bâti sans dommage'),
        locks,
      ],
    },
    LOCK: {
      names: both('Lock', 'Serrure'),
      items: [
        note('cylinder_size', 'Cylinder make and size', 'Marque et dimensions du cylindre'),
        check('flush', 'Cylinder sits flush with its plate', 'Le cylindre affleure la garniture'),
        locks,
        keys,
      ],
    },
    'BREAK-IN': {
      names: both('After a break-in', 'Après effraction'),
      items: [
        tick(
          'photographed',
          'Damage photographed before work',
          'Dégâts photographiés avant travaux',
        ),
        check('frame', 'Frame and hinges are sound', 'Bâti et paumelles en bon état'),
        locks,
        keys,
        note('claim', 'Police or insurance reference', 'Numéro de plainte ou de sinistre'),
      ],
    },
    SHUTTER: {
      names: both('Roller shutter', 'Volet ou rideau roulant'),
      items: [
        check('slats', 'Slats and guides are straight', 'Lames et coulisses non déformées'),
        check(
          'end_stops',
          'Stops in the right place, up and down',
          'Fins de course haute et basse réglées',
        ),
        check('manual', 'Manual override works', 'La manœuvre de secours fonctionne'),
        check('fall_arrest', 'Fall arrester is in place', 'Pare-chute en place'),
      ],
    },
  },
  parts: [
    part('cylinder', 'Euro cylinder, 3 keys', 'Cylindre européen, 3 clés', '45.00'),
    part('security_cylinder', 'High-security cylinder', 'Cylindre de haute sûreté', '135.00'),
    part('multipoint_lock', 'Three-point lock', 'Serrure trois points', '340.00'),
    part('strike_plate', 'Reinforced strike plate', 'Gâche renforcée', '28.00'),
    part('rim_bolt', 'Surface bolt', 'Verrou en applique', '52.00'),
    part('shutter_motor', 'Shutter motor', 'Moteur de volet', '160.00'),
    part('shutter_slat', 'Shutter slat', 'Lame de volet', '9.00', 'm'),
  ],
  jobTypes: {
    door_opening: {
      names: both('Door opening', 'Ouverture de porte'),
      minutes: 30,
      checklist: 'OPENING',
      required: true,
      parts: ['cylinder'],
      phrases: [
        both('Opened the slammed door with no damage.', 'Porte claquée ouverte sans dégât.'),
        both(
          'Drilled the cylinder with the customer’s agreement.',
          'Cylindre percé avec l’accord du client.',
        ),
      ],
    },
    cylinder_change: {
      names: both('Cylinder change', 'Changement de cylindre'),
      minutes: 30,
      checklist: 'LOCK',
      parts: ['cylinder', 'security_cylinder'],
      phrases: [
        both(
          'Changed the cylinder and tried every key.',
          'Cylindre remplacé, toutes les clés essayées.',
        ),
        both('Handed over the keys and the owner’s card.', 'Clés et carte de propriété remises.'),
      ],
    },
    lock_fitting: {
      names: both('Multipoint lock fitting', 'Pose de serrure multipoint'),
      minutes: 150,
      checklist: 'LOCK',
      parts: ['multipoint_lock', 'security_cylinder', 'strike_plate'],
      phrases: [
        both('Fitted the lock and adjusted the keeps.', 'Serrure posée et gâches réglées.'),
        both('Every point engages without forcing.', 'Tous les points s’engagent sans forcer.'),
      ],
    },
    break_in: {
      names: both('Securing after a break-in', 'Mise en sécurité après effraction'),
      minutes: 90,
      checklist: 'BREAK-IN',
      parts: ['rim_bolt', 'cylinder', 'strike_plate'],
      phrases: [
        both(
          'Secured the door until the final repair.',
          'Porte sécurisée dans l’attente de la réparation définitive.',
        ),
        both(
          'Left the damaged parts for the insurer.',
          'Pièces endommagées laissées pour l’assureur.',
        ),
      ],
    },
    shutter_repair: {
      names: both('Shutter repair', 'Réparation de volet ou rideau'),
      minutes: 90,
      checklist: 'SHUTTER',
      parts: ['shutter_motor', 'shutter_slat'],
      phrases: [
        both(
          'Freed the shutter and replaced the bent slats.',
          'Tablier débloqué et lames tordues remplacées.',
        ),
        both(
          'Replaced the motor and set its end stops.',
          'Moteur remplacé et fins de course réglées.',
        ),
      ],
    },
  },
});
