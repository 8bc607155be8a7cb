import type { Customer, ListedCustomer } from '@aplomb/domain/customers/customer';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Highlighted } from '@/components/history/Highlighted';
import { Avatar, IconDisc } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

export function CustomerFace({
  customer,
  size = 40,
}: {
  customer: Customer;
  size?: number;
}): ReactNode {
  return customer.kind === 'business' ? (
    <IconDisc icon={Building} size={size} fill={colors.orange} />
  ) : (
    <Avatar name={customer.name} size={size} />
  );
}

interface CustomerRowProps {
  customer: ListedCustomer;
  terms: string[];
  selected: boolean;
  onPress(): void;
}

export function CustomerRow({ customer, terms, ...row }: CustomerRowProps): ReactNode {
  const { t } = useTranslation('customers');
  const formatPhone = usePhoneFormat();
  const { name, phone, email, siteAddress, billingAddress, siteCount, hasUnplacedSite } = customer;
  const address = siteAddress ?? billingAddress;
  const contact = phone ? formatPhone(phone) : email;
  return (
    <ListRow
      {...row}
      title={<Highlighted text={name} terms={terms} />}
      detail={address && <Highlighted text={address} terms={terms} />}
      leading={<CustomerFace customer={customer} />}
      trailing={
        <Column gap={2} align="flex-end">
          {siteCount > 1 && <Pill tone="blue" label={t('siteCount', { count: siteCount })} />}
          {hasUnplacedSite && <Pill tone="amber" label={t('unplaced')} />}
        </Column>
      }
    >
      {contact !== null && (
        <Text variant="secondary" numberOfLines={1}>
          {contact}
        </Text>
      )}
    </ListRow>
  );
}
