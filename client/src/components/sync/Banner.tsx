import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/shared/Notice';
import { Tap } from '@/components/shared/Tap';
import type { Tone } from '@/constants/theme';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress(): void;
}

export function Banner({ onPress, ...notice }: BannerProps): ReactNode {
  return (
    <Tap label={notice.text} hitSlop={4} onPress={onPress}>
      <Notice {...notice} />
    </Tap>
  );
}
