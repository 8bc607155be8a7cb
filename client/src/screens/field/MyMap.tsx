import { stopsOf } from '@aplomb/domain/field/agenda';
import { dayOf } from '@aplomb/domain/time/calendar';
import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobRow } from '@/components/field/JobRow';
import { SiteLine } from '@/components/field/SiteLine';
import { JobBand } from '@/components/interventions/JobBand';
import { jobMarkers } from '@/components/map/jobMarkers';
import { MapView } from '@/components/map/MapView';
import { MapWithList } from '@/components/map/MapWithList';
import { Button } from '@/components/shared/Button';
import { Card, SectionHeading } from '@/components/shared/Card';
import { Sheet } from '@/components/shared/Sheet';
import { EmptyState, Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useNow } from '@/context/useNow';
import { useWindowSize } from '@/context/useWindowSize';
import { useFieldDays } from '@/controllers/field/useFieldDays';
import { useFormats } from '@/i18n/useFormats';

export function MyMap(): ReactNode {
  const { t } = useTranslation('map');
  const { language, zone, time, duration } = useFormats();
  const { phone, desk } = useWindowSize();
  const router = useRouter();
  const days = useFieldDays();
  const [selectedId, select] = useState<string>();
  const stops = stopsOf(days.data?.jobs ?? [], dayOf(useNow(), zone), zone);
  const pins = stops.map((job) => ({ ...job, lat: job.site.lat, lng: job.site.lng }));
  const selected = stops.find(({ id }) => id === selectedId);

  const openSelected = (): void => {
    select(undefined);
    router.push(`/jobs/${selectedId}`);
  };
  const list = (): ReactNode =>
    stops.length === 0 ? (
      <EmptyState icon={MapIcon} title={t('noStops')} hint={t('noStopsHint')} />
    ) : (
      stops.map((job) => (
        <JobRow key={job.id} job={job} detail={job.siteAddress} narrow={phone || desk} />
      ))
    );
  return (
    <Screen fixed title={t('myTitle')}>
      <SyncBanner />
      <MapWithList
        map={
          <MapView loading={!days.data} markers={jobMarkers(pins, language, selectedId, select)} />
        }
      >
        <Card tight gap={2} style={{ flexGrow: 1 }}>
          <SectionHeading title={t('stops')} aside={days.data && stops.length} />
          <Loaded remote={days} rows={3}>
            {list}
          </Loaded>
        </Card>
      </MapWithList>
      {selected?.plannedStart && (
        <Sheet
          title={selected.number}
          onClose={() => select(undefined)}
          footer={<Button large label={t('openJob')} onPress={openSelected} />}
        >
          <JobBand
            job={selected}
            detail={`${time(selected.plannedStart)} · ${duration(selected.durationMin)}`}
          />
          <SiteLine job={selected} />
        </Sheet>
      )}
    </Screen>
  );
}
