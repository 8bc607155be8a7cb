import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatorKey } from '@/components/access/AuthenticatorKey';
import { FormSheet } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import {
  type TwoFactorTask,
  useDetailsForm,
  usePasswordChange,
  useTwoFactor,
} from '@/controllers/profile/useProfile';

export function DetailsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['profile', 'team']);
  const form = useDetailsForm(onClose);
  return (
    <FormSheet form={form} title={t('editDetails')} onClose={onClose}>
      <TextField form={form} name="name" autoComplete="name" label={t('team:name')} />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('team:phone')}
        hint={t('team:phoneHint')}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['profile', 'access']);
  const form = usePasswordChange(onClose);
  return (
    <FormSheet form={form} title={t('changePassword')} onClose={onClose}>
      <TextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('currentPassword')}
        autoFocus
      />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('access:newPassword')}
        hint={t('access:passwordHint')}
      />
    </FormSheet>
  );
}

export function TwoFactorSheet({
  task,
  onClose,
}: {
  task: TwoFactorTask;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['profile', 'access']);
  const { passwordForm, otpauthUri, codeForm } = useTwoFactor(task, onClose);
  if (!otpauthUri) {
    return (
      <FormSheet form={passwordForm} title={t(task)} submitLabel={t('continue')} onClose={onClose}>
        <TextField
          form={passwordForm}
          name="currentPassword"
          kind="password"
          label={t('currentPassword')}
          hint={t(`${task}Hint`)}
          autoFocus
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet form={codeForm} title={t(task)} submitLabel={t('access:verify')} onClose={onClose}>
      <Text>{t('access:setUpHint')}</Text>
      <AuthenticatorKey uri={otpauthUri} />
      <TextField form={codeForm} name="code" kind="code" label={t('access:code')} />
    </FormSheet>
  );
}
