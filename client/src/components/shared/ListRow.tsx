import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { Column, Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface ListRowProps {
  title: ReactNode;
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A wide pill: at the far end, or under the words on a phone. */
  badge?: ReactNode;
  selected?: boolean;
  /** Gives the row a ground of its own, where it stands alone rather than in a long list. */
  ground?: 'page' | 'white';
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  badge,
  selected,
  ground = 'white',
  onPress,
  children,
}: PropsWithChildren<ListRowProps>): ReactNode {
  const { phone } = useWindowSize();
  const style = [styles.row, { backgroundColor: colors[ground] }, selected && styles.selected];
  const content = (
    <>
      {leading}
      <Column grow gap={1}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {children}
        {phone && badge && <Row style={styles.under}>{badge}</Row>}
      </Column>
      {!phone && badge}
      {trailing}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 10,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.band,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  under: { marginTop: 3 },
  selected: { backgroundColor: colors.selected, borderColor: colors.orange },
});
