import { customerEndpoints } from '@aplomb/domain/customers/endpoints';
import { foldedWords } from '@aplomb/domain/text/fold';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Star from 'lucide-react-native/icons/star';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { CustomerForm } from '@/components/customers/CustomerForm';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { NoCustomers } from '@/components/customers/NoCustomers';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { LongList } from '@/components/shared/LongList';
import { SearchBox } from '@/components/shared/SearchBox';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { useDirectory } from '@/controllers/customers/useDirectory';
import { saveDownload } from '@/device/documents';

export function Customers(): ReactNode {
  const { t } = useTranslation('customers');
  const { desk, phone } = useWindowSize();
  const router = useRouter();
  const { typed, setTyped, q, list, selectedId, open } = useDirectory();
  const [adding, setAdding] = useState(false);
  const seeReviews = (): void => router.push('/customers/reviews');
  const actions = (
    <>
      {desk && <Button look="outline" icon={Star} label={t('reviews')} onPress={seeReviews} />}
      <ActionMenu
        label={t('listActions')}
        actions={[
          { label: t('import'), icon: Upload, run: () => router.push('/customers/import') },
          {
            label: t('export'),
            icon: Download,
            run: () => saveDownload(customerEndpoints.spreadsheet, {}, `${t('title')}.csv`),
          },
          { label: t('reviews'), icon: Star, run: seeReviews },
        ]}
      />
      <Button round={phone} icon={UserPlus} label={t('add')} onPress={() => setAdding(true)} />
    </>
  );
  const rows = (
    <LongList
      list={list}
      empty={<NoCustomers searched={Boolean(q)} onAdd={() => setAdding(true)} />}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          terms={foldedWords(q)}
          selected={desk && customer.id === selectedId}
          onPress={() => open(customer.id)}
        />
      )}
    />
  );
  return (
    <Screen
      fixed
      title={t('title')}
      actions={actions}
      tools={<SearchBox grow label={t('search')} value={typed} onChange={setTyped} />}
    >
      <ListAndDetail
        share="56%"
        detail={selectedId && <CustomerDetail key={selectedId} id={selectedId} onMerged={open} />}
      >
        {rows}
      </ListAndDetail>
      {adding && <CustomerForm searched={q} onClose={() => setAdding(false)} onOpen={open} />}
    </Screen>
  );
}
