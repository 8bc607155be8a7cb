import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser's gestures need no root, so their library loads with the calendar and no sooner. */
export function GestureRoot({ children }: PropsWithChildren): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}
