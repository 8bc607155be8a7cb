import type { JobTypeEntry } from '@aplomb/domain/trades/trade';
import { between, pick } from '../chance';
import type { Tale } from './tales';

const breakdowns: Record<string, string> = {
  leak_repair: 'Water on the floor under the sink.',
  leak_search: 'The neighbour below has a damp patch.',
  unblocking: 'Nothing drains, and it is starting to smell.',
  heating_breakdown: 'No heating since last night.',
  electrical_fault: 'The power trips as soon as it is switched back on.',
  door_opening: 'Locked out, with the keys inside.',
  roof_leak: 'Drips on the top floor whenever it rains.',
};

const remarks = [
  'The stopcock and the board are in the cellar, left of the stairs.',
  'Showed the customer what was done.',
  'The installation is old, and worth a look next year.',
  'Access is tight: bring the short ladder.',
  'Old parts taken away for recycling.',
  'The caretaker was present throughout.',
  'Nothing else to report.',
];

const setbacks = [
  'Nobody home.',
  'Part not delivered yet.',
  'The customer is away.',
  'No access to the cellar.',
];
const cancellations = [
  'The customer fixed it themselves.',
  'The landlord sent their own firm.',
  'Booked twice.',
];

const reviews: NonNullable<Tale['review']>[] = [
  [5, 'On time, tidy and clear about the price.'],
  [5, 'Explained everything. Thank you.'],
  [5, 'The report with photos was just what our insurer wanted.'],
  [5, ''],
  [5, ''],
  [4, 'Good work, a little late.'],
  [4, ''],
  [3, 'Fine in the end, but we waited a long time for a date.'],
];

function sometimes<Value>(share: number, values: Value[]): Value | undefined {
  return between(0, 1) < share ? pick(values) : undefined;
}

/** Breakdowns are a firm's daily bread, with heating in winter and cooling in summer. */
export function likelyJobType(offered: JobTypeEntry[], month: number): JobTypeEntry {
  const offSeason = month >= 5 && month <= 9 ? 'heating' : 'air_conditioning';
  const inSeason = offered.filter(({ trade }) => trade !== offSeason);
  return (
    sometimes(
      0.4,
      inSeason.filter(({ code }) => code in breakdowns),
    ) ?? pick(inSeason)
  );
}

export function everydayTale(tale: Tale, { code, phrases }: JobTypeEntry): Tale {
  const asked = breakdowns[code];
  const emergency = Boolean(asked) && sometimes(0.45, [true]);
  const outcome = asked
    ? sometimes(0.15, ['temporary_fix' as const, 'part_needed' as const])
    : undefined;
  return {
    asked,
    emergency,
    outcome,
    report: [...phrases.map(({ en }) => en), pick(remarks)].join(' '),
    followUp: outcome && 'Came back with the part and made the repair for good.',
    postponed: emergency ? [] : sometimes(0.08, [[pick(setbacks)]]),
    reassigned: sometimes(0.08, [true]),
    cancelled: tale.equipment ? undefined : sometimes(0.04, cancellations),
    offline: sometimes(0.12, [true]),
    review: sometimes(0.35, reviews),
    ...tale,
  };
}
