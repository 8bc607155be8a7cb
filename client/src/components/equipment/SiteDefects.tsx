import { defectEndpoints } from '@aplomb/domain/equipment/endpoints';
import { useRouter } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Card, SectionHeading } from '@/components/shared/Card';
import { Loaded } from '@/components/shared/States';
import { SectionNote } from '@/components/trades/SectionNote';
import { DefectRow } from './DefectRow';

/** The office's card of a site's open defects, with the closed ones on demand. */
export function SiteDefects({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation('equipment');
  const router = useRouter();
  const defects = useRemote(defectEndpoints.list, { siteId, limit: 500 });
  const [withClosed, setWithClosed] = useState(false);
  const open = defects.data?.items.filter(({ closedAt }) => !closedAt) ?? [];
  const closed = defects.data?.items.filter(({ closedAt }) => closedAt) ?? [];
  return (
    <Card tight>
      <SectionHeading title={t('defects')} aside={open.length || undefined} />
      <Loaded remote={defects} rows={1}>
        {() => open.length === 0 && <SectionNote text={t('noDefects')} />}
      </Loaded>
      {[...open, ...(withClosed ? closed : [])].map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          onResolve={(closing) => change(defectEndpoints.close, closing)}
        >
          <Button
            round
            look="white"
            icon={ArrowUpRight}
            label={t('openJob')}
            onPress={() => router.push(`/history/${defect.interventionId}`)}
          />
        </DefectRow>
      ))}
      {closed.length > 0 && !withClosed && (
        <Button look="link" label={t('showClosed')} onPress={() => setWithClosed(true)} />
      )}
    </Card>
  );
}
