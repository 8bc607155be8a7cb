import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';

/** A document's A4 pages, as the server drew them. */
export function PaperPages({
  pages,
  labelOf,
}: {
  pages: string[];
  labelOf(page: number): string;
}): ReactNode {
  return pages.map((uri, index) => (
    <Image
      key={index}
      accessible
      accessibilityLabel={labelOf(index + 1)}
      cachePolicy="none"
      source={{ uri }}
      style={styles.page}
    />
  ));
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: 210 / 297,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.buttonOutline,
  },
});
