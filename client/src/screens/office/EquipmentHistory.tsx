import { equipmentEndpoints } from '@aplomb/domain/equipment/endpoints';
import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { EquipmentRow } from '@/components/equipment/EquipmentRow';
import { OfficeHistory } from '@/components/history/OfficeHistory';
import { ReadingChart } from '@/components/history/ReadingChart';
import { SiteCard } from '@/components/history/SiteCard';
import { Section } from '@/components/shared/Card';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';

export function EquipmentHistory(): ReactNode {
  const { t } = useTranslation('history');
  const { id } = useLocalSearchParams<{ id: string }>();
  const equipment = useRemote(equipmentEndpoints.read, { id });
  const readings = useRemote(historyEndpoints.readings, { id });
  const pinned = (
    <>
      <Loaded remote={equipment} rows={2}>
        {(piece) => (
          <SiteCard siteId={piece.siteId}>
            <EquipmentRow piece={piece} />
          </SiteCard>
        )}
      </Loaded>
      {equipment.data && (
        <Section title={t('readings')}>
          <Loaded remote={readings} rows={2}>
            {({ items }) => (
              <Column gap={20}>
                {items.length === 0 && <Text variant="secondary">{t('noReadings')}</Text>}
                {items.map((series) => (
                  <ReadingChart key={series.code + series.unit} series={series} />
                ))}
              </Column>
            )}
          </Loaded>
        </Section>
      )}
    </>
  );
  return (
    <OfficeHistory title={t('equipmentTitle')} subject={{ equipmentId: id }} pinned={pinned} />
  );
}
