import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '@/components/access/CodeStep';
import { NightScreen } from '@/components/access/NightScreen';
import { Button } from '@/components/shared/Button';
import { Form, FormFailure } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import { usePasswordForm, useSignInFlow } from '@/controllers/access/useSignIn';

export default function SignIn(): ReactNode {
  const { t } = useTranslation('access');
  const flow = useSignInFlow();
  const form = usePasswordForm(flow);
  return (
    <NightScreen title={t('signIn')}>
      {flow.step ? (
        <CodeStep flow={flow} />
      ) : (
        <Form form={form}>
          <TextField
            form={form}
            name="email"
            kind="email"
            autoComplete="username"
            label={t('email')}
          />
          <TextField form={form} name="password" kind="password" label={t('password')} />
          <FormFailure form={form} />
          <Button large label={t('signIn')} busy={form.busy} onPress={form.submit} />
        </Form>
      )}
    </NightScreen>
  );
}
