import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { radii } from '@/constants/theme';
import { ownsTouches, wheelEvents } from '@/device/pointer';
import { projectionOf, type SurfaceProps, toScreen, zoomed } from './camera';
import { Ground } from './Ground';
import { useBaseMap } from './useBaseMap';
import { useMapTouches } from './useMapTouches';

const MARKER_BOX = { width: 260, height: 120 };

/** Our own map, drawn from the server's address data. It needs no key and no tile service. */
export function DrawnMap({ size, camera, markers, onCamera, onPressAt }: SurfaceProps): ReactNode {
  const { t } = useTranslation('map');
  const base = useBaseMap(camera, size);
  const projection = projectionOf(camera, size);
  const touches = useMapTouches({ size, camera, onCamera, onPressAt });

  return (
    <View style={size} {...wheelEvents((turn) => onCamera(zoomed(camera, -turn / 300)))}>
      <View {...touches} style={[size, ownsTouches]}>
        <View style={styles.inert}>
          {base && <Ground base={base} camera={camera} size={size} />}
        </View>
      </View>
      {markers.map(({ id, label, face, onPress, ...point }) => {
        const [x, y] = toScreen(projection, point);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        return (
          <View
            key={id}
            style={[
              styles.marker,
              { left: x - MARKER_BOX.width / 2, top: y - MARKER_BOX.height / 2 },
            ]}
          >
            {onPress ? (
              <Tap label={label} onPress={onPress} hitSlop={6} style={styles.face}>
                {face}
              </Tap>
            ) : (
              <View role="img" aria-label={label} style={styles.inert}>
                {face}
              </View>
            )}
          </View>
        );
      })}
      <Text variant="small" style={[styles.credit, styles.inert]}>
        {t('credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    ...MARKER_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  face: { borderRadius: radii.capsule },
  inert: { pointerEvents: 'none' },
  credit: { position: 'absolute', left: 18, right: 12, bottom: 8, fontSize: 9, lineHeight: 12 },
});
