import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryFilters } from '@/components/history/HistoryFilters';
import { HistoryList } from '@/components/history/HistoryList';
import { SearchBox } from '@/components/shared/SearchBox';
import { Screen } from '@/components/shell/Screen';
import { useSession } from '@/context/session';
import { useWindowSize } from '@/context/useWindowSize';
import { useHistory } from '@/controllers/history/useHistory';

export function MyHistory(): ReactNode {
  const { t } = useTranslation('history');
  const router = useRouter();
  const { phone } = useWindowSize();
  const history = useHistory({ technicianId: useSession().user.id });
  const { typed, type } = history.search;
  return (
    <Screen
      fixed
      title={t('title')}
      maxWidth={1000}
      tools={<SearchBox grow label={t('searchShort')} value={typed} onChange={type} />}
    >
      <HistoryFilters history={history} />
      <HistoryList history={history} wide={!phone} onOpen={(id) => router.push(`/jobs/${id}`)} />
    </Screen>
  );
}
