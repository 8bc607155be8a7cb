import { channel, deliveryStatus } from '@aplomb/domain/notifications/notification';
import Mails from 'lucide-react-native/icons/mails';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerMessageSwitches } from '@/components/notifications/CustomerMessageSwitches';
import { MessageRow } from '@/components/notifications/MessageRow';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { FilterChip } from '@/components/shared/Chips';
import { LongList } from '@/components/shared/LongList';
import { Sheet } from '@/components/shared/Sheet';
import { EmptyState } from '@/components/shared/States';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useMessageLog } from '@/controllers/notifications/useMessageLog';

export function Messages(): ReactNode {
  const { t } = useTranslation('messages');
  const log = useMessageLog();
  const { desk } = useWindowSize();
  const [switching, setSwitching] = useState(false);

  const filters = (
    <>
      <FilterChip
        label={t('channel')}
        options={channel.options.map((value) => ({ value, label: t(value) }))}
        value={log.filters.channel}
        onChange={(picked) => log.setFilters({ channel: picked })}
      />
      <FilterChip
        label={t('status')}
        options={deliveryStatus.options.map((value) => ({ value, label: t(value) }))}
        value={log.filters.status}
        onChange={(status) => log.setFilters({ status })}
      />
    </>
  );
  return (
    <Screen
      fixed
      title={t('title')}
      tools={filters}
      actions={
        !desk && (
          <Button
            round
            look="white"
            icon={SlidersHorizontal}
            label={t('toCustomers')}
            onPress={() => setSwitching(true)}
          />
        )
      }
    >
      <ListAndDetail
        share="30%"
        detail={
          <Section title={t('toCustomers')}>
            <CustomerMessageSwitches />
          </Section>
        }
      >
        <LongList
          list={log.messages}
          renderItem={(message) => <MessageRow message={message} log={log} />}
          empty={<EmptyState icon={Mails} title={t('empty')} hint={t('emptyHint')} />}
        />
      </ListAndDetail>
      {switching && (
        <Sheet title={t('toCustomers')} onClose={() => setSwitching(false)}>
          <CustomerMessageSwitches />
        </Sheet>
      )}
    </Screen>
  );
}
