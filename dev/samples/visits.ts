import type { GivenAnswer } from '@aplomb/domain/checklists/checklist';
import type { NewIntervention, Outcome } from '@aplomb/domain/interventions/intervention';
import type { Unit } from '@aplomb/domain/materials/priceList';
import type { Language } from '@aplomb/domain/text/localized';

export interface SampleVisit {
  job: Omit<NewIntervention, 'siteId'>;
  language?: Language;
  outcome?: Outcome;
  text: string;
  photos: number;
  /** By item code. Other checks pass, and other readings do not apply. */
  answers?: Record<string, Omit<GivenAnswer, 'code'>>;
  materials?: [name: string, quantity: number, unit: Unit][];
}

export const sampleVisits: Record<string, SampleVisit> = {
  plumbing: {
    job: {
      type: 'plumbing',
      jobTypes: ['leak_repair'],
      priority: 'emergency',
      title: 'Burst pipe in the bakehouse',
      description: 'Water on the bakehouse floor since opening. The main stopcock is closed.',
    },
    text: 'Found the leak at a split joint behind the mixer. Cut out 40 cm of copper, then fitted a new section and a quarter-turn valve so that the mixer can be isolated on its own. Put the supply back under pressure for fifteen minutes with no loss.',
    photos: 2,
    answers: {
      source: { value: 'supply' },
      water_pressure: { value: 3.1 },
      water_index: { value: 1284.6 },
      stopcock: {
        result: 'nok',
        severity: 'minor',
        comment: 'The main stopcock still drips when closed and should be replaced.',
      },
    },
    materials: [
      ['Copper pipe, 14 mm', 0.4, 'm'],
      ['Quarter-turn valve', 1, 'piece'],
      ['Brass fitting', 2, 'piece'],
    ],
  },
  gas: {
    job: {
      type: 'gas',
      jobTypes: ['gas_meter_inspection'],
      requiredSkills: ['gas', 'welding'],
      orderReference: 'BC-20418',
      title: 'Contrôle annuel du compteur',
    },
    language: 'fr',
    outcome: 'part_needed',
    text: 'Fuite détectée au raccord de sortie. Gaz coupé, robinet condamné et étiqueté.\nNe pas rouvrir le gaz avant la réparation.',
    photos: 4,
    answers: {
      gas_index: { value: 8412 },
      valve_height: { value: 1.2 },
      outlet_pressure: { value: 16, severity: 'major', comment: 'Détendeur à remplacer.' },
      tightness: {
        result: 'nok',
        severity: 'danger',
        comment: 'Fuite au raccord de sortie du compteur. Le gaz a été coupé.',
      },
      relit: { result: 'na' },
    },
  },
  'two-trades': {
    job: {
      type: 'plumbing',
      jobTypes: ['water_heater', 'appliance_wiring'],
      title: 'New water heater',
    },
    text: 'Drained the old tank and took it away. Fitted the new heater on a circuit of its own.',
    photos: 3,
    answers: {
      water_pressure: { value: 3 },
      washroom_water: { value: 48 },
      kitchen_water: { value: 57 },
    },
    materials: [
      ['Water heater, 150 L', 1, 'piece'],
      ['Cable, 3 × 2.5 mm²', 6.5, 'm'],
    ],
  },
  'thirty-photos': {
    job: { type: 'maintenance', title: 'Riser valves, all floors' },
    text: 'Changed the valve in each flat, and left the tenants a note in their language 🔧\nZawór został wymieniony.\nΗ βαλβίδα αντικαταστάθηκε.\nКран заменён.\nتم تغيير الصمام.',
    photos: 30,
  },
};
