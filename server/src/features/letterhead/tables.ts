import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    letterheads: Row<Letterhead>;
  }
}
