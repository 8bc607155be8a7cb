import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { TradeDetail } from '@/components/trades/TradeDetail';

export function OneTrade(): ReactNode {
  const { t } = useTranslation('trades');
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen title={t('trade')} back="/trades" maxWidth={760}>
      <TradeDetail code={code} />
    </Screen>
  );
}
