import type { FieldJob } from '@aplomb/domain/field/days';
import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { EmptyState, Loaded } from '@/components/shared/States';
import type { OpenJob } from '@/controllers/field/useFieldJob';

/** Like `Loaded`, but an old notice may lead to a job that has since gone to a colleague. */
export function LoadedJob({
  opened: { remote, withdrawn },
  children,
}: {
  opened: OpenJob;
  children(job: FieldJob): ReactNode;
}): ReactNode {
  const { t } = useTranslation('field');
  const router = useRouter();
  if (remote.data || !withdrawn) return <Loaded remote={remote}>{children}</Loaded>;
  return (
    <EmptyState icon={CalendarX} title={t('notYours')} hint={t('notYoursHint')}>
      <Button look="navy" label={t('backToToday')} onPress={() => router.dismissTo('/today')} />
    </EmptyState>
  );
}
