import type { Outcome } from '@aplomb/domain/interventions/intervention';

/** What happened on a past job. Whatever is left out went as usual. */
export interface Tale {
  customer: string;
  jobType: string;
  daysAgo: number;
  title?: string;
  asked?: string;
  report?: string;
  emergency?: boolean;
  /** The kind of the site's equipment that it was about. */
  equipment?: string;
  postponed?: string[];
  reassigned?: boolean;
  cancelled?: string;
  /** Worked with no signal, and synced afterwards. */
  offline?: boolean;
  /** The checklist item that failed, by a word of its label, and the technician's comment. */
  fault?: [label: RegExp, comment: string];
  outcome?: Outcome;
  /** The report of the visit that finished the work, some days later. */
  followUp?: string;
  /** What was added to the report once it was reopened. */
  reopened?: string;
  note?: string;
  review?: [rating: number, comment: string];
}

export const memorableTales: Tale[] = [
  {
    customer: 'Hélène Lefèvre',
    jobType: 'leak_repair',
    daysAgo: 702,
    title: 'Frozen pipe',
    emergency: true,
    asked: 'Water is coming through the kitchen ceiling since the thaw.',
    report:
      'The leak came from a pipe split by frost in the attic, above the kitchen. Replaced 60 cm of copper and lagged the whole run. The ceiling needs three weeks to dry.',
    note: 'Her insurer’s claim number is on the first page of the file.',
    review: [5, 'There within the hour, on the coldest day of the year.'],
  },
  {
    customer: 'Fournil des Lilas',
    jobType: 'water_heater',
    daysAgo: 426,
    equipment: 'water_heater',
    asked: 'No hot water for the morning wash-down.',
    report:
      'Fitted a 150 L tank in place of the old one, which was rusted through. The stopcock is behind the oven.',
    review: [5, 'Done between two bakes, and not a speck of dust.'],
  },
  {
    customer: 'Librairie Amelot',
    jobType: 'break_in',
    daysAgo: 311,
    emergency: true,
    asked: 'Break-in last night. The police have been.',
    report:
      'Back door forced with a crowbar. Straightened the keep and fitted a temporary cylinder.',
    outcome: 'temporary_fix',
    followUp: 'Fitted a three-point lock and a steel edge strip. Four keys handed over.',
  },
  {
    customer: 'Brasserie Ledru',
    jobType: 'unblocking',
    daysAgo: 143,
    emergency: true,
    offline: true,
    asked: 'The kitchen drain is backing up before lunch service.',
    report:
      'Grease plug six metres down, past the cellar bend. Cleared by hand machine. The trap should be emptied more often.',
    review: [2, 'It works, but the cellar was left wet.'],
    note: 'Rang Mr Martin to apologise. No call-out charge next time.',
  },
  {
    customer: 'Fournil des Lilas',
    jobType: 'electrical_safety_check',
    daysAgo: 126,
    equipment: 'electrical_board',
    report: 'Board checked and tightened. The oven circuit’s 30 mA device trips late.',
    fault: [/30 mA/, 'The oven circuit’s device trips late, and should be replaced.'],
    outcome: 'quote_needed',
  },
  {
    customer: 'Résidence Roquette',
    jobType: 'gas_meter_inspection',
    daysAgo: 9,
    offline: true,
    report: 'No leak over ten minutes. The outlet seal is cut: the network operator has been told.',
    fault: [/seal/i, 'Outlet seal is cut. Operator told.'],
  },
  {
    customer: 'Hôtel du Canal',
    jobType: 'leak_repair',
    daysAgo: 4,
    title: 'Ceiling stain',
    reassigned: true,
    asked: 'A brown stain is spreading over the breakfast room.',
    postponed: [
      'Room 12 is occupied until the weekend.',
      'The moisture meter is away for calibration.',
    ],
    report:
      'The shower trap in room 12 was leaking at its washer. Replaced it and ran the shower for ten minutes.',
    reopened: 'Also resealed the tray along the wall, where the silicone had lifted.',
    note: 'Mr Lenoir wants the ceiling repainted once it is dry.',
    review: [4, 'Two changes of date, but a thorough job.'],
  },
  {
    customer: 'Café Saint-Maur',
    jobType: 'leak_repair',
    daysAgo: 1,
    title: 'Burst pipe',
    emergency: true,
    offline: true,
    asked: 'Water is running behind the bar.',
    report:
      'Found the leak at a split joint behind the mixer. Cut out 40 cm of copper, fitted a new section and a quarter-turn valve.',
    review: [5, 'Water back on before the evening rush.'],
  },
];

/** Equipment that is seen to again and again, so that its readings make a curve. */
export const rounds: (Tale & { everyDays: number })[] = [
  {
    customer: 'Fournil des Lilas',
    jobType: 'boiler_service',
    equipment: 'boiler',
    daysAgo: 115,
    everyDays: 182,
  },
  {
    customer: 'Hôtel du Canal',
    jobType: 'boiler_service',
    equipment: 'boiler',
    daysAgo: 20,
    everyDays: 91,
  },
  {
    customer: 'Hélène Lefèvre',
    jobType: 'boiler_service',
    equipment: 'boiler',
    daysAgo: 350,
    everyDays: 365,
  },
  {
    customer: 'Clinique Bel-Air',
    jobType: 'heat_pump_service',
    equipment: 'heat_pump',
    daysAgo: 22,
    everyDays: 120,
  },
  {
    customer: 'Crèche Parmentier',
    jobType: 'ventilation_service',
    equipment: 'ventilation_unit',
    daysAgo: 48,
    everyDays: 150,
  },
  {
    customer: 'Résidence Voltaire',
    jobType: 'gas_meter_inspection',
    equipment: 'gas_meter',
    daysAgo: 240,
    everyDays: 365,
  },
];
