import { isUnderWay } from '@aplomb/domain/interventions/status';
import { type PinnedJob, planningEndpoints } from '@aplomb/domain/planning/endpoints';
import { engagementsOf } from '@aplomb/domain/planning/obstacles';
import type { CrewMember } from '@aplomb/domain/planning/plan';
import type { Position } from '@aplomb/domain/planning/suggestions';
import { dayOf } from '@aplomb/domain/time/calendar';
import { type Remote, useRemote } from '@/api/queries';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { useAddressState } from '../shared/useAddressState';

export interface PersonNow {
  person: CrewMember;
  job: PinnedJob | undefined;
  away: 'absent' | 'on_break' | undefined;
  /** Withheld during a break. */
  fix: Position | undefined;
}

export interface LiveMap {
  now: string;
  pins: Remote<PinnedJob[]>;
  team: Remote<PersonNow[]>;
  /** A job's or a person's id. */
  selectedId: string | undefined;
  select(id: string | undefined): void;
}

export function useLiveMap(): LiveMap {
  const zone = useSession().company.timeZone;
  const now = useNow();
  const date = dayOf(now, zone);
  const [{ selected }, setAddress] = useAddressState<'selected'>();
  const plan = useRemote(planningEndpoints.plan, { from: date, to: date });
  const pins = useRemote(planningEndpoints.pins, { date });
  const jobs = pins.data?.items ?? [];
  const fixes = useRemote(planningEndpoints.positions, {}).data?.items ?? [];

  const situation = plan.data && { ...plan.data, now, zone };
  const team = situation?.crew.map((person): PersonNow => {
    const current = engagementsOf(person.id, situation).filter(
      ({ kind, span }) => now < span.end && (kind === 'on_break' || span.start <= now),
    );
    const away = current.find((engagement) => engagement.kind !== 'booked')?.kind;
    return {
      person,
      away,
      job: jobs.find((job) => job.technicianId === person.id && isUnderWay(job.status)),
      fix: away === 'on_break' ? undefined : fixes.find(({ userId }) => userId === person.id),
    };
  });
  return {
    now,
    pins: { ...pins, data: pins.data?.items },
    team: { ...plan, data: team },
    selectedId: selected,
    select: (id) => setAddress({ selected: id }),
  };
}
