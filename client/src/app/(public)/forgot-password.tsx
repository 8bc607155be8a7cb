import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NightForm } from '@/components/access/NightForm';
import { NightScreen } from '@/components/access/NightScreen';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import { useForgotForm } from '@/controllers/access/useJoining';

export default function ForgotPassword(): ReactNode {
  const { t } = useTranslation('access');
  const { form, sent } = useForgotForm();
  return (
    <NightScreen title={t('forgot')}>
      <NightForm
        form={form}
        heading={t('forgot')}
        hint={t('forgotHint')}
        submitLabel={t('sendLink')}
      >
        <TextField form={form} name="email" kind="email" label={t('email')} />
        {sent && <Notice tone="green" icon={MailCheck} text={t('linkSent')} />}
      </NightForm>
    </NightScreen>
  );
}
