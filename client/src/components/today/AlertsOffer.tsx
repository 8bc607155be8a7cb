import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { askForAlerts, mayAskForAlerts } from '@/device/alerts';

export function AlertsOffer(): ReactNode {
  const { t } = useTranslation('field');
  const { data: mayAsk, refetch } = useQuery({
    queryKey: ['may ask for alerts'],
    queryFn: mayAskForAlerts,
  });
  return (
    mayAsk && (
      <Notice tone="blue" icon={BellRing} title={t('alertsTitle')} text={t('alertsHint')}>
        <Button
          look="navy"
          label={t('allowAlerts')}
          onPress={() => askForAlerts().then(() => refetch())}
        />
      </Notice>
    )
  );
}
