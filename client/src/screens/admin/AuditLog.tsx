import {
  type AuditEvent,
  type AuditFilters,
  listAuditEvents,
} from '@aplomb/domain/audit/endpoints';
import { dotted } from '@aplomb/domain/text/dotted';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteList } from '@/api/queries';
import { ActionDisc, AuditEventView } from '@/components/audit/AuditEventView';
import { AuditFilterBar } from '@/components/audit/AuditFilterBar';
import { useAuditWords } from '@/components/audit/useAuditWords';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { LongList } from '@/components/shared/LongList';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { EmptyState } from '@/components/shared/States';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '@/controllers/shared/useAddressState';
import { useFormats } from '@/i18n/useFormats';

export function AuditLog(): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const { desk } = useWindowSize();
  const { dateTime } = useFormats();
  const words = useAuditWords();
  const [filters, setFilters] = useAddressState<keyof AuditFilters>();
  const events = useRemoteList(listAuditEvents, filters);
  const [chosenId, choose] = useState<string>();
  const chosen =
    events.data?.find(({ id }) => id === chosenId) ?? (desk ? events.data?.[0] : undefined);

  const row = (event: AuditEvent): ReactElement => (
    <ListRow
      title={dotted(words.headline(event), event.subject)}
      detail={`${words.author(event)} · ${dateTime(event.at)}`}
      selected={event === chosen}
      leading={<ActionDisc action={event.action} />}
      onPress={() => choose(event.id)}
    />
  );
  const detail = chosen && <AuditEventView event={chosen} />;
  return (
    <Screen
      fixed
      title={t('title')}
      tools={<AuditFilterBar filters={filters} onChange={setFilters} />}
    >
      <ListAndDetail
        detail={
          detail && (
            <Card gap={16}>
              {detail}
              <Notice tone="grey" icon={Lock} text={t('readOnly')} />
            </Card>
          )
        }
      >
        <LongList
          list={events}
          renderItem={row}
          empty={
            <EmptyState
              icon={ScrollText}
              title={t('common:noMatch')}
              hint={t('common:noMatchHint')}
            />
          }
        />
      </ListAndDetail>
      {!desk && detail && (
        <Sheet title={t('title')} onClose={() => choose(undefined)}>
          {detail}
        </Sheet>
      )}
    </Screen>
  );
}
