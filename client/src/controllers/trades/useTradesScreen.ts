import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTrades } from '@/api/trades';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '@/controllers/shared/useAddressState';

export const tabs = ['trades', 'prices', 'plans'] as const;
type Tab = (typeof tabs)[number];

interface TradesScreen {
  tab: Tab;
  showTab(tab: Tab): void;
  /** The trade in the detail panel. */
  selected: string | undefined;
  openTrade(code: string): void;
  adding: boolean;
  setAdding(adding: boolean): void;
}

export function useTradesScreen(): TradesScreen {
  const router = useRouter();
  const { desk } = useWindowSize();
  const { active } = useTrades();
  const [address, setAddress] = useAddressState<'tab' | 'trade'>();
  const [adding, setAdding] = useState(false);
  return {
    tab: tabs.find((tab) => tab === address.tab) ?? 'trades',
    showTab: (tab) => setAddress({ tab }),
    selected: desk ? (address.trade ?? active[0]?.code) : undefined,
    openTrade: (code) => (desk ? setAddress({ trade: code }) : router.push(`/trades/${code}`)),
    adding,
    setAdding,
  };
}
