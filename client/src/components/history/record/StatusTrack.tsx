import type { Intervention } from '@aplomb/domain/interventions/intervention';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/shared/Avatar';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

const steps = [
  { name: 'logged', icon: Phone, field: 'createdAt' },
  { name: 'planned', icon: CalendarCheck, field: 'plannedStart' },
  { name: 'enRoute', icon: Navigation, field: 'enRouteAt' },
  { name: 'arrived', icon: MapPin, field: 'arrivedAt' },
  { name: 'done', icon: CheckCheck, field: 'completedAt' },
] as const;

/** A step is lit only if the job holds its time. */
export function StatusTrack({ job }: { job: Intervention }): ReactNode {
  const { t } = useTranslation('record');
  const { time, shortDay } = useFormats();
  const lit =
    { completed: colors.success, cancelled: colors.muted }[job.status as string] ?? colors.navy;
  const railTo = (index: number): ReactNode => {
    const step = index > 0 ? steps[index] : undefined;
    return (
      <View
        style={[styles.rail, step && { backgroundColor: job[step.field] ? lit : colors.divider }]}
      />
    );
  };
  return (
    <Row role="list" aria-label={t('progress')} gap={0} align="flex-start">
      {steps.map(({ name, icon, field }, index) => {
        const at = job[field];
        return (
          <Column key={name} role="listitem" grow gap={0}>
            <Row gap={0} style={styles.stop}>
              {railTo(index)}
              <IconDisc
                icon={icon}
                size={30}
                fill={at ? lit : colors.page}
                ink={at ? colors.white : colors.muted}
              />
              {railTo(index + 1)}
            </Row>
            <Text variant="small" weight="bold" align="center" color={at ? 'strong' : 'muted'}>
              {t(`step_${name}`)}
            </Text>
            <Text variant="small" align="center">
              {at ? `${shortDay(at)}\n${time(at)}` : '–'}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stop: { marginBottom: 5 },
  rail: { flex: 1, height: 3 },
});
