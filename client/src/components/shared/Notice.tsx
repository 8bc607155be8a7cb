import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, type Tone, tones } from '@/constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted message. Its children, usually buttons, sit under the words. */
export function Notice({
  text,
  title,
  tone = 'amber',
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { fill, ink } = tones[tone];
  const urgent = tone === 'red' || tone === 'alarm';
  const Icon = icon ?? (urgent || tone === 'amber' ? TriangleAlert : Info);
  return (
    <Row
      role={urgent ? 'alert' : 'status'}
      gap={10}
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon size={18} color={ink} />
      <Column grow gap={4}>
        {Boolean(title) && (
          <Text variant="secondary" weight="bold" style={{ color: ink }}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight={title ? 'regular' : 'semibold'} style={{ color: ink }}>
          {text}
        </Text>
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: radii.heading },
  actions: { marginTop: 4 },
});
