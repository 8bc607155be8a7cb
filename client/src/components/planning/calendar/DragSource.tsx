import type { ReactElement, ReactNode } from 'react';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
import { holdScrolling, mayHaveMouse } from '@/device/pointer';
import { type Grip, type MovableJob, type Slot, type Spot, useDrag } from './drag';

interface DragHandlers {
  gripAt(origin: Spot): Grip | null;
  onDrop(job: MovableJob, slot: Slot): void;
  /** A long press that ended where it began. */
  onHold(job: MovableJob): void;
}

const HOLD_MS = 350;
const STILL_PX = 8;

// One pointer drags at a time. Movement before a pan activates is lost, so its origin is kept.
let origin: Spot = { x: 0, y: 0 };

function dragWith(
  pan: PanGesture,
  { gripAt, onDrop, onHold }: DragHandlers,
  byMouse: boolean,
): PanGesture {
  return pan
    .runOnJS(true)
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      origin = { x, y };
    })
    .onStart(({ pointerType }) => {
      const grip = byMouse && pointerType !== PointerType.MOUSE ? null : gripAt(origin);
      holdScrolling(grip !== null);
      useDrag.setState({ grip, pointer: origin, steeredId: null });
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => useDrag.setState({ pointer: { x, y } }))
    .onEnd(({ absoluteX: x, absoluteY: y }, completed) => {
      useDrag.setState({ pointer: { x, y } });
      const { grip, slot } = useDrag.getState();
      holdScrolling(false);
      useDrag.setState({ grip: null, slot: null, releasedAt: Date.now() });
      if (!grip || !completed) return;

      const moved = Math.hypot(x - origin.x, y - origin.y) > STILL_PX;
      if (moved && slot) onDrop(grip.job, slot);
      if (!moved && !byMouse) onHold(grip.job);
    });
}

/** A mouse drags at once. A finger holds first, so that a swipe still scrolls. */
export function DragSource({
  children,
  ...handlers
}: DragHandlers & { children: ReactElement }): ReactNode {
  const gesture = Gesture.Race(
    dragWith(Gesture.Pan().activateAfterLongPress(HOLD_MS), handlers, false),
    dragWith(Gesture.Pan().enabled(mayHaveMouse).minDistance(STILL_PX), handlers, true),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      {children}
    </GestureDetector>
  );
}
