import { inLanes } from '@aplomb/domain/planning/lanes';
import type { CrewMember, PlannedJob, Situation } from '@aplomb/domain/planning/plan';
import type { LayoutRectangle } from 'react-native';
import { boxOf, type DayBand, jobStretch, layOutDays, touches } from './axis';

export const GUTTER = 56;
export const CREW_HEIGHT = 64;
const MIN_COLUMN = 132;
const MIN_BLOCK = 20;

export interface CrewColumn {
  person: CrewMember;
  jobs: PlannedJob[];
}

export interface Grid {
  bands: DayBand[];
  columns: CrewColumn[];
  columnWidth: number;
  width: number;
  height: number;
}

export interface BlockBox extends LayoutRectangle {
  job: PlannedJob;
}

export function layOutGrid(
  { crew, jobs, zone }: Pick<Situation, 'crew' | 'jobs' | 'zone'>,
  days: string[],
  visibleWidth: number,
): Grid {
  const bands = layOutDays(days, zone, jobs.map(jobStretch));
  const columnWidth = Math.max(MIN_COLUMN, Math.floor(visibleWidth / crew.length));
  return {
    bands,
    columns: crew.map((person) => ({
      person,
      jobs: jobs.filter((job) => job.technicianId === person.id),
    })),
    columnWidth,
    width: columnWidth * crew.length,
    height: Math.max(...bands.map(({ top, height }) => top + height)) + 16,
  };
}

/** One person's jobs on one day, measured from the left of their column. */
export function blocksOf(jobs: PlannedJob[], band: DayBand, columnWidth: number): BlockBox[] {
  const drawn = jobs
    .filter((job) => touches(jobStretch(job), band))
    .map((job) => {
      const { top, height } = boxOf(band, jobStretch(job));
      return { job, from: Math.round(top), to: Math.round(top + Math.max(MIN_BLOCK, height)) };
    });
  return inLanes(drawn).map(({ item, lane, lanes }) => {
    const width = (columnWidth - 6) / lanes;
    return {
      job: item.job,
      x: 4 + lane * width,
      y: item.from + 1,
      width: width - 2,
      height: item.to - item.from - 2,
    };
  });
}

export function columnAt(grid: Grid, x: number): CrewColumn | undefined {
  return grid.columns[Math.floor(x / grid.columnWidth)];
}

export function blockAt(grid: Grid, x: number, y: number): BlockBox | undefined {
  const jobs = columnAt(grid, x)?.jobs ?? [];
  const inColumn = x % grid.columnWidth;
  return grid.bands
    .flatMap((band) => blocksOf(jobs, band, grid.columnWidth))
    .find(
      (box) =>
        inColumn >= box.x && inColumn <= box.x + box.width && y >= box.y && y <= box.y + box.height,
    );
}
