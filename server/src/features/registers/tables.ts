import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    welderQualifications: Row<{
      id: string;
      userId: string;
      process: string;
      standard: string;
      validUntil: string;
      certificateKey: string | null;
    }>;
    instruments: Row<{
      id: string;
      name: string;
      serial: string;
      lastCalibration: string;
      nextCalibration: string;
    }>;
  }
}
