import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveLost } from '@/api/live';
import { Notice } from '@/components/shared/Notice';

/** Warns that a screen which people trust to be live has stopped following the server. */
export function OutOfDate(): ReactNode {
  const { t } = useTranslation();
  return useLiveLost() && <Notice icon={CloudOff} text={t('outOfDate')} />;
}
