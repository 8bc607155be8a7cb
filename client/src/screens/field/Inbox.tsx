import type { InboxItem } from '@aplomb/domain/notifications/inbox';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { LongList } from '@/components/shared/LongList';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { Screen } from '@/components/shell/Screen';
import { colors } from '@/constants/theme';
import { useNow } from '@/context/useNow';
import { useWindowSize } from '@/context/useWindowSize';
import { openNotice, useInbox } from '@/controllers/notifications/useInbox';
import { useFormats } from '@/i18n/useFormats';

export function Inbox(): ReactNode {
  const { t } = useTranslation('shell');
  const { notices, markAllRead } = useInbox();
  const { phone } = useWindowSize();
  const formats = useFormats();
  const now = useNow();

  const row = (notice: InboxItem): ReactElement => (
    <ListRow
      title={notice.title}
      detail={notice.body}
      onPress={() => openNotice(notice)}
      leading={
        notice.priority === 'high' ? (
          <IconDisc icon={Siren} fill={colors.danger} />
        ) : (
          <IconDisc icon={Bell} />
        )
      }
    >
      <Row>
        <Text grow variant="small">
          {formats.ago(notice.createdAt, now)}
        </Text>
        {!notice.readAt && <Pill tone="orange" label={t('unread')} />}
      </Row>
    </ListRow>
  );
  const anyUnread = notices.data?.some((notice) => !notice.readAt);
  return (
    <Screen
      fixed
      title={t('inbox')}
      back="/"
      maxWidth={760}
      actions={
        anyUnread && (
          <Button
            round={phone}
            look="outline"
            icon={CheckCheck}
            label={t('markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <LongList
        list={notices}
        renderItem={row}
        empty={<EmptyState icon={Bell} title={t('inboxEmpty')} hint={t('inboxEmptyHint')} />}
      />
    </Screen>
  );
}
