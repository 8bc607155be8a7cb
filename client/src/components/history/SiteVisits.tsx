import type { FieldJob } from '@aplomb/domain/field/days';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DefectRow } from '@/components/equipment/DefectRow';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { SearchBox } from '@/components/shared/SearchBox';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { useCan, useSession } from '@/context/session';
import { useSiteVisits } from '@/controllers/history/useSiteVisits';
import { VisitEntry } from './VisitEntry';

const SHOWN_AT_ONCE = 10;

/** What was done before at a job's site, for its technician. */
export function SiteVisits({ job }: { job: FieldJob }): ReactNode {
  const { t } = useTranslation('history');
  const office = useCan('seeAllJobs');
  const { shareSiteHistory } = useSession().company;
  const { visits, matching, cutShort, typed, type, terms } = useSiteVisits(job.siteId);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const count = visits.data?.length ?? 0;
  const trades = new Set(visits.data?.map((visit) => visit.type)).size;
  const atLeast = cutShort ? '+' : '';

  const list = (): ReactNode => {
    if (count === 0)
      return <EmptyState icon={HistoryIcon} title={t('noVisits')} hint={t('noVisitsHint')} />;
    if (matching.length === 0)
      return <EmptyState icon={SearchX} title={t('noMatch')} hint={t('noVisitMatchHint')} />;
    return (
      <Card gap={4}>
        {matching.slice(0, shown).map((visit) => (
          <VisitEntry key={visit.id} visit={visit} terms={terms} />
        ))}
        {matching.length > shown && (
          <Button
            look="outline"
            label={t('olderVisits')}
            onPress={() => setShown(shown + SHOWN_AT_ONCE)}
          />
        )}
      </Card>
    );
  };
  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="heading">{job.customerName}</Text>
          <Text variant="secondary">{job.siteAddress}</Text>
        </Column>
        <Row align="stretch">
          <Figure
            boxed
            value={visits.data ? count + atLeast : '–'}
            label={t('visits', { count })}
          />
          <Figure
            boxed
            value={visits.data ? trades + atLeast : '–'}
            label={t('trades', { count: trades })}
          />
          <Figure
            boxed
            value={job.defects.length}
            label={t('openDefects', { count: job.defects.length })}
          />
        </Row>
        {job.defects.map((defect) => (
          <DefectRow key={defect.id} defect={defect} />
        ))}
      </Card>
      <SearchBox label={t('searchVisits')} value={typed} onChange={type} />
      <Loaded remote={visits} rows={3}>
        {list}
      </Loaded>
      {cutShort && <Notice text={t('olderOffline')} />}
      {!office && !shareSiteHistory && <Notice tone="blue" text={t('ownVisitsOnly')} />}
    </>
  );
}
