import { type Invited, teamEndpoints } from '@aplomb/domain/team/endpoints';
import type { User } from '@aplomb/domain/team/user';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteList } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { LongList } from '@/components/shared/LongList';
import { EmptyState } from '@/components/shared/States';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { InvitationLink } from '@/components/team/InvitationLink';
import { MemberDetail } from '@/components/team/MemberDetail';
import { MemberForm } from '@/components/team/MemberForm';
import { MemberState } from '@/components/team/MemberState';
import { colors } from '@/constants/theme';
import { useCan } from '@/context/session';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '@/controllers/shared/useAddressState';

export function Team(): ReactNode {
  const { t } = useTranslation(['team', 'shell']);
  const { desk, phone } = useWindowSize();
  const { skillName } = useTrades();
  const router = useRouter();
  const manages = useCan('manageTeam');
  const team = useRemoteList(teamEndpoints.list, { limit: 200 });
  const [address, setAddress] = useAddressState<'member'>();
  const [inviting, setInviting] = useState<'form' | Invited>();
  const selected = team.data?.find(({ id }) => id === address.member) ?? team.data?.[0];

  const row = (member: User): ReactElement => (
    <>
      <ListRow
        title={member.name}
        selected={desk && member === selected}
        trailing={<MemberState member={member} />}
        detail={dotted(t(`shell:${member.role}`), member.skills.map(skillName).join(', '))}
        leading={<Avatar name={member.name} fill={member.active ? colors.navy : colors.muted} />}
        onPress={() =>
          desk ? setAddress({ member: member.id }) : router.push(`/team/${member.id}`)
        }
      />
      {team.data?.length === 1 && (
        <EmptyState icon={Users} title={t('alone')} hint={t('aloneHint')} />
      )}
    </>
  );
  return (
    <Screen
      fixed
      title={t('title')}
      actions={
        manages && (
          <Button
            round={phone}
            icon={UserPlus}
            label={t('invite')}
            onPress={() => setInviting('form')}
          />
        )
      }
    >
      <ListAndDetail detail={selected && <MemberDetail key={selected.id} member={selected} />}>
        <LongList list={team} renderItem={row} empty={null} />
      </ListAndDetail>
      {inviting === 'form' && <MemberForm onDone={setInviting} />}
      {typeof inviting === 'object' && (
        <InvitationLink invited={inviting} onClose={() => setInviting(undefined)} />
      )}
    </Screen>
  );
}
