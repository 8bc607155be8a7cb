import { addDays, dayOf, later } from '../time/calendar';
import { engagementsOf, type Need, obstaclesFor } from './obstacles';
import { type CrewMember, type Situation, spanOf } from './plan';
import { shiftsOn } from './workingHours';

export const STEP_MIN = 15;
export const SEARCH_DAYS = 7;
const STEP_MS = STEP_MIN * 60_000;

export function nextQuarterHour(instant: string): string {
  return new Date(Math.ceil(Date.parse(instant) / STEP_MS) * STEP_MS).toISOString();
}

export interface FreeSlot {
  person: CrewMember;
  plannedStart: string;
}

function firstFreeStart(person: CrewMember, need: Need, situation: Situation): string | undefined {
  const from = later(need.plannedStart, situation.now);
  const releases = engagementsOf(person.id, situation, need.id).map(({ span }) => span.end);

  for (let ahead = 0; ahead < SEARCH_DAYS; ahead++) {
    const day = addDays(dayOf(need.plannedStart, situation.zone), ahead);
    for (const shift of shiftsOn(person.workingHours, day, situation.zone)) {
      // A gap can only open when the shift starts or something else ends.
      const earliest = later(shift.start, from);
      const openings = [earliest, ...releases.filter((end) => end > earliest)]
        .map(nextQuarterHour)
        .sort();
      const free = openings.find((plannedStart) => {
        const moved = { ...need, plannedStart };
        return (
          spanOf(moved).end <= shift.end && obstaclesFor(person, moved, situation).length === 0
        );
      });
      if (free) return free;
    }
  }
  return undefined;
}

/** Each able person's first free slot within working hours, soonest first. */
export function nextFreeSlots(need: Need, situation: Situation): FreeSlot[] {
  return situation.crew
    .flatMap((person) => {
      const plannedStart = firstFreeStart(person, need, situation);
      return plannedStart ? [{ person, plannedStart }] : [];
    })
    .sort((a, b) => a.plannedStart.localeCompare(b.plannedStart));
}
