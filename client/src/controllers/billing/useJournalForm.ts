import { billingEndpoints } from '@aplomb/domain/billing/endpoints';
import { inZone, toDay } from '@aplomb/domain/time/calendar';
import { useWatch } from 'react-hook-form';
import { type EntryForm, useEntryForm } from '@/controllers/shared/useEntryForm';
import { saveDownload } from '@/device/documents';
import { useCurrentDay } from './useCurrentDay';

export const usualPeriods = ['thisMonth', 'lastMonth', 'lastQuarter'] as const;
type UsualPeriod = (typeof usualPeriods)[number];

interface JournalForm {
  form: EntryForm<Record<'from' | 'to' | 'vatRate', string>>;
  /** The usual period that the two dates make, if any. */
  period: UsualPeriod | undefined;
  choose(period: UsualPeriod): void;
}

export function useJournalForm(onDone: () => void): JournalForm {
  const { journal } = billingEndpoints;
  const today = inZone(useCurrentDay(), 'utc');
  const whole = (unit: 'month' | 'quarter', back: number): Record<'from' | 'to', string> => {
    const within = today.minus({ [unit]: back });
    return { from: toDay(within.startOf(unit)), to: toDay(within.endOf(unit)) };
  };
  const days = {
    thisMonth: whole('month', 0),
    lastMonth: whole('month', 1),
    lastQuarter: whole('quarter', 1),
  };
  const form = useEntryForm({
    schema: journal.input,
    initial: { ...days.thisMonth, vatRate: '' },
    save: (period) =>
      saveDownload(journal, period, `sales-${period.from}-${period.to}.csv`).then(onDone),
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  return {
    form,
    period: usualPeriods.find((period) => days[period].from === from && days[period].to === to),
    choose: (period) => {
      form.setValue('from', days[period].from);
      form.setValue('to', days[period].to);
    },
  };
}
