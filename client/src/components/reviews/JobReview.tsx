import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { useJobReview } from '@/controllers/reviews/useJobReview';
import { useFormats } from '@/i18n/useFormats';
import { Stars } from './Stars';

/** A job's review, or the way to its page. Technicians are shown nothing. */
export function JobReview({ job }: { job: { id: string } }): ReactNode {
  const { t } = useTranslation('reviews');
  const formats = useFormats();
  const { allowed, standing, openPage } = useJobReview(job.id);
  if (!allowed) return null;
  return (
    <Section title={t('review')}>
      <Loaded remote={standing} rows={1}>
        {({ review, state, openUntil }) => (
          <>
            {review && (
              <Row>
                <Stars size={20} rating={review.rating} />
                <Text variant="secondary">{formats.date(review.submittedAt)}</Text>
              </Row>
            )}
            {Boolean(review?.comment) && <Text selectable>{review?.comment}</Text>}
            {state !== 'submitted' && (
              <Text variant="secondary">
                {t(state, { date: openUntil && formats.longDate(openUntil) })}
              </Text>
            )}
            {state === 'open' && (
              <Row>
                <Button
                  look="outline"
                  icon={MessageSquareHeart}
                  label={t('openPage')}
                  onPress={openPage}
                />
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
