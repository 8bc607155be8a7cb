import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemote } from '@/api/queries';
import { NightForm } from '@/components/access/NightForm';
import { NightScreen } from '@/components/access/NightScreen';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/form/TextField';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { sizes } from '@/constants/theme';
import { usePasswordForm, useSignInFlow } from '@/controllers/access/useSignIn';

export default function SignIn(): ReactNode {
  const { t } = useTranslation('access');
  const router = useRouter();
  const flow = useSignInFlow();
  const form = usePasswordForm(flow);
  const mayFound = useRemote(accessEndpoints.signUpState, {}).data?.open && !flow.step;

  const footer = (
    <Row gap={0} style={styles.footer}>
      {mayFound && <Text color="nightText">{t('newHere')}</Text>}
      {mayFound && (
        <Button
          look="nightLink"
          label={t('setUpCompany')}
          onPress={() => router.push('/setup')}
          style={styles.link}
        />
      )}
    </Row>
  );
  return (
    <NightScreen title={t('signIn')} footer={footer}>
      <NightForm form={form} flow={flow} submitLabel={t('signIn')}>
        <TextField
          form={form}
          name="email"
          kind="email"
          autoComplete="username"
          label={t('email')}
        />
        <TextField form={form} name="password" kind="password" label={t('password')} />
        <Button
          look="nightLink"
          label={t('forgot')}
          onPress={() => router.push('/forgot-password')}
          style={[styles.link, styles.forgot]}
        />
      </NightForm>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.touch },
  link: { paddingHorizontal: 6 },
  forgot: { alignSelf: 'flex-end', marginVertical: -6 },
});
