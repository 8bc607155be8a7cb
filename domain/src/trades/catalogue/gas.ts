import { both } from '../../text/localized';
import { roomCarbonMonoxide } from './carbonMonoxide';
import { check, choice, defineTrade, note, part, reading, tick, yearly } from './define';

const dangerAdvice = both(
  'Cut the gas now and ventilate. No flame and no switch. Label the valve, tell the occupant and call the network operator’s emergency line.',
  'Coupez le gaz tout de suite et aérez. Ni flamme ni interrupteur. Étiquetez le robinet, prévenez l’occupant et appelez l’urgence sécurité gaz.',
);
const method = choice('test_method', 'Tightness shown by', 'Étanchéité contrôlée par', {
  meter: ['Meter, 10 minutes', 'Compteur, 10 minutes'],
  foam: ['Foam', 'Produit moussant'],
  detector: ['Detector', 'Détecteur'],
});

export const gas = defineTrade('gas', {
  icon: 'flame',
  color: 'orange',
  skills: { welding: both('Welding', 'Soudage') },
  checklist: 'REAL0622',
  checklists: {
    REAL0622: {
      names: both('Gas meter', 'Compteur gaz'),
      showsMeterNumber: true,
      notice: both(
        'The default items are Aplomb’s own, not the network operator’s text of REAL0622. This is not a certificate of conformity.',
        'Les points par défaut sont ceux d’Aplomb, et non le texte REAL0622 du gestionnaire de réseau. Ceci n’est pas un certificat de conformité.',
      ),
      items: [
        check(
          'identity',
          'Meter number matches the site’s',
          'Le numéro du compteur est celui du site',
        ),
        reading('gas_index', 'Meter reading', 'Index du compteur', 'm³'),
        check('housing', 'Housing is sound and easy to reach', 'Coffret en bon état et accessible'),
        check('ventilation', 'Housing is ventilated', 'Coffret ou local ventilé'),
        check(
          'valve',
          'Shut-off valve is reachable and labelled',
          'Organe de coupure accessible et signalé',
        ),
        reading('valve_height', 'Height of the valve', 'Hauteur de l’organe de coupure', 'm', {
          min: 0.4,
          max: 2.1,
        }),
        check(
          'regulator',
          'Regulator is sound, its vent clear',
          'Détendeur en bon état, évent dégagé',
        ),
        check(
          'supports',
          'Pipes are supported and free of corrosion',
          'Tuyauteries fixées et sans corrosion',
        ),
        check('bonding', 'Earth bonding is in place', 'Liaison équipotentielle en place'),
        check(
          'meter_fit',
          'Meter size and flow direction are right',
          'Calibre et sens du compteur corrects',
        ),
        check(
          'gaskets',
          'Gaskets are sound, unused outlets capped',
          'Joints en bon état, attentes obturées',
        ),
        reading('outlet_pressure', 'Outlet pressure', 'Pression en sortie', 'mbar', {
          min: 17,
          max: 25,
        }),
        {
          ...check('tightness', 'Installation is gas-tight', 'Installation étanche'),
          dangerAdvice,
        },
        check('seals', 'Seals are intact', 'Scellés intacts'),
        check('relit', 'Pipes purged and appliances relit', 'Purge faite et appareils rallumés'),
        check('customer_told', 'Customer told of the result', 'Client informé du résultat'),
      ],
    },
    'GAS-TEST': {
      names: both('Indoor gas installation', 'Installation intérieure gaz'),
      items: [
        method,
        {
          ...reading(
            'gas_leak_rate',
            'Flow with appliances off',
            'Débit, appareils à l’arrêt',
            'L/h',
            { max: 0, dangerFrom: 6 },
          ),
          dangerAdvice,
        },
        check(
          'hoses',
          'Appliance hoses are sound and in date',
          'Flexibles en bon état et non périmés',
        ),
        check(
          'appliance_valves',
          'Each appliance has its own valve',
          'Un robinet de commande par appareil',
        ),
        check('air_vents', 'Air vents are clear', 'Amenées et sorties d’air dégagées'),
        roomCarbonMonoxide,
      ],
    },
    'GAS-PIPE': {
      names: both('Gas pipework', 'Tuyauterie gaz'),
      items: [
        choice('joining', 'Joining process', 'Mode d’assemblage', {
          brazing: ['Brazing', 'Brasage fort'],
          welding: ['Welding', 'Soudage'],
          electrofusion: ['Electrofusion', 'Électrosoudage'],
          press: ['Press fitting', 'Sertissage'],
        }),
        check('joints', 'Every joint is even and complete', 'Assemblages réguliers et complets'),
        check('sleeves', 'Pipe is sleeved through walls', 'Traversées de parois sous fourreau'),
        check(
          'clearance',
          'Pipe is clear of cables and flues',
          'Tuyauterie écartée des câbles et conduits',
        ),
        method,
        note('filler', 'Filler metal and batch', 'Métal d’apport et lot'),
      ],
    },
    'GAS-SAFE': {
      names: both('Making gas safe', 'Mise en sécurité gaz'),
      items: [
        choice('cut_off', 'What was cut off', 'Étendue de la coupure', {
          appliance: ['One appliance', 'Un appareil'],
          whole: ['The whole installation', 'Toute l’installation'],
        }),
        tick('labelled', 'Valve locked and labelled', 'Robinet condamné et étiqueté'),
        {
          ...check(
            'no_gas',
            'No gas detected after airing',
            'Aucune présence de gaz après aération',
          ),
          dangerAdvice,
        },
        note(
          'operator_reference',
          'Network operator’s call reference',
          'Référence de l’appel au gestionnaire de réseau',
        ),
      ],
    },
  },
  parts: [
    part('meter_gasket', 'Meter gasket', 'Joint de compteur', '1.80'),
    part('meter_seal', 'Tamper seal', 'Scellé', '1.20'),
    part('gas_valve', 'Gas shut-off valve', 'Robinet de coupure gaz', '36.00'),
    part('gas_regulator', 'Gas regulator', 'Détendeur gaz', '68.00'),
    part('gas_hose', 'Stainless gas hose', 'Flexible gaz inox', '42.00'),
    part('gas_cap', 'Gas blanking cap', 'Bouchon obturateur gaz', '4.50'),
    part('gas_pipe', 'Copper gas pipe, 22 mm', 'Tube cuivre gaz Ø 22', '14.50', 'm'),
    part('brazing_rod', 'Silver brazing rod', 'Baguette de brasure argent', '11.00'),
    part('leak_foam', 'Leak detection foam', 'Produit moussant', '7.50'),
  ],
  jobTypes: {
    gas_meter_inspection: {
      names: both('Meter inspection', 'Contrôle de compteur'),
      minutes: 45,
      checklist: 'REAL0622',
      required: true,
      repeat: yearly,
      parts: ['meter_gasket', 'meter_seal', 'leak_foam'],
      phrases: [
        both(
          'Inspected the meter installation and found no fault.',
          'Poste de comptage contrôlé, sans anomalie.',
        ),
        both(
          'Explained the faults found to the customer.',
          'Anomalies relevées expliquées au client.',
        ),
        both('The network operator must be told.', 'Le gestionnaire de réseau est à prévenir.'),
      ],
    },
    gas_meter_swap: {
      names: both('Meter swap', 'Changement de compteur'),
      minutes: 60,
      checklist: 'REAL0622',
      required: true,
      parts: ['meter_gasket', 'meter_seal', 'gas_regulator'],
      phrases: [
        both(
          'Changed the meter, with new gaskets and seals.',
          'Compteur remplacé, joints et scellés neufs.',
        ),
        both(
          'Purged the pipes and relit the appliances.',
          'Installation purgée et appareils rallumés.',
        ),
      ],
    },
    gas_tightness_test: {
      names: both('Tightness test', 'Essai d’étanchéité'),
      minutes: 45,
      checklist: 'GAS-TEST',
      required: true,
      parts: ['leak_foam', 'gas_hose'],
      phrases: [
        both(
          'The meter stayed still for 10 minutes with appliances off.',
          'Compteur immobile pendant 10 minutes, appareils à l’arrêt.',
        ),
        both('Replaced an out-of-date hose.', 'Flexible périmé remplacé.'),
      ],
    },
    gas_pipework: {
      names: both('Gas pipework', 'Travaux de tuyauterie gaz'),
      minutes: 180,
      skills: ['welding'],
      checklist: 'GAS-PIPE',
      required: true,
      parts: ['gas_pipe', 'brazing_rod', 'gas_valve'],
      phrases: [
        both('Ran and brazed the new length of pipe.', 'Nouveau tronçon posé et brasé.'),
        both(
          'Tested every joint before restoring the gas.',
          'Tous les assemblages contrôlés avant la remise en gaz.',
        ),
      ],
    },
    gas_making_safe: {
      names: both('Gas leak, making safe', 'Fuite de gaz, mise en sécurité'),
      minutes: 45,
      checklist: 'GAS-SAFE',
      parts: ['gas_cap', 'meter_seal'],
      phrases: [
        both('Cut off the gas and labelled the valve.', 'Gaz coupé, robinet condamné et étiqueté.'),
        both(
          'Do not turn the gas back on before the repair.',
          'Ne pas rouvrir le gaz avant la réparation.',
        ),
      ],
    },
  },
});
