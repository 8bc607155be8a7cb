import { type RefObject, startTransition, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Spot } from './drag';
import { CREW_HEIGHT } from './grid';

const REDRAW_EVERY_PX = 100;

export interface Viewport {
  width: number;
  height: number;
  /** The part of the grid worth drawing. It moves in steps, so most scroll events redraw nothing. */
  drawn: Record<'left' | 'right' | 'top' | 'bottom', number>;
  scrollY: SharedValue<number>;
  /** A window position, measured from the grid's visible corner. */
  inView(pointer: Spot): Spot;
  inGrid(pointer: Spot): Spot;
  scrollBy(step: Spot): void;
}

interface Wiring {
  frameRef: RefObject<View | null>;
  acrossRef: RefObject<ScrollView | null>;
  downRef: RefObject<ScrollView | null>;
  onLayout(event: LayoutChangeEvent): void;
  onScrollAcross: ScrollViewProps['onScroll'];
  onScrollDown: ScrollViewProps['onScroll'];
}

export function useViewport(): [Viewport, Wiring] {
  const frameRef = useRef<View>(null);
  const acrossRef = useRef<ScrollView>(null);
  const downRef = useRef<ScrollView>(null);
  const corner = useRef({ x: 0, y: 0 });
  const offset = useRef({ x: 0, y: 0 });
  const scrollY = useSharedValue(0);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [left, setLeft] = useState(0);
  const [top, setTop] = useState(0);

  const inSteps = (px: number): number => Math.floor(px / REDRAW_EVERY_PX) * REDRAW_EVERY_PX;
  const findCorner = (): void =>
    frameRef.current?.measureInWindow((x, y) => {
      corner.current = { x, y: y + CREW_HEIGHT };
    });
  const inView = ({ x, y }: Spot): Spot => ({ x: x - corner.current.x, y: y - corner.current.y });

  const viewport: Viewport = {
    width,
    height,
    scrollY,
    inView,
    drawn: {
      left: left - REDRAW_EVERY_PX,
      right: left + width + 2 * REDRAW_EVERY_PX,
      top: top - REDRAW_EVERY_PX,
      bottom: top + height + 2 * REDRAW_EVERY_PX,
    },
    inGrid: (pointer) =>
      inView({ x: pointer.x + offset.current.x, y: pointer.y + offset.current.y }),
    scrollBy: ({ x, y }) => {
      if (x) acrossRef.current?.scrollTo({ x: offset.current.x + x, animated: false });
      if (y) downRef.current?.scrollTo({ y: offset.current.y + y, animated: false });
    },
  };
  const wiring: Wiring = {
    frameRef,
    acrossRef,
    downRef,
    onLayout: ({ nativeEvent: { layout } }) => {
      setSize({ width: layout.width, height: layout.height - CREW_HEIGHT });
      findCorner();
    },
    onScrollAcross: ({ nativeEvent: { contentOffset } }) => {
      offset.current.x = contentOffset.x;
      // As a transition, new cells are drawn between frames and never hold one up.
      startTransition(() => setLeft(inSteps(contentOffset.x)));
    },
    onScrollDown: ({ nativeEvent: { contentOffset } }) => {
      offset.current.y = contentOffset.y;
      scrollY.set(contentOffset.y);
      startTransition(() => setTop(inSteps(contentOffset.y)));
    },
  };
  return [viewport, wiring];
}
