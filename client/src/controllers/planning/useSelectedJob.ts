import { waitsToBePlanned } from '@aplomb/domain/interventions/status';
import { pointAt } from '@aplomb/domain/addresses/place';
import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { nextQuarterHour } from '@aplomb/domain/planning/freeSlots';
import { atTime, later } from '@aplomb/domain/time/calendar';
import { useState } from 'react';
import { type Remote, useRemote } from '@/api/queries';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { type Advice, type Remedy, useAdvice } from './useAdvice';
import type { Move } from './useJobMoves';

export interface Choice {
  technicianId?: string | null;
  plannedStart?: string;
  remedy?: Remedy;
}

export interface SelectedJob {
  record: Remote<JobRecord>;
  /** Set while the job waits to be planned. */
  advice: Remote<Advice> | null;
  remedy: Remedy;
  /** The assignment on offer, followed by the moves that make room for it. */
  moves: Move[];
  choose(choice: Choice): void;
}

export function useSelectedJob(id: string | undefined, shownDay: string): SelectedJob {
  const zone = useSession().company.timeZone;
  const now = useNow();
  const record = useRemote(interventionEndpoints.read, id ? { id } : null);
  const [chosen, setChosen] = useState<Choice & { id?: string }>({});
  const choice = chosen.id === id ? chosen : {};

  const job = record.data;
  const waiting = job !== undefined && waitsToBePlanned(job.status);
  const wanted =
    job?.plannedStart ?? (job?.priority === 'emergency' ? now : atTime(shownDay, '08:00', zone));
  const plannedStart = choice.plannedStart ?? later(wanted, nextQuarterHour(now));
  const advice = useAdvice(
    waiting ? { ...job, plannedStart } : null,
    pointAt(job?.site.lat, job?.site.lng),
  );

  const { technicianId = advice.data?.offered[0]?.person.id, remedy = 'shift' } = choice;
  const moves =
    waiting && technicianId && advice.data
      ? [
          { job, slot: { technicianId, plannedStart, durationMin: job.durationMin } },
          ...advice.data.movesFor(technicianId, remedy),
        ]
      : [];
  return {
    record,
    advice: waiting ? advice : null,
    remedy,
    moves,
    choose: (next) => setChosen({ ...choice, ...next, id }),
  };
}
