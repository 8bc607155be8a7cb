import { instrumentEndpoints } from '@aplomb/domain/registers/endpoints';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote, useRemoteList } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { SectionHeading } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useFormats } from '@/i18n/useFormats';

export function InstrumentUse({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['registers', 'shell']);
  const { date } = useFormats();
  const router = useRouter();
  const calibrations = useRemote(instrumentEndpoints.calibrations, { id });
  const jobs = useRemoteList(instrumentEndpoints.jobs, { id, limit: 5 });
  return (
    <Column gap={8}>
      <SectionHeading title={t('calibrations')} />
      <Loaded remote={calibrations} rows={1}>
        {({ items }) =>
          items.map(({ calibratedOn, validUntil }) => (
            <Row key={calibratedOn} style={{ paddingHorizontal: 14, paddingVertical: 2 }}>
              <Text grow variant="strong">
                {date(calibratedOn)}
              </Text>
              <Text variant="secondary">{t('until', { date: date(validUntil) })}</Text>
            </Row>
          ))
        }
      </Loaded>
      <SectionHeading title={t('usedOn')} />
      <Loaded remote={jobs} rows={1}>
        {(used) =>
          used.map((job) => (
            <ListRow
              key={job.id}
              title={job.title}
              detail={`${date(job.arrivedAt ?? job.createdAt)} · ${job.customerName}`}
              leading={<TradeDisc type={job.type} size={34} />}
              onPress={() => router.push(`/history/${job.id}`)}
            />
          ))
        }
      </Loaded>
      {jobs.data?.length === 0 && (
        <Text variant="secondary" align="center">
          {t('notUsed')}
        </Text>
      )}
      {jobs.hasMore && <Button look="link" label={t('shell:more')} onPress={jobs.loadMore} />}
    </Column>
  );
}
