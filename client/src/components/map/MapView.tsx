import type { Point } from '@aplomb/domain/addresses/place';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { lazy, type PropsWithChildren, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Column } from '@/components/shared/Stack';
import { mapColors, radii } from '@/constants/theme';
import { useSession } from '@/context/session';
import { googleMapsKey } from '@/device/mapsKey';
import { type Camera, cameraFitting, type Marker, type Size, zoomed } from './camera';
import { clustered } from './clustering';
import { DrawnMap } from './DrawnMap';
import { useBaseMap } from './useBaseMap';

const GoogleMap = lazy(() => import('@/device/GoogleMap'));

const STREET_ZOOM = 14;
const TOWN_ZOOM = 12;

interface MapViewProps {
  markers: Marker[];
  /** What the view holds until it is moved. The markers, if left out. */
  frame?: Point[];
  /** Whether a lone point is exact enough to be shown among its streets. */
  closeUp?: boolean;
  loading?: boolean;
  /** A picture only, which a page can scroll past. */
  still?: boolean;
  onPressAt?(point: Point): void;
  style?: StyleProp<ViewStyle>;
}

function Surface({
  markers,
  frame = markers,
  closeUp,
  onPressAt,
  still,
  size,
}: MapViewProps & { size: Size }): ReactNode {
  const { t } = useTranslation('map');
  const apiKey = googleMapsKey(useSession().server);
  const [moved, setMoved] = useState<Camera | null>(null);
  const fitted = cameraFitting(frame, size, closeUp ? STREET_ZOOM : undefined);
  const isClose = !apiKey && fitted.zoom > TOWN_ZOOM;
  // With no street to draw, a close view would be blank, so it opens among the towns.
  const isBlank = useBaseMap(isClose ? fitted : null, size)?.namedStreets.length === 0;
  const camera = moved ?? (isClose && isBlank ? { ...fitted, zoom: TOWN_ZOOM } : fitted);

  const surface = {
    size,
    camera,
    markers: clustered(markers, Math.floor(camera.zoom), setMoved),
    onCamera: setMoved,
    onPressAt: (point: Point) => {
      // Holds the view still, or it would leap to frame the pin just placed.
      setMoved(camera);
      onPressAt?.(point);
    },
  };
  return (
    <>
      {apiKey ? (
        <Suspense>
          <GoogleMap apiKey={apiKey} {...surface} />
        </Suspense>
      ) : (
        <DrawnMap {...surface} />
      )}
      <Column gap={6} style={still ? styles.hidden : styles.controls}>
        {moved && (
          <Button
            round
            look="white"
            icon={Maximize}
            label={t('showAll')}
            onPress={() => setMoved(null)}
          />
        )}
        <Button
          round
          look="white"
          icon={Plus}
          label={t('zoomIn')}
          onPress={() => setMoved(zoomed(camera, 1))}
        />
        <Button
          round
          look="white"
          icon={Minus}
          label={t('zoomOut')}
          onPress={() => setMoved(zoomed(camera, -1))}
        />
      </Column>
    </>
  );
}

/** Google's map where a key is set, and our own elsewhere. Children float over it. */
export function MapView({ children, ...map }: PropsWithChildren<MapViewProps>): ReactNode {
  const { t } = useTranslation('map');
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      role="group"
      aria-label={t('label')}
      style={[styles.map, map.still && styles.inert, map.style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={StyleSheet.absoluteFill}>
        {size.height > 0 && !map.loading && <Surface {...map} size={size} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: mapColors.land,
  },
  inert: { pointerEvents: 'none' },
  hidden: { display: 'none' },
  controls: { position: 'absolute', right: 14, bottom: 24 },
});
