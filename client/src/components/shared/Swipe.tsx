import { type ReactNode, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Column, type StackProps } from './Stack';

const FAR_ENOUGH = 60;

function spotOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
  const { pageX = 0, pageY = 0 } = nativeEvent.changedTouches[0] ?? {};
  return { x: pageX, y: pageY };
}

/** A column that a sideways swipe turns like a page. */
export function Swipe({ onStep, ...column }: StackProps & { onStep(by: 1 | -1): void }): ReactNode {
  const start = useRef({ x: 0, y: 0 });
  const across = (event: GestureResponderEvent): number => {
    const { x, y } = spotOf(event);
    return Math.abs(x - start.current.x) > 2 * Math.abs(y - start.current.y)
      ? x - start.current.x
      : 0;
  };
  return (
    <Column
      {...column}
      onStartShouldSetResponderCapture={(event) => {
        start.current = spotOf(event);
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => Math.abs(across(event)) > FAR_ENOUGH / 3}
      onResponderRelease={(event) =>
        Math.abs(across(event)) > FAR_ENOUGH && onStep(across(event) < 0 ? 1 : -1)
      }
    />
  );
}
