import type { ReactNode } from 'react';
import { Gate } from '@/components/shell/Gate';
import { Pages } from '@/device/Pages';

export default function Admin(): ReactNode {
  return (
    <Gate needs="manageCompany">
      <Pages />
    </Gate>
  );
}
