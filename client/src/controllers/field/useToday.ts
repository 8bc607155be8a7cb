import { type Agenda, agendaOf, expectedEnd } from '@aplomb/domain/field/agenda';
import { DAYS_AHEAD, type FieldDays } from '@aplomb/domain/field/days';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import type { Remote } from '@/api/queries';
import { useSession } from '@/context/session';
import { useNow } from '@/context/useNow';
import { useAddressState } from '../shared/useAddressState';
import { useFieldDays } from './useFieldDays';
import { useMarkSeen } from './useMarkSeen';

export interface Today {
  days: Remote<FieldDays>;
  week: { day: string; jobCount: number }[];
  day: string;
  isToday: boolean;
  agenda: Agenda;
  endsAt: string;
  show(day: string): void;
  step(by: number): void;
}

export function useToday(): Today {
  const { timeZone } = useSession().company;
  const days = useFieldDays();
  const now = useNow();
  const [address, setAddress] = useAddressState<'day'>();

  const today = dayOf(now, timeZone);
  const dates = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));
  const day = dates.find((date) => date === address.day) ?? today;
  const agendaOn = (date: string): Agenda => agendaOf(days.data?.jobs ?? [], date, today, timeZone);
  const agenda = agendaOn(day);
  useMarkSeen(agenda.toDo);

  const show = (date: string): void => {
    if (dates.includes(date)) setAddress({ day: date === today ? undefined : date });
  };
  return {
    days,
    week: dates.map((date) => ({ day: date, jobCount: agendaOn(date).toDo.length })),
    day,
    isToday: day === today,
    agenda,
    endsAt: expectedEnd(agenda.toDo, now),
    show,
    step: (by) => show(addDays(day, by)),
  };
}
