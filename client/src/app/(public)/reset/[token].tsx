import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NightForm } from '@/components/access/NightForm';
import { NightScreen } from '@/components/access/NightScreen';
import { TextField } from '@/components/shared/form/TextField';
import { useResetForm } from '@/controllers/access/useJoining';
import { useSignInFlow } from '@/controllers/access/useSignIn';

export default function ResetPassword(): ReactNode {
  const { t } = useTranslation('access');
  const flow = useSignInFlow();
  const form = useResetForm(flow, useLocalSearchParams<{ token: string }>().token);
  return (
    <NightScreen title={t('choosePassword')}>
      <NightForm
        form={form}
        flow={flow}
        heading={t('choosePassword')}
        submitLabel={t('saveAndSignIn')}
      >
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('newPassword')}
          hint={t('passwordHint')}
        />
      </NightForm>
    </NightScreen>
  );
}
