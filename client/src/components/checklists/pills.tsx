import type { JobChecklist, Severity } from '@aplomb/domain/checklists/checklist';
import { severityNames, standingNames } from '@aplomb/domain/checklists/names';
import { type Standing, standingOf } from '@aplomb/domain/checklists/outcome';
import type { ReactNode } from 'react';
import { Pill } from '@/components/shared/Pill';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

const standingTones: Record<Standing, Tone> = {
  unanswered: 'grey',
  unfinished: 'amber',
  not_applicable: 'grey',
  recorded: 'grey',
  compliant: 'green',
  non_compliant: 'red',
};
const severityTones: Record<Severity, Tone> = { minor: 'amber', major: 'red', danger: 'alarm' };

export function StandingPill({ checklist }: { checklist: JobChecklist }): ReactNode {
  const { say } = useFormats();
  const standing = standingOf(checklist);
  return <Pill label={say(standingNames[standing])} tone={standingTones[standing]} />;
}

export function SeverityPill({ severity }: { severity: Severity }): ReactNode {
  const { say } = useFormats();
  return <Pill label={say(severityNames[severity])} tone={severityTones[severity]} />;
}
