import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';

export function NoCustomers({ searched, onAdd }: { searched: boolean; onAdd(): void }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const router = useRouter();
  return (
    <EmptyState
      icon={searched ? SearchX : Users}
      title={t(searched ? 'common:noMatch' : 'empty')}
      hint={t(searched ? 'noMatchHint' : 'emptyHint')}
    >
      <Row wrap justify="center">
        <Button look="navy" icon={UserPlus} label={t('addOne')} onPress={onAdd} />
        {!searched && (
          <Button
            look="outline"
            icon={Upload}
            label={t('import')}
            onPress={() => router.push('/customers/import')}
          />
        )}
      </Row>
    </EmptyState>
  );
}
