import { both } from '../../text/localized';
import { roomCarbonMonoxide } from './carbonMonoxide';
import { check, defineTrade, note, part, reading, tick, yearly } from './define';

const pressure = reading(
  'heating_pressure',
  'System pressure, cold',
  'Pression du circuit à froid',
  'bar',
  { min: 1, max: 1.5 },
);
const flue = check(
  'flue',
  'Flue is sound and air vents are clear',
  'Conduit en bon état, ventilations dégagées',
);
const safety = check(
  'safety_devices',
  'Safety devices work',
  'Organes de sécurité en état de marche',
);

export const heating = defineTrade('heating', {
  icon: 'heater',
  color: 'crimson',
  checklists: {
    BOILER: {
      names: both('Boiler', 'Chaudière'),
      items: [
        check(
          'burner',
          'Burner and heat exchanger are clean',
          'Brûleur et corps de chauffe propres',
        ),
        flue,
        safety,
        check(
          'expansion_vessel',
          'Expansion vessel holds its charge',
          'Vase d’expansion bien gonflé',
        ),
        pressure,
        reading('flue_temperature', 'Flue temperature', 'Température des fumées', '°C', {
          max: 200,
        }),
        reading('efficiency', 'Combustion efficiency', 'Rendement de combustion', '%', { min: 85 }),
        roomCarbonMonoxide,
        tick('advice', 'Advice on use given', 'Conseils d’utilisation donnés'),
      ],
    },
    'HEAT-FAULT': {
      names: both('Heating breakdown', 'Panne de chauffage'),
      items: [
        note('fault_code', 'Fault code shown', 'Code défaut affiché'),
        pressure,
        flue,
        safety,
        check('heats', 'Heating and hot water both work', 'Chauffage et eau chaude fonctionnent'),
        roomCarbonMonoxide,
      ],
    },
    RADIATORS: {
      names: both('Heating circuit', 'Circuit de chauffage'),
      items: [
        check('water_clear', 'Water runs clear', 'Eau du circuit claire'),
        {
          ...reading('heating_ph', 'pH of the water', 'pH de l’eau', '', { min: 7, max: 9 }),
          optional: true,
        },
        tick('bled', 'Radiators bled', 'Radiateurs purgés'),
        pressure,
        check(
          'even_heat',
          'Every radiator heats evenly',
          'Tous les radiateurs chauffent uniformément',
        ),
        check('watertight', 'No leak at valves or unions', 'Aucune fuite aux robinets et raccords'),
      ],
    },
  },
  parts: [
    part('burner_gasket', 'Burner gasket', 'Joint de brûleur', '19.00'),
    part('electrode', 'Ignition electrode', 'Électrode d’allumage', '28.00'),
    part('expansion_vessel', 'Expansion vessel', 'Vase d’expansion', '74.00'),
    part('circulator', 'Circulating pump', 'Circulateur', '185.00'),
    part('diverter_valve', 'Diverter valve', 'Vanne trois voies', '98.00'),
    part('inhibitor', 'Corrosion inhibitor', 'Inhibiteur de corrosion', '32.00', 'l'),
    part('magnetic_filter', 'Magnetic filter', 'Pot à boues magnétique', '115.00'),
    part('radiator_valve', 'Thermostatic valve', 'Robinet thermostatique', '34.00'),
    part('boiler_25', 'Condensing boiler, 25 kW', 'Chaudière à condensation 25 kW', '1980.00'),
    part('flue_kit', 'Balanced flue kit', 'Kit ventouse', '125.00'),
  ],
  jobTypes: {
    boiler_service: {
      names: both('Boiler service', 'Entretien de chaudière'),
      minutes: 60,
      checklist: 'BOILER',
      required: true,
      repeat: yearly,
      parts: ['burner_gasket', 'electrode'],
      phrases: [
        both(
          'Cleaned the burner, heat exchanger and condensate trap.',
          'Brûleur, corps de chauffe et siphon nettoyés.',
        ),
        both(
          'Checked the combustion and the safety devices.',
          'Combustion et sécurités contrôlées.',
        ),
        both(
          'The boiler is shut down and must stay off until repaired.',
          'Chaudière mise à l’arrêt : ne pas la rallumer avant réparation.',
        ),
      ],
    },
    heating_breakdown: {
      names: both('Heating breakdown', 'Dépannage de chauffage'),
      minutes: 75,
      checklist: 'HEAT-FAULT',
      parts: ['electrode', 'circulator', 'diverter_valve', 'expansion_vessel'],
      phrases: [
        both(
          'Replaced the faulty part and restarted the boiler.',
          'Pièce défectueuse remplacée, chaudière remise en route.',
        ),
        both('Topped up and bled the system.', 'Appoint d’eau et purge du circuit.'),
      ],
    },
    power_flush: {
      names: both('System flush', 'Désembouage'),
      minutes: 240,
      checklist: 'RADIATORS',
      repeat: { every: 6, unit: 'years' },
      parts: ['inhibitor', 'magnetic_filter'],
      phrases: [
        both(
          'Flushed each radiator until the water ran clear.',
          'Chaque radiateur rincé jusqu’à l’eau claire.',
        ),
        both('Refilled the system with inhibitor.', 'Circuit remis en eau avec inhibiteur.'),
      ],
    },
    radiator: {
      names: both('Radiator or valve repair', 'Réparation de radiateur'),
      minutes: 75,
      checklist: 'RADIATORS',
      parts: ['radiator_valve', 'inhibitor'],
      phrases: [
        both('Replaced the seized valve.', 'Robinet grippé remplacé.'),
        both('Bled and balanced the radiators.', 'Radiateurs purgés et équilibrés.'),
      ],
    },
    boiler_replacement: {
      names: both('Boiler replacement', 'Remplacement de chaudière'),
      minutes: 420,
      skills: ['gas', 'welding'],
      checklist: 'BOILER',
      required: true,
      parts: ['boiler_25', 'flue_kit', 'magnetic_filter', 'disposal'],
      phrases: [
        both(
          'Fitted and commissioned the new boiler.',
          'Nouvelle chaudière posée et mise en service.',
        ),
        both(
          'Showed the controls and handed over the manual.',
          'Commandes expliquées et notice remise.',
        ),
      ],
    },
  },
});
