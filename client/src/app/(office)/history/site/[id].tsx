import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';

export default function BareRoute(): ReactNode {
  const { t } = useTranslation('shell');
  return <Screen title={t('history')} />;
}
