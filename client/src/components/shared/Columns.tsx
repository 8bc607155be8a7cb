import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Stack';

/** Sets its children side by side, in equal shares, and wraps them once they would be narrower than `min`. */
export function Columns({
  min = 200,
  gap = 12,
  children,
}: PropsWithChildren<{ min?: number; gap?: number }>): ReactNode {
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min, minWidth: 0 }}>{child}</View>
          ),
      )}
    </Row>
  );
}
