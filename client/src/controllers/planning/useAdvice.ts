import type { Point } from '@aplomb/domain/addresses/place';
import { judgeBooking, type Verdict } from '@aplomb/domain/planning/booking';
import { displacedBy, handedOver, shiftedBy } from '@aplomb/domain/planning/displacement';
import { planningEndpoints } from '@aplomb/domain/planning/endpoints';
import { type FreeSlot, nextFreeSlots, SEARCH_DAYS } from '@aplomb/domain/planning/freeSlots';
import type { Need } from '@aplomb/domain/planning/obstacles';
import type { CrewMember, PlannedJob } from '@aplomb/domain/planning/plan';
import { type Suggestions, suggestTechnicians } from '@aplomb/domain/planning/suggestions';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { type Remote, useRemote } from '@/api/queries';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import type { Move } from './useJobMoves';

/** What becomes of the jobs that an emergency lands on. */
export type Remedy = 'shift' | 'handOver' | 'leave';

export interface Advice extends Suggestions {
  need: Need;
  crew: CrewMember[];
  /** Offered when nobody is free at the wanted time. */
  freeSlots: FreeSlot[];
  judge(technicianId: string): Verdict;
  displaced(technicianId: string): PlannedJob[];
  movesFor(technicianId: string, remedy: Remedy): Move[];
}

/** Who could take a job, and what would follow. All of it is worked out here, in the app. */
export function useAdvice(need: Need | null, site: Point | null): Remote<Advice> {
  const zone = useSession().company.timeZone;
  const now = useNow();
  const day = dayOf(need?.plannedStart ?? now, zone);
  const plan = useRemote(planningEndpoints.plan, need && { from: day, to: addDays(day, 1) });
  const positions = useRemote(planningEndpoints.positions, need && {});
  const pins = useRemote(
    planningEndpoints.pins,
    need?.priority === 'emergency' ? { date: day } : null,
  );

  const fixes = positions.data?.items;
  const situation = plan.data && { ...plan.data, now, zone };
  const suggestions =
    need && situation && fixes && suggestTechnicians(need, site, situation, fixes);
  const canWait = need?.priority === 'normal';
  const nobodyFree = suggestions?.offered.every(({ outsideHours }) => canWait && outsideHours);
  const week = useRemote(
    planningEndpoints.plan,
    nobodyFree ? { from: day, to: addDays(day, SEARCH_DAYS - 1) } : null,
  );
  if (!suggestions) return { ...(plan.error ? plan : positions), data: undefined };

  const displaced = (technicianId: string): PlannedJob[] =>
    need.priority === 'emergency' ? displacedBy(need, technicianId, situation.jobs) : [];
  const remedied = (technicianId: string, remedy: Remedy): PlannedJob[] => {
    if (remedy === 'leave' || displaced(technicianId).length === 0) return [];
    if (remedy === 'shift') return shiftedBy(need, technicianId, situation.jobs);
    return handedOver(displaced(technicianId), pins.data?.items ?? [], situation, fixes);
  };

  const data: Advice = {
    ...suggestions,
    need,
    crew: situation.crew,
    freeSlots: week.data ? nextFreeSlots(need, { ...week.data, now, zone }).slice(0, 3) : [],
    judge: (technicianId) => judgeBooking(technicianId, need, situation),
    displaced,
    movesFor: (chosenId, remedy) =>
      remedied(chosenId, remedy).flatMap(({ id, technicianId, plannedStart, durationMin }) => {
        const job = situation.jobs.find((before) => before.id === id);
        return job ? [{ job, slot: { technicianId, plannedStart, durationMin } }] : [];
      }),
  };
  return { ...plan, data };
}
