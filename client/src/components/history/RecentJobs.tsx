import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { type Href, useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Loaded } from '@/components/shared/States';
import { SectionNote } from '@/components/trades/SectionNote';
import { useNow } from '@/context/useNow';
import type { Subject } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';
import { JobRow } from './JobRow';

const SHOWN = 5;

function fullHistoryOf({ siteId, equipmentId, ...params }: Subject): Href {
  if (equipmentId) return `/history/equipment/${equipmentId}`;
  return siteId ? `/history/site/${siteId}` : { pathname: '/history', params };
}

/** The latest jobs of a customer, site, technician or piece of equipment, and the way to the rest. */
export function RecentJobs({ filter }: { filter: Subject }): ReactNode {
  const { t } = useTranslation('history');
  const router = useRouter();
  const today = dayOf(useNow(), useFormats().zone);
  const past = useRemote(historyEndpoints.list, { ...filter, to: today, limit: SHOWN });
  // Jobs to come are shown too, but never crowd out those that were done.
  const room = past.data ? SHOWN - past.data.items.length : 0;
  const coming = useRemote(
    historyEndpoints.list,
    room > 0 ? { ...filter, from: addDays(today, 1), limit: room } : null,
  );
  const jobs = [...(coming.data?.items ?? []), ...(past.data?.items ?? [])];
  return (
    <Section flush title={t('title')}>
      <Loaded remote={past} rows={2}>
        {() => jobs.length === 0 && <SectionNote text={t('none')} />}
      </Loaded>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} onPress={() => router.push(`/history/${job.id}`)} />
      ))}
      {jobs.length > 0 && (
        <Button
          look="link"
          icon={History}
          label={t('seeAll')}
          onPress={() => router.push(fullHistoryOf(filter))}
        />
      )}
    </Section>
  );
}
