import type { Defect } from '@aplomb/domain/equipment/defect';
import type { Equipment } from '@aplomb/domain/equipment/equipment';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    equipment: Row<
      Equipment & { customerId: string; editedBy: string | null; createdAt: string },
      'make' | 'model' | 'serial' | 'location' | 'archived' | 'createdAt'
    >;
    jobEquipment: Row<{ interventionId: string; equipmentId: string }>;
    defects: Row<
      Defect & { referenceCode: string; itemCode: string; closingJobId: string | null },
      'closingNote'
    >;
  }
}
