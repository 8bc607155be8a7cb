import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { dayOf } from '@aplomb/domain/time/calendar';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { CancelJobSheet, PostponeJobSheet } from '@/components/interventions/CallOffSheets';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { ActionList } from '@/components/shared/ActionMenu';
import { Sheet } from '@/components/shared/Sheet';
import { Loaded } from '@/components/shared/States';
import { useSession } from '@/context/session';
import { useWindowSize } from '@/context/useWindowSize';
import type { Planning } from '@/controllers/planning/usePlanning';
import { AvailabilitySheet } from './AvailabilitySheet';
import { JobPanel } from './JobPanel';
import { ToPlanList } from './ToPlanList';
import { useJobMenu } from './useJobMenu';

/** Whatever is open over the calendar. */
export function PlanningDialogs({ planning }: { planning: Planning }): ReactNode {
  const { t } = useTranslation('planning');
  const { dialog, show, address, setAddress } = planning;
  const { timeZone } = useSession().company;
  const { desk } = useWindowSize();
  const inFront = useIsFocused();
  const menuOf = useJobMenu(show);
  const edited = useRemote(
    interventionEndpoints.read,
    dialog?.kind === 'edit' ? { id: dialog.job.id } : null,
  );

  const close = (): void => show((dialog?.kind === 'edit' && dialog.back) || null);
  const follow = ({ plannedStart }: Intervention): unknown =>
    plannedStart && setAddress({ day: dayOf(plannedStart, timeZone) });

  // A phone keeps this screen mounted under the next, which its sheets would cover.
  if (!inFront) return null;
  switch (dialog?.kind) {
    case 'new':
      return <JobEditor seed={dialog.seed} onClose={close} onSaved={follow} />;
    case 'edit':
      // A cached copy may be older than the block that was pressed.
      if (edited.data && edited.data.version >= dialog.job.version)
        return (
          <JobEditor seed={edited.data} suggest={dialog.suggest} onClose={close} onSaved={follow} />
        );
      return (
        <Sheet title={dialog.job.title} width={920} onClose={close}>
          <Loaded remote={{ ...edited, data: undefined }}>{() => null}</Loaded>
        </Sheet>
      );
    case 'menu':
      return (
        <Sheet title={dialog.job.title} width={380} onClose={close}>
          <ActionList actions={menuOf(dialog.job)} onDone={close} />
        </Sheet>
      );
    case 'postpone':
      return <PostponeJobSheet job={dialog.job} onClose={close} />;
    case 'cancel':
      return <CancelJobSheet job={dialog.job} onClose={close} />;
    case 'tray':
      return (
        <Sheet title={t('toPlan')} onClose={close}>
          <ToPlanList planning={planning} />
        </Sheet>
      );
    case 'person': {
      const person = planning.wholeCrew.find(({ id }) => id === dialog.id);
      return person && <AvailabilitySheet person={person} planning={planning} />;
    }
    default:
      if (desk || !address.job) return null;
      return (
        <Sheet
          title={planning.selected.record.data?.customerName ?? t('title')}
          onClose={() => setAddress({ job: undefined })}
        >
          <JobPanel planning={planning} />
        </Sheet>
      );
  }
}
