import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { PlannedJob } from '@aplomb/domain/planning/plan';
import { create } from 'zustand';

export interface Spot {
  x: number;
  y: number;
}

export type Slot = Pick<PlannedJob, 'technicianId' | 'plannedStart' | 'durationMin'>;

/** A job from the calendar or from the tray. */
export type MovableJob = Pick<Intervention, Exclude<keyof PlannedJob, 'seen' | 'trouble'>>;

export interface Grip {
  job: MovableJob;
  /** How long after the job's start it was taken hold of. */
  offsetMs: number;
  resizing: boolean;
}

interface DragState {
  grip: Grip | null;
  /** In window coordinates. */
  pointer: Spot;
  /** Where the job would land, while the pointer is over the calendar. */
  slot: Slot | null;
  releasedAt: number;
  /** The block that the keyboard is moving, which keeps the focus across columns. */
  steeredId: string | null;
}

/** Kept outside React's tree, so that a drag redraws only the ghost and the block it holds. */
export const useDrag = create<DragState>(() => ({
  grip: null,
  pointer: { x: 0, y: 0 },
  slot: null,
  releasedAt: 0,
  steeredId: null,
}));

/** A browser follows every drag with a click, which must not count as a press. */
export function followsDrag(): boolean {
  const { grip, releasedAt } = useDrag.getState();
  return grip !== null || Date.now() - releasedAt < 300;
}
