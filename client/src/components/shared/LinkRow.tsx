import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { IconDisc } from './Avatar';
import { ListRow } from './ListRow';

/** A row that leads somewhere else. */
export function LinkRow({
  icon,
  ...row
}: {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<IconDisc icon={icon} size={38} />}
      trailing={<ChevronRight size={18} color={colors.muted} />}
    />
  );
}
