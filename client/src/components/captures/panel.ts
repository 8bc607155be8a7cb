import type { FieldJob } from '@aplomb/domain/field/days';

export interface PanelProps {
  job: FieldJob;
  editable: boolean;
}
