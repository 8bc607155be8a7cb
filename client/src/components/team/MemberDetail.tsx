import type { Invited } from '@aplomb/domain/team/endpoints';
import type { User } from '@aplomb/domain/team/user';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { RecentJobs } from '@/components/history/RecentJobs';
import { ActionBar } from '@/components/shared/ActionBar';
import { Avatar } from '@/components/shared/Avatar';
import { Card, Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { TitleBand } from '@/components/shared/TitleBand';
import { useCan } from '@/context/session';
import { useMemberActions } from '@/controllers/team/useMemberActions';
import { useFormats } from '@/i18n/useFormats';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { InvitationLink } from './InvitationLink';
import { MemberForm } from './MemberForm';
import { MemberState } from './MemberState';

export function MemberDetail({ member }: { member: User }): ReactNode {
  const { t } = useTranslation(['team', 'shell', 'common']);
  const { date } = useFormats();
  const formatPhone = usePhoneFormat();
  const { skillName } = useTrades();
  const router = useRouter();
  const manages = useCan('manageTeam');
  const [editing, setEditing] = useState(false);
  const [invited, setInvited] = useState<Invited>();
  const actions = useMemberActions(member, setInvited);
  return (
    <>
      <Card gap={16}>
        <TitleBand
          leading={<Avatar name={member.name} size={48} />}
          title={member.name}
          detail={t(`shell:${member.role}`)}
        >
          <MemberState member={member} />
        </TitleBand>
        <ActionBar
          first={[
            manages && { label: t('common:edit'), icon: Pencil, run: () => setEditing(true) },
            member.worksInField &&
              member.active && {
                label: t('seePlan'),
                icon: CalendarDays,
                run: () => router.push(`/planning?view=week&technician=${member.id}`),
              },
          ]}
          more={manages ? actions : []}
        />
        {member.invitationExpiresAt && (
          <Notice
            tone="blue"
            text={t('invitedUntil', { date: date(member.invitationExpiresAt) })}
          />
        )}
        <Fact label={t('email')} value={member.email} />
        <Columns min={140}>
          {member.phone && <Fact label={t('phone')} value={formatPhone(member.phone)} />}
          {member.joinedAt && <Fact label={t('joined')} value={date(member.joinedAt)} />}
        </Columns>
        <Fact
          label={t('signIn')}
          value={member.joinedAt && t(member.twoFactor ? 'twoFactor' : 'passwordOnly')}
        />
        <Fact label={t('access')} value={t(`role_${member.role}`)} />
        <Fact
          label={t('homeBase')}
          value={member.homeAddress}
          detail={member.homeLat === null ? t('homeUnplaced') : null}
        />
      </Card>
      {member.worksInField && (
        <Section title={t('skills')} aside={member.skills.length}>
          <Row wrap>
            {member.skills.map((skill) => (
              <Pill key={skill} tone="orange" label={skillName(skill)} />
            ))}
          </Row>
          {member.skills.length === 0 && <Notice text={t('noSkills')} />}
        </Section>
      )}
      {member.worksInField && <RecentJobs filter={{ technicianId: member.id }} />}
      {editing && <MemberForm member={member} onDone={() => setEditing(false)} />}
      {invited && <InvitationLink invited={invited} onClose={() => setInvited(undefined)} />}
    </>
  );
}
