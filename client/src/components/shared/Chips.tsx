import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { type Option, Options } from './Options';
import { Popover } from './Popover';
import { Scroller } from './Scroller';
import { Row } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

/** Wraps where there is room. On a phone it is one line, which scrolls from edge to edge. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const { phone, width } = useWindowSize();
  return phone ? (
    <Scroller
      horizontal
      gap={6}
      style={[styles.bleed, { width }]}
      contentContainerStyle={styles.inset}
    >
      {children}
    </Scroller>
  ) : (
    <Row wrap gap={6} style={styles.wrapping}>
      {children}
    </Row>
  );
}

export function Chip({
  text,
  active,
  icon: Icon,
  ...tap
}: TapProps & { text: string; active?: boolean; icon?: LucideIcon }): ReactNode {
  const ink = active ? 'orangeText' : 'body';
  return (
    <Tap {...tap} style={[styles.chip, active && styles.active]}>
      <Text variant="secondary" weight="semibold" color={ink} style={styles.text}>
        {text}
      </Text>
      {Icon && <Icon size={15} color={colors[ink]} />}
    </Tap>
  );
}

export function ToggleChip({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-checked={value}
      text={label}
      active={value}
      icon={value ? Check : undefined}
      onPress={() => onChange(!value)}
    />
  );
}

interface FilterChipProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: string | undefined;
  onChange(value: Value | undefined): void;
}

/** Narrows a list to one choice, or leaves it whole. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  return (
    <Popover
      title={label}
      trigger={(open) => (
        <Chip
          label={chosen && `${label}: ${chosen.label}`}
          text={chosen?.label ?? label}
          active={Boolean(chosen)}
          icon={ChevronDown}
          onPress={open}
        />
      )}
    >
      {(close) => (
        <Options<Value | ''>
          options={[{ value: '', label: t('all') }, ...options]}
          chosen={[value ?? '']}
          onPick={(picked) => {
            close();
            onChange(picked || undefined);
          }}
        />
      )}
    </Popover>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -sizes.gutter },
  inset: { paddingHorizontal: sizes.gutter },
  wrapping: { maxWidth: '100%' },
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.white,
  },
  active: { borderColor: colors.orange, backgroundColor: colors.selected },
  text: { flexShrink: 1 },
});
