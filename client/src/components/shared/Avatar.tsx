import { initials } from '@aplomb/domain/text/fold';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { Column } from './Stack';
import { Text } from './Text';

interface DiscProps {
  size?: number;
  fill?: string;
}

function Disc({
  size = 40,
  fill = colors.navy,
  children,
}: PropsWithChildren<DiscProps>): ReactNode {
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size, backgroundColor: fill }}
    >
      {children}
    </Column>
  );
}

export function Avatar({ name, size = 40, fill }: DiscProps & { name: string }): ReactNode {
  return (
    <Disc size={size} fill={fill}>
      <Text
        weight="bold"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </Disc>
  );
}

export function IconDisc({
  icon: Icon,
  size = 40,
  fill,
  ink = colors.white,
}: DiscProps & { icon: LucideIcon; ink?: string }): ReactNode {
  return (
    <Disc size={size} fill={fill}>
      <Icon size={Math.round(size / 2)} color={ink} />
    </Disc>
  );
}
