import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MaintenancePlans } from '@/components/maintenance/MaintenancePlans';
import { PlanSheet } from '@/components/maintenance/PlanSheet';
import { PriceList } from '@/components/materials/PriceList';
import { PriceSheet } from '@/components/materials/PriceSheet';
import { Button } from '@/components/shared/Button';
import { Segmented } from '@/components/shared/Segmented';
import { Column } from '@/components/shared/Stack';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { TradeSheet } from '@/components/trades/editor/TradeSheet';
import { TradeDetail } from '@/components/trades/TradeDetail';
import { TradeList } from '@/components/trades/TradeList';
import { useWindowSize } from '@/context/useWindowSize';
import { tabs, useTradesScreen } from '@/controllers/trades/useTradesScreen';

export function Trades(): ReactNode {
  const { t } = useTranslation('trades');
  const { phone } = useWindowSize();
  const { tab, showTab, selected, openTrade, adding, setAdding } = useTradesScreen();
  const close = (): void => setAdding(false);
  return (
    <Screen
      title={t('title')}
      fixed={tab === 'trades'}
      tools={
        <Column grow={phone}>
          <Segmented
            label={t('title')}
            options={tabs.map((value) => ({ value, label: t(`tab_${value}`) }))}
            value={tab}
            onChange={showTab}
          />
        </Column>
      }
      actions={
        <Button round={phone} icon={Plus} label={t(`new_${tab}`)} onPress={() => setAdding(true)} />
      }
    >
      {tab === 'trades' && (
        <ListAndDetail share="62%" detail={selected && <TradeDetail code={selected} />}>
          <TradeList selected={selected} onOpen={openTrade} />
        </ListAndDetail>
      )}
      {tab === 'prices' && <PriceList />}
      {tab === 'plans' && <MaintenancePlans />}
      {adding && tab === 'trades' && <TradeSheet onCreated={openTrade} onClose={close} />}
      {adding && tab === 'prices' && <PriceSheet onClose={close} />}
      {adding && tab === 'plans' && <PlanSheet onClose={close} />}
    </Screen>
  );
}
