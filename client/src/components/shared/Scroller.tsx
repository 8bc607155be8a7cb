import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scrolling column, or row, in which the first tap counts even with the keyboard open. */
export function Scroller({
  gap = 12,
  contentContainerStyle,
  style,
  ...rest
}: ScrollViewProps & { gap?: number; ref?: Ref<ScrollView> }): ReactNode {
  const fit = rest.horizontal && { flexGrow: 0, flexShrink: 0 };
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...rest}
      style={[fit, style]}
      contentContainerStyle={[{ gap }, contentContainerStyle]}
    />
  );
}
