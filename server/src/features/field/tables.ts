import type { Conflict } from '@aplomb/domain/field/conflict';
import type { Row } from '../../db/tables';

export interface StoredConflict extends Omit<
  Conflict,
  'number' | 'technicianName' | 'differences'
> {
  unseenEventIds: string[];
  /** When the technician said that they had read it. */
  acknowledgedAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    conflicts: Row<StoredConflict, 'technicianId' | 'createdAt'>;
  }
}
