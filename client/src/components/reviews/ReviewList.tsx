import { reviewEndpoints } from '@aplomb/domain/reviews/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteList } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Loaded } from '@/components/shared/States';
import { ReviewRow } from './ReviewRow';

const PAGE_SIZE = 5;

/** One customer's reviews, for their page. */
export function ReviewList({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const list = useRemoteList(reviewEndpoints.list, { customerId, limit: PAGE_SIZE });
  return (
    <Section flush title={t('title')}>
      <Loaded remote={list} rows={2}>
        {(reviews) =>
          reviews.length === 0 ? (
            <ListRow title={t('empty')} detail={t('emptyHint')} />
          ) : (
            reviews.map((review) => <ReviewRow key={review.id} review={review} />)
          )
        }
      </Loaded>
      {list.hasMore && <Button look="link" label={t('showMore')} onPress={list.loadMore} />}
    </Section>
  );
}
