import type { ListedCustomer } from '@aplomb/domain/customers/customer';
import { dotted } from '@aplomb/domain/text/dotted';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/failure';
import { Avatar, IconDisc } from '@/components/shared/Avatar';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { Notice } from '@/components/shared/Notice';
import { OptionRow } from '@/components/shared/Options';
import { SearchBox } from '@/components/shared/SearchBox';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { toastFailure } from '@/context/feedback';
import { useCustomerFinder } from '@/controllers/customers/useCustomerFinder';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';

interface CustomerFinderProps {
  error?: string;
  exceptId?: string;
  onPick(customer: ListedCustomer): void;
  onNew?(typed: string): void;
}

export function CustomerFinder({ error, exceptId, onPick, onNew }: CustomerFinderProps): ReactNode {
  const { t } = useTranslation('jobEditor');
  const formatPhone = usePhoneFormat();
  const finder = useCustomerFinder(exceptId);
  const typed = finder.typed.trim();
  const pickFirst = (): void => {
    if (typed)
      finder.firstMatch().then((first) => (first ? onPick(first) : onNew?.(typed)), toastFailure);
  };
  return (
    <FieldFrame label={t('customer')} error={error}>
      <SearchBox
        autoFocus
        label={t('findCustomer')}
        value={finder.typed}
        onChange={finder.type}
        onSubmit={pickFirst}
      />
      {finder.matches?.map((customer) => (
        <OptionRow
          key={customer.id}
          label={customer.name}
          leading={<Avatar name={customer.name} size={32} />}
          onPress={() => onPick(customer)}
          detail={dotted(
            customer.phone && formatPhone(customer.phone),
            customer.siteAddress ?? customer.billingAddress,
          )}
        />
      ))}
      {finder.error && <Notice tone="red" text={describeFailure(finder.error).detail} />}
      {finder.matches?.length === 0 && <Text variant="small">{t('noCustomer')}</Text>}
      {finder.hasMore && <Text variant="small">{t('moreCustomers')}</Text>}
      {onNew && (
        <OptionRow
          label={t('newCustomer')}
          leading={
            <IconDisc icon={UserPlus} size={32} fill={colors.cream} ink={colors.orangeText} />
          }
          onPress={() => onNew(typed)}
        />
      )}
    </FieldFrame>
  );
}
