import type { Status } from '@aplomb/domain/interventions/intervention';
import { priorityNames, statusNames } from '@aplomb/domain/interventions/names';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Pill } from '@/components/shared/Pill';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

export const statusTones: Record<Status, Tone> = {
  draft: 'grey',
  scheduled: 'blue',
  en_route: 'violet',
  in_progress: 'orange',
  completed: 'green',
  postponed: 'amber',
  cancelled: 'grey',
};

export function StatusPill({ status }: { status: Status }): ReactNode {
  const { say } = useFormats();
  return <Pill tone={statusTones[status]} label={say(statusNames[status])} />;
}

export function EmergencyPill(): ReactNode {
  const { say } = useFormats();
  return <Pill tone="alarm" icon={Siren} label={say(priorityNames.emergency)} />;
}
