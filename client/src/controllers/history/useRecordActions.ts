import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import type { Story } from '@aplomb/domain/history/story';
import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import { isClosed, mayMove, waitsToBePlanned } from '@aplomb/domain/interventions/status';
import { reportFileName } from '@aplomb/domain/reports/report';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { change } from '@/api/queries';
import type { Actions, MenuAction } from '@/components/shared/ActionMenu';
import { confirm, toast } from '@/context/feedback';
import { useSession } from '@/context/session';
import { useJobBillingActions } from '@/controllers/billing/useJobBillingActions';
import type { JobSeed } from '@/controllers/interventions/jobValues';
import { openPdf } from '@/device/documents';

type Dialog = 'postpone' | 'cancel' | JobSeed | undefined;

interface RecordActions {
  /** What the job's state calls for first. */
  first: Actions;
  others: Actions;
  dialog: Dialog;
  closeDialog(): void;
}

export function useRecordActions({ job, hasReport, related }: Story): RecordActions {
  const { t } = useTranslation(['record', 'common']);
  const { user } = useSession();
  const [dialog, setDialog] = useState<Dialog>();
  const { id, number, status, version, reportPdfKey: key } = job;
  const waiting = related.find((other) => other.followsId === id && waitsToBePlanned(other.status));
  const billing = useJobBillingActions(job, waiting);
  const copy = {
    ...job,
    id: undefined,
    followsId: null,
    technicianId: null,
    plannedStart: null,
    priority: undefined,
  };

  const buildReport = async (): Promise<void> => {
    await change(historyEndpoints.buildReport, { id });
    toast(t('building'));
  };
  const reopen = async (): Promise<void> => {
    const question = {
      title: t('reopenTitle', { number }),
      body: t('reopenBody', { name: job.technicianName }),
      confirmLabel: t('reopen'),
    };
    if (!(await confirm(question))) return;
    await change(interventionEndpoints.move, { id, version, status: 'in_progress' });
    toast(t('reopened'));
  };
  const main = (): MenuAction | null => {
    if (!isClosed(status))
      return { label: t('common:edit'), icon: Pencil, run: () => setDialog(job) };
    if (status === 'cancelled') return null;
    if (key)
      return {
        label: t('reportPdf'),
        icon: FileText,
        run: () => openPdf(fileEndpoints.read, { key }, reportFileName(number)),
      };
    return hasReport ? null : { label: t('buildReport'), icon: FilePlus, run: buildReport };
  };

  const followUp = {
    label: t(waiting ? 'planFollowUp' : 'followUp'),
    icon: CornerDownRight,
    run: () =>
      waiting
        ? router.push(`/planning?job=${waiting.id}`)
        : setDialog({ ...copy, followsId: id, description: t('follows', { number }) }),
  };
  const [next, later] =
    waiting || !billing.invoice ? [followUp, billing.invoice] : [billing.invoice, followUp];

  return {
    first: [main(), next],
    others: [
      later,
      billing.quote,
      billing.charging,
      { label: t('duplicate'), icon: Copy, run: () => setDialog(copy) },
      status === 'completed' &&
        mayMove(user, status, 'in_progress') && {
          label: t('reopen'),
          icon: RotateCcw,
          run: reopen,
        },
      mayMove(user, status, 'postponed') && {
        label: t('postpone'),
        icon: CalendarClock,
        run: () => setDialog('postpone'),
      },
      mayMove(user, status, 'cancelled') && {
        label: t('cancelJob'),
        icon: Ban,
        danger: true,
        run: () => setDialog('cancel'),
      },
    ],
    dialog,
    closeDialog: () => setDialog(undefined),
  };
}
