import type { Delivery } from '@aplomb/domain/reports/report';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

const deliveryTones = { queued: 'amber', sent: 'green', failed: 'red' } as const;

export function DeliveryRow({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation('reports');
  const formats = useFormats();
  return (
    <Band tint="page">
      <Mail size={18} color={colors.muted} />
      <Column grow gap={1}>
        <Text variant="secondary" weight="semibold" color="strong">
          {delivery.recipient}
        </Text>
        <Text variant="small">{formats.dateTime(delivery.sentAt ?? delivery.createdAt)}</Text>
        {Boolean(delivery.error) && (
          <Text variant="small" color="danger">
            {delivery.error}
          </Text>
        )}
      </Column>
      <Pill tone={deliveryTones[delivery.status]} label={t(delivery.status)} />
    </Band>
  );
}
