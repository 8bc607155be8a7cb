import type { ChecklistTemplate } from '../../checklists/template';
import { LABOUR_CODE, type PriceItem, TRAVEL_CODE } from '../../materials/priceList';
import { both } from '../../text/localized';
import { builtInTradeNames } from '../builtIn';
import { type JobTypeEntry, tradeColors, type TradeEntry, tradeIcons } from '../trade';

interface Catalogue {
  trades: TradeEntry[];
  jobTypes: JobTypeEntry[];
  checklists: ChecklistTemplate[];
  prices: PriceItem[];
}

const rate = { trade: null, vatRate: 20, archived: false };

export const builtIn: Catalogue = {
  trades: Object.entries(builtInTradeNames).map(([code, names], index) => ({
    code,
    names,
    icon: tradeIcons[index] ?? 'wrench',
    color: Object.values(tradeColors)[index] ?? tradeColors.navy,
    skills: [{ code, names }],
    checklist: null,
    active: true,
  })),
  jobTypes: [],
  checklists: [],
  prices: [
    {
      ...rate,
      code: LABOUR_CODE,
      names: both('Labour', 'Main-d’œuvre'),
      unit: 'h',
      unitPrice: '55.00',
    },
    {
      ...rate,
      code: TRAVEL_CODE,
      names: both('Travel', 'Déplacement'),
      unit: 'flat',
      unitPrice: '35.00',
    },
  ],
};
