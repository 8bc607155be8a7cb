import type { Customer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Avatar, IconDisc } from '@/components/shared/Avatar';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { OptionRow } from '@/components/shared/Options';
import { SearchBox } from '@/components/shared/SearchBox';
import { colors } from '@/constants/theme';
import { useSettled } from '@/context/useSettled';
import { useFormats } from '@/i18n/useFormats';

interface CustomerFinderProps {
  error?: string;
  exceptId?: string;
  onPick(customer: Customer): void;
  onNew?(typed: string): void;
}

export function CustomerFinder({ error, exceptId, onPick, onNew }: CustomerFinderProps): ReactNode {
  const { t } = useTranslation('jobEditor');
  const formats = useFormats();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), 120);
  const listed = useRemote(customerEndpoints.list, q ? { q, limit: 4 } : null).data?.items ?? [];
  const matches = listed.filter(({ id }) => id !== exceptId);
  const pickFirst = (): unknown => q === typed.trim() && matches[0] && onPick(matches[0]);
  return (
    <FieldFrame label={t('customer')} error={error}>
      <SearchBox
        autoFocus
        label={t('findCustomer')}
        value={typed}
        onChange={setTyped}
        onSubmit={pickFirst}
      />
      {matches.map((customer) => (
        <OptionRow
          key={customer.id}
          label={customer.name}
          leading={<Avatar name={customer.name} size={32} />}
          onPress={() => onPick(customer)}
          detail={[
            customer.phone && formats.phone(customer.phone),
            customer.siteAddress ?? customer.billingAddress,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {onNew && (
        <OptionRow
          label={t('newCustomer')}
          leading={
            <IconDisc icon={UserPlus} size={32} fill={colors.cream} ink={colors.orangeText} />
          }
          onPress={() => onNew(typed.trim())}
        />
      )}
    </FieldFrame>
  );
}
