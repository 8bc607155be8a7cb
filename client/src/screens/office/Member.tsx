import { teamEndpoints } from '@aplomb/domain/team/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { MemberDetail } from '@/components/team/MemberDetail';

export function Member(): ReactNode {
  const { t } = useTranslation('team');
  const member = useRemote(teamEndpoints.read, useLocalSearchParams<{ id: string }>());
  return (
    <Screen title={t('title')} back="/team" maxWidth={760}>
      <Loaded remote={member}>{(loaded) => <MemberDetail member={loaded} />}</Loaded>
    </Screen>
  );
}
