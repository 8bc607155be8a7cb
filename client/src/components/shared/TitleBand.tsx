import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Band } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TitleBandProps extends Pick<ComponentProps<typeof Band>, 'tint' | 'children'> {
  leading: ReactNode;
  title: string;
  detail?: string | null;
}

/** The head of a record. Its children, usually a pill, drop under a title that needs the room. */
export function TitleBand({ leading, title, detail, tint, children }: TitleBandProps): ReactNode {
  return (
    <Band tint={tint}>
      {leading}
      <Row grow wrap gap={6}>
        <Column gap={0} style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
        </Column>
        {children}
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });
