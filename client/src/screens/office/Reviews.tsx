import { ratings, starCount } from '@aplomb/domain/reviews/review';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RatingSpread } from '@/components/reviews/RatingSpread';
import { ReviewRow } from '@/components/reviews/ReviewRow';
import { ReviewScores } from '@/components/reviews/ReviewScores';
import { ChipRow, FilterChip } from '@/components/shared/Chips';
import { LongList } from '@/components/shared/LongList';
import { Segmented } from '@/components/shared/Segmented';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useReviews } from '@/controllers/reviews/useReviews';
import { useFormats } from '@/i18n/useFormats';

export function Reviews(): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const { say } = useFormats();
  const { desk } = useWindowSize();
  const { list, ...selection } = useReviews();
  const { summary, groupings, filters, narrow } = selection;
  const [view, setView] = useState<'title' | 'averages'>('title');

  const chips = (
    <ChipRow>
      {groupings.map(({ filter, label, scores }) => (
        <FilterChip
          key={filter}
          label={label}
          options={scores.map(({ key, name }) => ({ value: key, label: name }))}
          value={filters[filter]}
          onChange={(value) => narrow(filter, value)}
        />
      ))}
      <FilterChip
        label={t('rating')}
        options={ratings.map((rating) => ({
          value: String(rating),
          label: say(starCount(rating)),
        }))}
        value={filters.rating}
        onChange={(value) => narrow('rating', value)}
      />
    </ChipRow>
  );
  const filtered = Object.values(filters).some(Boolean);
  const reviews = (
    <LongList
      list={list}
      header={!desk && summary.data ? <RatingSpread summary={summary.data} /> : undefined}
      renderItem={(review) => <ReviewRow named review={review} />}
      empty={
        <EmptyState
          icon={Star}
          title={t(filtered ? 'common:noMatch' : 'empty')}
          hint={t(filtered ? 'clearHint' : 'emptyHint')}
        />
      }
    />
  );
  const scores = summary.data?.count !== 0 && <ReviewScores {...selection} />;
  const views = (['title', 'averages'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <Screen fixed title={t('title')} back="/customers" tools={chips}>
      {desk ? (
        <Row grow gap={12} align="stretch">
          {reviews}
          {scores && <Column style={styles.scores}>{scores}</Column>}
        </Row>
      ) : (
        <>
          {scores && (
            <Segmented
              label={t('view')}
              options={views}
              value={view}
              onChange={(picked) => setView(picked)}
            />
          )}
          {(view === 'averages' && scores) || reviews}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scores: { width: 400 } });
