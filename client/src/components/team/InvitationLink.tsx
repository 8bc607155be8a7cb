import type { Invited } from '@aplomb/domain/team/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { CopyButton } from '@/components/shared/CopyButton';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/components/shared/Text';
import { useSession } from '@/context/session';

export function InvitationLink({
  invited: { email, inviteUrl },
  onClose,
}: {
  invited: Invited;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { sendsEmail } = useSession().server;
  return (
    <Sheet
      title={t('invitationReady')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Text>{t(sendsEmail ? 'invitationEmailed' : 'invitationNotEmailed', { email })}</Text>
      <Band tint="cream">
        <Text grow selectable variant="strong">
          {inviteUrl}
        </Text>
      </Band>
      <CopyButton text={inviteUrl} />
    </Sheet>
  );
}
