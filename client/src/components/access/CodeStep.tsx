import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Form, FormFailure } from '@/components/shared/form/Form';
import { TextField } from '@/components/shared/form/TextField';
import { Text } from '@/components/shared/Text';
import { type SignInFlow, useCodeForm } from '@/controllers/access/useSignIn';
import { AuthenticatorKey } from './AuthenticatorKey';

export function CodeStep({ flow }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation('access');
  const form = useCodeForm(flow);
  const [recovering, setRecovering] = useState(false);
  const uri = flow.step?.otpauthUri;
  return (
    <Form form={form}>
      {!recovering && (
        <Text color="white" align="center">
          {t(uri ? 'setUpHint' : 'codeHint')}
        </Text>
      )}
      {uri && <AuthenticatorKey uri={uri} />}
      <TextField
        form={form}
        name="code"
        kind={recovering ? 'text' : 'code'}
        label={t(recovering ? 'recoveryCode' : 'code')}
        autoFocus={!uri}
      />
      <FormFailure form={form} />
      <Button large label={t('verify')} busy={form.busy} onPress={form.submit} />
      {!uri && !recovering && (
        <Button look="nightLink" label={t('useRecovery')} onPress={() => setRecovering(true)} />
      )}
      <Button look="nightQuiet" label={t('startAgain')} onPress={flow.restart} />
    </Form>
  );
}
