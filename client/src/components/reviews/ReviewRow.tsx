import type { Review } from '@aplomb/domain/reviews/review';
import { dotted } from '@aplomb/domain/text/dotted';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useFormats } from '@/i18n/useFormats';
import { Stars } from './Stars';

/** Opens the job. `named` leads with the customer, in a list that mixes several. */
export function ReviewRow({ review, named }: { review: Review; named?: boolean }): ReactNode {
  const formats = useFormats();
  return (
    <ListRow
      leading={<TradeDisc type={review.type} />}
      title={named ? review.customerName : review.title}
      detail={dotted(named && review.title, review.technicianName)}
      onPress={() => router.push(`/history/${review.interventionId}`)}
    >
      <Column gap={4}>
        <Row>
          <Stars rating={review.rating} />
          <Text variant="secondary">{formats.date(review.submittedAt)}</Text>
        </Row>
        {review.comment !== '' && <Text>{review.comment}</Text>}
      </Column>
    </ListRow>
  );
}
