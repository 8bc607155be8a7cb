import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { projectionOf, type SurfaceProps, toPoint, zoomed } from './camera';

const STILL_PX = 5;

/** Where the fingers are, and with two of them how far apart. */
function gripOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number; spread: number } {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Drag to pan, pinch to zoom, tap to point. */
export function useMapTouches({
  size,
  camera,
  onCamera,
  onPressAt,
}: Omit<SurfaceProps, 'markers'>): ViewProps {
  const held = useRef({ x: 0, y: 0, spread: 0, camera, moved: false });
  const takeHold = (event: GestureResponderEvent, moved: boolean): void => {
    held.current = { ...gripOf(event), camera, moved };
  };
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      takeHold(event, false);
      // On Android this keeps a scroll view around the map from taking the drag.
      return true;
    },
    onResponderMove: (event) => {
      const { x, y, spread } = gripOf(event);
      const from = held.current;
      const fingersChanged = spread > 0 !== from.spread > 0;
      if (fingersChanged) return takeHold(event, true);
      from.moved ||= Math.hypot(x - from.x, y - from.y) > STILL_PX;
      const centre = toPoint(
        projectionOf(from.camera, size),
        size.width / 2 - x + from.x,
        size.height / 2 - y + from.y,
      );
      if (from.moved)
        onCamera({ ...zoomed(from.camera, spread && Math.log2(spread / from.spread)), ...centre });
    },
    onResponderRelease: ({ nativeEvent: { locationX, locationY } }) => {
      if (!held.current.moved)
        onPressAt?.(toPoint(projectionOf(camera, size), locationX, locationY));
    },
  };
}
