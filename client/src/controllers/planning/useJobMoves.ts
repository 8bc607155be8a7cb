import { waitsToBePlanned } from '@aplomb/domain/interventions/status';
import type { SavedIntervention } from '@aplomb/domain/interventions/intervention';
import { planningEndpoints, type Rebooking } from '@aplomb/domain/planning/endpoints';
import type { PlannedJob } from '@aplomb/domain/planning/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/http';
import { queryClient } from '@/api/queries';
import type { MovableJob, Slot } from '@/components/planning/calendar/drag';
import { toast, toastFailure } from '@/context/feedback';
import { useFormats } from '@/i18n/useFormats';

export interface Move {
  job: MovableJob;
  slot: Slot;
}

// A job can be moved again before the server has answered. Moves therefore go one at a time, and
// a version that our own move replaced is followed, while a colleague's change is still refused.
let lastSend: Promise<unknown> = Promise.resolve();
const replacedByUs = new Map<string, number>();

function latestVersion(id: string, version: number | undefined): number | undefined {
  const next = replacedByUs.get(`${id}:${version}`);
  return next && next !== version ? latestVersion(id, next) : version;
}

function send(rebookings: Rebooking[]): Promise<SavedIntervention[]> {
  const sending = lastSend.then(async () => {
    const moves = rebookings.map((move) => ({
      ...move,
      version: latestVersion(move.id, move.version),
    }));
    const { items } = await call(planningEndpoints.rebook, { moves });
    items.forEach(({ id, version }, index) =>
      replacedByUs.set(`${id}:${moves[index]?.version}`, version),
    );
    return items;
  });
  lastSend = sending.catch(() => undefined);
  return sending.finally(() => queryClient.invalidateQueries());
}

export function rebook(moves: Move[]): Promise<SavedIntervention[]> {
  return send(moves.map(({ job: { id, version }, slot }) => ({ ...slot, id, version })));
}

function undo(moves: Move[]): Promise<unknown> {
  return send(
    moves.map(({ job: { id, version, technicianId, plannedStart, durationMin } }) => ({
      id,
      version,
      technicianId,
      plannedStart,
      durationMin,
    })),
  );
}

interface JobMoves {
  /** Jobs as they will stand, shown at once while the server is asked. */
  hoped: PlannedJob[];
  move(moves: Move[]): Promise<void>;
}

export function useJobMoves(): JobMoves {
  const { t } = useTranslation(['planning', 'common']);
  const { shortWeekday, time } = useFormats();
  const [hoped, setHoped] = useState<PlannedJob[]>([]);

  const report = (moves: Move[], saved: SavedIntervention[]): void => {
    const [first] = saved;
    if (!first?.plannedStart) return;
    const warnings = saved.flatMap((job) => job.warnings.map(({ detail }) => detail));
    const news = t('moved', {
      title: first.title,
      name: first.technicianName,
      day: shortWeekday(first.plannedStart),
      time: time(first.plannedStart),
    });
    toast([news, ...warnings].join(' '), {
      kind: warnings.length > 0 ? 'warning' : 'success',
      action: { label: t('common:undo'), run: () => undo(moves) },
    });
  };

  const move = async (moves: Move[]): Promise<void> => {
    const next = moves.map(({ job, slot }): PlannedJob => {
      const status = waitsToBePlanned(job.status) ? 'scheduled' : job.status;
      return { trouble: null, ...job, ...slot, seen: false, status };
    });
    setHoped((others) => [
      ...others.filter(({ id }) => !next.some((job) => job.id === id)),
      ...next,
    ]);
    await rebook(moves).then((saved) => report(moves, saved), toastFailure);
    setHoped((others) => others.filter((job) => !next.includes(job)));
  };

  return { hoped, move };
}
