import { planningEndpoints } from '@aplomb/domain/planning/endpoints';
import { dayOf } from '@aplomb/domain/time/calendar';
import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { StatusPill } from '@/components/interventions/StatusPill';
import { jobMarkers } from '@/components/map/jobMarkers';
import { JobSummary } from '@/components/map/JobSummary';
import { MapView } from '@/components/map/MapView';
import { MapWithList } from '@/components/map/MapWithList';
import { Card, SectionHeading } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { EmptyState, Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';

export function MyMap(): ReactNode {
  const { t } = useTranslation('map');
  const { language, zone, time } = useFormats();
  const router = useRouter();
  const pins = useRemote(planningEndpoints.pins, { date: dayOf(useNow(), zone) });
  const [selectedId, select] = useState<string>();
  const jobs = pins.data?.items ?? [];
  const selected = jobs.find(({ id }) => id === selectedId);

  const open = (id: string): void => {
    select(undefined);
    router.push(`/jobs/${id}`);
  };
  const stops = jobs.map((job) => (
    <ListRow
      key={job.id}
      title={`${time(job.plannedStart ?? job.createdAt)} · ${job.title}`}
      detail={job.siteAddress}
      leading={<TradeDisc type={job.type} size={36} />}
      trailing={<StatusPill status={job.status} />}
      onPress={() => open(job.id)}
    />
  ));
  return (
    <Screen fixed title={t('myTitle')}>
      <MapWithList
        map={
          <MapView loading={!pins.data} markers={jobMarkers(jobs, language, selectedId, select)} />
        }
      >
        <Card tight gap={2} style={{ flexGrow: 1 }}>
          <SectionHeading title={t('stops')} aside={jobs.length} />
          <Loaded remote={pins} rows={3}>
            {() =>
              jobs.length > 0 ? (
                stops
              ) : (
                <EmptyState icon={MapIcon} title={t('noStops')} hint={t('noStopsHint')} />
              )
            }
          </Loaded>
        </Card>
      </MapWithList>
      {selected && (
        <Sheet title={selected.number} onClose={() => select(undefined)}>
          <JobSummary job={selected} onOpen={() => open(selected.id)} />
        </Sheet>
      )}
    </Screen>
  );
}
