import type { ReactNode } from 'react';
import { PhotosPanel } from '@/components/captures/PhotosPanel';
import { ReportPanel } from '@/components/captures/ReportPanel';
import { SignaturePanel } from '@/components/captures/SignaturePanel';
import { MaterialsPanel } from '@/components/materials/MaterialsPanel';
import type { JobPart } from '@/controllers/field/useJobParts';
import { ChecksPanel } from './ChecksPanel';
import type { PanelProps } from './panel';

const panels = {
  photos: PhotosPanel,
  report: ReportPanel,
  checklist: ChecksPanel,
  materials: MaterialsPanel,
  signature: SignaturePanel,
};

export function PartPanel({ part, ...panel }: PanelProps & { part: JobPart }): ReactNode {
  const Panel = panels[part];
  return <Panel {...panel} />;
}
