import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useRemote } from '@/api/queries';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { radii } from '@/constants/theme';
import { useSettled } from '@/context/useSettled';
import { wheelEvents } from '@/device/pointer';
import { boundsAround, projectionOf, type SurfaceProps, toPoint, toScreen, zoomed } from './camera';
import { Ground } from './Ground';

const MARKER_BOX = { width: 260, height: 120 };

/** Our own map, drawn from the server's address data. It needs no key and no tile service. */
export function DrawnMap({ size, camera, markers, onCamera, onPressAt }: SurfaceProps): ReactNode {
  const { t } = useTranslation('map');
  const bounds = useSettled(Object.values(boundsAround(camera, size)).join(), 150);
  const base = useRemote(addressEndpoints.baseMap, { bounds }, { keepPrevious: true }).data;
  const [grabbed, setGrabbed] = useState(camera);
  const projection = projectionOf(camera, size);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onBegin(() => setGrabbed(camera))
    .onUpdate(({ translationX, translationY }) =>
      onCamera({
        ...grabbed,
        ...toPoint(
          projectionOf(grabbed, size),
          size.width / 2 - translationX,
          size.height / 2 - translationY,
        ),
      }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => onCamera(zoomed(grabbed, Math.log2(scale))));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onPressAt?.(toPoint(projection, x, y)));

  return (
    <View style={size} {...wheelEvents((turn) => onCamera(zoomed(camera, -turn / 300)))}>
      <GestureDetector gesture={Gesture.Race(pan, pinch, tap)}>
        <View collapsable={false} style={size}>
          {base && <Ground base={base} camera={camera} size={size} />}
        </View>
      </GestureDetector>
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
  credit: { position: 'absolute', left: 18, right: 64, bottom: 8, fontSize: 9, lineHeight: 12 },
});
