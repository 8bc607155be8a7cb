import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressedBySpace } from '@/device/spaceKey';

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
  const keys = 'aria-checked' in rest && pressedBySpace;
  return <Pressable role={role} aria-label={label} {...keys} {...rest} style={look} />;
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
