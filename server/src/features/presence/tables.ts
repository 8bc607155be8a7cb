import type { Break } from '@aplomb/domain/presence/breaks';
import type { LocationFix } from '@aplomb/domain/presence/locationFix';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    breaks: Row<Break, 'userId'>;
    locationFixes: Row<LocationFix, 'userId'>;
  }
}
