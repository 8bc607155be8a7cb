import type { ReactNode } from 'react';
import type { PanelProps } from '@/components/captures/panel';
import { PhotosPanel } from '@/components/captures/PhotosPanel';
import { ReportPanel } from '@/components/captures/ReportPanel';
import { SignaturePanel } from '@/components/captures/SignaturePanel';
import type { JobPart } from './PartTabs';

export function PartPanel({ part, ...panel }: PanelProps & { part: JobPart }): ReactNode {
  switch (part) {
    case 'photos':
      return <PhotosPanel {...panel} />;
    case 'report':
      return <ReportPanel {...panel} />;
    case 'signature':
      return <SignaturePanel {...panel} />;
  }
}
