import type { PropsWithChildren, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column, type StackProps } from './Stack';

const FAR_ENOUGH = 60;

/** A column that a sideways swipe steps through. It is a shortcut: offer buttons too. */
export function Swipe({
  onStep,
  ...column
}: PropsWithChildren<StackProps & { onStep(by: 1 | -1): void }>): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > FAR_ENOUGH) onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Column collapsable={false} {...column} />
    </GestureDetector>
  );
}
