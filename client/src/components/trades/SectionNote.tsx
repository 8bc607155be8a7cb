import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/shared/Text';

/** A quiet line among the rows of a flush section. */
export function SectionNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 11, paddingVertical: 6 } });
