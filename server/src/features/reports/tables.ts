import type { Report } from '@aplomb/domain/reports/report';
import type { Json, Row } from '../../db/tables';
import type { Snapshot } from './snapshot';

export interface ReportColumns extends Omit<Report, 'customerEmail' | 'deliveries'> {
  customerId: string;
  fieldCopyKey: string | null;
  notificationIds: string[];
}

export type StoredReport = ReportColumns & { snapshot: Snapshot };

declare module '../../db/tables' {
  interface Tables {
    reports: Row<
      ReportColumns & { snapshot: Json<Snapshot> },
      'status' | 'notificationIds' | 'createdAt'
    >;
  }
}
