import type { Intervention } from '@aplomb/domain/interventions/intervention';
import type { GeneratedAlways } from 'kysely';
import type { Diff, Json, OptionalJson, Row } from '../../db/tables';

export type JobColumns = Omit<
  Required<Intervention>,
  'customerName' | 'siteAddress' | 'technicianName'
>;
type Needed = 'number' | 'title' | 'customerId' | 'siteId' | 'type' | 'status';

interface EventColumns {
  id: string;
  seq: number;
  interventionId: string;
  type: string;
  facts: Json<object>;
  userId: string | null;
  at: string;
  receivedAt: string;
}

declare module '../../db/tables' {
  interface Tables {
    interventions: Row<JobColumns, Exclude<keyof JobColumns, Needed>> & {
      listedAt: GeneratedAlways<string>;
    };
    interventionEvents: Row<EventColumns, 'seq' | 'receivedAt'>;
    interventionEventValues: Row<{
      interventionId: string;
      eventId: string;
      siteId: string;
      note: string | null;
      changes: OptionalJson<Diff | null>;
    }>;
  }
}
