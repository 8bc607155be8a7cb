import { isUnderWay } from '@aplomb/domain/interventions/status';
import type { Situation } from '@aplomb/domain/planning/plan';
import { atTime, dayOf } from '@aplomb/domain/time/calendar';
import { useEffect, useEffectEvent } from 'react';
import { DAY_HEADING, type DayBand, yOf } from './axis';
import type { Grid } from './grid';
import type { Viewport } from './useViewport';

function yOfMoment(bands: DayBand[], moment: number): number | undefined {
  const band = bands.find(({ from, to }) => from <= moment && moment < to);
  return band && yOf(band, moment);
}

/** A week opens on today. A day opens on its morning, or on the present while work goes on. */
function openingY({ bands }: Grid, { now, zone, jobs }: Situation, visibleHeight: number): number {
  const [band] = bands;
  if (!band || bands.length > 1)
    return (bands.find(({ day }) => day === dayOf(now, zone))?.top ?? 0) - DAY_HEADING;

  const at = (time: string): number => yOf(band, Date.parse(atTime(band.day, time, zone)));
  const present = yOfMoment(bands, Date.parse(now)) ?? 0;
  const working = present < at('18:00') || jobs.some(({ status }) => isUnderWay(status));
  return Math.max(at('07:45'), working ? present - visibleHeight + 150 : 0);
}

/** Scrolls to what matters when the days change, and to a slot when one is proposed. */
export function useFraming(
  grid: Grid,
  viewport: Viewport,
  situation: Situation,
  proposedStart: string | undefined,
): void {
  const measured = viewport.width > 0;
  const firstDay = grid.bands[0]?.day;
  const scrollTo = (y: number): void => viewport.scrollBy({ x: 0, y: y - viewport.scrollY.get() });
  const open = useEffectEvent(() => scrollTo(openingY(grid, situation, viewport.height)));
  const reveal = useEffectEvent((instant: string) => {
    const y = yOfMoment(grid.bands, Date.parse(instant));
    const below = y === undefined ? 0 : y - viewport.scrollY.get();
    if (y !== undefined && (below < 0 || below > viewport.height - 60))
      scrollTo(y - viewport.height / 3);
  });
  useEffect(() => {
    if (measured) open();
  }, [measured, firstDay, grid.bands.length]);
  useEffect(() => {
    if (measured && proposedStart) reveal(proposedStart);
  }, [measured, proposedStart]);
}
