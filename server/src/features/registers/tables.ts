import type {
  Calibration,
  Instrument,
  Qualification,
  Vehicle,
} from '@aplomb/domain/registers/entries';
import type { Row } from '../../db/tables';

type Stored<Entry> = Omit<Entry, 'flag' | 'daysLeft' | 'userName'>;

declare module '../../db/tables' {
  interface Tables {
    welderQualifications: Row<Stored<Qualification>>;
    instruments: Row<Stored<Instrument>, 'retired'>;
    calibrations: Row<Calibration>;
    vehicles: Row<Stored<Vehicle>, 'model' | 'mileage'>;
  }
}
