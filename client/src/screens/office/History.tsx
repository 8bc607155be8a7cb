import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficeHistory } from '@/components/history/OfficeHistory';

export function History(): ReactNode {
  const { t } = useTranslation('history');
  return <OfficeHistory title={t('title')} />;
}
