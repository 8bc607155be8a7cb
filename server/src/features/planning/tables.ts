import type { Priority } from '@aplomb/domain/interventions/intervention';
import type { Absence } from '@aplomb/domain/planning/plan';
import type { Row } from '../../db/tables';

/** All null while the audience expects no visit. */
export interface Announcement {
  toldId: string | null;
  siteId: string | null;
  plannedStart: string | null;
  priority: Priority | null;
}

export type Audience = 'technician' | 'customer';

declare module '../../db/tables' {
  interface Tables {
    absences: Row<Absence>;
    announcedBookings: Row<Announcement & { interventionId: string; audience: Audience }>;
  }
}
