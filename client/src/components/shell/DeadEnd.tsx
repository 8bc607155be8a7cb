import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glow } from '@/components/shared/Glow';
import { Mark } from '@/components/shared/Mark';
import { Column } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { colors } from '@/constants/theme';

/** A whole page that says why there is nothing to show, and offers a way out. */
export function DeadEnd(state: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Column grow role="main" gap={24} align="center" justify="center" style={styles.page}>
      <Glow />
      <View>
        <Mark height={64} />
      </View>
      <View style={styles.card}>
        <EmptyState {...state} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  card: { width: '100%', maxWidth: 440, paddingHorizontal: 16 },
});
