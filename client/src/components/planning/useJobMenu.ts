import { isClosed, mayMove } from '@aplomb/domain/interventions/status';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/shared/ActionMenu';
import { useSession } from '@/context/session';
import type { Planning } from '@/controllers/planning/usePlanning';
import type { MovableJob } from './calendar/drag';

export function useJobMenu(show: Planning['show']): (job: MovableJob) => (MenuAction | false)[] {
  const { t } = useTranslation(['planning', 'common']);
  const { user } = useSession();
  const router = useRouter();
  return (job) => [
    !isClosed(job.status) && {
      label: t('common:edit'),
      icon: Pencil,
      run: () => show({ kind: 'edit', job }),
    },
    mayMove(user, job.status, 'postponed') && {
      label: t('postpone'),
      icon: CalendarClock,
      run: () => show({ kind: 'postpone', job }),
    },
    { label: t('openRecord'), icon: FileText, run: () => router.push(`/history/${job.id}`) },
    mayMove(user, job.status, 'cancelled') && {
      label: t('cancelJob'),
      icon: Ban,
      danger: true,
      run: () => show({ kind: 'cancel', job }),
    },
  ];
}
