import { day } from '@aplomb/domain/api/fields';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chips';
import { Columns } from '@/components/shared/Columns';
import { MomentBox } from '@/components/shared/form/MomentField';
import { Options } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { type Bounds, periodNames } from '@/controllers/history/periods';
import type { History } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';

function Dates({ history: { filters, filter } }: { history: History }): ReactNode {
  const { t } = useTranslation('history');
  const [typed, setTyped] = useState({ from: filters.from ?? '', to: filters.to ?? '' });
  const crossed = filters.from && filters.to && filters.to < filters.from;
  // A year reads 0002, then 0020, as it is typed: the list waits for a real one.
  const set = (bound: keyof Bounds, value: string): void => {
    setTyped({ ...typed, [bound]: value });
    if (!value || day.safeParse(value).success) filter({ [bound]: value || undefined });
  };
  return (
    <Columns min={140} gap={8}>
      <MomentBox
        mode="date"
        label={t('from')}
        value={typed.from}
        onChange={(value) => set('from', value)}
      />
      <MomentBox
        mode="date"
        label={t('to')}
        value={typed.to}
        onChange={(value) => set('to', value)}
        error={crossed ? t('crossedDates') : undefined}
      />
    </Columns>
  );
}

export function PeriodChip({ history }: { history: History }): ReactNode {
  const { t } = useTranslation('history');
  const { date } = useFormats();
  const { filters, filter, period } = history;
  const { from, to } = filters;
  const describe = (): string => {
    if (from && to) return `${date(from)} – ${date(to)}`;
    if (from) return t('since', { date: date(from) });
    return to ? t('until', { date: date(to) }) : t(`period_${period}`);
  };
  return (
    <Popover
      title={t('period')}
      minWidth={360}
      trigger={(open) => (
        <Chip
          label={`${t('period')}: ${describe()}`}
          text={describe()}
          active={Boolean(from ?? to ?? filters.period)}
          icon={ChevronDown}
          onPress={open}
        />
      )}
    >
      {(close) => (
        <>
          <Options
            options={periodNames.map((value) => ({ value, label: t(`period_${value}`) }))}
            chosen={from || to ? [] : [period]}
            onPick={(picked) => {
              close();
              filter({ period: picked, from: undefined, to: undefined });
            }}
          />
          <Dates history={history} />
        </>
      )}
    </Popover>
  );
}
