import type { MaintenancePlan } from '@aplomb/domain/maintenance/plan';
import type { Row } from '../../db/tables';

export type PlanColumns = Omit<
  MaintenancePlan,
  'customerName' | 'siteAddress' | 'technicianName' | 'nextDueOn'
> & { lastMadeOn: string | null; createdAt: string };

declare module '../../db/tables' {
  interface Tables {
    maintenancePlans: Row<PlanColumns, 'active' | 'createdAt'>;
  }
}
