import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import type { Answer } from '@aplomb/domain/api/endpoint';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { NightForm } from '@/components/access/NightForm';
import { NightScreen } from '@/components/access/NightScreen';
import { TextField } from '@/components/shared/form/TextField';
import { Loaded } from '@/components/shared/States';
import { useInvitationForm } from '@/controllers/access/useJoining';
import { useSignInFlow } from '@/controllers/access/useSignIn';

function Joining({
  token,
  companyName,
  name,
  email,
}: Answer<typeof accessEndpoints.readInvitation> & { token: string }): ReactNode {
  const { t } = useTranslation('access');
  const flow = useSignInFlow();
  const form = useInvitationForm(flow, token, name === email ? '' : name);
  return (
    <NightForm
      form={form}
      flow={flow}
      heading={t('joinCompany', { companyName })}
      hint={t('signInWith', { email })}
      submitLabel={t('join')}
    >
      <TextField form={form} name="name" autoComplete="name" label={t('yourName')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
      />
    </NightForm>
  );
}

export default function Invitation(): ReactNode {
  const { t } = useTranslation('access');
  const { token } = useLocalSearchParams<{ token: string }>();
  const invitation = useRemote(accessEndpoints.readInvitation, { token });
  return (
    <NightScreen title={t('join')}>
      <Loaded remote={invitation} rows={2}>
        {(invited) => <Joining {...invited} token={token} />}
      </Loaded>
    </NightScreen>
  );
}
