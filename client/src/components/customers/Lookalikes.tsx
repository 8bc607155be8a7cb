import type { Customer } from '@aplomb/domain/customers/customer';
import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { dotted } from '@aplomb/domain/text/dotted';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useSettled } from '@/context/useSettled';

interface LookalikesProps extends Pick<Customer, 'name' | 'phone' | 'email'> {
  exceptId?: string;
  action?: string;
  onPick(customer: Customer): void;
}

/** Points out the customers who may be this same person. It never stands in the way. */
export function Lookalikes({ exceptId, action, onPick, ...typed }: LookalikesProps): ReactNode {
  const { t } = useTranslation('customers');
  const name = useSettled(typed.name, 300);
  const phone = useSettled(typed.phone ?? '', 300);
  const email = useSettled(typed.email ?? '', 300);
  const alike = useRemote(
    customerEndpoints.lookalikes,
    { name, phone, email, exceptId },
    { keepPrevious: true },
  );
  return alike.data?.items.map((other) => (
    <Notice
      key={other.id}
      icon={Users}
      title={t('lookalike', { name: other.name })}
      text={dotted(t(`shares_${other.shares}`), other.siteAddress)}
    >
      <Button look="white" label={action ?? t('useExisting')} onPress={() => onPick(other)} />
    </Notice>
  ));
}
