import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { type ColorName, colors, fonts } from '@/constants/theme';

export interface TextProps extends NativeProps {
  /** `inline` takes the size and colour of the text around it. */
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Takes the rest of a row, and wraps inside it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const chosen = [
    color && { color: colors[color] },
    weight && { fontFamily: fonts[weight] },
    align && { textAlign: align },
    grow && styles.grow,
  ];
  return (
    <NativeText maxFontSizeMultiplier={1.6} {...rest} style={[variants[variant], chosen, style]} />
  );
}

const variants = StyleSheet.create({
  headline: { fontFamily: fonts.light, fontSize: 30, lineHeight: 35, color: colors.muted },
  title: {
    fontFamily: fonts.heavy,
    fontSize: 22,
    lineHeight: 28,
    color: colors.strong,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, color: colors.strong },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.strong },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, color: colors.strong },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.body },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.muted },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    color: colors.muted,
    textTransform: 'uppercase',
  },
  inline: {},
});

const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
