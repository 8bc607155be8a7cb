import { ratings, starCount } from '@aplomb/domain/reviews/review';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Row } from '@/components/shared/Stack';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const { say } = useFormats();
  const lit = Math.round(rating);
  return (
    <Row accessible role="img" aria-label={say(starCount(lit))} gap={2}>
      {ratings.map((star) => {
        const color = star <= lit ? colors.accent : colors.divider;
        return <Star key={star} size={size} color={color} fill={color} />;
      })}
    </Row>
  );
}
