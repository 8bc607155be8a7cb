import type { FieldJob } from '@aplomb/domain/field/days';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useSettled } from '@/context/useSettled';
import { useJobMoves } from '@/controllers/field/useJobMoves';

const DOUBLE_TAP_MS = 600;

/** Start route, then Arrived. */
export function NextStep({ job, onArrived }: { job: FieldJob; onArrived?(): void }): ReactNode {
  const { t } = useTranslation('field');
  const { move } = useJobMoves(job);
  // The button changes under the thumb, and a double tap must not text the customer.
  const justChanged = useSettled(job.status, DOUBLE_TAP_MS) !== job.status;

  if (job.status === 'scheduled')
    return (
      <Button
        large
        icon={Navigation}
        label={t('startRoute')}
        onPress={() => move({ status: 'en_route' })}
      />
    );
  return (
    <Button
      large
      look="navy"
      icon={MapPinCheck}
      label={t('arrived')}
      disabled={justChanged}
      onPress={() => move({ status: 'in_progress' }).then(onArrived)}
    />
  );
}
