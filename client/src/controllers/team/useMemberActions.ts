import { privacyEndpoints } from '@aplomb/domain/privacy/endpoints';
import { type Invited, teamEndpoints } from '@aplomb/domain/team/endpoints';
import type { User } from '@aplomb/domain/team/user';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/http';
import { change } from '@/api/queries';
import type { MenuAction } from '@/components/shared/ActionMenu';
import { confirm, toast } from '@/context/feedback';

export function useMemberActions(
  { id, name, email, active, joinedAt, twoFactor }: User,
  onInvited: (invited: Invited) => void,
): (MenuAction | false)[] {
  const { t } = useTranslation(['team', 'common']);

  const ifConfirmed = async (
    title: string,
    body: string,
    act: () => Promise<unknown>,
  ): Promise<void> => {
    if (!(await confirm({ title, body, confirmLabel: title, destructive: true }))) return;
    await act();
    toast(t('common:saved'));
  };
  const deactivate = async (): Promise<void> => {
    const { coming, underWay } = await call(teamEndpoints.workload, { id });
    const consequences = [
      underWay.length > 0 && t('underWay', { titles: underWay.join(', ') }),
      t('deactivateBody', { name }),
      coming > 0 && t('coming', { count: coming }),
    ];
    await ifConfirmed(t('deactivate'), consequences.filter(Boolean).join('\n\n'), () =>
      change(teamEndpoints.update, { id, active: false }),
    );
  };
  const withdraw = (): Promise<void> =>
    ifConfirmed(t('withdraw'), t('withdrawBody', { email }), () =>
      change(teamEndpoints.withdraw, { id }),
    );
  const reset = (): Promise<void> =>
    ifConfirmed(t('resetAuthenticator'), t('resetBody', { name }), () =>
      change(teamEndpoints.resetAuthenticator, { id }),
    );

  const anonymise = (): Promise<void> =>
    ifConfirmed(t('anonymise'), t('anonymiseBody', { name }), () =>
      change(privacyEndpoints.anonymiseUser, { id }),
    );

  if (!active) {
    return [
      {
        label: t('reactivate'),
        icon: UserCheck,
        run: () => change(teamEndpoints.update, { id, active: true }),
      },
      { label: t('anonymise'), icon: Eraser, danger: true, run: anonymise },
    ];
  }
  if (!joinedAt) {
    return [
      {
        label: t('inviteAgain'),
        icon: Send,
        run: () => change(teamEndpoints.inviteAgain, { id }).then(onInvited),
      },
      { label: t('withdraw'), icon: MailX, danger: true, run: withdraw },
    ];
  }
  return [
    twoFactor && { label: t('resetAuthenticator'), icon: KeyRound, run: reset },
    { label: t('deactivate'), icon: UserX, danger: true, run: deactivate },
  ];
}
