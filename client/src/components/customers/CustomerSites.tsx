import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteList } from '@/api/queries';
import { SiteDefects } from '@/components/equipment/SiteDefects';
import { SiteEquipment } from '@/components/equipment/SiteEquipment';
import { MaintenancePlans } from '@/components/maintenance/MaintenancePlans';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { SectionNote } from '@/components/trades/SectionNote';
import { colors } from '@/constants/theme';
import { SiteDetail } from './SiteDetail';
import { SiteForm } from './SiteForm';

/** A customer's sites, then what stands at the chosen one. */
export function CustomerSites({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation(['customers', 'map']);
  const router = useRouter();
  const sites = useRemoteList(siteEndpoints.list, { customerId, limit: 20 });
  const [chosenId, setChosenId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const chosen = sites.data?.find(({ id }) => id === chosenId) ?? sites.data?.[0];
  const several = (sites.data?.length ?? 0) > 1;

  const row = (site: Site): ReactElement => (
    <Column key={site.id} gap={0}>
      <ListRow
        title={site.address}
        detail={site.precision ? t(`map:precision_${site.precision}`) : t('unplaced')}
        leading={
          <IconDisc
            size={38}
            icon={site.precision ? MapPin : MapPinOff}
            fill={colors.cream}
            ink={colors.orangeText}
          />
        }
        selected={several && site === chosen}
        onPress={several ? () => setChosenId(site.id) : undefined}
      />
      {site === chosen && <SiteDetail site={site} />}
    </Column>
  );
  return (
    <>
      <Section
        flush
        title={t('sites')}
        aside={
          <Button
            round
            look="link"
            icon={Plus}
            label={t('addSite')}
            onPress={() => setAdding(true)}
          />
        }
      >
        <Loaded remote={sites} rows={2}>
          {(items) => (items.length > 0 ? items.map(row) : <SectionNote text={t('noSites')} />)}
        </Loaded>
        {sites.hasMore && <Button look="link" label={t('moreSites')} onPress={sites.loadMore} />}
      </Section>
      {chosen && (
        <Column key={chosen.id} gap={12}>
          {several && (
            <Notice tone="orange" icon={MapPin} text={t('atSite', { address: chosen.address })} />
          )}
          <SiteDefects siteId={chosen.id} />
          <SiteEquipment
            siteId={chosen.id}
            onOpen={({ id }) => router.push(`/history/equipment/${id}`)}
          />
          <MaintenancePlans siteId={chosen.id} />
        </Column>
      )}
      {adding && (
        <SiteForm customerId={customerId} onClose={() => setAdding(false)} onSaved={setChosenId} />
      )}
    </>
  );
}
