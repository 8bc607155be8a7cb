import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { useFreshCodes } from '@/context/recoveryCodes';
import { useSession } from '@/context/session';
import { RecoveryCodes } from './RecoveryCodes';

/** Stays at the top of every screen until newly issued recovery codes have been put somewhere safe. */
export function FreshRecoveryCodes(): ReactNode {
  const { t } = useTranslation('access');
  const { user } = useSession();
  const { codes, userId } = useFreshCodes();
  const [open, setOpen] = useState(false);
  if (!codes || userId !== user.id) return null;

  const finish = (): void => {
    setOpen(false);
    useFreshCodes.setState({ codes: undefined });
  };
  return (
    <>
      <Notice icon={KeyRound} text={t('keepRecovery')}>
        <Button look="white" label={t('showRecovery')} onPress={() => setOpen(true)} />
      </Notice>
      {open && (
        <Sheet
          title={t('recoveryCodes')}
          width={420}
          onClose={() => setOpen(false)}
          footer={<Button label={t('recoverySaved')} onPress={finish} />}
        >
          <RecoveryCodes codes={codes} />
        </Sheet>
      )}
    </>
  );
}
