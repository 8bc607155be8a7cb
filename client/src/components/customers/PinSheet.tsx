import { pointAt } from '@aplomb/domain/addresses/place';
import type { Site } from '@aplomb/domain/customers/site';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView } from '@/components/map/MapView';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { SearchBox } from '@/components/shared/SearchBox';
import { Sheet } from '@/components/shared/Sheet';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';
import { usePinPlacing } from '@/controllers/customers/usePinPlacing';
import { siteMarker } from './siteMarker';

export function PinSheet({ site, onClose }: { site: Site; onClose(): void }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { height } = useWindowSize();
  const { pin, place, frame, destination, notFound, typed, setTyped, save } = usePinPlacing(
    site,
    onClose,
  );
  const shown = pin ?? pointAt(site.lat, site.lng);
  const buttons = (
    <Row wrap justify="flex-end">
      {site.precision === 'manual' && (
        <Button look="outline" label={t('fromAddress')} onPress={() => save(null)} />
      )}
      <Button label={t('common:save')} disabled={!pin} onPress={() => save(pin)} />
    </Row>
  );
  return (
    <Sheet title={t('placePin')} width={820} footer={buttons} onClose={onClose}>
      <Notice tone="blue" title={site.address} text={t('pinHint')} />
      <SearchBox label={t('findPlace')} value={typed} onChange={setTyped} />
      <Text variant="small" numberOfLines={1} aria-live="polite">
        {destination
          ? t('showingPlace', { place: destination })
          : t(notFound ? 'noSuchPlace' : 'orMoveMap')}
      </Text>
      <MapView
        closeUp
        key={destination}
        frame={frame}
        loading={!frame}
        markers={shown ? [siteMarker(site, shown)] : []}
        onPressAt={place}
        style={{ height: height / 2 }}
      />
    </Sheet>
  );
}
