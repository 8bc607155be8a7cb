import type { ReactNode } from 'react';
import type { PanelProps } from '@/components/captures/panel';
import { PhotosPanel } from '@/components/captures/PhotosPanel';
import { ReportPanel } from '@/components/captures/ReportPanel';
import { SignaturePanel } from '@/components/captures/SignaturePanel';
import { MaterialsPanel } from '@/components/materials/MaterialsPanel';
import type { FieldPanelProps } from '@/components/trades/fieldPanel';
import { useRecord } from '@/controllers/field/useFieldDays';
import { ChecksPanel } from './ChecksPanel';
import type { JobPart } from './PartTabs';

export function PartPanel({ part, ...panel }: PanelProps & { part: JobPart }): ReactNode {
  const record = useRecord();
  const { job, editable } = panel;
  const trade: FieldPanelProps = {
    job,
    readOnly: !editable,
    onWrite: (write) => record({ type: 'trade', write }, { job }),
  };
  switch (part) {
    case 'photos':
      return <PhotosPanel {...panel} />;
    case 'report':
      return <ReportPanel {...panel} />;
    case 'checklist':
      return <ChecksPanel {...trade} />;
    case 'materials':
      return <MaterialsPanel {...trade} />;
    case 'signature':
      return <SignaturePanel {...panel} />;
  }
}
