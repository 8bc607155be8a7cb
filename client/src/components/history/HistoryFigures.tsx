import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import { useElapsed } from '@/controllers/history/useElapsed';
import type { History } from '@/controllers/history/useHistory';
import { useFormats } from '@/i18n/useFormats';
import { MonthChart } from './MonthChart';

/** Fetched apart from the list, which never waits for them. */
export function HistoryFigures({
  history: { selection, filter, list },
}: {
  history: History;
}): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { number } = useFormats();
  const { phone } = useWindowSize();
  const elapsed = useElapsed();
  const { data, error, refetch } = useRemote(historyEndpoints.figures, selection);
  if (error && !data && !list.error) {
    return (
      <Notice text={t('figuresFailed')}>
        <Button look="outline" label={t('common:retry')} onPress={refetch} />
      </Notice>
    );
  }
  const { count = 0, reviews = 0, returnShare, rating } = data ?? {};
  const figures = [
    [data && number(count), t('interventions', { count })],
    [elapsed(data?.medianOnSiteMin), t('medianOnSite')],
    [elapsed(data?.medianResponseMin), t('medianResponse')],
    [returnShare != null && `${number(100 * returnShare, 0)} %`, t('returnVisits')],
    [rating && `${number(rating, 1)} ★`, t('fromReviews', { count: reviews })],
  ] as const;
  return (
    <Card aria-busy={!data}>
      <Row wrap gap={14} style={styles.row}>
        {figures.map(([value, label]) => (
          <Column key={label} style={phone ? styles.third : styles.spread}>
            <Figure value={value || '–'} label={label} />
          </Column>
        ))}
        <MonthChart counts={data?.months ?? []} filter={filter} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 4 },
  spread: { flexGrow: 1 },
  third: { minWidth: '30%' },
});
