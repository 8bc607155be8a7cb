import { profileEndpoints, proof } from '@aplomb/domain/access/profile';
import type { Sent } from '@aplomb/domain/api/endpoint';
import type { User } from '@aplomb/domain/team/user';
import { useState } from 'react';
import { change } from '@/api/queries';
import { endSession, refreshSession } from '@/api/session';
import { confirm, toast } from '@/context/feedback';
import { useFreshCodes } from '@/context/recoveryCodes';
import { useSession } from '@/context/session';
import { i18n } from '@/i18n';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

const {
  update,
  changePassword,
  startTwoFactor,
  confirmTwoFactor,
  stopTwoFactor,
  renewRecoveryCodes,
} = profileEndpoints;

export async function updateProfile(changes: Sent<typeof update>): Promise<void> {
  await change(update, changes);
  await refreshSession();
}

export async function signOut({ worksInField }: User): Promise<void> {
  const t = i18n.getFixedT(null, 'profile');
  if (
    !worksInField ||
    (await confirm({ title: t('signOut'), body: t('signOutBody'), confirmLabel: t('signOut') }))
  )
    await endSession();
}

export function useDetailsForm(onDone: () => void): EntryForm<Pick<User, 'name' | 'phone'>> {
  const { name, phone } = useSession().user;
  return useEntryForm({
    schema: update.input,
    initial: { name, phone },
    save: (changes) => updateProfile(changes).then(onDone),
  });
}

export function usePasswordChange(onDone: () => void): EntryForm<Sent<typeof changePassword>> {
  return useEntryForm({
    schema: changePassword.input,
    initial: { currentPassword: '', password: '' },
    save: async (passwords) => {
      await change(changePassword, passwords);
      toast(i18n.t('saved'));
      onDone();
    },
  });
}

export type TwoFactorTask = 'startTwoFactor' | 'stopTwoFactor' | 'renewRecoveryCodes';

interface TwoFactorSteps {
  passwordForm: EntryForm<{ currentPassword: string }>;
  /** Set once the password is accepted and a first code is awaited. */
  otpauthUri: string | undefined;
  codeForm: EntryForm<{ code: string }>;
}

export function useTwoFactor(task: TwoFactorTask, onDone: () => void): TwoFactorSteps {
  const userId = useSession().user.id;
  const [otpauthUri, setUri] = useState<string>();
  const finish = async ({ recoveryCodes }: { recoveryCodes?: string[] }): Promise<void> => {
    useFreshCodes.setState({ codes: recoveryCodes, userId });
    await refreshSession();
    onDone();
  };

  const passwordForm = useEntryForm({
    schema: proof,
    initial: { currentPassword: '' },
    save: async (password) => {
      if (task === 'startTwoFactor')
        return setUri((await change(startTwoFactor, password)).otpauthUri);
      return finish(
        await change(task === 'stopTwoFactor' ? stopTwoFactor : renewRecoveryCodes, password),
      );
    },
  });
  const codeForm = useEntryForm({
    schema: confirmTwoFactor.input,
    initial: { code: '' },
    save: (code) => change(confirmTwoFactor, code).then(finish),
  });
  return { passwordForm, otpauthUri, codeForm };
}
