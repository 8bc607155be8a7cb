import type { JobRecord } from '@aplomb/domain/interventions/record';
import type { TradeWrite } from '@aplomb/domain/trades/writes';

/** A part of a job's screen. It never writes to the server itself, so it works offline. */
export interface FieldPanelProps {
  /** With the waiting writes applied. */
  job: JobRecord;
  /** Resolves once the write is safe and `job` shows it. */
  onWrite(write: TradeWrite): Promise<unknown>;
  readOnly?: boolean;
}
