import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/context/feedback';
import { Button } from './Button';

export function CopyButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      look="outline"
      icon={Copy}
      label={t('copy')}
      onPress={() => setStringAsync(text).then((done) => done && toast(t('copied')))}
    />
  );
}
