import { markMatches } from '@aplomb/domain/history/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/shared/Text';
import { tones } from '@/constants/theme';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

/** A text with the searched words marked. It goes inside a `Text`. */
export function Highlighted({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const formatPhone = usePhoneFormat();
  if (terms.length === 0) return text;
  const isPhone = /^\+\d+$/.test(text);
  const pieces = isPhone ? [{ text: formatPhone(text), match: true }] : markMatches(text, terms);
  return pieces.map((piece, index) =>
    piece.match ? (
      <Text
        key={index}
        testID="match"
        variant="inline"
        weight="bold"
        color="strong"
        style={styles.match}
      >
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: tones.orange.fill, borderRadius: 4, paddingHorizontal: 2 },
});
