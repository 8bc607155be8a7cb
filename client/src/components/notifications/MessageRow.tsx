import type { Notification } from '@aplomb/domain/notifications/notification';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import type { MessageLog } from '@/controllers/notifications/useMessageLog';
import { useFormats } from '@/i18n/useFormats';

const discs = {
  email: { icon: Mail, fill: colors.navy },
  sms: { icon: MessageSquare, fill: colors.orange },
  push: { icon: Bell, fill: colors.indigo },
};
const statusTones = { queued: 'amber', sent: 'green', failed: 'red' } as const;

export function MessageRow({
  message,
  log,
}: {
  message: Notification;
  log: MessageLog;
}): ReactNode {
  const { t } = useTranslation('messages');
  const { dateTime } = useFormats();
  const router = useRouter();
  const { channel, status, error, interventionId } = message;
  const failed = status === 'failed';
  return (
    <ListRow
      title={message.summary}
      leading={<IconDisc {...discs[channel]} size={36} />}
      detail={dotted(
        t(channel),
        log.recipientOf(message),
        dateTime(message.sentAt ?? message.createdAt),
      )}
      badge={<Pill tone={statusTones[status]} label={t(status)} />}
      onPress={
        interventionId && !failed ? () => router.push(`/history/${interventionId}`) : undefined
      }
    >
      {error !== null && (
        <Text variant="small" color="danger">
          {t('attempts', { count: message.attempts, reason: error })}
        </Text>
      )}
      {failed && (
        <Row style={{ marginTop: 6 }}>
          <Button
            look="outline"
            icon={RotateCw}
            label={t('retry')}
            onPress={() => log.retry(message)}
          />
        </Row>
      )}
    </ListRow>
  );
}
