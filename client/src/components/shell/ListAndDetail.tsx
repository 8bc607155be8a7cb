import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Scroller } from '@/components/shared/Scroller';
import { Column, Row } from '@/components/shared/Stack';
import { radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';

interface ListAndDetailProps {
  detail: ReactNode;
  /** The panel's share of the width. */
  share?: `${number}%`;
}

/** A list with a detail panel on a desk. Narrower windows get the list, whose rows open a page. */
export function ListAndDetail({
  detail,
  share = '40%',
  children,
}: PropsWithChildren<ListAndDetailProps>): ReactNode {
  const { desk } = useWindowSize();
  return (
    <Row grow gap={14} align="stretch">
      <Column grow>{children}</Column>
      {desk && (
        <Scroller style={[styles.panel, { width: share }]} contentContainerStyle={styles.content}>
          {detail}
        </Scroller>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, minWidth: 360, borderRadius: radii.card },
  content: { flexGrow: 1 },
});
