import { distanceKm, pointAt } from '@aplomb/domain/addresses/place';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/interventions/StatusPill';
import { Avatar } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import type { PersonNow } from '@/controllers/map/useLiveMap';
import { useFormats } from '@/i18n/useFormats';

const states = { absent: 'absent', on_break: 'onBreak', free: 'free' } as const;

export function PersonNowRow({
  person,
  job,
  away,
  fix,
  now,
  onPress,
}: PersonNow & { now: string; onPress?(): void }): ReactNode {
  const { t } = useTranslation('map');
  const { ago, time, number } = useFormats();

  const whereabouts = (): string => {
    if (away === 'on_break') return t('notOnBreak');
    if (!fix) return t('unavailable');
    if (!job) return t('lastSeen', { time: time(fix.at) });
    const site = job.status === 'en_route' && pointAt(job.lat, job.lng);
    return `${site ? t('toGo', { km: number(distanceKm(fix, site), 1) }) : job.customerName} · ${ago(fix.at, now)}`;
  };
  return (
    <ListRow
      title={person.name}
      detail={whereabouts()}
      onPress={onPress}
      leading={<Avatar name={person.name} />}
      trailing={
        job && !away ? (
          <StatusPill status={job.status} />
        ) : (
          <Pill label={t(states[away ?? 'free'])} />
        )
      }
    />
  );
}
