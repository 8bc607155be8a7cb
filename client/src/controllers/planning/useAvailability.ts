import { availabilityEndpoints, planningEndpoints } from '@aplomb/domain/planning/endpoints';
import {
  type Absence,
  type CrewMember,
  newAbsence,
  type PlannedJob,
} from '@aplomb/domain/planning/plan';
import { addDays, atTime } from '@aplomb/domain/time/calendar';
import { change } from '@/api/queries';
import { toast } from '@/context/feedback';
import { useSession } from '@/context/session';
import { i18n } from '@/i18n';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

interface AbsenceValues extends Record<'start' | 'end' | 'startTime' | 'endTime', string | null> {
  kind: string;
  wholeDays: boolean;
}

export function useAbsenceForm(
  userId: string,
  day: string,
  onDone: () => void,
): EntryForm<AbsenceValues> {
  const zone = useSession().company.timeZone;
  const instant = (on: string | null, time: string | null): string | null =>
    on && time && atTime(on, time, zone);
  const initial: AbsenceValues = {
    kind: 'leave',
    wholeDays: true,
    start: day,
    end: day,
    startTime: '08:00',
    endTime: '12:00',
  };
  return useEntryForm({
    schema: newAbsence,
    initial,
    toInput: ({ kind, wholeDays, start, end, startTime, endTime }) => ({
      userId,
      kind,
      start: instant(start, wholeDays ? '00:00' : startTime),
      end: wholeDays ? instant(end && addDays(end, 1), '00:00') : instant(end, endTime),
    }),
    save: (absence) => change(availabilityEndpoints.addAbsence, absence).then(onDone),
  });
}

export function useHoursForm(
  { id, workingHours }: CrewMember,
  onDone: () => void,
): EntryForm<Pick<CrewMember, 'id' | 'workingHours'>> {
  const { setWorkingHours } = availabilityEndpoints;
  return useEntryForm({
    schema: setWorkingHours.input,
    initial: { id, workingHours },
    save: (hours) => change(setWorkingHours, hours).then(onDone),
  });
}

export async function removeAbsence({ id }: Absence): Promise<void> {
  const removed = await change(availabilityEndpoints.removeAbsence, { id });
  toast(i18n.t('absenceRemoved', { ns: 'planning' }), {
    action: { label: i18n.t('undo'), run: () => change(availabilityEndpoints.addAbsence, removed) },
  });
}

export async function handOver({ id }: Absence): Promise<void> {
  const t = i18n.getFixedT(null, 'planning');
  const { items } = await change(availabilityEndpoints.handOver, { id });
  const names = [...new Set(items.map((job) => job.technicianName))].join(', ');
  if (items.length === 0) toast(t('nobodyTakes'), { kind: 'warning' });
  else toast(t('handedOver', { count: items.length, names }));
}

export async function unassign(jobs: PlannedJob[]): Promise<void> {
  await change(planningEndpoints.rebook, {
    moves: jobs.map(({ id, version }) => ({ id, version, technicianId: null })),
  });
  toast(i18n.t('sentToPlan', { ns: 'planning', count: jobs.length }));
}
