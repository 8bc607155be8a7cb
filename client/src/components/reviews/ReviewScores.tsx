import { describeAverage } from '@aplomb/domain/reviews/review';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Scroller } from '@/components/shared/Scroller';
import { Segmented } from '@/components/shared/Segmented';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import type { Grouping, Reviews } from '@/controllers/reviews/useReviews';
import { useFormats } from '@/i18n/useFormats';
import { RatingSpread } from './RatingSpread';
import { Stars } from './Stars';

/** The averages of the current selection. A row narrows it. */
export function ReviewScores({
  summary,
  groupings,
  filters,
  narrow,
}: Omit<Reviews, 'list'>): ReactNode {
  const { t } = useTranslation('reviews');
  const formats = useFormats();
  const [by, setBy] = useState<Grouping['filter']>('technicianId');
  const scores = groupings.find(({ filter }) => filter === by)?.scores ?? [];
  return (
    <Card tight grow>
      <Loaded remote={summary} rows={2}>
        {(loaded) => <RatingSpread summary={loaded} />}
      </Loaded>
      <Segmented
        label={t('averageBy')}
        options={groupings.map(({ filter, label }) => ({ value: filter, label }))}
        value={by}
        onChange={(picked) => setBy(picked)}
      />
      <Scroller>
        <Column gap={0}>
          {scores.map(({ key, name, count, average }) => (
            <ListRow
              key={key}
              title={name}
              detail={t('count', { count })}
              selected={filters[by] === key}
              onPress={() => narrow(by, filters[by] === key ? undefined : key)}
              leading={by === 'type' ? <TradeDisc type={key} /> : <Avatar name={name} />}
              trailing={
                <Column gap={2} align="flex-end">
                  <Text variant="heading">{describeAverage(average, formats.language)}</Text>
                  <Stars size={11} rating={average} />
                </Column>
              }
            />
          ))}
        </Column>
      </Scroller>
    </Card>
  );
}
