import type { ReactNode } from 'react';
import { Gate } from '@/components/shell/Gate';
import { Pages } from '@/device/Pages';

export default function Field(): ReactNode {
  return (
    <Gate needs="signedIn" worksOffline>
      <Pages />
    </Gate>
  );
}
