import type { User } from '@aplomb/domain/team/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/shared/Pill';
import { useNow } from '@/context/useNow';

export function MemberState({
  member: { active, joinedAt, invitationExpiresAt },
}: {
  member: User;
}): ReactNode {
  const { t } = useTranslation('team');
  const now = useNow();
  if (!active) return <Pill label={t('state_inactive')} />;
  if (joinedAt) return <Pill tone="green" label={t('state_active')} />;
  const expired = invitationExpiresAt !== null && invitationExpiresAt < now;
  return expired ? (
    <Pill tone="red" label={t('state_expired')} />
  ) : (
    <Pill tone="amber" label={t('state_invited')} />
  );
}
