import { addDays } from '@aplomb/domain/time/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Popover } from '@/components/shared/Popover';
import { Column, Row } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import type { Planning } from '@/controllers/planning/usePlanning';
import { useFormats } from '@/i18n/useFormats';
import { MonthGrid } from './MonthGrid';

export function DayStepper({
  planning: { day, days, today, setAddress },
}: {
  planning: Planning;
}): ReactNode {
  const { t } = useTranslation('planning');
  const { shortDay, shortWeekday } = useFormats();
  const { phone } = useWindowSize();
  const oneDay = day === today ? t('todayIs', { day: shortWeekday(day) }) : shortWeekday(day);
  const label =
    days.length > 1 ? `${shortDay(days[0] ?? day)} – ${shortDay(days.at(-1) ?? day)}` : oneDay;
  const step = (direction: number): void =>
    setAddress({ day: addDays(day, direction * days.length) });
  return (
    <Row gap={6} style={phone && { width: '100%' }}>
      <Button
        round
        look="white"
        icon={ChevronLeft}
        label={t('previous')}
        onPress={() => step(-1)}
      />
      <Column grow={phone}>
        <Popover
          title={t('pickDate')}
          minWidth={330}
          trigger={(open) => <Button look="white" label={label} onPress={open} />}
        >
          {(close) => (
            <MonthGrid
              chosen={day}
              today={today}
              onPick={(picked) => {
                close();
                setAddress({ day: picked });
              }}
            />
          )}
        </Popover>
      </Column>
      <Button round look="white" icon={ChevronRight} label={t('next')} onPress={() => step(1)} />
    </Row>
  );
}
