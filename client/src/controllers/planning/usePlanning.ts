import { planningEndpoints, type WaitingJob } from '@aplomb/domain/planning/endpoints';
import type { CrewMember, PlannedJob, Situation } from '@aplomb/domain/planning/plan';
import { nextQuarterHour } from '@aplomb/domain/planning/freeSlots';
import { addDays, atTime, dayOf, inZone, mondayOf } from '@aplomb/domain/time/calendar';
import { useState } from 'react';
import { type Remote, type RemoteList, useRemote, useRemoteList } from '@/api/queries';
import type { BlockActions } from '@/components/planning/calendar/Block';
import { type MovableJob, type Slot, useDrag } from '@/components/planning/calendar/drag';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import type { JobSeed } from '../interventions/jobValues';
import { useAddressState } from '../shared/useAddressState';
import { slotAfterKey } from './steering';
import { useJobMoves } from './useJobMoves';
import { type SelectedJob, useSelectedJob } from './useSelectedJob';

export type PlanningDialog =
  | { kind: 'menu' | 'postpone' | 'cancel'; job: MovableJob }
  | { kind: 'edit'; job: MovableJob; suggest?: boolean; back?: PlanningDialog }
  | { kind: 'new'; seed: JobSeed }
  | { kind: 'person'; id: string }
  | { kind: 'tray' };

type Address = Partial<Record<'day' | 'view' | 'trade' | 'technician' | 'job', string>>;

export interface Planning {
  address: Address;
  setAddress(changes: Address): void;
  today: string;
  day: string;
  days: string[];
  /** The plan as the filters leave it. */
  situation: Remote<Situation>;
  wholeCrew: CrewMember[];
  toPlan: RemoteList<WaitingJob>;
  selected: SelectedJob;
  dialog: PlanningDialog | null;
  show(dialog: PlanningDialog | null): void;
  blockActions: BlockActions;
  drop(job: MovableJob, slot: Slot): void;
  assignSelected(): Promise<void>;
  startNew(): void;
}

function matches({ trade, technician }: Address, person: CrewMember, jobs: PlannedJob[]): boolean {
  if (technician && technician !== person.id) return false;
  return (
    !trade ||
    person.skills.includes(trade) ||
    jobs.some((job) => job.technicianId === person.id && job.type === trade)
  );
}

export function usePlanning(): Planning {
  const zone = useSession().company.timeZone;
  const now = useNow();
  const [address, setAddress] = useAddressState<keyof Address>();
  const [dialog, show] = useState<PlanningDialog | null>(null);
  const { hoped, move } = useJobMoves();

  const today = dayOf(now, zone);
  const day = address.day && inZone(address.day, zone).isValid ? address.day : today;
  const [from, length] = address.view === 'week' ? [mondayOf(day), 7] : [day, 1];
  const days = Array.from({ length }, (_, ahead) => addDays(from, ahead));
  const plan = useRemote(
    planningEndpoints.plan,
    { from, to: addDays(from, length - 1) },
    { keepPrevious: true },
  );
  const toPlan = useRemoteList(planningEndpoints.toPlan, {});
  const selected = useSelectedJob(address.job, day);

  const wholeCrew = plan.data?.crew ?? [];
  const settled = plan.data?.jobs.filter(({ id }) => !hoped.some((job) => job.id === id)) ?? [];
  const jobs = [...settled, ...hoped];
  const crew = wholeCrew.filter((person) => matches(address, person, jobs));

  const steer: BlockActions['steer'] = (job, key, shift) => {
    const slot = slotAfterKey(job, crew, key, shift);
    if (!slot) return false;
    useDrag.setState({ steeredId: job.id });
    void move([{ job, slot }]).then(() => useDrag.setState({ steeredId: null }));
    return true;
  };

  return {
    address,
    setAddress,
    today,
    day,
    days,
    wholeCrew,
    toPlan,
    selected,
    dialog,
    show,
    situation: { ...plan, data: plan.data && { ...plan.data, crew, jobs, now, zone } },
    blockActions: {
      steer,
      select: ({ id }) => setAddress({ job: id }),
      openMenu: (job) => show({ kind: 'menu', job }),
    },
    drop: (job, slot) => void move([{ job, slot }]),
    startNew: () => {
      const plannedStart = day === today ? nextQuarterHour(now) : atTime(day, '09:00', zone);
      show({ kind: 'new', seed: { plannedStart } });
    },
    assignSelected: () => {
      const plannedStart = selected.moves[0]?.slot.plannedStart ?? now;
      setAddress({ job: undefined, day: dayOf(plannedStart, zone) });
      return move(selected.moves);
    },
  };
}
