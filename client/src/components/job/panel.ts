import type { FieldJob } from '@aplomb/domain/field/days';

/** What each of a job's five tabs is given. */
export interface PanelProps {
  /** With the waiting actions applied. */
  job: FieldJob;
  editable: boolean;
}
