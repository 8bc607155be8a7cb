import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  /** Needed whenever the content holds no words. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed, and shows it. */
export function Tap({ label, style, role = 'button', ...rest }: TapProps): ReactNode {
  const look = ({
    pressed,
    hovered,
  }: {
    pressed: boolean;
    hovered?: boolean;
  }): StyleProp<ViewStyle> => [
    style,
    hovered && styles.hovered,
    pressed && styles.pressed,
    rest.disabled && styles.disabled,
  ];
  return <Pressable role={role} aria-label={label} {...rest} style={look} />;
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
