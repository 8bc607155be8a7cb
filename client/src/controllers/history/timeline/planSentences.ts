import type { Priority, Status } from '@aplomb/domain/interventions/intervention';
import { outcomeNames, priorityNames } from '@aplomb/domain/interventions/names';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Siren from 'lucide-react-native/icons/siren';
import UserCheck from 'lucide-react-native/icons/user-check';
import { bold, type Sentence, type Teller, type Voice } from './voice';

const asText = (value: unknown): string => String(value);

const fieldValues = {
  technicianName: asText,
  plannedStart: (value, { dateTime }) => dateTime(String(value)),
  durationMin: (value, { duration }) => duration(Number(value)),
  dueBy: (value, { date }) => date(String(value)),
  priority: (value, { say }) => say(priorityNames[value as Priority]),
  customerName: asText,
  siteAddress: asText,
  title: asText,
  type: (value, { trades }) => trades.tradeName(String(value)),
  jobTypes: (value, { trades }) => (value as string[]).map(trades.jobTypeName).join(', '),
  requiredSkills: (value, { trades }) => (value as string[]).map(trades.skillName).join(', '),
  description: asText,
  orderReference: asText,
} satisfies Record<string, (value: unknown, voice: Voice) => string>;

type Field = keyof typeof fieldValues;

/** “Duration: 1 h → 1 h 30” */
function oldAndNew(voice: Voice, field: Field, change?: { from: unknown; to: unknown }): string {
  if (!change || change.from === change.to) return '';
  const { t } = voice;
  const shown = (value: unknown): string =>
    (value != null && fieldValues[field](value, voice)) || t('nothing');
  return t('field', {
    label: t(`change_${field}`),
    value: `${shown(change.from)} → ${shown(change.to)}`,
  });
}

export const created: Teller<'created'> = ({ facts, technicianName }, { t, who, dateTime }) => {
  const { plannedStart } = facts.booking;
  const details = [
    technicianName &&
      plannedStart &&
      t('bookedFor', { technician: bold(technicianName), date: dateTime(plannedStart) }),
  ];
  return facts.priority === 'emergency'
    ? { icon: Siren, fill: 'danger', text: t('loggedEmergency', { who }), details }
    : { icon: Plus, text: t('logged', { who }), details };
};

export const changed: Teller<'changed'> = (
  { facts: { before, after }, changes, technicianName },
  voice,
) => {
  const { t, who } = voice;
  const details = (Object.keys(fieldValues) as Field[]).map((field) =>
    oldAndNew(voice, field, changes?.[field]),
  );
  if (before.technicianId !== after.technicianId) {
    const given = before.technicianId ? 'reassigned' : 'assigned';
    return {
      icon: UserCheck,
      text: t(after.technicianId ? given : 'unassigned', { who, technician: bold(technicianName) }),
      details,
    };
  }
  return before.plannedStart === after.plannedStart
    ? { icon: Pencil, text: t('edited', { who }), details }
    : { icon: CalendarClock, text: t(before.plannedStart ? 'moved' : 'dated', { who }), details };
};

const statusLooks: Record<Status, Pick<Sentence, 'icon' | 'fill'>> = {
  draft: { icon: Pencil },
  scheduled: { icon: CalendarCheck },
  en_route: { icon: Navigation },
  in_progress: { icon: MapPin },
  completed: { icon: CheckCheck, fill: 'success' },
  postponed: { icon: CalendarClock, fill: 'orange' },
  cancelled: { icon: Ban, fill: 'muted' },
};

export const status: Teller<'status'> = (
  { facts: { from, to, outcome, before, after }, note },
  voice,
) => {
  const { t, who, say } = voice;
  if (from === 'completed')
    return { icon: RotateCcw, fill: 'orange', text: t('reopened', { who }) };
  return {
    ...statusLooks[to],
    text: t(`status_${to}`, { who }),
    details: [
      note && t('quoted', { words: note }),
      oldAndNew(voice, 'plannedStart', { from: before.plannedStart, to: after.plannedStart }),
      outcome && say(outcomeNames[outcome]),
    ],
  };
};
