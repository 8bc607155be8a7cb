import { distanceKm, type Point, pointAt } from '../addresses/place';
import { minutesBetween } from '../time/calendar';
import { engagementsOf, type Need, type Obstacle, obstaclesFor } from './obstacles';
import { type CrewMember, type PlannedJob, type Situation, spanOf } from './plan';
import { isWithinHours } from './workingHours';

export interface Position extends Point {
  userId: string;
  at: string;
}

export interface Suggestion {
  person: CrewMember;
  /** Null when the site or the person has no position. */
  distanceKm: number | null;
  /** The time of the fix that the distance is measured from. Null means the home base. */
  fixAt: string | null;
  /** The normal job that an emergency would interrupt. */
  busyWith: PlannedJob | null;
  freeUntil: string | null;
  outsideHours: boolean;
}

export interface Suggestions {
  offered: Suggestion[];
  leftOut: { person: CrewMember; why: Obstacle }[];
}

const FRESH_FIX_MIN = 30;

export function freshPosition(
  userId: string,
  positions: Position[],
  now: string,
): Position | undefined {
  return positions.find(
    (fix) => fix.userId === userId && minutesBetween(fix.at, now) <= FRESH_FIX_MIN,
  );
}

function freeThenNearest(a: Suggestion, b: Suggestion): number {
  const busy = Number(a.busyWith !== null) - Number(b.busyWith !== null);
  return busy || (a.distanceKm ?? Number.MAX_VALUE) - (b.distanceKm ?? Number.MAX_VALUE);
}

export function suggestTechnicians(
  need: Need,
  site: Point | null,
  situation: Situation,
  positions: Position[],
): Suggestions {
  const slot = spanOf(need);
  const yields = (obstacle: Obstacle): boolean =>
    need.priority === 'emergency' &&
    obstacle.kind === 'booked' &&
    obstacle.job.priority === 'normal';
  const { offered, leftOut }: Suggestions = { offered: [], leftOut: [] };

  for (const person of situation.crew.filter(({ active }) => active)) {
    const obstacles = obstaclesFor(person, need, situation);
    const why = obstacles.find((obstacle) => !yields(obstacle));
    if (why) {
      leftOut.push({ person, why });
      continue;
    }

    const fix = freshPosition(person.id, positions, situation.now);
    const origin = fix ?? pointAt(person.homeLat, person.homeLng);
    const laterStarts = engagementsOf(person.id, situation, need.id)
      .map(({ span }) => span.start)
      .filter((start) => start >= slot.end);
    offered.push({
      person,
      distanceKm: origin && site && distanceKm(origin, site),
      fixAt: fix?.at ?? null,
      busyWith: obstacles.find((obstacle) => obstacle.kind === 'booked')?.job ?? null,
      freeUntil: laterStarts.sort()[0] ?? null,
      outsideHours: !isWithinHours(person.workingHours, slot, situation.zone),
    });
  }
  return { offered: offered.sort(freeThenNearest), leftOut };
}
