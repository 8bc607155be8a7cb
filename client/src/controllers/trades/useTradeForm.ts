import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import { newTrade, type Trade, tradeColors, type TradeEntry } from '@aplomb/domain/trades/trade';
import { codeFrom } from '@aplomb/domain/trades/wording';
import { change } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { withCodes, wordingBoxes } from './wordingBoxes';

type Values = Omit<TradeEntry, 'active'>;
export type TradeForm = EntryForm<Values>;

export function useTradeForm(trade: Trade | undefined, onSaved: (code: string) => void): TradeForm {
  const { remote } = useTrades();
  // A new trade's code also names its first skill, so it must be free among both.
  const taken = (remote.data ?? [])
    .flatMap((other) => [other, ...other.skills])
    .map(({ code }) => code);
  const initial: Values = {
    code: trade?.code ?? '',
    names: wordingBoxes(trade?.names),
    icon: trade?.icon ?? 'hammer',
    color: trade?.color ?? tradeColors.navy,
    skills: (trade?.skills ?? []).map(({ code, names, archived }) => ({
      code,
      archived,
      names: wordingBoxes(names),
    })),
    checklist: trade?.checklist ?? null,
  };
  return useEntryForm({
    schema: newTrade,
    initial,
    toInput: (values) => ({
      ...values,
      code: values.code.trim() || codeFrom(values.names, taken),
      skills: withCodes(values.skills, ({ names }) => names, taken),
    }),
    save: async (input) => {
      await change(trade ? tradeEndpoints.update : tradeEndpoints.create, input);
      await remote.refetch();
      onSaved(input.code);
    },
  });
}
