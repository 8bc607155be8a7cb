import { STEP_MIN } from '@aplomb/domain/planning/freeSlots';
import type { CrewMember } from '@aplomb/domain/planning/plan';
import { addMinutes } from '@aplomb/domain/time/calendar';
import type { Slot } from '@/components/planning/calendar/drag';

const down: Record<string, number> = { ArrowUp: -STEP_MIN, ArrowDown: STEP_MIN };
const across: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Where an arrow key takes a job. With Shift, up and down change its length. */
export function slotAfterKey(
  { technicianId, plannedStart, durationMin }: Slot,
  crew: CrewMember[],
  key: string,
  shift: boolean,
): Slot | null {
  const slot = { technicianId, plannedStart, durationMin };
  const minutes = down[key];
  if (minutes && shift) return { ...slot, durationMin: Math.max(STEP_MIN, durationMin + minutes) };
  if (minutes) return { ...slot, plannedStart: addMinutes(plannedStart, minutes) };

  const step = across[key];
  const neighbour = step && crew[crew.findIndex(({ id }) => id === technicianId) + step];
  return neighbour ? { ...slot, technicianId: neighbour.id } : null;
}
