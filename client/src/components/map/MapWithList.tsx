import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Scroller } from '@/components/shared/Scroller';
import { Column } from '@/components/shared/Stack';
import { radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';

/** A map with its list: beside it on a desk, under it on a phone. */
export function MapWithList({ map, children }: PropsWithChildren<{ map: ReactNode }>): ReactNode {
  const { desk } = useWindowSize();
  return (
    <Column grow gap={14} style={desk && styles.across}>
      {map}
      <Scroller
        style={[styles.list, desk ? styles.beside : styles.under]}
        contentContainerStyle={styles.fill}
      >
        {children}
      </Scroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  list: { flexGrow: 0, flexShrink: 0, borderRadius: radii.card },
  beside: { width: 340 },
  under: { height: '34%' },
  fill: { flexGrow: 1 },
});
