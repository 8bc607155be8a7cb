import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, radii, sizes } from '@/constants/theme';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { useBusy } from './useBusy';

const looks = {
  primary: { fill: 'orange', ink: 'white', outline: 'orange' },
  navy: { fill: 'navy', ink: 'white', outline: 'navy' },
  success: { fill: 'success', ink: 'white', outline: 'success' },
  danger: { fill: 'danger', ink: 'white', outline: 'danger' },
  outline: { fill: 'white', ink: 'body', outline: 'buttonOutline' },
  dangerOutline: { fill: 'white', ink: 'danger', outline: 'buttonOutline' },
  white: { fill: 'white', ink: 'body', outline: 'white' },
  soft: { fill: 'page', ink: 'body', outline: 'page' },
  quiet: { fill: 'clear', ink: 'muted', outline: 'clear' },
  link: { fill: 'clear', ink: 'orangeText', outline: 'clear' },
  night: { fill: 'nightRaised', ink: 'white', outline: 'nightOutline' },
  nightLink: { fill: 'clear', ink: 'nightLink', outline: 'clear' },
  nightQuiet: { fill: 'clear', ink: 'nightText', outline: 'clear' },
} satisfies Record<string, Record<'fill' | 'ink' | 'outline', ColorName>>;

export interface ButtonProps extends Omit<TapProps, 'onPress' | 'children'> {
  label: string;
  /** If it returns a promise, the button waits for it and shows its failure. */
  onPress(): unknown;
  look?: keyof typeof looks;
  icon?: LucideIcon;
  /** Shows the icon alone, in a circle. */
  round?: boolean;
  large?: boolean;
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon: Icon,
  round,
  large,
  grow,
  busy,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const [running, run] = useBusy(onPress);
  const { fill, ink, outline } = looks[look];
  const waiting = busy || running;
  const paint = { backgroundColor: colors[fill], borderColor: colors[outline] };
  return (
    <Tap
      {...rest}
      label={label}
      aria-busy={waiting}
      onPress={run}
      style={[
        styles.button,
        paint,
        large && styles.large,
        round && styles.round,
        grow && styles.grow,
        style,
      ]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        Icon && <Icon size={large || round ? 20 : 17} color={colors[ink]} style={styles.icon} />
      )}
      {!round && (
        <Text
          variant={large ? 'heading' : 'strong'}
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: radii.capsule,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  large: { minHeight: sizes.mainButton },
  round: { width: sizes.touch, paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
