import { useRouter } from 'expo-router';
import Funnel from 'lucide-react-native/icons/funnel';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrades } from '@/api/trades';
import { Button } from '@/components/shared/Button';
import { Select } from '@/components/shared/form/Select';
import { Popover } from '@/components/shared/Popover';
import { SearchBox } from '@/components/shared/SearchBox';
import { Segmented } from '@/components/shared/Segmented';
import { Column } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import type { Planning } from '@/controllers/planning/usePlanning';
import { DayStepper } from './DayStepper';

const ROOM_FOR_SEARCH = 1380;

export function PlanningTools({ planning }: { planning: Planning }): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { address, setAddress, wholeCrew, toPlan } = planning;
  const { desk, width } = useWindowSize();
  const { tradeOptions } = useTrades();
  const router = useRouter();
  const [q, setQ] = useState('');

  const all = { value: '', label: t('common:all') };
  const people = wholeCrew.map(({ id, name }) => ({ value: id, label: name }));
  const views = [
    { value: 'day', label: t('day') },
    { value: 'week', label: t('week') },
  ];
  const filtered = address.trade || address.technician;
  return (
    <>
      <DayStepper planning={planning} />
      <Segmented
        label={t('view')}
        options={views}
        value={address.view ?? 'day'}
        onChange={(view) => setAddress({ view })}
      />
      <Popover
        title={t('filters')}
        minWidth={300}
        trigger={(open) => (
          <Button
            round
            look={filtered ? 'navy' : 'white'}
            icon={Funnel}
            label={t('filters')}
            onPress={open}
          />
        )}
      >
        {() => (
          <Column style={styles.filters}>
            <Select
              label={t('trade')}
              options={[all, ...tradeOptions]}
              value={address.trade}
              onChange={(trade) => setAddress({ trade: trade || undefined })}
            />
            <Select
              label={t('technician')}
              options={[all, ...people]}
              value={address.technician}
              onChange={(id) => setAddress({ technician: id || undefined })}
            />
          </Column>
        )}
      </Popover>
      {width >= ROOM_FOR_SEARCH && (
        <SearchBox
          grow
          label={t('search')}
          value={q}
          onChange={setQ}
          onSubmit={() => router.push({ pathname: '/history', params: { q } })}
        />
      )}
      {!desk && (
        <Button
          grow
          look="white"
          label={toPlan.data ? t('toPlanCount', { count: toPlan.data.length }) : t('toPlan')}
          onPress={() => planning.show({ kind: 'tray' })}
          style={styles.tray}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { padding: 8 }, tray: { paddingHorizontal: 6 } });
