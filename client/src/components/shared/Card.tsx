import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Column, Row, type StackProps } from './Stack';
import { Text } from './Text';

/** `tight` suits a card that holds bands, headings or rows with their own padding. */
export function Card({ tight, style, ...rest }: StackProps & { tight?: boolean }): ReactNode {
  return (
    <Column gap={tight ? 8 : 12} {...rest} style={[styles.card, tight && styles.tight, style]} />
  );
}

/** A tinted row inside a card. */
export function Band({
  tint = 'sky',
  style,
  ...rest
}: StackProps & { tint?: 'sky' | 'cream' | 'page' }): ReactNode {
  return <Row gap={12} {...rest} style={[styles.band, { backgroundColor: colors[tint] }, style]} />;
}

interface HeadingProps {
  title: string;
  /** A count, a pill or a small action, at the far end. */
  aside?: ReactNode;
}

export function SectionHeading({ title, aside }: HeadingProps): ReactNode {
  const plain = typeof aside === 'string' || typeof aside === 'number';
  return (
    <Row style={styles.heading}>
      <Text grow role="heading" aria-level={2} weight="bold" color="navy" style={styles.title}>
        {title}
      </Text>
      {plain ? (
        <Text weight="bold" color="navy">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </Row>
  );
}

/** A card under a sky heading. `flush` leaves the padding to its rows. */
export function Section({
  flush,
  children,
  ...heading
}: PropsWithChildren<HeadingProps & { flush?: boolean }>): ReactNode {
  return (
    <Card tight>
      <SectionHeading {...heading} />
      <Column gap={flush ? 2 : 12} style={!flush && styles.body}>
        {children}
      </Column>
    </Card>
  );
}

export function Divider(): ReactNode {
  return <Column style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.white, borderRadius: radii.card, padding: 16 },
  tight: { padding: 10 },
  band: { borderRadius: radii.band, padding: 12 },
  heading: {
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: radii.heading,
    backgroundColor: colors.sky,
  },
  title: { paddingVertical: 8 },
  body: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 8 },
  divider: { height: 1, backgroundColor: colors.divider },
});
