import type { ReactNode } from 'react';
import { Gate } from '@/components/shell/Gate';
import { Pages } from '@/device/Pages';

export default function Office(): ReactNode {
  return (
    <Gate needs="plan">
      <Pages />
    </Gate>
  );
}
