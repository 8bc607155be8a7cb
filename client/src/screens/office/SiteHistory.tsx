import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { SiteDefects } from '@/components/equipment/SiteDefects';
import { SiteEquipment } from '@/components/equipment/SiteEquipment';
import { OfficeHistory } from '@/components/history/OfficeHistory';
import { SiteCard } from '@/components/history/SiteCard';
import { Loaded } from '@/components/shared/States';

export function SiteHistory(): ReactNode {
  const { t } = useTranslation('history');
  const router = useRouter();
  const { id: siteId } = useLocalSearchParams<{ id: string }>();
  const site = useRemote(siteEndpoints.read, { id: siteId });
  const pinned = (
    <Loaded remote={site} rows={2}>
      {() => (
        <>
          <SiteCard siteId={siteId} />
          <SiteDefects siteId={siteId} />
          <SiteEquipment
            siteId={siteId}
            onOpen={({ id }) => router.push(`/history/equipment/${id}`)}
          />
        </>
      )}
    </Loaded>
  );
  return <OfficeHistory title={t('siteTitle')} subject={{ siteId }} pinned={pinned} />;
}
