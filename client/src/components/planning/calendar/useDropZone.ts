import { MAX_DURATION_MIN } from '@aplomb/domain/interventions/intervention';
import { STEP_MIN } from '@aplomb/domain/planning/freeSlots';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';
import { MINUTE_MS, momentAt, snap } from './axis';
import { type Grip, type Slot, type Spot, useDrag } from './drag';
import { blockAt, columnAt, type Grid } from './grid';
import type { Viewport } from './useViewport';

const RESIZE_EDGE_PX = 14;
const SCROLL_EDGE_PX = 40;

export function gripAt(grid: Grid, { x, y }: Spot): Grip | null {
  const box = blockAt(grid, x, y);
  if (!box) return null;
  const resizing = y > box.y + box.height - Math.min(RESIZE_EDGE_PX, box.height / 4);
  return {
    job: box.job,
    resizing,
    offsetMs: momentAt(grid.bands, y) - Date.parse(box.job.plannedStart),
  };
}

function slotAt(grid: Grid, { job, offsetMs, resizing }: Grip, { x, y }: Spot): Slot | null {
  const { technicianId, plannedStart, durationMin } = job;
  const moment = momentAt(grid.bands, y);
  if (resizing && technicianId && plannedStart) {
    const minutes = Math.round((snap(moment) - Date.parse(plannedStart)) / MINUTE_MS);
    return {
      technicianId,
      plannedStart,
      durationMin: Math.min(MAX_DURATION_MIN, Math.max(STEP_MIN, minutes)),
    };
  }
  const column = columnAt(grid, x);
  if (!column) return null;
  return {
    technicianId: column.person.id,
    plannedStart: new Date(snap(moment - offsetMs)).toISOString(),
    durationMin,
  };
}

/** Pixels to scroll in one frame: more the deeper the pointer is into an edge. */
function edgePull(position: number, size: number): number {
  return (
    (Math.max(0, position - size + SCROLL_EDGE_PX) - Math.max(0, SCROLL_EDGE_PX - position)) / 2
  );
}

/** While anything is dragged over the calendar, names the slot under it and scrolls at the edges. */
export function useDropZone(grid: Grid, viewport: Viewport): void {
  const follow = useEffectEvent((scrolling: boolean) => {
    const { grip, pointer, slot } = useDrag.getState();
    if (!grip) return;
    const { x, y } = viewport.inView(pointer);
    const over = x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;
    if (over && scrolling)
      viewport.scrollBy({ x: edgePull(x, viewport.width), y: edgePull(y, viewport.height) });
    const next = over ? slotAt(grid, grip, viewport.inGrid(pointer)) : null;
    if (!shallow(next, slot)) useDrag.setState({ slot: next });
  });

  useEffect(() => {
    let frame = 0;
    const everyFrame = (): void => {
      follow(true);
      if (useDrag.getState().grip) frame = requestAnimationFrame(everyFrame);
    };
    const unsubscribe = useDrag.subscribe((state, before) => {
      if (state.grip && !before.grip) everyFrame();
      else if (state.pointer !== before.pointer) follow(false);
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, []);
}
