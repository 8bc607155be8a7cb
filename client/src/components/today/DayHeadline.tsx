import { earlier } from '@aplomb/domain/time/calendar';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Stopwatch } from '@/components/field/Stopwatch';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { useBreak } from '@/controllers/field/useBreak';
import type { Today } from '@/controllers/field/useToday';
import { useFormats } from '@/i18n/useFormats';

/** The window from which the headline leaves room for the break button's words. */
const ROOM_FOR_WORDS = { en: 385, fr: 420 };

function useHeadline({ agenda, day, isToday, endsAt }: Today): string {
  const { t } = useTranslation('field');
  const { time, shortWeekday } = useFormats();
  const count = agenda.toDo.length;
  if (isToday && count > 0) return t('jobsLeft', { count, time: time(endsAt) });
  if (isToday) return t(agenda.over.length > 0 ? 'allDone' : 'freeToday');
  if (count === 0) return t('freeDay', { day: shortWeekday(day) });
  const firstStart = agenda.toDo.flatMap((job) => job.plannedStart ?? []).reduce(earlier);
  return t('jobsPlanned', { count, day: shortWeekday(day), time: time(firstStart) });
}

export function DayHeadline({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation('field');
  const { language } = useFormats();
  const { width } = useWindowSize();
  const pause = useBreak();
  const headline = useHeadline(today);
  return (
    <Row align="flex-end" gap={4}>
      <Text grow variant="headline" role="heading" aria-level={1}>
        <Trans
          defaults={headline}
          components={{ b: <Text variant="inline" weight="bold" color="strong" /> }}
        />
      </Text>
      {today.isToday && !pause.running && (
        <Button
          look="outline"
          round={width < ROOM_FOR_WORDS[language]}
          icon={Coffee}
          label={t('startBreak')}
          onPress={pause.start}
        />
      )}
    </Row>
  );
}

export function RunningBreak(): ReactNode {
  const { t } = useTranslation('field');
  const { time } = useFormats();
  const { running, end } = useBreak();
  if (!running) return null;
  return (
    <Band tint="cream">
      <IconDisc icon={Coffee} fill={colors.orange} />
      <Column grow gap={0}>
        <Stopwatch variant="figure" since={running.start} />
        <Text variant="small" color="body">
          {t('onBreak', { time: time(running.start) })}
        </Text>
      </Column>
      <Button look="navy" label={t('endBreak')} onPress={end} />
    </Band>
  );
}
