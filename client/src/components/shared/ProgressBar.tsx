import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: 4, borderRadius: radii.capsule, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.orange },
});
