import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RemoteList, useRemote, useRemoteList } from '@/api/queries';
import { JobStory } from '@/components/history/record/JobStory';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { LongList } from '@/components/shared/LongList';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useWindowSize } from '@/context/useWindowSize';
import { invoiceJob, openDocument, startDocument } from '@/controllers/billing/documents';
import type { Billing } from '@/controllers/billing/useBilling';
import { useFormats } from '@/i18n/useFormats';
import { DocumentRow, kindLooks } from './DocumentRow';
import { DocumentView } from './DocumentView';

type ListProps = PropsWithChildren<{ billing: Billing }>;

/** On a desk, the chosen row or else the first. */
function useOpenRow(
  { data = [] }: RemoteList<{ id: string }>,
  { openId }: Billing,
): { id: string } | null {
  const { desk } = useWindowSize();
  const row = data.find(({ id }) => id === openId) ?? data[0];
  return desk && row ? { id: row.id } : null;
}

function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={Search} title={t('noMatch')} hint={t('noMatchHint')} />;
}

export function DocumentList({ billing, children }: ListProps): ReactNode {
  const { t } = useTranslation('billing');
  const { kind, filters, status } = billing;
  const list = useRemoteList(documentEndpoints.list, filters);
  const open = useOpenRow(list, billing);
  const opened = useRemote(documentEndpoints.read, open);
  const none = (
    <EmptyState icon={kindLooks[kind].icon} title={t(`none_${kind}`)} hint={t(`noneHint_${kind}`)}>
      {kind === 'invoice' && Boolean(billing.figures?.toInvoice) && (
        <Button look="navy" label={t('seeJobs')} onPress={() => billing.show('jobs')} />
      )}
      <Button icon={Plus} label={t(`new_${kind}`)} onPress={() => startDocument(kind)} />
    </EmptyState>
  );
  const detail = (
    <Loaded remote={opened}>
      {(document) => <DocumentView key={document.id} document={document} />}
    </Loaded>
  );
  return (
    <ListAndDetail share="44%" detail={open && detail}>
      {children}
      <LongList
        list={list}
        empty={filters.q || status ? <NoMatch /> : none}
        renderItem={(document) => (
          <DocumentRow
            byCustomer
            document={document}
            selected={document.id === open?.id}
            onPress={() => (open ? billing.open(document.id) : openDocument(document))}
          />
        )}
      />
    </ListAndDetail>
  );
}

export function ToInvoiceList({ billing, children }: ListProps): ReactNode {
  const { t } = useTranslation('billing');
  const { date, duration } = useFormats();
  const { phone, width } = useWindowSize();
  const router = useRouter();
  const { q } = billing.filters;
  const list = useRemoteList(historyEndpoints.list, { q, toInvoice: true });
  const open = useOpenRow(list, billing);
  const opened = useRemote(historyEndpoints.story, open);
  const detail = (
    <Loaded remote={opened}>{(story) => <JobStory key={story.job.id} story={story} />}</Loaded>
  );
  return (
    <ListAndDetail share="44%" detail={open && detail}>
      {children}
      <LongList
        list={list}
        empty={
          q ? (
            <NoMatch />
          ) : (
            <EmptyState icon={CheckCheck} title={t('noJobs')} hint={t('noJobsHint')} />
          )
        }
        renderItem={(job) => (
          <Row>
            <Column grow>
              <ListRow
                leading={!phone && <TradeDisc type={job.type} size={36} />}
                title={dotted(job.customerName, job.title)}
                detail={dotted(
                  job.number,
                  date(job.completedAt ?? job.listedAt),
                  job.onSiteMin !== null && duration(job.onSiteMin),
                )}
                selected={job.id === open?.id}
                onPress={() => (open ? billing.open(job.id) : router.push(`/history/${job.id}`))}
              />
            </Column>
            <Button
              round={width < 1300}
              look="outline"
              icon={ReceiptEuro}
              label={t('invoiceJob')}
              onPress={() => invoiceJob(job)}
            />
          </Row>
        )}
      />
    </ListAndDetail>
  );
}
